import { describe, expect, it } from 'vitest';

import { addDays } from './dates';
import {
  getTradingDayOnOrAfter,
  getTradingDayOnOrBefore,
  isTradingDay,
  isWeekend,
} from './trading-days';

function listClosedWeekdays(year: number): string {
  return Array.from({ length: 366 }, (_, index) => addDays(`${year}-01-01`, index))
    .filter((date) => date.startsWith(`${year}`) && !isWeekend(date) && !isTradingDay(date))
    .map((date) => date.slice(5))
    .join(' ');
}

describe('isTradingDay', () => {
  it.each([
    [2025, '01-01 01-09 01-20 02-17 04-18 05-26 06-19 07-04 09-01 11-27 12-25'],
    [2026, '01-01 01-19 02-16 04-03 05-25 06-19 07-03 09-07 11-26 12-25'],
    [2027, '01-01 01-18 02-15 03-26 05-31 06-18 07-05 09-06 11-25 12-24'],
    [2028, '01-17 02-21 04-14 05-29 06-19 07-04 09-04 11-23 12-25'],
  ])('excludes exactly the NYSE holidays of %i', (year, expected) => {
    expect(listClosedWeekdays(year)).toBe(expected);
  });

  it.each(['2027-01-16', '2027-01-17'])('excludes the weekend day %s', (date) => {
    expect(isTradingDay(date)).toBe(false);
  });

  it.each(['2029-01-15', '2029-11-22'])('excludes %s, the earliest date of its holiday', (date) => {
    expect(isTradingDay(date)).toBe(false);
  });

  it('includes Juneteenth before 2022', () => {
    expect(isTradingDay('2021-06-18')).toBe(true);
  });

  it.each(['2038-04-23', '2049-04-16', '2076-04-17'])(
    'excludes the late Good Friday %s',
    (date) => {
      expect(isTradingDay(date)).toBe(false);
    },
  );
});

describe('the nearest trading day', () => {
  it('skips a weekend and a holiday forward', () => {
    expect(getTradingDayOnOrAfter('2027-01-16')).toBe('2027-01-19');
  });

  it('skips a holiday and a weekend backward', () => {
    expect(getTradingDayOnOrBefore('2027-01-18')).toBe('2027-01-15');
  });
});
