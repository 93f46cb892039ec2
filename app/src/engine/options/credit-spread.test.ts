import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import {
  dateArbitrary,
  DISTRIBUTION,
  distributionArbitrary,
  PROPERTY_OPTIONS,
} from '../test-support';
import {
  buildCreditSpread,
  type CreditSpreadInput,
  type CreditSpreadResult,
} from './credit-spread';
import { SPREAD_WIDTHS, STRIKE_INCREMENT_RULES } from './strikes';

// Expected values are from SciPy.

function buildSpread(overrides: Partial<CreditSpreadInput> = {}): CreditSpreadResult {
  return buildCreditSpread({
    strategy: 'bullPut',
    distribution: DISTRIBUTION,
    today: '2027-01-13',
    width: 5,
    contracts: 1,
    strikeIncrementRule: 'auto',
    ...overrides,
  });
}

const resultArbitrary = fc
  .record({
    strategy: fc.constantFrom('bullPut', 'bearCall'),
    distribution: distributionArbitrary,
    today: dateArbitrary,
    width: fc.constantFrom(...SPREAD_WIDTHS),
    contracts: fc.integer({ min: 1, max: 100 }),
    strikeIncrementRule: fc.constantFrom(...STRIKE_INCREMENT_RULES),
  })
  .map(buildCreditSpread);

describe('buildCreditSpread', () => {
  it('builds a bull put below the lower boundary', () => {
    expect(buildSpread()).toMatchObject({
      status: 'viable',
      expirationDate: '2027-02-12',
      shortStrike: 92,
      longStrike: 87,
      isLongStrikeOnGrid: true,
      credit: 0.14,
      maxLoss: 486,
      breakeven: 91.86,
      probabilityOfProfit: expect.closeTo(0.935317, 6),
      probabilityOfMaxLoss: expect.closeTo(0.006858, 6),
    });
  });

  it('builds a bear call above the upper boundary', () => {
    expect(buildSpread({ strategy: 'bearCall' })).toMatchObject({
      shortStrike: 108,
      longStrike: 113,
      credit: 0.24,
      maxLoss: 476,
      breakeven: 108.24,
      probabilityOfProfit: expect.closeTo(0.910705, 6),
      probabilityOfMaxLoss: expect.closeTo(0.018055, 6),
    });
  });

  it('selects strikes at the horizon and prices them at the expiration', () => {
    const distribution = { ...DISTRIBUTION, days: 1 };
    expect(buildSpread({ distribution, today: '2027-01-11' })).toMatchObject({
      daysToExpiration: 4,
      shortStrike: 98,
      credit: 0.18,
      probabilityOfProfit: expect.closeTo(0.856748, 6),
    });
  });

  it('takes the probability of max loss at the expiration', () => {
    const distribution = { ...DISTRIBUTION, days: 1 };
    expect(buildSpread({ distribution, today: '2027-01-11', shortStrike: 103 })).toMatchObject({
      longStrike: 98,
      probabilityOfMaxLoss: expect.closeTo(0.164033, 5),
    });
  });

  it('scales dollar figures by the contracts', () => {
    const distribution = { ...DISTRIBUTION, spot: 552.18, volatility: 0.182 };
    expect(buildSpread({ distribution, width: 10, contracts: 3 })).toMatchObject({
      shortStrike: 515,
      credit: 0.59,
      maxProfit: 177,
      maxLoss: 2823,
    });
  });

  it('takes the increment from spot, not from the boundary', () => {
    const distribution = { ...DISTRIBUTION, spot: 205, volatility: 0.4 };
    expect(buildSpread({ distribution }).shortStrike).toBe(175);
  });

  it('follows a fixed increment rule', () => {
    expect(buildSpread({ strikeIncrementRule: 5 }).shortStrike).toBe(90);
  });

  it('flags a long strike that is off the grid', () => {
    expect(buildSpread({ width: 2.5 })).toMatchObject({
      longStrike: 89.5,
      isLongStrikeOnGrid: false,
    });
  });

  it('has an expected value near 0 at the theoretical credit', () => {
    expect(buildSpread()).toMatchObject({ expectedValue: -0.32 });
  });

  it('prices an overridden short strike', () => {
    expect(buildSpread({ shortStrike: 95 })).toMatchObject({ longStrike: 90, credit: 0.44 });
  });

  it('prints figures that add up to the cent', () => {
    fc.assert(
      fc.property(resultArbitrary, (spread) => {
        fc.pre(spread.status === 'viable');
        const { legs, credit, width, contracts, shortStrike, breakeven } = spread;
        const [shortPremium = NaN, longPremium = NaN] = legs.map(({ premium }) => premium);
        expect(shortPremium - longPremium).toBeCloseTo(credit, 8);
        expect(spread.maxLoss).toBeCloseTo((width - credit) * 100 * contracts, 6);
        expect(Math.abs(breakeven - shortStrike)).toBeCloseTo(credit, 8);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns only finite numbers', () => {
    fc.assert(
      fc.property(resultArbitrary, (result) => {
        const numbers = Object.values(result).filter((value) => typeof value === 'number');
        expect(numbers.every(Number.isFinite)).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([0, 101, 1.5])('rejects %s contracts', (contracts) => {
    expect(() => buildSpread({ contracts })).toThrow('contracts must be an integer in [1, 100]');
  });
});

describe('no viable credit', () => {
  it.each([
    ['the long strike is negative', { spot: 5, volatility: 0.25 }, 5],
    ['the long strike is 0', { spot: 5.6, volatility: 0.25 }, 5],
    ['the credit rounds to 0', { spot: 18, volatility: 0.15, days: 2 }, 1],
  ])('is reported when %s', (_, overrides, width) => {
    const distribution = { ...DISTRIBUTION, ...overrides };
    expect(buildSpread({ distribution, width }).status).toBe('noViableCredit');
  });
});

describe("the broker's credit", () => {
  it('replaces the theoretical credit in every figure', () => {
    expect(buildSpread({ brokerCredit: 0.5 })).toMatchObject({
      theoreticalCredit: 0.14,
      credit: 0.5,
      maxLoss: 450,
      breakeven: 91.5,
      probabilityOfProfit: expect.closeTo(0.943527, 6),
      returnOnRisk: 50 / 450,
      winsPerMaxLoss: 9,
      expectedValue: 35.68,
    });
  });

  it('makes a spread viable whose theoretical credit is 0', () => {
    expect(buildSpread({ shortStrike: 70, brokerCredit: 0.05 })).toMatchObject({
      status: 'viable',
      theoreticalCredit: 0,
    });
  });

  it.each([0, -1, 0.004, 4.999, 5, NaN])('is refused at %s for a width of 5', (brokerCredit) => {
    expect(buildSpread({ brokerCredit }).status).toBe('invalidBrokerCredit');
  });
});
