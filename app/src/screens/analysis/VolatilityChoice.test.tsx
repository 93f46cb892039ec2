import { screen } from '@testing-library/react-native';

import type { PriceHistory } from '../../api/generated';
import { enterText, press, searchSymbol } from '../../testing/actions';
import { NOW } from '../../testing/clock';
import { createDeferred } from '../../testing/deferred';
import { launchApp, type TestApp } from '../../testing/launch-app';
import { createCloses, scaleCloses } from '../../testing/market-fixtures';
import { readSetups } from '../../testing/storage';

const IMPLIED_FIELD = /^Implied volatility/;
const HV30_BAND = /68%: \$94\.43 – \$105\.90/;

let app: TestApp;

async function openVolatilitySheet(symbol = 'SPY'): Promise<void> {
  await searchSymbol(symbol);
  await press(/^HV30 \d/);
}

beforeEach(async () => {
  app = await launchApp({ isPro: true });
});

describe('with an implied volatility of 40%', () => {
  beforeEach(async () => {
    await openVolatilitySheet();
    await press('Your IV');
    await enterText(IMPLIED_FIELD, '40');
    await press('Close');
  });

  it('the curve follows it', () => {
    expect(screen.getByLabelText(/68%: \$89\.17 – \$112\.15/)).toBeOnTheScreen();
  });

  it('the badge names it beside HV30', () => {
    expect(screen.getByLabelText(/^HV30 20\.00%.*Your IV 40\.00% in use/)).toBeOnTheScreen();
  });

  it('the Strategy Desk follows it', async () => {
    await press('Strategy Desk');

    expect(screen.getByLabelText(/boundary \$86\.33.*boundary \$115\.83/)).toBeOnTheScreen();
  });

  it('a saved setup stores it beside HV30', async () => {
    await press('Save setup');
    await press('Save');

    expect(await readSetups()).toMatchObject([
      { volatility: 0.4, volatilitySource: 'implied', hv30: expect.closeTo(0.2, 6) },
    ]);
  });

  it('the share card follows and names it', async () => {
    await press('Share card');

    expect(screen.getByTestId('share-card')).toHaveTextContent(/Your IV 40\.00%.*89\.17 – 112\.15/);
  });

  it('the briefing stays on HV30', async () => {
    await press('Speak briefing');

    expect(screen.getByText(/settling between \$94\.43 and \$105\.90/)).toBeOnTheScreen();
  });

  it('the advisor request stays on HV30', async () => {
    await press('What-If Desk');
    await press('Ask advisor');

    expect(app.api.getAdvice.mock.lastCall?.[0].hv30).toBeCloseTo(0.2, 6);
  });

  it('another symbol stays on HV30', async () => {
    await press('Back');
    await searchSymbol('CORN');

    expect(screen.getByLabelText(HV30_BAND)).toBeOnTheScreen();
  });

  it('choosing HV30 restores the curve', async () => {
    await press(/^HV30 \d/);
    await press('HV30');

    expect(screen.getByLabelText(HV30_BAND)).toBeOnTheScreen();
  });
});

it('keeps the track record on HV30', async () => {
  // At a volatility of 500%, the one drop of 20% would stay inside the band.
  app.api.setMarket('SPY', { closes: scaleCloses(createCloses(), 0.8, '2026-03-10') });
  await openVolatilitySheet();
  await press('Your IV');
  await enterText(IMPLIED_FIELD, '500');

  expect(screen.getByLabelText(/^On HV30, the 68% range held in 21 of 22/)).toBeOnTheScreen();
});

it.each(['0.9', '501', 'abc'])('refuses %p, keeps the text and stays on HV30', async (text) => {
  await openVolatilitySheet();
  await press('Your IV');
  await enterText(IMPLIED_FIELD, text);

  expect(screen.getByRole('alert')).toHaveTextContent(/from 1 to 500%/);
  expect(screen.getByLabelText(IMPLIED_FIELD)).toHaveDisplayValue(text);
  expect(screen.getByLabelText(HV30_BAND)).toBeOnTheScreen();
});

it('offers the volatility of the past year', async () => {
  await openVolatilitySheet();
  await press('One year');

  expect(screen.getByLabelText(/1-year vol 19\.70% in use/)).toBeOnTheScreen();
});

it('applies the volatility of the past year when the history arrives late', async () => {
  const history = createDeferred<PriceHistory>();
  app.api.getHistory.mockReturnValue(history.promise);
  await openVolatilitySheet('CORN');
  await press('One year');
  await history.resolve({ symbol: 'CORN', closes: createCloses(), fetchedAt: NOW, isStale: false });

  expect(screen.getByLabelText(/1-year vol 19\.70% in use/)).toBeOnTheScreen();
});

it('says when a year of closes is not available', async () => {
  app.api.setMarket('SPY', { closes: createCloses({ firstDate: '2026-09-01' }) });
  await openVolatilitySheet();
  await press('One year');

  expect(screen.getByRole('alert')).toHaveTextContent(/A year of closes is not available/);
});

describe('when HV30 is the lowest of its year', () => {
  beforeEach(() => {
    const closes = [
      ...createCloses({ lastDate: '2026-11-30', hv30: 0.4 }),
      ...createCloses({ firstDate: '2026-12-01', hv30: 0.1 }),
    ];
    app.api.setMarket('SPY', { closes });
  });

  it('Analysis warns that the market is unusually quiet', async () => {
    await searchSymbol('SPY');

    expect(screen.getByText(/^Unusually quiet.*lowest fifth/)).toBeOnTheScreen();
  });

  it("the sheet shows today's percentile", async () => {
    await openVolatilitySheet();

    expect(screen.getByText(/higher than on 0% of days/)).toBeOnTheScreen();
  });
});
