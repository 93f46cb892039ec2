// The formulas of docs/model.md, written apart from the app's engine so that tests can check it.
// Only the exchange calendar is shared, since the fake upstream dates its closes by it.

import { getTradingDayOnOrBefore } from '../../app/src/engine/calendar/trading-days';
import type { DailyClose } from './api';
import { addDays } from './dates';

const BOUNDARY_SIGMA_COUNT = 1.28155;

function calculateHv30(closes: DailyClose[]): number {
  const logPrices = closes.slice(-31).map(({ close }) => Math.log(close));
  const returns = logPrices.slice(1).map((logPrice, index) => logPrice - logPrices[index]!);
  const mean = returns.reduce((sum, value) => sum + value) / 30;
  const variance = returns.reduce((sum, value) => sum + (value - mean) ** 2, 0) / 29;
  return Math.sqrt(variance * 252);
}

/** The forecast at the last close on or before `startDate`, and its settlement. */
export function calculateBacktest(closes: DailyClose[], startDate: string, horizonDays: number) {
  const knownCloses = closes.filter(({ date }) => date <= startDate);
  const start = knownCloses.at(-1)!;
  const endDate = addDays(start.date, horizonDays);
  const settlePrice = closes.findLast(({ date }) => date <= endDate)!.close;
  const sigma = calculateHv30(knownCloses) * Math.sqrt(horizonDays / 365);

  function calculateBand(sigmaCount: number) {
    const low = start.close * Math.exp(-sigmaCount * sigma);
    const high = start.close * Math.exp(sigmaCount * sigma);
    return { low, high, isHeld: low <= settlePrice && settlePrice <= high };
  }

  return { settlePrice, band68: calculateBand(1), band90: calculateBand(BOUNDARY_SIGMA_COUNT) };
}

/** Counts the non-overlapping windows that settled before `today`, and the bounds that held. */
export function countCoverage(closes: DailyClose[], horizonDays: number, today: string) {
  const windows: ReturnType<typeof calculateBacktest>[] = [];
  let start = closes[30];
  while (start) {
    const endDate = addDays(start.date, horizonDays);
    if (getTradingDayOnOrBefore(endDate) >= today) break;
    windows.push(calculateBacktest(closes, start.date, horizonDays));
    start = closes.find(({ date }) => date >= endDate);
  }
  return {
    windowCount: windows.length,
    inside68Count: windows.filter(({ band68 }) => band68.isHeld).length,
    aboveLowerCount: windows.filter(({ band90, settlePrice }) => settlePrice >= band90.low).length,
    belowUpperCount: windows.filter(({ band90, settlePrice }) => settlePrice <= band90.high).length,
    insideBothCount: windows.filter(({ band90 }) => band90.isHeld).length,
  };
}
