import { addDays, DAYS_PER_WEEK, FRIDAY, getWeekdayOnOrAfter, MONDAY } from '../calendar/dates';
import { getTradingDayOnOrAfter, getTradingDayOnOrBefore } from '../calendar/trading-days';

const MONTHS_PER_YEAR = 12;

export function getYear(date: string): number {
  return Number(date.slice(0, 4));
}

/** 1 is January. */
export function getMonth(date: string): number {
  return Number(date.slice(5, 7));
}

/** A month above 12 continues into the next year, and day 0 is the previous month's last day. */
function createDate(year: number, month: number, day: number): string {
  return new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10);
}

/** Returns null for a day or month that does not exist, such as February 30. */
export function createValidDate(year: number, month: number, day: number): string | null {
  const date = createDate(year, month, day);
  return getMonth(date) === month && Number(date.slice(8)) === day ? date : null;
}

export function getMonthEnd(year: number, month: number): string {
  return createDate(year, month + 1, 0);
}

/** ordinal 1 is the month's first such weekday. */
export function getNthWeekday(
  year: number,
  month: number,
  weekday: number,
  ordinal: number,
): string {
  return getWeekdayOnOrAfter(createDate(year, month, 1 + (ordinal - 1) * DAYS_PER_WEEK), weekday);
}

/** Monthly options expire on the third Friday, or on the day before if it is a holiday. */
export function getMonthlyExpiration(year: number, month: number): string {
  return getTradingDayOnOrBefore(getNthWeekday(year, month, FRIDAY, 3));
}

/** The coming Friday, which is today on a Friday, or the Friday weekCount weeks after it. */
export function getWeekEnd(today: string, weekCount: number): string {
  return addDays(getWeekdayOnOrAfter(today, FRIDAY), weekCount * DAYS_PER_WEEK);
}

export function getWeekdayOfNextWeek(today: string, weekday: number): string {
  return getWeekdayOnOrAfter(getWeekdayOnOrAfter(addDays(today, 1), MONDAY), weekday);
}

export function addTradingDays(date: string, tradingDayCount: number): string {
  let endDate = date;
  for (let count = 0; count < tradingDayCount; count += 1) {
    endDate = getTradingDayOnOrAfter(addDays(endDate, 1));
  }
  return endDate;
}

/** Returns this year's date, or next year's if that has passed. */
export function findNextYearlyDate(
  today: string,
  getDate: (year: number) => string | null,
): string | null {
  const date = getDate(getYear(today));
  return date !== null && date >= today ? date : getDate(getYear(today) + 1);
}

/** Returns this month's date, or next month's if that has passed. */
export function findNextMonthlyDate(
  today: string,
  getDate: (year: number, month: number) => string | null,
): string | null {
  const date = getDate(getYear(today), getMonth(today));
  if (date !== null && date >= today) {
    return date;
  }
  const nextMonth = createDate(getYear(today), getMonth(today) + 1, 1);
  return getDate(getYear(nextMonth), getMonth(nextMonth));
}

export function getYearEnd(today: string): string {
  return getMonthEnd(getYear(today), MONTHS_PER_YEAR);
}
