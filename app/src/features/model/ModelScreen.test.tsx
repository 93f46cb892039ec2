import { screen } from '@testing-library/react-native';

import { ApiError } from '../../api/api-error';
import type { Quote } from '../../api/generated';
import { press, searchSymbol } from '../../testing/actions';
import { advanceTime, NOW } from '../../testing/clock';
import { createDeferred } from '../../testing/deferred';
import { launchApp, relaunchApp, type TestApp } from '../../testing/launch-app';
import { createCloses, createQuote } from '../../testing/market-fixtures';

const POLL_INTERVAL_MS = 15_000;

let app: TestApp;

// Home loads only the presets, so MSFT starts with nothing cached.
beforeEach(async () => {
  app = await launchApp({ isPro: true });
  app.api.setMarket('MSFT', {});
});

describe('a symbol that cannot be analyzed', () => {
  it.each([
    ['Not enough history', createCloses().slice(-30)],
    ['No price movement', createCloses({ price: 20, hv30: 0 })],
  ])('shows "%s" and no analysis', async (title, closes) => {
    app.api.setMarket('MSFT', { closes });
    await searchSymbol('MSFT');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Bell curve|Save setup|Strategy Desk/)).toBeNull();
  });

  it('shows "Symbol not found" when it is unknown', async () => {
    await searchSymbol('NOSUCH');

    expect(screen.getByRole('heading', { name: 'Symbol not found' })).toBeOnTheScreen();
  });

  it('is not offered as a recent symbol', async () => {
    await searchSymbol('NOSUCH');
    await relaunchApp({ isPro: true });

    expect(screen.queryByLabelText('NOSUCH')).toBeNull();
  });
});

describe('loading', () => {
  it('shows a placeholder until the quote arrives', async () => {
    app.api.getQuote.mockReturnValue(new Promise(() => undefined));
    await searchSymbol('MSFT');

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });

  it('draws the curve from the cache before the server answers', async () => {
    app.api.getQuote.mockReturnValue(new Promise(() => undefined));
    app.api.getHistory.mockReturnValue(new Promise(() => undefined));
    await searchSymbol('CORN');

    expect(screen.getByRole('adjustable', { name: 'Bell curve' })).toBeOnTheScreen();
  });

  it('never shows a late reply for one symbol under another', async () => {
    const lateReply = createDeferred<Quote>();
    app.api.getQuote.mockReturnValueOnce(lateReply.promise);
    await searchSymbol('MSFT');
    await press('Back');
    await searchSymbol('CORN');
    await lateReply.resolve(createQuote('MSFT', 420, NOW));

    expect(screen.getByText('$100.00')).toBeOnTheScreen();
    expect(screen.queryByText('$420.00')).toBeNull();
  });
});

describe('polling', () => {
  it('comes only from the top screen', async () => {
    await searchSymbol('MSFT');
    await press('Strategy Desk');
    jest.clearAllMocks();
    await advanceTime(POLL_INTERVAL_MS);

    expect(app.api.getQuote).toHaveBeenCalledTimes(1);
    expect(app.api.getQuotes).not.toHaveBeenCalled();
  });

  it('stops when the screen closes', async () => {
    await searchSymbol('MSFT');
    await press('Back');
    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(app.api.getQuote).toHaveBeenCalledTimes(1);
  });
});

describe('a rate limit', () => {
  beforeEach(() => app.api.setFailure('rateLimited'));

  it('is never reported as an unknown symbol', async () => {
    await searchSymbol('MSFT');

    expect(screen.getByText(/^Too many requests/)).toBeOnTheScreen();
    expect(screen.queryByText(/Symbol not found/)).toBeNull();
  });

  it('counts down from one minute', async () => {
    await searchSymbol('MSFT');
    expect(screen.getByText(/Retrying in 1:00/)).toBeOnTheScreen();
    await advanceTime(18_000);

    expect(screen.getByText(/Retrying in 0:42/)).toBeOnTheScreen();
  });

  it('suspends requests for 60 seconds', async () => {
    await searchSymbol('MSFT');
    await advanceTime(59_000);

    expect(app.api.getQuote).toHaveBeenCalledTimes(1);
  });

  it('ends with an automatic retry at 60 seconds', async () => {
    await searchSymbol('MSFT');
    app.api.setFailure(null);
    await advanceTime(60_000);

    expect(screen.getByLabelText('Bell curve')).toBeOnTheScreen();
    expect(screen.queryByText(/Too many requests/)).toBeNull();
  });

  it('is retried with a single quote request', async () => {
    await searchSymbol('MSFT');
    app.api.setFailure(null);
    await advanceTime(61_000);

    expect(app.api.getQuote).toHaveBeenCalledTimes(2);
  });

  it('starts a new countdown when the retry is refused too', async () => {
    await searchSymbol('MSFT');
    await advanceTime(70_000);

    expect(screen.getByText(/Retrying in 0:50/)).toBeOnTheScreen();
  });

  it('keeps a cached curve under the countdown', async () => {
    await searchSymbol('CORN');

    expect(screen.getByLabelText('Bell curve')).toBeOnTheScreen();
    expect(screen.getByText(/Retrying in 1:00/)).toBeOnTheScreen();
  });
});

describe('a failed request', () => {
  it.each(['timeout', 'offline', 'serverError'] as const)(
    'of kind %s shows the cached curve under "Stale"',
    async (kind) => {
      app.api.setFailure(kind);
      await searchSymbol('CORN');

      expect(screen.getByText(/^Stale .*Prices from 10:00\sAM ET/)).toBeOnTheScreen();
      expect(screen.getByLabelText('Bell curve')).toBeOnTheScreen();
    },
  );

  it.each([
    ['timeout', 'Prices are slow to load'],
    ['offline', "You're offline"],
    ['serverError', 'Prices are unavailable'],
  ] as const)('of kind %s with nothing cached shows "%s"', async (kind, title) => {
    app.api.setFailure(kind);
    await searchSymbol('MSFT');

    expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    app.api.getQuote.mockRejectedValueOnce(new ApiError('timeout'));
    await searchSymbol('MSFT');
    await press('Retry');

    expect(screen.getByLabelText('Bell curve')).toBeOnTheScreen();
  });
});

describe('the "Stale" banner', () => {
  it('appears when the connection drops', async () => {
    await searchSymbol('CORN');
    await app.setOffline(true);

    expect(screen.getByText(/^Stale.*You're offline/)).toBeOnTheScreen();
  });

  it("appears for the server's stale copy", async () => {
    app.api.getQuote.mockResolvedValue({ ...createQuote('CORN', 100, NOW), isStale: true });
    await searchSymbol('CORN');

    expect(screen.getByText('Stale')).toBeOnTheScreen();
  });

  it('does not appear when an old request fails after a newer one succeeded', async () => {
    const timeout = createDeferred<void>();
    app.api.getQuote.mockReturnValueOnce(
      timeout.promise.then(() => Promise.reject(new ApiError('timeout'))),
    );
    await searchSymbol('CORN');
    await press('Strategy Desk');
    await timeout.resolve();

    expect(screen.queryByText('Stale')).toBeNull();
  });

  it('disappears after the next successful poll', async () => {
    app.api.getQuote.mockRejectedValueOnce(new ApiError('timeout'));
    await searchSymbol('CORN');
    expect(screen.getByText('Stale')).toBeOnTheScreen();
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText('Stale')).toBeNull();
  });
});
