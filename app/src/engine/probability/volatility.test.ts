import { describe, expect, it } from 'vitest';

import { createAlternatingPrices } from '../test-support';
import {
  calculateHv30,
  calculateOneYearVolatility,
  calculateRollingHv30,
  getRiskStatus,
} from './volatility';

// Expected values are from NumPy.

const PRICES = createAlternatingPrices(31);

describe('calculateHv30', () => {
  it('annualizes the sample standard deviation of 30 log returns', () => {
    expect(calculateHv30(PRICES)).toBeCloseTo(0.160657, 6);
  });

  it('measures deviations from the mean return', () => {
    const risingPrices = Array.from({ length: 31 }, (_, index) => 100 + index);
    expect(calculateHv30(risingPrices)).toBeCloseTo(0.010701, 6);
  });

  it('uses only the newest 31 closes', () => {
    expect(calculateHv30([500, 3, ...PRICES])).toBeCloseTo(0.160657, 6);
  });

  it('is unchanged when a split rescales every close', () => {
    expect(calculateHv30(PRICES.map((price) => price / 5))).toBeCloseTo(0.160657, 6);
  });

  it('is 0 for flat closes', () => {
    expect(calculateHv30(Array<number>(31).fill(20))).toBe(0);
  });

  it('is 0 for a constant growth rate', () => {
    expect(calculateHv30(Array.from({ length: 31 }, (_, index) => 1.01 ** index))).toBe(0);
  });

  it('rejects 30 closes', () => {
    expect(() => calculateHv30(PRICES.slice(1))).toThrow('at least 31, received 30');
  });

  it.each([0, -1, NaN])('rejects a close of %s', (close) => {
    expect(() => calculateHv30([...PRICES, close])).toThrow(
      `close must be positive and finite, received ${close}`,
    );
  });
});

describe('calculateRollingHv30', () => {
  it('returns the HV30 as of each close from the 31st on', () => {
    const prices = [...PRICES, 110];
    expect(calculateRollingHv30(prices)).toEqual([calculateHv30(PRICES), calculateHv30(prices)]);
  });
});

describe('calculateOneYearVolatility', () => {
  it('uses the newest 252 returns', () => {
    expect(calculateOneYearVolatility([500, ...createAlternatingPrices(253)])).toBeCloseTo(
      0.158271,
      6,
    );
  });

  it('is null with 252 closes', () => {
    expect(calculateOneYearVolatility(createAlternatingPrices(252))).toBeNull();
  });
});

describe('getRiskStatus', () => {
  it.each([
    [0, 'calm'],
    [0.1999, 'calm'],
    [0.19996, 'normal'],
    [0.2, 'normal'],
    [0.4, 'normal'],
    [0.40004, 'normal'],
    [0.4001, 'elevated'],
  ])('maps %f to %s', (hv30, expected) => {
    expect(getRiskStatus(hv30)).toBe(expected);
  });

  it('rejects NaN', () => {
    expect(() => getRiskStatus(NaN)).toThrow('hv30');
  });
});
