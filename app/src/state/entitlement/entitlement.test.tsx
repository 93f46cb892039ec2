import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import type { StoreEntitlement } from '../../platform/billing';
import { press } from '../../testing/actions';
import { advanceTime, DAY_MS, NOW } from '../../testing/clock';
import { createDeferred } from '../../testing/deferred';
import { launchApp, relaunchApp } from '../../testing/launch-app';
import { storeValue } from '../../testing/storage';

const UNREACHABLE = { store: { isReachable: false } };

async function storeEntitlement(ageMs: number, isPro = true): Promise<void> {
  const checkedAt = new Date(Date.parse(NOW) - ageMs).toISOString();
  await storeValue('app:entitlement', { isPro, expiresAt: null, checkedAt });
}

/** The tier, as the lock on a tile of Home shows it. */
function getTier(): 'free' | 'pro' {
  const label = screen.getByLabelText(/^SPY, \$/).props.accessibilityLabel;
  return label.endsWith('needs Pro') ? 'free' : 'pro';
}

describe('while the store is unreachable', () => {
  it.each([
    ['pro', 'just now', 0],
    ['pro', 'exactly 7 days ago', 7 * DAY_MS],
    ['free', '7 days and 1 ms ago', 7 * DAY_MS + 1],
    ['free', '1 ms in the future', -1],
  ])('the tier is %s if Pro was confirmed %s', async (expected, _name, ageMs) => {
    await storeEntitlement(ageMs);
    await launchApp(UNREACHABLE);

    expect(getTier()).toBe(expected);
  });

  it('a cached free tier grants nothing', async () => {
    await storeEntitlement(0, false);
    await launchApp(UNREACHABLE);

    expect(getTier()).toBe('free');
  });

  it('a corrupt entitlement grants nothing', async () => {
    await AsyncStorage.setItem('corridor:app:entitlement', '{"version":1,"data":{"isPro":true}}');
    await launchApp(UNREACHABLE);

    expect(getTier()).toBe('free');
  });

  it('Pro ends when the seventh day passes with the app open', async () => {
    await storeEntitlement(7 * DAY_MS - 10_000);
    await launchApp(UNREACHABLE);
    await advanceTime(30_000);

    expect(getTier()).toBe('free');
  });

  it('a launch does not extend the 7 days', async () => {
    await storeEntitlement(6 * DAY_MS);
    await launchApp(UNREACHABLE);
    await relaunchApp({ ...UNREACHABLE, now: '2027-01-15T15:00:00Z' });

    expect(getTier()).toBe('free');
  });

  it("the 7 days count from the store's last answer", async () => {
    await storeEntitlement(6 * DAY_MS);
    await launchApp({ isPro: true });
    await relaunchApp({ ...UNREACHABLE, now: '2027-01-19T15:00:00Z' });

    expect(getTier()).toBe('pro');
  });

  it('a failed restore keeps the cached Pro', async () => {
    await storeEntitlement(0);
    await launchApp(UNREACHABLE);
    await press('Settings');
    await press('Restore purchases');
    await press('Back');

    expect(getTier()).toBe('pro');
  });
});

describe("the store's answer", () => {
  it('overrides a cached Pro at launch', async () => {
    await storeEntitlement(0);
    await launchApp({ isPro: false });

    expect(getTier()).toBe('free');
  });

  it.each([
    ['pro', true],
    ['free', false],
  ])('changes the tier to %s when the app returns to the foreground', async (expected, isPro) => {
    const { billing, setAppState } = await launchApp({ isPro: !isPro });
    await setAppState('background');
    jest.spyOn(billing, 'getEntitlement').mockResolvedValue({ isPro, expiresAt: null });
    await setAppState('active');

    expect(getTier()).toBe(expected);
  });

  it('unlocks at once between two ticks of the clock', async () => {
    const { setStoreState } = await launchApp();
    await advanceTime(1000);
    await setStoreState({ isPro: true });

    expect(getTier()).toBe('pro');
  });

  it('still applies if a purchase was cancelled while it was pending', async () => {
    const { billing, setAppState } = await launchApp({ store: { purchaseStatus: 'cancelled' } });
    const lateAnswer = createDeferred<StoreEntitlement>();
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(lateAnswer.promise);
    await setAppState('active');
    await press(/^SPY, \$/);
    await press(/^Buy Pro/);
    await press('Close');
    await lateAnswer.resolve({ isPro: true, expiresAt: null });

    expect(getTier()).toBe('pro');
  });

  it.each([
    ['purchase', /^Buy Pro/],
    ['restore', 'Restore purchases'],
  ])('is ignored if a %s completed while it was pending', async (_name, button) => {
    const { billing, setAppState } = await launchApp({ store: { hasRestorablePurchase: true } });
    const lateAnswer = createDeferred<StoreEntitlement>();
    jest.spyOn(billing, 'getEntitlement').mockReturnValue(lateAnswer.promise);
    await setAppState('active');
    await press(/^SPY, \$/);
    await press(button);
    await press('Back');
    await lateAnswer.resolve({ isPro: false, expiresAt: null });

    expect(getTier()).toBe('pro');
  });
});
