import { screen } from '@testing-library/react-native';

import { ApiError } from '../../api/api-error';
import type { ParsedPrompt } from '../../api/generated';
import { askQuestion, press, setHorizon } from '../../testing/actions';
import { createDeferred } from '../../testing/deferred';
import { launchApp, type TestApp } from '../../testing/launch-app';

const MODEL_REPLY: ParsedPrompt = {
  symbol: 'SPY',
  target: 105,
  rangeLow: null,
  rangeHigh: null,
  days: 30,
  movePct: null,
};

let app: TestApp;

beforeEach(async () => {
  app = await launchApp({ isPro: true });
});

describe('a prompt that the model reads', () => {
  it('opens Analysis with the odds of the target', async () => {
    app.api.parsePrompt.mockResolvedValue(MODEL_REPLY);
    await askQuestion('the big index, a little higher');

    expect(screen.getByLabelText('20.8% settles above $105')).toBeOnTheScreen();
    expect(screen.getByText(/Read by the AI model as SPY · \$105 · 30 days/)).toBeOnTheScreen();
  });

  it('resolves a percent move against spot', async () => {
    app.api.parsePrompt.mockResolvedValue({ ...MODEL_REPLY, target: null, movePct: -5 });
    await askQuestion('SPY down 5% in 30 days');

    expect(screen.getByLabelText('17.6% settles below $95')).toBeOnTheScreen();
  });

  it('takes the default horizon when the prompt has none', async () => {
    app.api.parsePrompt.mockResolvedValue({ ...MODEL_REPLY, days: null });
    await askQuestion('SPY above 105');

    expect(screen.getByText(/30 days \(default\)/)).toBeOnTheScreen();
  });

  it('is answered with the expected move when it names no price', async () => {
    app.api.parsePrompt.mockResolvedValue({ ...MODEL_REPLY, target: null, days: 7 });
    await askQuestion('SPY in a week');

    expect(screen.getByText(/68% chance of settling/)).toBeOnTheScreen();
  });

  it('names the valid prices when the slider puts the target out of range', async () => {
    app.api.parsePrompt.mockResolvedValue(MODEL_REPLY);
    await askQuestion('SPY above 105');
    await setHorizon(1);

    expect(screen.getByText(/from \$95\.90 to \$104\.27/)).toBeOnTheScreen();
  });
});

describe('fallback to the local parser', () => {
  it.each(['serverError', 'timeout', 'rateLimited'] as const)('follows a %s', async (kind) => {
    app.api.parsePrompt.mockRejectedValue(new ApiError(kind));
    await askQuestion('SPY between 95 and 105 this month');

    expect(
      screen.getByText(/Read on this phone as SPY · \$95 to \$105 · 18 days/),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('73.9% settles between $95 and $105')).toBeOnTheScreen();
  });

  it('answers offline for a cached symbol', async () => {
    await app.setOffline(true);
    await askQuestion('Corn above 105 in 30 days');

    expect(screen.getByLabelText('20.8% settles above $105')).toBeOnTheScreen();
  });
});

describe('a refusal keeps the text', () => {
  it.each([
    ['nonsense', 'hello there', /could not read that/],
    ['a missing symbol', 'above 105 in two weeks', /^Which symbol\?/],
    ['an unknown symbol', '$ZZZZ above 105', /^Symbol not found/],
    ['a horizon of 61 days', 'SPY above 105 in 61 days', /61 days away.*1 to 60 days/],
    ['a target beyond 4σ', 'SPY above 126 in 30 days', /from \$79\.51 to \$125\.77/],
    ['a futures price', 'Corn above 450 in 30 days', /CORN is a fund, not the futures price/],
    ['501 characters', 'x'.repeat(501), /500 characters/],
  ])('for %s', async (_name, text, message) => {
    await askQuestion(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Your question')).toHaveDisplayValue(text);
  });
});

describe('a pending prompt', () => {
  it('aborts its request on Cancel', async () => {
    app.api.parsePrompt.mockReturnValue(new Promise(() => undefined));
    await askQuestion('SPY above 105');
    await press('Cancel');

    expect(app.api.parsePrompt.mock.lastCall?.[1].aborted).toBe(true);
  });

  it('ignores a reply that arrives after Cancel', async () => {
    const reply = createDeferred<ParsedPrompt>();
    app.api.parsePrompt.mockReturnValue(reply.promise);
    await askQuestion('SPY above 105');
    await press('Cancel');
    await reply.resolve(MODEL_REPLY);

    expect(screen.getByLabelText('Your question')).toHaveDisplayValue('SPY above 105');
  });

  it('does not navigate away from another tab', async () => {
    const reply = createDeferred<ParsedPrompt>();
    app.api.parsePrompt.mockReturnValue(reply.promise);
    await askQuestion('SPY above 105');
    await press('Saved');
    await reply.resolve(MODEL_REPLY);

    expect(screen.getByRole('heading', { name: 'Saved' })).toBeOnTheScreen();
  });
});

it('says that the text goes to an AI model', async () => {
  await press('Ask a question');

  expect(screen.getByText(/goes to an AI model/)).toBeOnTheScreen();
});
