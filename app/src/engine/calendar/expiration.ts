import { assertInteger } from '../preconditions';
import { addDays, countDaysBetween, FRIDAY, getWeekday, MONDAY } from './dates';
import { getTradingDayOnOrAfter, getTradingDayOnOrBefore, isWeekend } from './trading-days';

export const MIN_HORIZON_DAYS = 1;
export const MAX_HORIZON_DAYS = 60;

const TYPICAL_HORIZON_DAYS = 30;

export function assertHorizonDays(horizonDays: number): void {
  assertInteger('horizonDays', horizonDays, MIN_HORIZON_DAYS, MAX_HORIZON_DAYS);
}

/**
 * A horizon that ends on a weekday expires on that week's Friday, or on Thursday if the Friday is
 * a holiday and Thursday is after today. Any other closed day moves to the next trading day.
 */
export function getExpirationDate(today: string, horizonDays: number): string {
  assertHorizonDays(horizonDays);
  const horizonDate = addDays(today, horizonDays);
  if (isWeekend(horizonDate)) return getTradingDayOnOrAfter(horizonDate);

  const friday = addDays(horizonDate, FRIDAY - getWeekday(horizonDate));
  const lastTradingDay = getTradingDayOnOrBefore(friday);
  return lastTradingDay > today ? lastTradingDay : getTradingDayOnOrAfter(friday);
}

function countDaysToExpiration(today: string, horizonDays: number): number {
  return countDaysBetween(today, getExpirationDate(today, horizonDays));
}

/** The day count of the Friday expiration nearest to 30 days. */
export function getDefaultHorizonDays(today: string): number {
  const weekday = getWeekday(addDays(today, TYPICAL_HORIZON_DAYS));
  // Sunday and Monday are nearer to the previous Friday, which is weekday -2 of their week.
  const nearestFriday = weekday <= MONDAY ? -2 : FRIDAY;
  return countDaysToExpiration(today, TYPICAL_HORIZON_DAYS + nearestFriday - weekday);
}

/**
 * The horizon that ends on its own expiration date. Null if horizonDays already does, or if the
 * result would exceed MAX_HORIZON_DAYS.
 */
export function getMatchingHorizonDays(today: string, horizonDays: number): number | null {
  const daysToExpiration = countDaysToExpiration(today, horizonDays);
  if (daysToExpiration === horizonDays || daysToExpiration > MAX_HORIZON_DAYS) return null;

  // A weekend horizon expires on Monday, but a Monday horizon expires on Friday: resolve twice.
  const matchingDays = countDaysToExpiration(today, daysToExpiration);
  return matchingDays > MAX_HORIZON_DAYS ? null : matchingDays;
}
