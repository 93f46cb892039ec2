import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { calculatePriceAtSigma, calculateProbabilityBetween } from '../probability/distribution';
import { createCall, createPut, DISTRIBUTION, PROPERTY_OPTIONS } from '../test-support';
import { valuePosition } from './black-scholes';
import {
  analyzePosition,
  calculatePositionRisk,
  calculateProfitAtExpiration,
  type Leg,
  type Position,
  pricePosition,
} from './position';

// Expected premiums and probabilities are numerical integrals computed with SciPy.

function createLegsArbitrary(quantities: number[]): fc.Arbitrary<Leg[]> {
  const legArbitrary = fc.record({
    optionType: fc.constantFrom('call', 'put'),
    strike: fc.integer({ min: 85, max: 115 }),
    quantity: fc.constantFrom(...quantities),
  });
  return fc.array(legArbitrary, { minLength: 1, maxLength: 4 });
}

const legsArbitrary = createLegsArbitrary([-3, -2, -1, 1, 2, 3]);

/** Sums the probability of 2,000 narrow price intervals whose midpoint is in profit. */
function integrateProbabilityOfProfit(position: Position): number {
  const step = 0.005;
  let probability = 0;
  for (let sigmaCount = -5; sigmaCount < 5; sigmaCount += step) {
    const low = calculatePriceAtSigma(DISTRIBUTION, sigmaCount);
    const high = calculatePriceAtSigma(DISTRIBUTION, sigmaCount + step);
    if (calculateProfitAtExpiration(position, (low + high) / 2) > 0) {
      probability += calculateProbabilityBetween(DISTRIBUTION, { low, high });
    }
  }
  return probability;
}

describe('pricePosition', () => {
  it('rounds the premium to the cent before scaling it by the contracts', () => {
    expect(pricePosition(DISTRIBUTION, [createCall(100, 10)])).toMatchObject({
      netPremium: 2.47,
      cost: 2470,
    });
  });

  it('adjusts the leg with the largest remainder so that the legs sum to the net premium', () => {
    // 0.1541 - 0.0352 rounds to 0.12, but 0.15 - 0.04 is 0.11.
    expect(pricePosition(DISTRIBUTION, [createPut(92, -1), createPut(89, 1)])).toMatchObject({
      legs: [{ premium: 0.15 }, { premium: 0.03 }],
      netPremium: -0.12,
    });
  });

  it('has a net premium within half a cent of the exact price', () => {
    fc.assert(
      fc.property(createLegsArbitrary([-1, 1]), (legs) => {
        const exactPremium = valuePosition(DISTRIBUTION, legs).price / 100;
        expect(pricePosition(DISTRIBUTION, legs).netPremium).toBeCloseTo(exactPremium, 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('has a cost equal to the sum of its legs', () => {
    fc.assert(
      fc.property(legsArbitrary, (legs) => {
        const position = pricePosition(DISTRIBUTION, legs);
        const sum = position.legs.reduce((total, leg) => total + leg.quantity * leg.premium, 0);
        expect(position.cost).toBeCloseTo(sum * 100, 6);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects an empty position', () => {
    expect(() => pricePosition(DISTRIBUTION, [])).toThrow('legs must include a nonzero quantity');
  });
});

describe('calculateProfitAtExpiration', () => {
  const bullPut = { legs: [createPut(92, -2), createPut(87, 2)], cost: -28 };

  it.each([
    [100, 28],
    [92, 28],
    [91.86, 0],
    [90, -372],
    [50, -972],
  ])('of a bull put spread at %f is %f', (price, expected) => {
    expect(calculateProfitAtExpiration(bullPut, price)).toBe(expected);
  });
});

describe('analyzePosition', () => {
  it.each([
    ['a long call', [createCall(100, 1)], 247, null, [102.47], 0.348377],
    ['a long put', [createPut(100, 1)], 210, 9790, [97.9], 0.342377],
    ['a short call', [createCall(100, -1)], null, 247, [102.47], 0.651623],
    ['a straddle', [createCall(100, 1), createPut(100, 1)], 458, null, [95.42, 104.58], 0.424779],
    [
      'a butterfly',
      [createCall(95, 1), createCall(100, -2), createCall(105, 1)],
      163,
      337,
      [96.63, 103.37],
      0.44303,
    ],
    [
      'an iron condor',
      [createPut(92, -1), createPut(87, 1), createCall(108, -1), createCall(113, 1)],
      462,
      38,
      [91.62, 108.38],
      0.855172,
    ],
  ])('gives the risk of %s', (_, legs, maxLoss, maxProfit, breakevens, probability) => {
    expect(analyzePosition(DISTRIBUTION, legs)).toMatchObject({
      maxLoss,
      maxProfit,
      breakevens,
      probabilityOfProfit: expect.closeTo(probability, 5),
    });
  });

  it('includes the dollar Greeks', () => {
    expect(analyzePosition(DISTRIBUTION, [createCall(100, 1)]).greeks.delta).toBeCloseTo(
      53.7118,
      3,
    );
  });

  it('breaks even at the strike when the premium rounds to 0', () => {
    expect(analyzePosition(DISTRIBUTION, [createCall(150, 1)])).toMatchObject({
      cost: 0,
      maxLoss: 0,
      breakevens: [150],
    });
  });

  it('has no breakeven when the legs cancel', () => {
    expect(analyzePosition(DISTRIBUTION, [createCall(100, 1), createCall(100, -1)])).toMatchObject({
      breakevens: [],
      probabilityOfProfit: 0,
    });
  });

  it('has a probability of profit equal to the integral over the payoff', () => {
    fc.assert(
      fc.property(legsArbitrary, (legs) => {
        const analysis = analyzePosition(DISTRIBUTION, legs);
        expect(analysis.probabilityOfProfit).toBeCloseTo(integrateProbabilityOfProfit(analysis), 2);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('never loses more than maxLoss or gains more than maxProfit', () => {
    fc.assert(
      fc.property(legsArbitrary, fc.integer({ min: 0, max: 300 }), (legs, price) => {
        const analysis = analyzePosition(DISTRIBUTION, legs);
        const profit = calculateProfitAtExpiration(analysis, price);
        expect(-profit).toBeLessThanOrEqual(analysis.maxLoss ?? Infinity);
        expect(profit).toBeLessThanOrEqual(analysis.maxProfit ?? Infinity);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('calculatePositionRisk', () => {
  it('has a max profit of 0 when the cost exceeds the largest payoff', () => {
    const position = { legs: [createCall(100, 1), createCall(105, -1)], cost: 600 };
    expect(calculatePositionRisk(DISTRIBUTION, position).maxProfit).toBe(0);
  });

  it('always profits when the only breakeven is 0', () => {
    const position = { legs: [createPut(1, -1)], cost: -100 };
    expect(calculatePositionRisk(DISTRIBUTION, position).probabilityOfProfit).toBe(1);
  });

  it('has a negative expected value when the cost exceeds the theoretical price', () => {
    const position = { legs: [createCall(100, 1)], cost: 300 };
    expect(calculatePositionRisk(DISTRIBUTION, position).expectedValue).toBe(-52.77);
  });
});
