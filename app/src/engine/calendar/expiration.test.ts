import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { dateArbitrary, horizonArbitrary, PROPERTY_OPTIONS } from '../test-support';
import { addDays } from './dates';
import { getDefaultHorizonDays, getExpirationDate, getMatchingHorizonDays } from './expiration';
import { isTradingDay } from './trading-days';

describe('getExpirationDate', () => {
  it.each([
    ['keeps a Friday', '2027-01-13', 30, '2027-02-12'],
    ['moves a Tuesday to Friday', '2027-01-11', 1, '2027-01-15'],
    ['moves a Monday holiday to Friday', '2027-01-13', 5, '2027-01-22'],
    ['moves a Saturday to Monday', '2027-01-13', 10, '2027-01-25'],
    ['moves a Sunday to Monday', '2027-01-13', 18, '2027-02-01'],
    ['moves a Saturday past a Monday holiday', '2027-01-13', 3, '2027-01-19'],
    ['moves Good Friday back to Thursday', '2027-02-24', 30, '2027-03-25'],
    ['moves Good Friday forward when Thursday is today', '2027-03-25', 1, '2027-03-29'],
    ['ends Christmas week on Thursday', '2027-12-01', 20, '2027-12-23'],
    ['keeps the Friday before a Saturday January 1', '2027-12-01', 30, '2027-12-31'],
  ])('%s', (_, today, horizonDays, expected) => {
    expect(getExpirationDate(today, horizonDays)).toBe(expected);
  });

  it('returns a trading day after today', () => {
    fc.assert(
      fc.property(dateArbitrary, horizonArbitrary, (today, horizonDays) => {
        const expirationDate = getExpirationDate(today, horizonDays);
        expect(isTradingDay(expirationDate) && expirationDate > today).toBe(true);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each([0, 61, 2.5, NaN])('rejects a horizon of %s', (horizonDays) => {
    expect(() => getExpirationDate('2027-01-13', horizonDays)).toThrow(
      `horizonDays must be an integer in [1, 60], received ${horizonDays}`,
    );
  });
});

describe('getDefaultHorizonDays', () => {
  it.each([
    ['2027-01-10', 33],
    ['2027-01-11', 32],
    ['2027-01-13', 30],
    ['2027-01-14', 29],
    ['2027-01-15', 28],
    ['2027-01-16', 27],
  ])('reaches the nearest Friday from %s in %i days', (today, expected) => {
    expect(getDefaultHorizonDays(today)).toBe(expected);
  });

  it('ends on Thursday when that Friday is a holiday', () => {
    expect(getDefaultHorizonDays('2027-02-24')).toBe(29);
  });
});

describe('getMatchingHorizonDays', () => {
  it.each([
    ['extends a weekday horizon to Friday', '2027-01-11', 1, 4],
    ['shortens a horizon that ends on a Friday holiday', '2027-02-24', 30, 29],
    ['extends a weekend horizon to the next Friday', '2027-01-13', 10, 16],
    ['is null when the dates agree', '2027-01-13', 30, null],
    ['is null when the expiration is over 60 days away', '2027-01-13', 60, null],
    ['is null when the next Friday is over 60 days away', '2027-01-14', 58, null],
    ['allows exactly 60 days', '2027-01-11', 58, 60],
  ])('%s', (_, today, horizonDays, expected) => {
    expect(getMatchingHorizonDays(today, horizonDays)).toBe(expected);
  });

  it('returns a horizon that ends on its own expiration date', () => {
    fc.assert(
      fc.property(dateArbitrary, horizonArbitrary, (today, horizonDays) => {
        const matchingDays = getMatchingHorizonDays(today, horizonDays);
        fc.pre(matchingDays !== null);
        expect(getExpirationDate(today, matchingDays)).toBe(addDays(today, matchingDays));
      }),
      PROPERTY_OPTIONS,
    );
  });
});
