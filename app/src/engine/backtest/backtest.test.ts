import { describe, expect, it } from 'vitest';

import type { DailyClose } from '../probability/volatility';
import { createAlternatingPrices, createCloses } from '../test-support';
import { backtestWindow, runBacktest } from './backtest';

// Expected values are from NumPy.

const WINDOW = { startDate: '2026-03-02', horizonDays: 7 };

/** Closes at 100 on Monday, March 2, and at settlePrice a week later. */
function createHistory(settlePrice: number): DailyClose[] {
  return createCloses([...createAlternatingPrices(31), 150, 50, 100, 100, settlePrice, 300]);
}

const CLOSES = createHistory(101);

describe('backtestWindow', () => {
  it('projects both bands from the closes up to the start', () => {
    expect(backtestWindow(CLOSES, WINDOW)).toMatchObject({
      status: 'settled',
      backtest: {
        startPrice: 100,
        hv30AtStart: expect.closeTo(0.160657, 6),
        band68Low: expect.closeTo(97.799711, 5),
        band68High: expect.closeTo(102.249791, 5),
        band90Low: expect.closeTo(97.189, 5),
        band90High: expect.closeTo(102.892303, 5),
        settleDate: '2026-03-09',
        settlePrice: 101,
      },
    });
  });

  it.each([
    [97, false, false],
    [97.5, false, true],
    [100, true, true],
    [102.5, false, true],
    [103, false, false],
  ])('scores a settlement at %f', (settlePrice, held68, held90) => {
    expect(backtestWindow(createHistory(settlePrice), WINDOW)).toMatchObject({
      backtest: { held68, held90 },
    });
  });

  it('counts the horizon from the last close on or before the requested date', () => {
    expect(backtestWindow(CLOSES, { startDate: '2026-03-08', horizonDays: 3 })).toMatchObject({
      backtest: { startDate: '2026-03-06', settleDate: '2026-03-09' },
    });
  });

  it('settles a window that ends on a weekend once Friday has closed', () => {
    expect(backtestWindow(CLOSES.slice(0, 35), { ...WINDOW, horizonDays: 6 })).toMatchObject({
      backtest: { settleDate: '2026-03-06' },
    });
  });

  it('keeps the path from ten closes before the start to the settlement', () => {
    expect(backtestWindow(CLOSES, WINDOW)).toMatchObject({
      backtest: { closes: CLOSES.slice(20, 36) },
    });
  });

  it('refuses a start before the 31st close', () => {
    expect(backtestWindow(CLOSES, { ...WINDOW, startDate: '2026-03-01' })).toEqual({
      status: 'beforeHistory',
      earliestStartDate: '2026-03-02',
    });
  });

  it('refuses an empty history', () => {
    expect(backtestWindow([], WINDOW)).toEqual({
      status: 'beforeHistory',
      earliestStartDate: null,
    });
  });

  it('refuses a window whose last close is missing', () => {
    expect(backtestWindow(CLOSES.slice(0, 35), WINDOW).status).toBe('unfinished');
  });

  it('refuses one day from a Friday', () => {
    expect(backtestWindow(CLOSES, { startDate: '2026-03-06', horizonDays: 1 }).status).toBe(
      'noLaterClose',
    );
  });

  it('refuses a start at zero volatility', () => {
    expect(backtestWindow(createCloses(Array<number>(40).fill(20)), WINDOW).status).toBe(
      'zeroVolatility',
    );
  });
});

describe('runBacktest', () => {
  it('accepts a start 60 days ago', () => {
    expect(runBacktest(CLOSES, { ...WINDOW, today: '2026-05-01' }).status).toBe('settled');
  });

  it('refuses a start 59 days ago', () => {
    expect(runBacktest(CLOSES, { ...WINDOW, today: '2026-04-30' })).toEqual({
      status: 'tooRecent',
      latestStartDate: '2026-03-01',
    });
  });
});
