// Calendar dates are YYYY-MM-DD strings, which order correctly under < and >. All arithmetic is
// in UTC, so the device's time zone has no effect.

import { assertInteger } from '../preconditions';

export const SUNDAY = 0;
export const MONDAY = 1;
export const THURSDAY = 4;
export const FRIDAY = 5;
export const SATURDAY = 6;
export const DAYS_PER_WEEK = 7;

const MILLISECONDS_PER_DAY = 86_400_000;

const newYorkDateFormat = new Intl.DateTimeFormat('en-US', {
  timeZone: 'America/New_York',
  year: 'numeric',
  month: '2-digit',
  day: '2-digit',
});

export function getNewYorkDate(instant: Date): string {
  const [month, day, year] = newYorkDateFormat.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

function parseDate(date: string): Date {
  const midnight = new Date(`${date}T00:00:00Z`);
  // The day is compared because some engines roll February 30 over into March.
  if (midnight.getUTCDate() !== Number(date.slice(8))) {
    throw new RangeError(`date must be a valid YYYY-MM-DD string, received "${date}"`);
  }
  return midnight;
}

/** Days since 1970-01-01. */
export function getEpochDay(date: string): number {
  return parseDate(date).getTime() / MILLISECONDS_PER_DAY;
}

export function addDays(date: string, dayCount: number): string {
  assertInteger('dayCount', dayCount);
  const midnight = new Date((getEpochDay(date) + dayCount) * MILLISECONDS_PER_DAY);
  return midnight.toISOString().slice(0, 10);
}

/** Negative when endDate precedes startDate. */
export function countDaysBetween(startDate: string, endDate: string): number {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** 0 is Sunday and 6 is Saturday. */
export function getWeekday(date: string): number {
  return parseDate(date).getUTCDay();
}

export function getWeekdayOnOrAfter(date: string, weekday: number): string {
  return addDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
