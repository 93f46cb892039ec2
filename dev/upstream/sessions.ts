import { addDays, getNewYorkDate } from '@corridor/app/src/engine/calendar/dates';
import {
  getTradingDayOnOrBefore,
  isTradingDay,
} from '@corridor/app/src/engine/calendar/trading-days';
import { tzOffset } from '@date-fns/tz';

export const CLOSING_HOUR = 16;
const MILLISECONDS_PER_MINUTE = 60_000;

/** The instant at which New York's clocks show `hour` on the trading day `date`. */
export function getNewYorkInstant(date: string, hour: number): Date {
  const offsetMinutes = tzOffset('America/New_York', new Date(`${date}T12:00:00Z`));
  return new Date(Date.parse(date) + (hour * 60 - offsetMinutes) * MILLISECONDS_PER_MINUTE);
}

/** Today's date on a trading day before the close, otherwise null. */
export function getUnfinishedSessionDate(now: Date): string | null {
  const today = getNewYorkDate(now);
  return isTradingDay(today) && now < getNewYorkInstant(today, CLOSING_HOUR) ? today : null;
}

/** Dates `closes` (oldest first) so that the last falls on the last trading day before `today`. */
export function assignSessionDates(closes: readonly number[], today: string) {
  let date = today;
  return closes
    .toReversed()
    .map((close) => {
      date = getTradingDayOnOrBefore(addDays(date, -1));
      return { date, close };
    })
    .toReversed();
}
