import { addDays } from '../calendar/dates';
import { assertHorizonDays } from '../calendar/expiration';
import { BOUNDARY_SIGMA_COUNT, calculateHorizonVolatility } from '../probability/distribution';
import type { DailyClose } from '../probability/volatility';
import { isSettlementFinal } from './settlement';
import { getStartConditions, type StartCondition } from './start-conditions';

/** With fewer windows, the observed rates are too uncertain to show. */
export const MIN_WINDOW_COUNT = 20;

/** The rate that the model expects for each count. */
export const NOMINAL_RATES = {
  inside68: 0.6827,
  aboveLower: 0.9,
  belowUpper: 0.9,
  insideBoth: 0.8,
} as const;

export interface CoverageCounts {
  windowCount: number;
  inside68Count: number;
  aboveLowerCount: number;
  belowUpperCount: number;
  insideBothCount: number;
}

export interface WorstMiss {
  startDate: string;
  settleDate: string;
  /** The signed move in units of the horizon volatility at the start. */
  sigmaCount: number;
  /** The signed move as a fraction of the start price. */
  priceChange: number;
}

export interface HistoricalCoverage extends CoverageCounts {
  /** The start date of the first window. Null without windows. */
  firstDate: string | null;
  /** The settle date of the last window. Null without windows. */
  lastDate: string | null;
  /** The window that settled farthest outside the 90% boundaries. Null if they always held. */
  worstMiss: WorstMiss | null;
  /** The windows whose starting HV30 was in the lowest fifth of its trailing year. */
  quietStarts: CoverageCounts;
}

interface SettledWindow {
  start: StartCondition;
  settlement: DailyClose;
  sigmaCount: number;
}

/** Each window starts at the first close on or after the previous window's end date. */
function listWindows(closes: readonly DailyClose[], horizonDays: number): SettledWindow[] {
  const windows: SettledWindow[] = [];
  // The horizon volatility per unit of annual volatility, which all windows share.
  const horizonScale = calculateHorizonVolatility({
    spot: 1,
    volatility: 1,
    rate: 0,
    days: horizonDays,
  });

  function addWindow(start: StartCondition, settlement: StartCondition): void {
    if (settlement === start || start.hv30 === 0) return;
    const sigmaCount = Math.log(settlement.close / start.close) / (start.hv30 * horizonScale);
    windows.push({ start, settlement, sigmaCount });
  }

  const conditions = getStartConditions(closes);
  let start = conditions[0];
  if (start === undefined) return windows;

  let previous = start;
  for (const current of conditions) {
    const endDay: number = start.epochDay + horizonDays;
    if (current.epochDay >= endDay) {
      addWindow(start, current.epochDay === endDay ? current : previous);
      start = current;
    }
    previous = current;
  }
  // The last window is finished if only closed days remain in it.
  if (isSettlementFinal(closes, addDays(start.date, horizonDays))) addWindow(start, previous);
  return windows;
}

function countOutcomes(windows: readonly SettledWindow[]): CoverageCounts {
  let inside68Count = 0;
  let aboveLowerCount = 0;
  let belowUpperCount = 0;
  for (const { sigmaCount } of windows) {
    if (sigmaCount >= -1 && sigmaCount <= 1) inside68Count++;
    if (sigmaCount >= -BOUNDARY_SIGMA_COUNT) aboveLowerCount++;
    if (sigmaCount <= BOUNDARY_SIGMA_COUNT) belowUpperCount++;
  }
  const windowCount = windows.length;
  // A window breaches at most one boundary.
  const insideBothCount = aboveLowerCount + belowUpperCount - windowCount;
  return { windowCount, inside68Count, aboveLowerCount, belowUpperCount, insideBothCount };
}

function findWorstMiss(windows: readonly SettledWindow[]): WorstMiss | null {
  let worstMiss: WorstMiss | null = null;
  let largestDistance = BOUNDARY_SIGMA_COUNT;
  for (const { start, settlement, sigmaCount } of windows) {
    if (Math.abs(sigmaCount) > largestDistance) {
      largestDistance = Math.abs(sigmaCount);
      const priceChange = settlement.close / start.close - 1;
      worstMiss = { startDate: start.date, settleDate: settlement.date, sigmaCount, priceChange };
    }
  }
  return worstMiss;
}

/**
 * How often past settlements stayed within the bands forecast at the start of non-overlapping
 * windows. Pass the same `closes` array for each horizon: its rolling HV30 is memoized.
 */
export function calculateHistoricalCoverage(
  closes: readonly DailyClose[],
  horizonDays: number,
): HistoricalCoverage {
  assertHorizonDays(horizonDays);
  const windows = listWindows(closes, horizonDays);
  return {
    ...countOutcomes(windows),
    firstDate: windows[0]?.start.date ?? null,
    lastDate: windows[windows.length - 1]?.settlement.date ?? null,
    worstMiss: findWorstMiss(windows),
    quietStarts: countOutcomes(windows.filter(({ start }) => start.isQuiet)),
  };
}
