import { screen } from '@testing-library/react-native';

import { press, searchSymbol } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { launchApp, type TestApp } from '../../testing/launch-app';

let app: TestApp;

beforeEach(async () => {
  app = await launchApp({ isPro: true });
  await searchSymbol('CORN');
});

describe('an open briefing', () => {
  beforeEach(() => press('Speak briefing'));

  it('speaks the figures in words', () => {
    expect(app.speech.getCurrentText()).toMatch(
      /100 dollars.*20 percent.*94 dollars 43 cents.*92 dollars 92 cents and 107 dollars 62 cents/,
    );
  });

  it('shows a transcript', () => {
    expect(screen.getByText(/\(CORN\) last traded at \$100\.00/)).toBeOnTheScreen();
    expect(screen.getByText(/boundaries are \$92\.92 and \$107\.62/)).toBeOnTheScreen();
  });

  it.each(['Stop', 'Close'])('falls silent on %s', async (label) => {
    await press(label);

    expect(app.speech.getCurrentText()).toBeNull();
  });

  it('falls silent in the background', async () => {
    await app.setAppState('background');

    expect(app.speech.getCurrentText()).toBeNull();
  });

  it('stays silent after a return to the foreground', async () => {
    await app.setAppState('background');
    await app.setAppState('active');

    expect(app.speech.getCurrentText()).toBeNull();
  });

  it('falls silent when the screen closes', async () => {
    await press('Back');

    expect(app.speech.getCurrentText()).toBeNull();
  });

  it('can be played again after it ends', async () => {
    await advanceTime(60_000);
    await press('Play again');

    expect(app.speech.getCurrentText()).toMatch(/^Corn fund last traded/);
  });
});

it('says when the price is stale', async () => {
  await app.setOffline(true);
  await press('Speak briefing');

  expect(app.speech.getCurrentText()).toMatch(/may be out of date/);
});

it('keeps the transcript when the device cannot speak', async () => {
  jest.spyOn(app.speech, 'speak').mockRejectedValue(new Error('No voice is installed'));
  await press('Speak briefing');

  expect(screen.getByText(/could not speak/)).toBeOnTheScreen();
  expect(screen.getByText(/last traded at \$100\.00/)).toBeOnTheScreen();
});
