import { screen } from '@testing-library/react-native';

import type { FakeStoreState } from '../../../../dev/fakes/fake-billing';
import { press } from '../../testing/actions';
import { launchApp, type TestApp } from '../../testing/launch-app';

const BUY_BUTTON = /^Buy Pro/;

async function openPaywall(store: Partial<FakeStoreState> = {}): Promise<TestApp> {
  const app = await launchApp({ store });
  await press(/^NVDA, \$/);
  return app;
}

describe('the offer', () => {
  it('names the symbol that was tapped', async () => {
    await openPaywall();

    expect(screen.getByRole('heading', { name: /NVDA/ })).toBeOnTheScreen();
  });

  it("shows the store's price, the period and the renewal terms", async () => {
    await openPaywall();

    expect(screen.getByRole('button', { name: /\$9\.99 per month/ })).toBeEnabled();
    expect(screen.getByText(/^Renews automatically/)).toBeOnTheScreen();
  });

  it('cannot be bought while its price is loading', async () => {
    const { billing } = await launchApp();
    jest.spyOn(billing, 'getOffer').mockReturnValue(new Promise(() => undefined));
    await press(/^NVDA, \$/);

    expect(screen.getByRole('button', { name: /^Loading the price/ })).toBeBusy();
    expect(screen.queryByLabelText(BUY_BUTTON)).toBeNull();
  });

  it('is replaced by a message when the store is unreachable', async () => {
    await openPaywall({ isReachable: false });

    expect(screen.getByText(/store cannot be reached/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(BUY_BUTTON)).toBeNull();
  });

  it('loads on "Try again" once the store is reachable', async () => {
    const { setStoreState } = await openPaywall({ isReachable: false });
    await setStoreState({ isReachable: true });
    await press('Try again');

    expect(screen.getByLabelText(BUY_BUTTON)).toBeEnabled();
  });

  it('is replaced by a confirmation for a subscriber', async () => {
    await launchApp({ isPro: true });
    await press('Settings');
    await press('Corridor Pro');

    expect(screen.getByText('You have Corridor Pro.')).toBeOnTheScreen();
    expect(screen.queryByLabelText(BUY_BUTTON)).toBeNull();
  });
});

describe('a purchase', () => {
  it('disables Buy and Restore while it is in progress', async () => {
    const { billing } = await openPaywall();
    jest.spyOn(billing, 'purchasePro').mockReturnValue(new Promise(() => undefined));
    await press(BUY_BUTTON);

    expect(screen.getByRole('button', { name: /^Purchasing/ })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeDisabled();
  });

  it('is confirmed when it succeeds', async () => {
    await openPaywall();
    await press(BUY_BUTTON);

    expect(screen.getByRole('alert')).toHaveTextContent('Corridor Pro is active.');
  });

  it.each([
    ['pending', /waiting for approval/],
    ['cancelled', /You were not charged/],
    ['failed', /did not go through/],
  ] as const)('that is %s says so and grants nothing', async (purchaseStatus, message) => {
    await openPaywall({ purchaseStatus });
    await press(BUY_BUTTON);

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText(BUY_BUTTON)).toBeEnabled();
  });

  it('reports a store that became unreachable', async () => {
    const { setStoreState } = await openPaywall();
    await setStoreState({ isReachable: false });
    await press(BUY_BUTTON);

    expect(screen.getByText(/store cannot be reached/)).toBeOnTheScreen();
  });

  it('that is approved later continues to the symbol', async () => {
    const { setStoreState } = await openPaywall({ purchaseStatus: 'pending' });
    await press(BUY_BUTTON);
    await setStoreState({ isPro: true });

    expect(screen.getByRole('heading', { name: 'NVDA' })).toBeOnTheScreen();
  });
});

describe('a restore', () => {
  it('continues to the symbol', async () => {
    await openPaywall({ hasRestorablePurchase: true });
    await press('Restore purchases');

    expect(screen.getByRole('heading', { name: 'NVDA' })).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openPaywall();
    await press('Restore purchases');

    expect(screen.getByText(/^Nothing to restore/)).toBeOnTheScreen();
  });
});

it('returns to a locked Home on Close', async () => {
  await openPaywall();
  await press('Close');

  expect(screen.getByLabelText(/^NVDA, .*needs Pro$/)).toBeOnTheScreen();
});

it.each([
  ['Terms', 'What Corridor is'],
  ['Privacy', 'No account, no tracking'],
])('links to the legal document "%s"', async (label, heading) => {
  await openPaywall();
  await press(label);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});
