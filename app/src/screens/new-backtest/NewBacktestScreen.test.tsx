import DateTimePicker from '@react-native-community/datetimepicker';
import { fireEvent, screen } from '@testing-library/react-native';

import { enterText, press, setHorizon } from '../../testing/actions';
import { flushUpdates } from '../../testing/clock';
import { launchApp, type TestApp } from '../../testing/launch-app';
import { createCloses, scaleCloses } from '../../testing/market-fixtures';
import { failNextWrite, STORAGE_FULL_MESSAGE } from '../../testing/storage';

const DATE_FIELD = /^Start date/;

let app: TestApp;

async function pickStartDate(date: string): Promise<void> {
  await press(DATE_FIELD);
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(`${date}T12:00`));
  await flushUpdates();
}

async function runBacktest(symbol: string, startDate: string, horizonDays = 30): Promise<void> {
  await enterText('Symbol', symbol);
  await pickStartDate(startDate);
  await setHorizon(horizonDays);
  await press('Run backtest');
}

beforeEach(async () => {
  app = await launchApp({ isPro: true });
  await press('Case Studies');
  await press('New backtest');
});

describe('a backtest', () => {
  it('starts 90 days ago by default', () => {
    expect(screen.getByLabelText(DATE_FIELD)).toHaveAccessibleName(/Oct 15, 2026$/);
  });

  it('opens with bands from the start date and flags that match the closes', async () => {
    app.api.setMarket('AAPL', { closes: scaleCloses(createCloses(), 1.07, '2026-09-15') });
    await runBacktest('AAPL', '2026-09-02');

    expect(screen.getByLabelText('Settled: $107.00')).toBeOnTheScreen();
    expect(screen.getByLabelText('68% band: $94.43 – $105.90, Missed')).toBeOnTheScreen();
    expect(screen.getByLabelText('90% boundaries: $92.92 – $107.62, Held')).toBeOnTheScreen();
  });

  it('is in the list after going back', async () => {
    await runBacktest('AAPL', '2026-09-02');
    await press('Back');

    expect(screen.getByLabelText(/^AAPL backtest, Sep 2 – Oct 2, 2026/)).toBeOnTheScreen();
  });

  it('is listed once when it is run twice', async () => {
    await runBacktest('AAPL', '2026-09-02');
    await press('Back');
    await press('New backtest');
    await runBacktest('AAPL', '2026-09-02');
    await press('Back');

    expect(screen.getAllByLabelText(/^AAPL backtest/)).toHaveLength(1);
  });

  it('may start exactly 60 days ago', async () => {
    await runBacktest('AAPL', '2026-11-14');

    expect(screen.getByRole('heading', { name: 'AAPL case study' })).toBeOnTheScreen();
  });

  it('cannot be submitted again while it runs', async () => {
    app.api.getHistory.mockReturnValue(new Promise(() => undefined));
    await runBacktest('AAPL', '2026-09-02');

    expect(screen.getByRole('button', { name: 'Run backtest' })).toBeDisabled();
  });
});

describe('a refusal', () => {
  it.each([
    ['a start 59 days ago', 'AAPL', '2026-11-15', /on or before Nov 14, 2026/],
    ['a start before the history', 'AAPL', '2025-02-12', /on or after Feb 13, 2025/],
    ['an unknown symbol', 'NOSUCH', '2026-09-02', /^Symbol not found/],
    ['a malformed symbol', '12 + 3', '2026-09-02', /^Enter a ticker symbol/],
  ])('explains %s', async (_name, symbol, startDate, message) => {
    await runBacktest(symbol, startDate);

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it.each([
    ['a history of 30 closes', createCloses().slice(-30), /^Not enough history/],
    ['a history that ends early', createCloses({ lastDate: '2026-09-15' }), /no final close/],
    ['a price that did not move', createCloses({ hv30: 0 }), /did not move/],
  ])('explains %s', async (_name, closes, message) => {
    app.api.setMarket('AAPL', { closes });
    await runBacktest('AAPL', '2026-09-02');

    expect(screen.getByRole('alert')).toHaveTextContent(message);
  });

  it('explains a period with no trading day', async () => {
    await runBacktest('AAPL', '2026-09-11', 1);

    expect(screen.getByRole('alert')).toHaveTextContent(/market was closed/);
  });

  it('explains being offline', async () => {
    await app.setOffline(true);
    await runBacktest('AAPL', '2026-09-02');

    expect(screen.getByRole('alert')).toHaveTextContent(/^You're offline/);
  });

  it('explains a rate limit', async () => {
    app.api.setFailure('rateLimited');
    await runBacktest('AAPL', '2026-09-02');

    expect(screen.getByRole('alert')).toHaveTextContent(/^Too many requests/);
  });

  it('explains full storage', async () => {
    // The track record has already cached the history of CORN, so the record is the next write.
    failNextWrite();
    await runBacktest('CORN', '2026-09-02');

    expect(screen.getByRole('alert')).toHaveTextContent(STORAGE_FULL_MESSAGE);
  });

  it('keeps the values of the form', async () => {
    await runBacktest('nosuch', '2026-09-02', 45);

    expect(screen.getByLabelText('Symbol')).toHaveDisplayValue('nosuch');
    expect(screen.getByLabelText(DATE_FIELD)).toHaveAccessibleName(/Sep 2, 2026$/);
    expect(screen.getByLabelText('Horizon')).toHaveAccessibilityValue({ text: '45 days' });
  });

  it('disappears with the next edit', async () => {
    await runBacktest('NOSUCH', '2026-09-02');
    await enterText('Symbol', 'CORN');

    expect(screen.queryByRole('alert')).toBeNull();
  });
});
