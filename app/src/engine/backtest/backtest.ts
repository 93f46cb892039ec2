import { addDays } from '../calendar/dates';
import { assertHorizonDays } from '../calendar/expiration';
import { getElement } from '../preconditions';
import { BOUNDARY_SIGMA_COUNT, calculateBand, isInRange } from '../probability/distribution';
import { calculateHv30, type DailyClose, HV30_CLOSE_COUNT } from '../probability/volatility';
import { findCloseIndex, isSettlementFinal } from './settlement';

export const MIN_START_AGE_DAYS = 60;

const LEAD_IN_CLOSE_COUNT = 10;

export interface Backtest {
  /** The date of the last close on or before the requested start date. */
  startDate: string;
  horizonDays: number;
  startPrice: number;
  hv30AtStart: number;
  band68Low: number;
  band68High: number;
  band90Low: number;
  band90High: number;
  settleDate: string;
  settlePrice: number;
  held68: boolean;
  /** Whether both 90% boundaries held, which the model expects 80% of the time. */
  held90: boolean;
  /** Ten lead-in closes, then every close from startDate to settleDate. */
  closes: DailyClose[];
}

export type BacktestRefusal =
  | { status: 'tooRecent'; latestStartDate: string }
  /** earliestStartDate is null when the history is too short for any start. */
  | { status: 'beforeHistory'; earliestStartDate: string | null }
  | { status: 'unfinished' }
  /** The market was closed for the whole horizon, such as one day from a Friday. */
  | { status: 'noLaterClose' }
  | { status: 'zeroVolatility' };

export type BacktestResult = { status: 'settled'; backtest: Backtest } | BacktestRefusal;

export interface BacktestWindow {
  startDate: string;
  horizonDays: number;
}

export function getLatestStartDate(today: string): string {
  return addDays(today, -MIN_START_AGE_DAYS);
}

/** Backtests any finished window, however recent, such as the worst miss of a coverage result. */
export function backtestWindow(
  closes: readonly DailyClose[],
  window: BacktestWindow,
): BacktestResult {
  const { horizonDays } = window;
  assertHorizonDays(horizonDays);
  const startIndex = findCloseIndex(closes, window.startDate);
  if (startIndex < HV30_CLOSE_COUNT - 1) {
    return {
      status: 'beforeHistory',
      earliestStartDate: closes[HV30_CLOSE_COUNT - 1]?.date ?? null,
    };
  }

  const start = getElement(closes, startIndex);
  const endDate = addDays(start.date, horizonDays);
  if (!isSettlementFinal(closes, endDate)) return { status: 'unfinished' };
  const settleIndex = findCloseIndex(closes, endDate);
  if (settleIndex === startIndex) return { status: 'noLaterClose' };

  const hv30AtStart = calculateHv30(closes.slice(0, startIndex + 1).map(({ close }) => close));
  if (hv30AtStart === 0) return { status: 'zeroVolatility' };

  // Bands do not depend on the rate.
  const distribution = { spot: start.close, volatility: hv30AtStart, rate: 0, days: horizonDays };
  const band68 = calculateBand(distribution, 1);
  const band90 = calculateBand(distribution, BOUNDARY_SIGMA_COUNT);
  const settlement = getElement(closes, settleIndex);
  return {
    status: 'settled',
    backtest: {
      startDate: start.date,
      horizonDays,
      startPrice: start.close,
      hv30AtStart,
      band68Low: band68.low,
      band68High: band68.high,
      band90Low: band90.low,
      band90High: band90.high,
      settleDate: settlement.date,
      settlePrice: settlement.close,
      held68: isInRange(band68, settlement.close),
      held90: isInRange(band90, settlement.close),
      closes: closes.slice(startIndex - LEAD_IN_CLOSE_COUNT, settleIndex + 1),
    },
  };
}

/** Backtests a window that the user chose, which must start at least 60 days before today. */
export function runBacktest(
  closes: readonly DailyClose[],
  request: BacktestWindow & { today: string },
): BacktestResult {
  const latestStartDate = getLatestStartDate(request.today);
  if (request.startDate > latestStartDate) return { status: 'tooRecent', latestStartDate };
  return backtestWindow(closes, request);
}
