import { describe, expect, it } from 'vitest';

import { extractHorizon } from './extract-horizon';
import { normalizePrompt } from './normalize-prompt';

const WEDNESDAY = '2027-01-13';

function getDays(text: string, today = WEDNESDAY): number | null {
  return extractHorizon(normalizePrompt(text), today).days;
}

describe('extractHorizon', () => {
  it.each([
    ['21dte', 21],
    ['DTE 35', 35],
    ['a 45-day view', 45],
    ['3w', 21],
    ['a couple of weeks', 14],
    ['in a fortnight', 14],
    ['a month and a half', 45],
    ['two weeks and three days', 17],
    ['2-3 weeks', 21],
    ['over the next month', 30],
    ['a week from Friday', 9],
    ['within 48 hours', 2],
    ['in six months', 180],
  ])('reads the duration "%s" as %i days', (text, expectedDays) => {
    expect(getDays(text)).toBe(expectedDays);
  });

  it.each([
    ['the day after tomorrow', 2],
    ['by Thurs', 1],
    ['on Wednesday', 7],
    ['next Monday', 5],
    ['next Friday', 9],
    ['two Fridays from now', 9],
    ['EOW', 2],
    ['by the end of next week', 9],
    ['the week after next', 16],
    ['by month-end', 18],
    ['finishes the month', 18],
    ['by the end of next month', 46],
    ['end of the quarter', 77],
    ['monthly opex', 2],
    ["next month's opex", 37],
  ])('reads the period "%s" as %i days', (text, expectedDays) => {
    expect(getDays(text)).toBe(expectedDays);
  });

  it.each([
    ['by Feb. 12', 30],
    ['Friday, February 12th, 2027', 30],
    ['the twenty-sixth of February', 44],
    ['by 5 Feb', 23],
    ['3/5/27', 51],
    ['2027-01-22', 9],
    ['on the 29th', 16],
    ['by the 5th', 23],
    ['the third Friday of March', 65],
    ['February expiration', 37],
    ['Feb 600 calls', 37],
    ['mid February', 33],
    ['end of March', 77],
  ])('reads the date "%s" as %i days', (text, expectedDays) => {
    expect(getDays(text)).toBe(expectedDays);
  });

  it.each([
    'it may reach 600',
    'the 200 day moving average',
    'a 52 week high',
    '3 days ago',
    'since Monday',
    'in a few weeks',
    'by February 30',
    'by 2026-12-18',
  ])('finds no horizon in "%s"', (text) => {
    expect(getDays(text)).toBeNull();
  });

  it('skips weekends and holidays when counting trading days', () => {
    expect(getDays('5 trading days')).toBe(8);
  });

  it('moves a date that has passed into the next year', () => {
    expect(getDays('by Jan 8', '2026-12-20')).toBe(19);
  });

  it('ends "next month" in January when asked in December', () => {
    expect(getDays('next month', '2026-12-20')).toBe(42);
  });

  it('reads "this month" as 1 day on the last day of a month', () => {
    expect(getDays('this month', '2027-01-31')).toBe(1);
  });

  it('reads "this week" as the coming Friday on a Saturday', () => {
    expect(getDays('this week', '2027-01-16')).toBe(6);
  });

  it('moves a monthly expiration on a holiday to Thursday', () => {
    expect(getDays('June opex', '2027-06-01')).toBe(16);
  });
});
