// Inputs shared by the engine's tests.

import * as fc from 'fast-check';

import { addDays } from './calendar/dates';
import { getTradingDayOnOrAfter } from './calendar/trading-days';
import type { Leg } from './options/black-scholes';
import type { Distribution } from './probability/distribution';
import type { DailyClose } from './probability/volatility';

export const PROPERTY_OPTIONS = { seed: 20270113, numRuns: 300 };

export const DISTRIBUTION: Distribution = { spot: 100, volatility: 0.2, rate: 0.045, days: 30 };

export function createDoubleArbitrary(min: number, max: number): fc.Arbitrary<number> {
  const stepCount = 1_000_000;
  // fc.double is uniform over representable values, so most of its samples lie near 0.
  return fc
    .integer({ min: 0, max: stepCount })
    .map((step) => min + ((max - min) * step) / stepCount);
}

export const horizonArbitrary = fc.integer({ min: 1, max: 60 });

export const dateArbitrary = fc
  .integer({ min: 0, max: 3650 })
  .map((dayCount) => addDays('2025-01-01', dayCount));

export const distributionArbitrary: fc.Arbitrary<Distribution> = fc.record({
  spot: createDoubleArbitrary(Math.log(0.1), Math.log(5000)).map(Math.exp),
  volatility: createDoubleArbitrary(Math.log(0.001), Math.log(5)).map(Math.exp),
  rate: createDoubleArbitrary(0, 0.1),
  days: horizonArbitrary,
});

export function createCall(strike: number, quantity: number): Leg {
  return { optionType: 'call', strike, quantity };
}

export function createPut(strike: number, quantity: number): Leg {
  return { optionType: 'put', strike, quantity };
}

/** 100, 101, 100, ... Any 31 consecutive values have an HV30 of 0.160657. */
export function createAlternatingPrices(count: number, high = 101): number[] {
  return Array.from({ length: count }, (_, index) => (index % 2 === 0 ? 100 : high));
}

/** Dates the prices on consecutive trading days. By default the 31st is Monday, 2026-03-02. */
export function createCloses(prices: readonly number[], firstDate = '2026-01-15'): DailyClose[] {
  let nextDate = firstDate;
  return prices.map((close) => {
    const date = getTradingDayOnOrAfter(nextDate);
    nextDate = addDays(date, 1);
    return { date, close };
  });
}
