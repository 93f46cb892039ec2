// These functions do not use the app's engine, because they supply the expected values for it.

const MILLISECONDS_PER_DAY = 86_400_000;

/** A Wednesday whose 30-day horizon, which is also its default, ends on Friday, February 12. */
export const REFERENCE_TIME = '2027-01-13T17:00:00Z';

export function getNewYorkDate(epochMilliseconds: number): string {
  // The Swedish date format is YYYY-MM-DD.
  return new Date(epochMilliseconds).toLocaleDateString('sv-SE', { timeZone: 'America/New_York' });
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

export function isWeekday(date: string): boolean {
  return ![0, 6].includes(new Date(date).getUTCDay());
}

/** Zero on the last day of the month. */
export function countDaysLeftInMonth(date: string): number {
  let dayCount = 0;
  while (addDays(date, dayCount + 1).slice(0, 7) === date.slice(0, 7)) dayCount++;
  return dayCount;
}
