import { screen } from '@testing-library/react-native';

import { enterText, press, searchSymbol } from '../../testing/actions';
import { NOW } from '../../testing/clock';
import { launchApp, relaunchApp, type LaunchOptions, type TestApp } from '../../testing/launch-app';
import { failNextWrite, STORAGE_FULL_MESSAGE, storeValue } from '../../testing/storage';

const RATE_FIELD = 'Risk-free rate';

async function openSettings(options?: LaunchOptions): Promise<TestApp> {
  const app = await launchApp(options);
  await press('Settings');
  return app;
}

async function leaveForStrategyDesk(): Promise<void> {
  await press('Back');
  await searchSymbol('SPY');
  await press('Strategy Desk');
}

describe('the risk-free rate', () => {
  it('defaults to 4.5%', async () => {
    await openSettings();

    expect(screen.getByLabelText(RATE_FIELD)).toHaveDisplayValue('4.5');
  });

  it.each([
    ['0', '+$17'],
    ['10', '+$12'],
  ])('of %s%% applies to the prices at once', async (text, credit) => {
    await openSettings({ isPro: true });
    await enterText(RATE_FIELD, text);
    await leaveForStrategyDesk();

    expect(screen.getByLabelText(`Est. credit: ${credit}`)).toBeOnTheScreen();
  });

  it.each(['3.5', '3,5'])('typed as %p persists', async (text) => {
    await openSettings();
    await enterText(RATE_FIELD, text);
    await relaunchApp();
    await press('Settings');

    expect(screen.getByLabelText(RATE_FIELD)).toHaveDisplayValue('3.5');
  });

  it.each(['10.1', '-1', ''])('refuses %p and keeps the text', async (text) => {
    await openSettings();
    await enterText(RATE_FIELD, text);

    expect(screen.getByRole('alert')).toHaveTextContent(/from 0 to 10%/);
    expect(screen.getByLabelText(RATE_FIELD)).toHaveDisplayValue(text);
  });

  it('does not keep the valid prefix of an invalid entry', async () => {
    await openSettings();
    await enterText(RATE_FIELD, '7');
    await enterText(RATE_FIELD, '75');

    expect(screen.getByRole('alert')).toHaveTextContent(/4\.5% is still in use/);
  });
});

it('applies the strike increment at once', async () => {
  await openSettings({ isPro: true });
  await press('$2.50');
  await leaveForStrategyDesk();

  expect(screen.getByLabelText(/^Sell 1 × Feb 12 \$92\.50 put/)).toBeOnTheScreen();
});

it('applies the theme at once', async () => {
  const { setNativeColorScheme } = await openSettings();
  await press('Dark');

  expect(setNativeColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('storage', () => {
  it.each(['Dark', '$5'])('keeps the choice %s after a relaunch', async (name) => {
    await openSettings();
    await press(name);
    await relaunchApp();
    await press('Settings');

    expect(screen.getByRole('radio', { name })).toBeChecked();
  });

  it('keeps the other settings when one is invalid', async () => {
    await launchApp();
    await storeValue('app:settings', { disclaimerAcceptedAt: NOW, riskFreeRate: 7, theme: 'dark' });
    await relaunchApp();
    await press('Settings');

    expect(screen.getByLabelText(RATE_FIELD)).toHaveDisplayValue('4.5');
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });

  it('that is full is reported, and the change still applies', async () => {
    await openSettings();
    failNextWrite();
    await press('Dark');

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FULL_MESSAGE);
    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('subscription', () => {
  it.each([
    [{ hasRestorablePurchase: true }, /is restored/],
    [{ hasRestorablePurchase: false }, /^Nothing to restore/],
    [{ isReachable: false }, /store cannot be reached/],
  ])('reports a restore from a store with %j', async (store, message) => {
    await openSettings({ store });
    await press('Restore purchases');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it("opens the store's subscription management", async () => {
    const { billing } = await openSettings({ isPro: true });
    const openManagement = jest.spyOn(billing, 'openSubscriptionManagement');
    await press('Manage subscription');

    expect(openManagement).toHaveBeenCalledTimes(1);
  });
});

it.each([
  ['Risk disclaimer', 'Options can lose money quickly'],
  ['Privacy', 'No account, no tracking'],
  ['Terms', 'What Corridor is'],
])('opens the screen "%s"', async (name, text) => {
  await openSettings();
  await press(name);

  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});
