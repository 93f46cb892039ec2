import * as fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { dateArbitrary, PROPERTY_OPTIONS } from '../test-support';
import {
  addDays,
  countDaysBetween,
  getNewYorkDate,
  getWeekday,
  getWeekdayOnOrAfter,
  FRIDAY,
  MONDAY,
} from './dates';

describe('getNewYorkDate', () => {
  it.each([
    ['2027-01-14T04:59:59Z', '2027-01-13'],
    ['2027-01-14T05:00:00Z', '2027-01-14'],
    ['2027-07-01T03:59:59Z', '2027-06-30'],
    ['2027-07-01T04:00:00Z', '2027-07-01'],
  ])('maps %s to %s', (instant, expected) => {
    expect(getNewYorkDate(new Date(instant))).toBe(expected);
  });
});

describe('addDays', () => {
  it.each([
    ['2028-02-28', 1, '2028-02-29'],
    ['2027-01-01', -1, '2026-12-31'],
    ['2027-03-13', 2, '2027-03-15'],
  ])('moves %s by %i days to %s', (date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });

  it('is the inverse of countDaysBetween', () => {
    fc.assert(
      fc.property(dateArbitrary, fc.integer({ min: -4000, max: 4000 }), (date, dayCount) => {
        expect(countDaysBetween(date, addDays(date, dayCount))).toBe(dayCount);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it.each(['2027-02-30', '2027-13-01', '01/13/2027', '2027-01', ''])(
    'rejects the date "%s"',
    (date) => {
      expect(() => addDays(date, 1)).toThrow(`received "${date}"`);
    },
  );

  it.each([NaN, 1.5])('rejects a dayCount of %s', (dayCount) => {
    expect(() => addDays('2027-01-13', dayCount)).toThrow('dayCount');
  });
});

describe('getWeekdayOnOrAfter', () => {
  it('keeps a date that is already that weekday', () => {
    expect(getWeekdayOnOrAfter('2027-02-19', FRIDAY)).toBe('2027-02-19');
  });

  it('moves into the next week when the weekday has passed', () => {
    expect(getWeekdayOnOrAfter('2027-02-19', MONDAY)).toBe('2027-02-22');
  });
});

describe.each(['America/Los_Angeles', 'Asia/Tokyo'])('on a device in %s', (timeZone) => {
  afterEach(() => vi.unstubAllEnvs());

  it('keeps 2027-02-19 a Friday', () => {
    vi.stubEnv('TZ', timeZone);
    expect(getWeekday('2027-02-19')).toBe(5);
  });

  it('counts days from the date in New York', () => {
    vi.stubEnv('TZ', timeZone);
    const today = getNewYorkDate(new Date('2027-01-14T01:30:00Z'));
    expect(countDaysBetween(today, '2027-02-19')).toBe(37);
  });
});
