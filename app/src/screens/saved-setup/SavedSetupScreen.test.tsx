import { screen, within } from '@testing-library/react-native';

import { enterText, press, searchSymbol } from '../../testing/actions';
import { createFakeApi } from '../../testing/fake-api';
import { launchApp, relaunchApp, type LaunchOptions } from '../../testing/launch-app';
import { createCloses } from '../../testing/market-fixtures';
import { BULL_PUT_SETUP } from '../../testing/record-fixtures';
import { readSetups, storeSetups } from '../../testing/storage';

async function openSetup(): Promise<void> {
  await press('Saved');
  await press(/^SPY, /);
}

/** The labels of the legs and of every "name: value" figure. */
function listFigures(): string[] {
  return screen
    .getAllByLabelText(/: |^Sell|^Buy/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
}

it('shows the figures of a version 1 record', async () => {
  await storeSetups({ ...BULL_PUT_SETUP, note: 'Before earnings' });
  await launchApp();
  await openSetup();

  expect(screen.getByText('Before earnings')).toBeOnTheScreen();
  expect(listFigures()).toEqual(
    expect.arrayContaining([
      'Sell 1 × Feb 12 $92 put',
      'Buy 1 × Feb 12 $87 put',
      'Chance of profit: 93.5%',
      'Max loss: −$486',
      'Breakeven: $91.86',
      'Expiration: Feb 12, 2027',
      '90% boundaries: $92.92 – $107.62',
      'Risk-free rate: 4.50%',
    ]),
  );
});

describe('a setup saved from the Strategy Desk', () => {
  let savedFigures: string[];

  beforeEach(async () => {
    await launchApp({ isPro: true });
    await searchSymbol('SPY');
    await press('Strategy Desk');
    await press('Save setup', within(screen.getByTestId('spread-bullPut')));
    await press('Save');
    await press('Back');
    await press('Back');
    await openSetup();
    savedFigures = listFigures();
  });

  it('matches the version 1 record', async () => {
    expect(await readSetups()).toEqual([
      {
        ...BULL_PUT_SETUP,
        id: expect.any(String),
        hv30: expect.closeTo(0.2, 6),
        volatility: expect.closeTo(0.2, 6),
        pop: expect.closeTo(0.935317, 5),
        heldProbability: expect.closeTo(0.931894, 5),
      },
    ]);
  });

  it('is unchanged by new settings', async () => {
    await press('Back');
    await press('Settings');
    await enterText('Risk-free rate', '10');
    await press('$5');
    await press('Back');
    await press(/^SPY, /);

    expect(listFigures()).toEqual(savedFigures);
  });

  it.each<[string, LaunchOptions]>([
    ['on a later date', { isPro: true, now: '2027-02-01T15:00:00Z' }],
    ['after Pro ends', { isPro: false }],
    ['offline', { isPro: true, isOffline: true }],
  ])('is unchanged %s, whatever the market does', async (_name, options) => {
    const api = createFakeApi();
    api.setMarket('SPY', { price: 80, closes: createCloses({ price: 80, hv30: 0.5 }) });
    await relaunchApp({ ...options, api });
    await openSetup();

    expect(listFigures()).toEqual(savedFigures);
  });
});

it('shows a stored outcome while offline', async () => {
  const outcome = { settleDate: '2027-02-12', settlePrice: 90, held: false, profit: -186 };
  await storeSetups({ ...BULL_PUT_SETUP, outcome });
  await launchApp({ isOffline: true, now: '2027-03-01T15:00:00Z' });
  await openSetup();

  expect(screen.getByText('Breached')).toBeOnTheScreen();
  expect(screen.getByLabelText('Settled Feb 12: $90.00')).toBeOnTheScreen();
  expect(screen.getByLabelText('P/L at expiration: −$186')).toBeOnTheScreen();
});

it('returns to the list after deleting the setup', async () => {
  await storeSetups(BULL_PUT_SETUP);
  await launchApp();
  await openSetup();
  await press('Delete setup');

  expect(screen.getByText(/^No saved setups yet/)).toBeOnTheScreen();
});
