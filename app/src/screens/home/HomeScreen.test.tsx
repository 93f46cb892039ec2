import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { press, searchSymbol } from '../../testing/actions';
import { advanceTime, flushUpdates } from '../../testing/clock';
import { createFakeApi, type FakeApi } from '../../testing/fake-api';
import { launchApp, relaunchApp } from '../../testing/launch-app';
import { createCloses } from '../../testing/market-fixtures';

const POLL_INTERVAL_MS = 15_000;

function countRequests({ getQuote, getQuotes, getHistory }: FakeApi): number {
  return getQuote.mock.calls.length + getQuotes.mock.calls.length + getHistory.mock.calls.length;
}

describe('content', () => {
  it('shows the price and day change of a preset', async () => {
    const api = createFakeApi();
    api.setMarket('CORN', { price: 18.5 });
    await launchApp({ api });

    expect(screen.getByRole('button', { name: 'Corn, $18.50, +25.00%' })).toBeOnTheScreen();
  });

  it.each([
    [0.15, '±4.3%, Calm'],
    [0.3, '±8.6%, Normal'],
    [0.5, '±14.3%, Elevated'],
  ])('shows an HV30 of %p in the radar as %s', async (hv30, expected) => {
    const api = createFakeApi();
    api.setMarket('WEAT', { closes: createCloses({ hv30 }) });
    await launchApp({ api });

    expect(screen.getByLabelText(`Wheat expected move ${expected}`)).toBeOnTheScreen();
  });

  it('opens Analysis from a radar row', async () => {
    await launchApp();
    await press(/^Copper expected move/);

    expect(screen.getByRole('heading', { name: 'CPER' })).toBeOnTheScreen();
  });
});

describe('requests', () => {
  it('sends at most five with an empty cache', async () => {
    const { api } = await launchApp();

    expect(screen.queryByLabelText(/^Loading$|not loaded/)).toBeNull();
    expect(countRequests(api)).toBeLessThanOrEqual(5);
  });

  it("sends one with today's history cached", async () => {
    await launchApp();
    const { api } = await relaunchApp();

    expect(screen.queryByLabelText(/^Loading$|not loaded/)).toBeNull();
    expect(countRequests(api)).toBe(1);
  });

  it('requests the history again on a later date', async () => {
    await launchApp();
    const { api } = await relaunchApp({ now: '2027-01-14T15:00:00Z' });

    expect(api.getHistory).toHaveBeenCalledTimes(4);
  });

  it('shows cached data before the server answers', async () => {
    await launchApp();
    const api = createFakeApi();
    api.getQuotes.mockReturnValue(new Promise(() => undefined));
    api.getHistory.mockReturnValue(new Promise(() => undefined));
    await relaunchApp({ api, now: '2027-01-14T15:00:00Z' });

    expect(screen.getByLabelText(/^Corn, \$100\.00/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Corn expected move ±5\.7%/)).toBeOnTheScreen();
  });

  it('shows "Updating…" until the first quotes arrive', async () => {
    const api = createFakeApi();
    api.getQuotes.mockReturnValueOnce(new Promise(() => undefined));
    await launchApp({ api });
    expect(screen.getByText('Updating…')).toBeOnTheScreen();
    await advanceTime(POLL_INTERVAL_MS);

    expect(screen.queryByText('Updating…')).toBeNull();
  });

  it('reloads on pull to refresh', async () => {
    const { api } = await launchApp();
    api.setMarket('CORN', { price: 101 });
    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
    await flushUpdates();

    expect(screen.getByLabelText(/^Corn, \$101\.00/)).toBeOnTheScreen();
  });
});

describe('polling', () => {
  it('updates the prices with one request per interval', async () => {
    const { api } = await launchApp();
    const initialCount = countRequests(api);
    api.setMarket('CORN', { price: 101 });
    await advanceTime(2 * POLL_INTERVAL_MS);

    expect(screen.getByLabelText(/^Corn, \$101\.00/)).toBeOnTheScreen();
    expect(countRequests(api) - initialCount).toBe(2);
  });

  it.each(['Saved', 'Settings'])('stops while %s is open', async (label) => {
    const { api } = await launchApp();
    await press(label);
    await advanceTime(4 * POLL_INTERVAL_MS);

    expect(api.getQuotes).toHaveBeenCalledTimes(1);
  });

  it('resumes as soon as Home is focused again', async () => {
    const { api } = await launchApp();
    await press('Saved');
    await press('Home');

    expect(api.getQuotes).toHaveBeenCalledTimes(2);
  });

  it('stops in the background', async () => {
    const { api, setAppState } = await launchApp();
    await setAppState('background');
    await advanceTime(4 * POLL_INTERVAL_MS);

    expect(api.getQuotes).toHaveBeenCalledTimes(1);
  });

  it('resumes as soon as the app returns to the foreground', async () => {
    const { api, setAppState } = await launchApp();
    await setAppState('background');
    await setAppState('active');

    expect(api.getQuotes).toHaveBeenCalledTimes(2);
  });
});

describe('without a connection', () => {
  it('marks cached prices as stale', async () => {
    await launchApp();
    await relaunchApp({ isOffline: true, now: '2027-01-14T15:00:00Z' });

    expect(screen.getByText(/^Stale.*You're offline.*Jan 13, 10:00\sAM ET/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Corn, \$100\.00/)).toBeOnTheScreen();
  });

  it('says so instead of loading when nothing is cached', async () => {
    await launchApp({ isOffline: true });

    expect(screen.getByText(/^You're offline/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Loading')).toBeNull();
  });

  it('loads the prices when the connection returns', async () => {
    const { setOffline } = await launchApp({ isOffline: true });
    await setOffline(false);

    expect(screen.getByLabelText(/^Corn, \$100\.00/)).toBeOnTheScreen();
    expect(screen.queryByText(/You're offline/)).toBeNull();
  });
});

describe('symbol search', () => {
  it.each(['brk.b', 'BRK-B', ' $brk/b '])('requests %p as BRK.B', async (text) => {
    const { api } = await launchApp({ isPro: true });
    await searchSymbol(text);

    expect(api.getQuote.mock.calls).toEqual([['BRK.B']]);
  });

  it.each([
    ['12 + 3', /^Enter a ticker symbol/],
    ['ABCDEFGHIJK', /at most 10 characters/],
  ])('refuses %p and keeps the text', async (text, message) => {
    await launchApp({ isPro: true });
    await searchSymbol(text);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
    expect(screen.getByLabelText('Search a symbol')).toHaveDisplayValue(text);
  });

  it('is empty again after a return from Analysis', async () => {
    await launchApp();
    await searchSymbol('CORN');
    await press('Back');

    expect(screen.getByLabelText('Search a symbol')).toHaveDisplayValue('');
  });

  it('offers the last five symbols opened, newest first', async () => {
    const lastPresetSymbols = ['SPY', 'QQQ', 'NVDA', 'AAPL', 'TSLA'];
    await launchApp({ isPro: true, settings: { lastPresetSymbols } });
    await press(/^Corn, /);
    await relaunchApp({ isPro: true });

    const chips = screen.getAllByLabelText(/^[A-Z]+$/);
    expect(chips.map(({ props }) => props.accessibilityLabel)).toEqual([
      'CORN',
      'SPY',
      'QQQ',
      'NVDA',
      'AAPL',
    ]);
  });
});
