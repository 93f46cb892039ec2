import {
  addDays,
  getWeekday,
  getWeekdayOnOrAfter,
  MONDAY,
  SATURDAY,
  SUNDAY,
  THURSDAY,
} from './dates';

/** Full-day NYSE closures that follow no rule. */
const UNSCHEDULED_CLOSURES = ['2018-12-05', '2025-01-09'];
const FIRST_JUNETEENTH_YEAR = 2022;

const holidaysByYear = new Map<number, ReadonlySet<string>>();

function getObservedDate(holiday: string): string {
  const weekday = getWeekday(holiday);
  if (weekday === SATURDAY) return addDays(holiday, -1);
  if (weekday === SUNDAY) return addDays(holiday, 1);
  return holiday;
}

/** The Gregorian computus: Easter is the first Sunday after the paschal full moon. */
function getEasterSunday(year: number): string {
  const metonicYear = year % 19;
  const century = Math.floor(year / 100);
  const solarCorrection = century - Math.floor(century / 4);
  const lunarCorrection = Math.floor((8 * century + 13) / 25);
  const moonOffset = (19 * metonicYear + 15 + solarCorrection - lunarCorrection) % 30;
  const isOneDayEarlier = moonOffset === 29 || (moonOffset === 28 && metonicYear > 10);
  const fullMoon = addDays(`${year}-03-21`, isOneDayEarlier ? moonOffset - 1 : moonOffset);
  return getWeekdayOnOrAfter(addDays(fullMoon, 1), SUNDAY);
}

function listHolidays(year: number): string[] {
  return [
    // A Saturday January 1 maps to the previous year, where it is never looked up. That matches
    // the NYSE, which does not observe it.
    getObservedDate(`${year}-01-01`),
    getWeekdayOnOrAfter(`${year}-01-15`, MONDAY), // Martin Luther King Jr. Day
    getWeekdayOnOrAfter(`${year}-02-15`, MONDAY), // Washington's Birthday
    addDays(getEasterSunday(year), -2), // Good Friday
    getWeekdayOnOrAfter(`${year}-05-25`, MONDAY), // Memorial Day
    ...(year >= FIRST_JUNETEENTH_YEAR ? [getObservedDate(`${year}-06-19`)] : []),
    getObservedDate(`${year}-07-04`),
    getWeekdayOnOrAfter(`${year}-09-01`, MONDAY), // Labor Day
    getWeekdayOnOrAfter(`${year}-11-22`, THURSDAY), // Thanksgiving
    getObservedDate(`${year}-12-25`),
  ];
}

function getHolidays(year: number): ReadonlySet<string> {
  const holidays = holidaysByYear.get(year) ?? new Set(listHolidays(year));
  holidaysByYear.set(year, holidays);
  return holidays;
}

export function isWeekend(date: string): boolean {
  const weekday = getWeekday(date);
  return weekday === SATURDAY || weekday === SUNDAY;
}

/** Whether the NYSE holds a session on the date. */
export function isTradingDay(date: string): boolean {
  return (
    !isWeekend(date) &&
    !getHolidays(Number(date.slice(0, 4))).has(date) &&
    !UNSCHEDULED_CLOSURES.includes(date)
  );
}

export function getTradingDayOnOrAfter(date: string): string {
  return isTradingDay(date) ? date : getTradingDayOnOrAfter(addDays(date, 1));
}

export function getTradingDayOnOrBefore(date: string): string {
  return isTradingDay(date) ? date : getTradingDayOnOrBefore(addDays(date, -1));
}
