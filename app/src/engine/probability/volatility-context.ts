import { getElement } from '../preconditions';
import {
  calculateRollingHv30,
  type DailyClose,
  HV30_CLOSE_COUNT,
  TRADING_DAYS_PER_YEAR,
} from './volatility';

export interface DailyHv30 {
  date: string;
  hv30: number;
}

export interface VolatilityContext {
  /** HV30 as of each of the last 252 closes, oldest first. */
  series: DailyHv30[];
  /** The fraction of the year's earlier values that are below the latest one. */
  percentile: number;
  /** Whether the latest value is in the lowest fifth of the year. */
  isQuiet: boolean;
}

const QUIET_PERCENTILE = 0.2;
const CONTEXT_CLOSE_COUNT = TRADING_DAYS_PER_YEAR + HV30_CLOSE_COUNT - 1;

/** Ranks values[index] in the year that ends with it. Ties count half. Null without a full year. */
export function calculateTrailingPercentile(
  values: readonly number[],
  index: number,
): number | null {
  const earlierCount = TRADING_DAYS_PER_YEAR - 1;
  if (index < earlierCount) return null;

  const current = getElement(values, index);
  let rank = 0;
  // An interpreter runs an indexed loop much faster than an iterator.
  for (let earlierIndex = index - earlierCount; earlierIndex < index; earlierIndex++) {
    const value = values[earlierIndex] ?? NaN;
    if (value < current) rank += 1;
    else if (value === current) rank += 0.5;
  }
  return rank / earlierCount;
}

export function isQuietPercentile(percentile: number | null): boolean {
  return percentile !== null && percentile < QUIET_PERCENTILE;
}

/** Null with fewer than 282 closes, the number that a year of HV30 values needs. */
export function calculateVolatilityContext(
  closes: readonly DailyClose[],
): VolatilityContext | null {
  const recentCloses = closes.slice(-CONTEXT_CLOSE_COUNT);
  const values = calculateRollingHv30(recentCloses.map(({ close }) => close));
  const percentile = calculateTrailingPercentile(values, values.length - 1);
  if (percentile === null) return null;

  const series = recentCloses
    .slice(HV30_CLOSE_COUNT - 1)
    .map(({ date }, index) => ({ date, hv30: getElement(values, index) }));
  return { series, percentile, isQuiet: isQuietPercentile(percentile) };
}
