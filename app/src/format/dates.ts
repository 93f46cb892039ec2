import { getNewYorkDate } from '../engine/calendar/dates';
import { LANGUAGE_TAG } from './locale';

/** A `YYYY-MM-DD` string parses as UTC midnight, so formatting in UTC preserves the date. */
function createDateFormatter(options: Intl.DateTimeFormatOptions): (date: string) => string {
  const formatter = new Intl.DateTimeFormat(LANGUAGE_TAG, { ...options, timeZone: 'UTC' });
  return (date) => formatter.format(new Date(date));
}

/** "Feb 12" */
export const formatShortDate = createDateFormatter({ month: 'short', day: 'numeric' });

/** "Fri, Feb 12" */
export const formatWeekdayDate = createDateFormatter({
  weekday: 'short',
  month: 'short',
  day: 'numeric',
});

/** "Feb 12, 2027" */
export const formatFullDate = createDateFormatter({
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

const newYorkTimeFormatter = new Intl.DateTimeFormat(LANGUAGE_TAG, {
  hour: 'numeric',
  minute: '2-digit',
  timeZone: 'America/New_York',
});

/** "9:40 AM ET" on `today`, otherwise "Jan 8, 4:00 PM ET". */
export function formatMarketTime(timestamp: string, today: string): string {
  const instant = new Date(timestamp);
  const date = getNewYorkDate(instant);
  const time = `${newYorkTimeFormatter.format(instant)} ET`;
  return date === today ? time : `${formatShortDate(date)}, ${time}`;
}
