import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  createDoubleArbitrary,
  DISTRIBUTION,
  distributionArbitrary,
  PROPERTY_OPTIONS,
} from '../test-support';
import {
  BOUNDARY_SIGMA_COUNT,
  calculateBand,
  calculateDensityAtSigma,
  calculateHorizonVolatility,
  calculatePriceAtSigma,
  calculateProbabilityAbove,
  calculateProbabilityBetween,
  calculateSigmaAtPrice,
  calculateTouchProbability,
  isInRange,
} from './distribution';

// Expected values are from SciPy and mpmath.

const sigmaArbitrary = createDoubleArbitrary(-4, 4);

describe('calculateHorizonVolatility', () => {
  it.each([
    ['spot', 0],
    ['spot', Infinity],
    ['volatility', 0],
    ['volatility', NaN],
    ['rate', NaN],
    ['days', -1],
  ])('rejects a %s of %s', (name, value) => {
    expect(() => calculateHorizonVolatility({ ...DISTRIBUTION, [name]: value })).toThrow(
      new RegExp(`^${name} .* received ${value}$`),
    );
  });
});

describe('calculateBand', () => {
  it.each([
    [1, 94.427464, 105.901393],
    [2, 89.16546, 112.15105],
    [BOUNDARY_SIGMA_COUNT, 92.915306, 107.624894],
  ])('spans %f sigma on each side of spot', (sigmaCount, low, high) => {
    expect(calculateBand(DISTRIBUTION, sigmaCount)).toEqual({
      low: expect.closeTo(low, 5),
      high: expect.closeTo(high, 5),
    });
  });
});

describe('calculateSigmaAtPrice', () => {
  it('is the inverse of calculatePriceAtSigma', () => {
    fc.assert(
      fc.property(distributionArbitrary, sigmaArbitrary, (distribution, sigmaCount) => {
        const price = calculatePriceAtSigma(distribution, sigmaCount);
        expect(calculateSigmaAtPrice(distribution, price)).toBeCloseTo(sigmaCount, 9);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([0, NaN])('rejects a price of %s', (price) => {
    expect(() => calculateSigmaAtPrice(DISTRIBUTION, price)).toThrow('price must be positive');
  });
});

describe('calculateDensityAtSigma', () => {
  it.each([
    [-1, 0.233303046],
    [0, 0.398686193],
    [1, 0.250638336],
  ])('includes the drift at %i sigma', (sigmaCount, expected) => {
    expect(calculateDensityAtSigma(DISTRIBUTION, sigmaCount)).toBeCloseTo(expected, 8);
  });
});

describe.each([
  { spot: 100, volatility: 0.2, rate: 0, days: 30, level: 100, above: 0.488564, touch: 1 },
  { ...DISTRIBUTION, level: 105, above: 0.207513, touch: 0.406916 },
  { spot: 341, volatility: 0.62, rate: 0.1, days: 60, level: 250, above: 0.879924, touch: 0.23338 },
  {
    spot: 21.34,
    volatility: 0.16,
    rate: 0.045,
    days: 1,
    level: 21,
    above: 0.973091,
    touch: 0.054037,
  },
])('spot $spot and level $level', ({ level, above, touch, ...distribution }) => {
  it('has the expected probability of settling above', () => {
    expect(calculateProbabilityAbove(distribution, level)).toBeCloseTo(above, 6);
  });

  it('has the expected probability of touching', () => {
    expect(calculateTouchProbability(distribution, level)).toBeCloseTo(touch, 6);
  });
});

describe('calculateProbabilityBetween', () => {
  it('is the probability of settling inside the range', () => {
    expect(calculateProbabilityBetween(DISTRIBUTION, { low: 95, high: 105 })).toBeCloseTo(
      0.616408,
      5,
    );
  });

  it('rejects a reversed range', () => {
    expect(() => calculateProbabilityBetween(DISTRIBUTION, { low: 105, high: 95 })).toThrow(
      'received 105 and 95',
    );
  });
});

describe('calculateTouchProbability', () => {
  it('stays accurate when the drift is far larger than the volatility', () => {
    const distribution = { spot: 100, volatility: 0.001, rate: 0.1, days: 60 };
    expect(calculateTouchProbability(distribution, 101.66)).toBeCloseTo(0.479878, 6);
  });

  it('lies between the probability of settling beyond the level and 1', () => {
    fc.assert(
      fc.property(distributionArbitrary, sigmaArbitrary, (distribution, sigmaCount) => {
        const level = calculatePriceAtSigma(distribution, sigmaCount);
        const above = calculateProbabilityAbove(distribution, level);
        const touch = calculateTouchProbability(distribution, level);
        expect(touch).toBeGreaterThanOrEqual((sigmaCount < 0 ? 1 - above : above) - 1e-12);
        expect(touch).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('isInRange', () => {
  it.each([
    [94.99, false],
    [95, true],
    [105, true],
    [105.01, false],
  ])('for %f in 95 to 105 is %s', (price, expected) => {
    expect(isInRange({ low: 95, high: 105 }, price)).toBe(expected);
  });
});
