import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  calculateHorizonVolatility,
  calculatePriceAtSigma,
  type Distribution,
} from '../probability/distribution';
import {
  createCall,
  createDoubleArbitrary,
  createPut,
  DISTRIBUTION,
  distributionArbitrary,
  PROPERTY_OPTIONS,
} from '../test-support';
import { type Leg, type Valuation, valuePosition } from './black-scholes';

/** One share, so that figures compare with textbook values. */
const ONE_SHARE = 0.01;

const optionArbitrary = fc
  .tuple(
    distributionArbitrary,
    createDoubleArbitrary(-4, 4),
    fc.constantFrom(createCall, createPut),
  )
  .map(([distribution, sigmaCount, createLeg]) => ({
    distribution,
    leg: createLeg(calculatePriceAtSigma(distribution, sigmaCount), ONE_SHARE),
  }));

describe('published values', () => {
  it.each([
    // Haug, The Complete Guide to Option Pricing Formulas (1998).
    ['price', 'call', 60, 65, 0.25, 0.08, 0.3, 2.1334, 4],
    ['gamma', 'call', 55, 60, 0.75, 0.1, 0.3, 0.0278, 4],
    ['gamma', 'put', 55, 60, 0.75, 0.1, 0.3, 0.0278, 4],
    ['vega', 'call', 55, 60, 0.75, 0.1, 0.3, 0.189358, 6],
    ['vega', 'put', 55, 60, 0.75, 0.1, 0.3, 0.189358, 6],
    // Hull, Options, Futures, and Other Derivatives.
    ['price', 'call', 52, 50, 0.25, 0.12, 0.3, 5.06, 2],
    ['price', 'put', 42, 40, 0.5, 0.1, 0.2, 0.81, 2],
    ['delta', 'call', 49, 50, 0.3846, 0.05, 0.2, 0.522, 3],
    ['theta', 'call', 49, 50, 0.3846, 0.05, 0.2, -4.31 / 365, 4],
    ['gamma', 'call', 49, 50, 0.3846, 0.05, 0.2, 0.066, 3],
    ['vega', 'call', 49, 50, 0.3846, 0.05, 0.2, 0.121, 3],
    // The reference value of py_vollib.
    ['theta', 'put', 49, 50, 0.3846, 0.05, 0.2, -1.8530056722 / 365, 12],
  ] as const)(
    'matches the %s of a %s at spot %i and strike %i',
    (figure, optionType, spot, strike, years, rate, volatility, expected, digitCount) => {
      const distribution = { spot, volatility, rate, days: years * 365 };
      const valuation = valuePosition(distribution, [{ optionType, strike, quantity: ONE_SHARE }]);
      expect(valuation[figure]).toBeCloseTo(expected, digitCount);
    },
  );
});

// Expected values are finite differences of prices computed with SciPy.
describe('dollar Greeks', () => {
  const bullPut = [createPut(92, -1), createPut(87, 1)];
  const ironCondor = [...bullPut, createCall(108, -1), createCall(113, 1)];

  it.each([
    ['a call', [createCall(100, 1)], [53.711754, 6.927565, -4.427647, 11.387781]],
    ['two puts', [createPut(95, 2)], [-32.327591, 8.543516, -4.270442, 14.044136]],
    ['a bull put spread', bullPut, [5.505057, -1.812207, 0.923354, -2.978969]],
    ['an iron condor', ironCondor, [-3.001437, -4.129974, 2.295271, -6.788998]],
  ])('match for %s', (_, legs, expected) => {
    const { delta, gamma, theta, vega } = valuePosition(DISTRIBUTION, legs);
    expect([delta, gamma, theta, vega]).toEqual(expected.map((value) => expect.closeTo(value, 3)));
  });
});

function calculateCentralDifference(
  { distribution, leg }: { distribution: Distribution; leg: Leg },
  figure: keyof Valuation,
  parameter: keyof Distribution,
): number {
  const value = distribution[parameter];
  const step = value * 1e-4 * (parameter === 'spot' ? calculateHorizonVolatility(distribution) : 1);
  const above = valuePosition({ ...distribution, [parameter]: value + step }, [leg]);
  const below = valuePosition({ ...distribution, [parameter]: value - step }, [leg]);
  return (above[figure] - below[figure]) / (2 * step);
}

describe('valuePosition', () => {
  it('satisfies put-call parity', () => {
    fc.assert(
      fc.property(optionArbitrary, ({ distribution, leg: { strike } }) => {
        const { spot, rate, days } = distribution;
        const legs = [createCall(strike, ONE_SHARE), createPut(strike, -ONE_SHARE)];
        const expected = spot - strike * Math.exp((-rate * days) / 365);
        expect(valuePosition(distribution, legs).price).toBeCloseTo(expected, 7);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([
    ['delta', 'price', 'spot', 1],
    ['gamma', 'delta', 'spot', 1],
    ['theta', 'price', 'days', -1],
    ['vega', 'price', 'volatility', 0.01],
  ] as const)('has a %s that is the derivative of %s by %s', (greek, figure, parameter, scale) => {
    fc.assert(
      fc.property(optionArbitrary, (option) => {
        const expected = scale * calculateCentralDifference(option, figure, parameter);
        const actual = valuePosition(option.distribution, [option.leg])[greek];
        expect(Math.abs(actual - expected)).toBeLessThan(1e-5 * (1 + Math.abs(expected)));
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns finite figures for any strike', () => {
    fc.assert(
      fc.property(
        distributionArbitrary,
        createDoubleArbitrary(0.01, 1e5),
        (distribution, strike) => {
          const valuation = valuePosition(distribution, [
            createCall(strike, 1),
            createPut(strike, 1),
          ]);
          expect(Object.values(valuation).every(Number.isFinite)).toBe(true);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });

  it('rejects a strike of 0', () => {
    expect(() => valuePosition(DISTRIBUTION, [createPut(0, 1)])).toThrow('strike must be positive');
  });

  it.each([-5, NaN, Infinity].flatMap((strike) => [createCall(strike, 1), createPut(strike, -1)]))(
    'rejects a $optionType with a strike of $strike after a valid leg',
    (leg) => {
      expect(() => valuePosition(DISTRIBUTION, [createPut(95, 1), leg])).toThrow(
        'strike must be positive',
      );
    },
  );

  it('rejects an infinite quantity of a worthless option', () => {
    expect(() => valuePosition(DISTRIBUTION, [createPut(1e-9, Infinity)])).toThrow('quantity');
  });

  it('rejects a quantity of NaN', () => {
    expect(() => valuePosition(DISTRIBUTION, [createPut(95, NaN)])).toThrow('quantity');
  });
});
