import { describe, expect, it } from 'vitest';

import { calculateHv30 } from '@corridor/app/src/engine/probability/volatility';

import { SOYB_CLOSES } from '../fixtures/soyb';
import { FIXTURE_SYMBOLS } from '../fixtures/symbols';
import { getSyntheticCloses } from './synthetic-closes';

function getPrices(symbol, today = '2027-01-13') {
  return getSyntheticCloses(symbol, today).map(({ close }) => close);
}

describe('getSyntheticCloses', () => {
  it('ends SOYB in its fixed closes', () => {
    expect(getPrices(FIXTURE_SYMBOLS.fixedCloses).slice(-31)).toEqual(SOYB_CLOSES);
  });

  it('gives HUNDRED a spot of 100 and an HV30 of 20%', () => {
    const prices = getPrices(FIXTURE_SYMBOLS.hundred);

    expect(prices.at(-1)).toBe(100);
    expect(calculateHv30(prices)).toBeCloseTo(0.2, 10);
  });

  it('puts the HV30 of QUIET in the lowest fifth of its year', () => {
    const prices = getPrices(FIXTURE_SYMBOLS.lowVolatility);
    const earlierValues = Array.from({ length: 252 }, (_, index) =>
      calculateHv30(prices.slice(0, -1 - index)),
    );

    const lowerCount = earlierValues.filter((hv30) => hv30 < calculateHv30(prices)).length;
    expect(lowerCount).toBeLessThan(252 / 5);
  });

  it('serves the same prices on every date', () => {
    expect(getPrices('SPY', '2031-07-05')).toEqual(getPrices('SPY', '2027-01-13'));
  });

  it('ends on the trading day before a weekend and a holiday', () => {
    expect(getSyntheticCloses('SPY', '2027-01-19').at(-1).date).toBe('2027-01-15');
  });

  it('covers ten years', () => {
    expect(getSyntheticCloses('SPY', '2027-01-13')[0].date < '2017-01-01').toBe(true);
  });
});
