import { describe, expect, it } from 'vitest';

import { createAlternatingPrices, createCloses } from '../test-support';
import {
  calculateTrailingPercentile,
  calculateVolatilityContext,
  isQuietPercentile,
} from './volatility-context';

const ASCENDING_VALUES = Array.from({ length: 251 }, (_, index) => index);

describe('calculateTrailingPercentile', () => {
  it('is the fraction of the previous 251 values that are lower', () => {
    expect(calculateTrailingPercentile([-1, ...ASCENDING_VALUES, 49.5, -1], 252)).toBe(50 / 251);
  });

  it('counts ties half', () => {
    expect(calculateTrailingPercentile(Array<number>(252).fill(0.2), 251)).toBe(0.5);
  });

  it('is null without a full year', () => {
    expect(calculateTrailingPercentile(ASCENDING_VALUES, 250)).toBeNull();
  });
});

describe('isQuietPercentile', () => {
  it.each([
    [0.199, true],
    [0.2, false],
    [null, false],
  ])('for %s is %s', (percentile, expected) => {
    expect(isQuietPercentile(percentile)).toBe(expected);
  });
});

describe('calculateVolatilityContext', () => {
  const calmingCloses = createCloses([
    ...createAlternatingPrices(300, 105),
    ...createAlternatingPrices(31),
  ]);

  it('returns 252 values that end with the latest HV30', () => {
    const series = calculateVolatilityContext(calmingCloses)?.series;
    expect(series).toHaveLength(252);
    expect(series?.at(-1)).toEqual({
      date: calmingCloses.at(-1)?.date,
      hv30: expect.closeTo(0.160657, 6),
    });
  });

  it('reports the lowest HV30 of the year as quiet', () => {
    expect(calculateVolatilityContext(calmingCloses)).toMatchObject({
      percentile: 0,
      isQuiet: true,
    });
  });

  it('reports the highest HV30 of the year as not quiet', () => {
    const closes = createCloses([...createAlternatingPrices(281), 120]);
    expect(calculateVolatilityContext(closes)).toMatchObject({ percentile: 1, isQuiet: false });
  });

  it.each([0, 281])('is null with %i closes', (closeCount) => {
    expect(
      calculateVolatilityContext(createCloses(createAlternatingPrices(closeCount))),
    ).toBeNull();
  });
});
