import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { addDays } from '../calendar/dates';
import type { DailyClose } from '../probability/volatility';
import {
  createAlternatingPrices,
  createCloses,
  createDoubleArbitrary,
  horizonArbitrary,
  PROPERTY_OPTIONS,
} from '../test-support';
import { type Backtest, backtestWindow } from './backtest';
import { calculateHistoricalCoverage } from './historical-coverage';
import { getStartConditions } from './start-conditions';

const HISTORY_PROPERTY_OPTIONS = { ...PROPERTY_OPTIONS, numRuns: 40 };

const pricesArbitrary = fc.array(createDoubleArbitrary(95, 105), {
  minLength: 320,
  maxLength: 360,
});

/** One 7-day window from 100 on Monday, March 2, with an HV30 of 0.160657. */
function createOneWindowHistory(settlePrice: number): DailyClose[] {
  return createCloses([...createAlternatingPrices(35), settlePrice]);
}

function listConsecutiveBacktests(closes: DailyClose[], horizonDays: number): Backtest[] {
  const backtests: Backtest[] = [];
  let nextStartDate = '';
  for (const { date } of closes.slice(30)) {
    if (date < nextStartDate) continue;
    const result = backtestWindow(closes, { startDate: date, horizonDays });
    if (result.status === 'settled') backtests.push(result.backtest);
    nextStartDate = addDays(date, horizonDays);
  }
  return backtests;
}

describe('calculateHistoricalCoverage', () => {
  it.each([
    [97, 0, 0, 1, 0],
    [97.5, 0, 1, 1, 1],
    [100, 1, 1, 1, 1],
    [102.5, 0, 1, 1, 1],
    [103, 0, 1, 0, 0],
  ])(
    'counts a settlement at %f',
    (price, inside68Count, aboveLowerCount, belowUpperCount, insideBothCount) => {
      expect(calculateHistoricalCoverage(createOneWindowHistory(price), 7)).toMatchObject({
        windowCount: 1,
        inside68Count,
        aboveLowerCount,
        belowUpperCount,
        insideBothCount,
      });
    },
  );

  it('reports the period of its finished windows', () => {
    expect(calculateHistoricalCoverage(createCloses(createAlternatingPrices(44)), 7)).toMatchObject(
      {
        windowCount: 2,
        firstDate: '2026-03-02',
        lastDate: '2026-03-16',
      },
    );
  });

  it('counts a last window in which only a weekend remains', () => {
    expect(
      calculateHistoricalCoverage(createCloses(createAlternatingPrices(35)), 6).windowCount,
    ).toBe(1);
  });

  it('skips the one-day window that starts on Friday', () => {
    expect(calculateHistoricalCoverage(createOneWindowHistory(100), 1).windowCount).toBe(4);
  });

  it.each([
    ['an empty history', []],
    ['30 closes', createAlternatingPrices(30)],
    ['flat closes', Array<number>(100).fill(20)],
  ])('has no window for %s', (_, prices) => {
    expect(calculateHistoricalCoverage(createCloses(prices), 7)).toMatchObject({
      windowCount: 0,
      firstDate: null,
      lastDate: null,
      worstMiss: null,
    });
  });

  it('agrees with consecutive backtests', () => {
    fc.assert(
      fc.property(pricesArbitrary, horizonArbitrary, (prices, horizonDays) => {
        const closes = createCloses(prices);
        const backtests = listConsecutiveBacktests(closes, horizonDays);
        expect(calculateHistoricalCoverage(closes, horizonDays)).toMatchObject({
          windowCount: backtests.length,
          inside68Count: backtests.filter(({ held68 }) => held68).length,
          insideBothCount: backtests.filter(({ held90 }) => held90).length,
          lastDate: backtests.at(-1)?.settleDate,
        });
      }),
      HISTORY_PROPERTY_OPTIONS,
    );
  });

  it('rejects a horizon of 0', () => {
    expect(() => calculateHistoricalCoverage([], 0)).toThrow('horizonDays');
  });
});

describe('the worst miss', () => {
  it('is the largest move in sigma, even if a later miss is larger in percent', () => {
    const closes = createCloses([...createAlternatingPrices(35), 90, 90, 90, 90, 90, 103]);
    expect(calculateHistoricalCoverage(closes, 7)).toMatchObject({
      insideBothCount: 0,
      worstMiss: {
        startDate: '2026-03-02',
        settleDate: '2026-03-09',
        sigmaCount: expect.closeTo(-4.735609, 5),
        priceChange: expect.closeTo(-0.1, 9),
      },
    });
  });

  it('is null when both boundaries always held', () => {
    expect(calculateHistoricalCoverage(createOneWindowHistory(102.5), 7).worstMiss).toBeNull();
  });
});

describe('quiet starts', () => {
  // Each swing is smaller than the last, so every HV30 is the lowest so far.
  const calmingPrices = Array.from(
    { length: 282 },
    (_, index) => 100 + (index % 2) * 0.995 ** index,
  );

  it('count only windows with a full year of HV30 before them', () => {
    const closes = createCloses([...calmingPrices, 80]);
    expect(calculateHistoricalCoverage(closes, 1).quietStarts).toEqual({
      windowCount: 1,
      inside68Count: 0,
      aboveLowerCount: 0,
      belowUpperCount: 1,
      insideBothCount: 0,
    });
  });

  it('exclude a window that starts after a large move', () => {
    const closes = createCloses([...calmingPrices.slice(0, -1), 80, 80]);
    expect(calculateHistoricalCoverage(closes, 1).quietStarts.windowCount).toBe(0);
  });
});

describe('the forecast at a start', () => {
  it('does not depend on any later close', () => {
    const cutArbitrary = fc.integer({ min: 31, max: 319 });
    fc.assert(
      fc.property(
        pricesArbitrary,
        pricesArbitrary,
        cutArbitrary,
        (prices, otherPrices, cutIndex) => {
          const changedPrices = [...prices.slice(0, cutIndex), ...otherPrices];
          const startCount = cutIndex - 30;
          expect(getStartConditions(createCloses(changedPrices)).slice(0, startCount)).toEqual(
            getStartConditions(createCloses(prices)).slice(0, startCount),
          );
        },
      ),
      HISTORY_PROPERTY_OPTIONS,
    );
  });
});
