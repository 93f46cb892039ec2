// Expected counts and Wilson intervals were computed with SciPy from the same closes.

import { screen } from '@testing-library/react-native';

import { ApiError } from '../../api/api-error';
import { press, searchSymbol, setHorizon } from '../../testing/actions';
import { advanceTime } from '../../testing/clock';
import { createFakeApi, type FakeApi } from '../../testing/fake-api';
import { launchApp } from '../../testing/launch-app';
import { createCloses, scaleCloses } from '../../testing/market-fixtures';
import { readCaseStudies } from '../../testing/storage';

const SUMMARY_LINE = 'The 68% range held in 21 of 22 past 30-day windows';

let api: FakeApi;

// Two years of closes with a single drop of 20%.
beforeEach(async () => {
  api = createFakeApi();
  api.setMarket('CORN', { price: 80, closes: scaleCloses(createCloses(), 0.8, '2026-03-10') });
  await launchApp({ api, isPro: true });
});

describe('the track record', () => {
  beforeEach(async () => {
    await searchSymbol('CORN');
    await press(SUMMARY_LINE);
  });

  it("shows each rate with its interval beside the model's", () => {
    expect(
      screen.getByLabelText('Above lower 90%: 21 of 22, 95%, likely 78–99%. Model 90%'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Below upper 90%: 22 of 22, 100%, likely 85–100%. Model 90%'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Inside both: 21 of 22.*Model 80%/)).toBeOnTheScreen();
  });

  it('says so when no rate is clearly below the model', () => {
    expect(screen.getByText(/^No rate fell clearly short/)).toBeOnTheScreen();
  });

  it('follows the slider', async () => {
    await setHorizon(7);

    expect(screen.getByLabelText(/^Inside 68%: 98 of 99/)).toBeOnTheScreen();
  });

  it('shows no rate for fewer than 20 windows', async () => {
    await setHorizon(60);

    expect(screen.getByText(/^Too few past 60-day windows/)).toBeOnTheScreen();
    expect(screen.queryByLabelText(/^Inside 68%/)).toBeNull();
  });

  it('opens the worst miss as a case study', async () => {
    await press('Worst miss');

    expect(screen.getByText('Feb 13 – Mar 13, 2026')).toBeOnTheScreen();
    expect(screen.getByText('−20.00%')).toBeOnTheScreen();
  });

  it('stores the worst miss only on request', async () => {
    await press('Worst miss');
    expect(await readCaseStudies()).toEqual([]);
    await press('Keep in my backtests');

    expect(await readCaseStudies()).toMatchObject([{ startDate: '2026-02-13', held90: false }]);
  });
});

it('names each rate that is clearly below the model', async () => {
  // A rise of 1% a day ends every window above the upper boundary.
  const closes = createCloses().map(({ date, close }, index) => ({
    date,
    close: close * 1.01 ** index,
  }));
  api.setMarket('SPY', { closes });
  await searchSymbol('SPY');
  await press(/held in 0 of 22/);

  expect(
    screen.getByText(/too confident about the 68% range, the upper boundary and both boundaries/),
  ).toBeOnTheScreen();
});

it("shows each blueprint its own boundary's record", async () => {
  await searchSymbol('CORN');
  await press('Strategy Desk');

  expect(screen.getByLabelText(/lower 90% boundary held in 21 of 22/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/upper 90% boundary held in 22 of 22/)).toBeOnTheScreen();
});

describe('a failed request for the long history', () => {
  it('leaves the rest of Analysis working', async () => {
    api.getHistory.mockRejectedValue(new ApiError('serverError'));
    await searchSymbol('CORN');

    expect(screen.getByLabelText(/track record could not be loaded/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bell curve')).toBeOnTheScreen();
  });

  it('can be retried', async () => {
    api.setFailure('timeout');
    await searchSymbol('CORN');
    await press(/track record could not be loaded/);
    api.setFailure(null);
    await press('Retry');

    expect(screen.getByLabelText(/^Inside 68%: 21 of 22/)).toBeOnTheScreen();
  });

  it('is retried 60 seconds after a rate limit', async () => {
    api.setFailure('rateLimited');
    await searchSymbol('CORN');
    api.setFailure(null);
    await advanceTime(59_000);
    expect(screen.queryByLabelText(SUMMARY_LINE)).toBeNull();
    await advanceTime(1000);

    expect(screen.getByLabelText(SUMMARY_LINE)).toBeOnTheScreen();
  });
});
