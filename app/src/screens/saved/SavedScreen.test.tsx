import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { press, runAccessibilityAction, searchSymbol } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { createFakeApi, type FakeApi } from '../../testing/fake-api';
import { swipeRecord } from '../../testing/gestures';
import { launchApp, relaunchApp, type LaunchOptions } from '../../testing/launch-app';
import { createCloses, scaleCloses } from '../../testing/market-fixtures';
import { BULL_PUT_SETUP, createRecordId } from '../../testing/record-fixtures';
import { readSetups, storeSetups } from '../../testing/storage';

const EMPTY_MESSAGE = 'No saved setups yet — save one from any analysis.';
const SETUP_CARD = /^SPY, Bull put 92 \/ 87/;

async function openSaved(options?: LaunchOptions): Promise<void> {
  await launchApp(options);
  await press('Saved');
}

describe('the list', () => {
  it('has an empty state that leads to Home', async () => {
    await openSaved();
    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
    await press('Browse symbols');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('shows the newest setup first', async () => {
    await storeSetups(
      {
        ...BULL_PUT_SETUP,
        id: createRecordId(1),
        symbol: 'QQQ',
        createdAt: '2027-01-13T13:00:00Z',
      },
      {
        ...BULL_PUT_SETUP,
        id: createRecordId(2),
        symbol: 'SPY',
        createdAt: '2027-01-13T14:00:00Z',
      },
      {
        ...BULL_PUT_SETUP,
        id: createRecordId(3),
        symbol: 'IWM',
        createdAt: '2027-01-13T12:00:00Z',
      },
    );
    await openSaved();

    const cards = screen.getAllByLabelText(/Bull put/);
    const symbols = cards.map(({ props }) => props.accessibilityLabel.split(',')[0]);
    expect(symbols).toEqual(['SPY', 'QQQ', 'IWM']);
  });

  it('shows the date, horizon and days left while offline', async () => {
    await storeSetups(BULL_PUT_SETUP);
    await openSaved({ isOffline: true, now: '2027-02-02T15:00:00Z' });

    expect(screen.getByLabelText(/Jan 13, 2027 · 30 days, 10 days left$/)).toBeOnTheScreen();
  });
});

describe('unreadable storage', () => {
  const CORRUPT_KEY = `corridor:setups:${createRecordId(1)}`;

  it.each([
    ['truncated JSON', '{"version":1,"da'],
    ['an invalid field', JSON.stringify({ version: 1, data: { ...BULL_PUT_SETUP, spot: -1 } })],
    ['a later format', JSON.stringify({ version: 2, data: BULL_PUT_SETUP })],
  ])('reports a record with %s and lists the rest', async (_name, json) => {
    await storeSetups(BULL_PUT_SETUP);
    await AsyncStorage.setItem(CORRUPT_KEY, json);
    await openSaved();

    expect(screen.getByText(/^1 record could not be read/)).toBeOnTheScreen();
    expect(screen.getByLabelText(SETUP_CARD)).toBeOnTheScreen();
  });

  it('never erases a corrupt record', async () => {
    await AsyncStorage.setItem(CORRUPT_KEY, 'corrupt');
    await openSaved();

    expect(await AsyncStorage.getItem(CORRUPT_KEY)).toBe('corrupt');
  });

  it('offers a retry instead of the empty state', async () => {
    await storeSetups(BULL_PUT_SETUP);
    await launchApp();
    jest.mocked(AsyncStorage.getAllKeys).mockRejectedValueOnce(new Error('disk I/O error'));
    await press('Saved');
    expect(screen.queryByText(EMPTY_MESSAGE)).toBeNull();
    await press('Retry');

    expect(screen.getByLabelText(SETUP_CARD)).toBeOnTheScreen();
  });
});

describe('deleting', () => {
  beforeEach(async () => {
    await storeSetups(BULL_PUT_SETUP);
    await openSaved();
  });

  it('by a swipe lasts beyond a relaunch', async () => {
    await swipeRecord(BULL_PUT_SETUP.id, 250);
    await relaunchApp();
    await press('Saved');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('needs more than a short swipe', async () => {
    await swipeRecord(BULL_PUT_SETUP.id, 60);

    expect(await readSetups()).toHaveLength(1);
  });

  it("is available as a screen reader's action", async () => {
    expect(screen.getByLabelText(SETUP_CARD)).toHaveProp('accessibilityActions', [
      { name: 'delete', label: 'Delete' },
    ]);
    await runAccessibilityAction(SETUP_CARD, 'delete');

    expect(screen.getByText(EMPTY_MESSAGE)).toBeOnTheScreen();
  });

  it('can be undone', async () => {
    await swipeRecord(BULL_PUT_SETUP.id, 250);
    await press('Undo');

    expect(screen.getByLabelText(SETUP_CARD)).toBeOnTheScreen();
    expect(await readSetups()).toEqual([BULL_PUT_SETUP]);
  });

  it('offers Undo for longer to a screen reader', async () => {
    jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValueOnce(true);
    await runAccessibilityAction(SETUP_CARD, 'delete');
    await advanceTime(20_000);

    expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
  });

  it('keeps the setup when storage fails', async () => {
    jest.mocked(AsyncStorage.removeItem).mockRejectedValueOnce(new Error('disk I/O error'));
    await swipeRecord(BULL_PUT_SETUP.id, 250);

    expect(screen.getByRole('alert')).toHaveTextContent(/^Could not delete/);
    expect(screen.getByLabelText(SETUP_CARD)).toBeOnTheScreen();
  });
});

describe('with 2,000 setups', () => {
  beforeEach(async () => {
    await storeSetups(
      ...Array.from({ length: 2000 }, (_, index) => ({
        ...BULL_PUT_SETUP,
        id: createRecordId(index),
      })),
    );
    await openSaved();
  });

  it('mounts only the rows near the viewport', () => {
    expect(screen.getAllByLabelText(SETUP_CARD).length).toBeLessThan(30);
  });

  it('a save writes one key', async () => {
    await press('Home');
    await searchSymbol('CORN');
    await press('Save setup');
    jest.clearAllMocks();
    await press('Save');

    // The storage mock routes every write through multiSet.
    expect(jest.mocked(AsyncStorage.multiSet).mock.calls.flatMap(([pairs]) => pairs)).toEqual([
      [expect.stringMatching(/^corridor:setups:/), expect.stringContaining('"CORN"')],
    ]);
  });

  it('a deletion removes one key and writes none', async () => {
    jest.clearAllMocks();
    await swipeRecord(createRecordId(0), 250);

    const removedKeys = jest.mocked(AsyncStorage.multiRemove).mock.calls.flatMap(([keys]) => keys);
    expect(removedKeys).toEqual([`corridor:setups:${createRecordId(0)}`]);
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled();
  });
});

describe('scoring', () => {
  const AFTER_EXPIRATION = '2027-02-13T15:00:00Z';

  /** The close is 100 on the day before saving. A split rescales the whole history. */
  function createApi(settlePrice: number, splitRatio = 1): FakeApi {
    const api = createFakeApi();
    const closes = [...createCloses(), { date: '2027-02-12', close: settlePrice }];
    api.setMarket('SPY', { closes: scaleCloses(closes, 1 / splitRatio) });
    return api;
  }

  beforeEach(() => storeSetups(BULL_PUT_SETUP));

  it.each([
    [95, 1, /Held.*Settled at \$95\.00 · P\/L \+\$14/],
    [90, 1, /Breached.*Settled at \$90\.00 · P\/L −\$186/],
    [95, 5, /Held.*Settled at \$95\.00 · P\/L \+\$14/],
    [90, 0.1, /Breached.*Settled at \$90\.00 · P\/L −\$186/],
  ])('settles at %p with a split ratio of %p', async (settlePrice, splitRatio, expected) => {
    await openSaved({ api: createApi(settlePrice, splitRatio), now: AFTER_EXPIRATION });

    expect(screen.getByLabelText(SETUP_CARD)).toHaveTextContent(expected);
  });

  it('sums up the settled setups beside the count that the model expected', async () => {
    await storeSetups(
      { ...BULL_PUT_SETUP, id: createRecordId(1), shortStrike: 97, heldProbability: 0.714662 },
      { ...BULL_PUT_SETUP, id: createRecordId(2), expirationDate: '2027-02-19' },
    );
    await openSaved({ api: createApi(95), now: AFTER_EXPIRATION });

    expect(screen.getByLabelText('Settled: 2')).toBeOnTheScreen();
    expect(screen.getByLabelText('Held: 1')).toBeOnTheScreen();
    expect(screen.getByLabelText('Model expected: 1.6')).toBeOnTheScreen();
  });

  it('leaves a setup with a stale price out of the totals', async () => {
    await storeSetups({ ...BULL_PUT_SETUP, id: createRecordId(1), stalePriceDate: '2027-01-08' });
    await openSaved({ api: createApi(95), now: AFTER_EXPIRATION });

    expect(screen.getByLabelText('Settled: 1')).toBeOnTheScreen();
  });

  it('adds the outcome to the record and changes nothing else', async () => {
    await openSaved({ api: createApi(95), now: AFTER_EXPIRATION });

    const outcome = { settleDate: '2027-02-12', settlePrice: 95, held: true, profit: 14 };
    expect(await readSetups()).toEqual([{ ...BULL_PUT_SETUP, outcome }]);
  });

  it('waits for the closes while offline', async () => {
    await openSaved({ isOffline: true, now: AFTER_EXPIRATION });

    expect(screen.getByLabelText(/Awaiting close$/)).toBeOnTheScreen();
  });

  it('happens when midnight passes in New York', async () => {
    await openSaved({ api: createApi(95), now: '2027-02-13T04:59:50Z' });
    expect(screen.getByLabelText(/Settles today$/)).toBeOnTheScreen();
    await advanceTime(30_000);

    expect(screen.getByLabelText(SETUP_CARD)).toHaveAccessibleName(/Held$/);
  });
});
