import { addDays, DAYS_PER_WEEK, getWeekdayOnOrAfter } from '../calendar/dates';
import {
  addTradingDays,
  findNextMonthlyDate,
  getMonth,
  getMonthEnd,
  getMonthlyExpiration,
  getWeekdayOfNextWeek,
  getWeekEnd,
  getYear,
  getYearEnd,
} from './horizon-dates';
import { createRule, parseWeekday, WEEKDAY, type HorizonRule } from './horizon-rule';

const MONTHS_PER_QUARTER = 3;
/** Keyed by the unit's first letter. */
const DAYS_PER_UNIT: Record<string, number> = {
  h: 1 / 24,
  d: 1,
  w: 7,
  f: 14,
  m: 30,
  q: 90,
  y: 365,
};

const UNIT =
  '(hours?|hrs?|days?|dtes?|weeks?|wks?|fortnights?|months?|mos?|mths?|quarters?|years?|yrs?)';
/** "2-3 weeks" captures the 3. The groups are the count and the unit. */
const DURATION = `(?:(?:[1-9](?:-| to | or )(?=\\d(?!\\d))|\\d\\d-(?=\\d\\d\\D))?(\\d{1,3}(?:\\.\\d)?|an?(?= )|couple(?: of)?)[ -]?(?:more |calendar |full )?${UNIT})`;
const NOT_A_HORIZON = '(?! (?:ago|after|high|low|moving|average|[ds]?ma|ema|hv|vol|volatility)\\b)';
const WEEK = '(?:week|wk)';
const MONTH = '(?:month|mo)';
const OPEX = '(?:opex|monthly|monthlies)';

function countDays(count = '1', unit = ''): number {
  const wordCount = count.startsWith('couple') ? 2 : 1;
  return (/\d/.test(count) ? Number(count) : wordCount) * (DAYS_PER_UNIT[unit.charAt(0)] ?? 0);
}

function addDuration(date: string, dayCount: number): string {
  return addDays(date, Math.ceil(dayCount));
}

/** On a Friday, "by Friday" is a week away. */
function getComingWeekday(today: string, name: string | undefined): string {
  return getWeekdayOnOrAfter(addDays(today, 1), parseWeekday(name));
}

/** Rules for a length of time: "45 DTE", "two weeks", "a week from Friday". */
export const DURATION_RULES: readonly HorizonRule[] = [
  createRule(`${DURATION} from (?:this )?(?:${WEEKDAY}|tomorrow)`, ([count, unit, name], today) =>
    addDuration(name ? getComingWeekday(today, name) : addDays(today, 1), countDays(count, unit)),
  ),
  createRule(
    '(\\d{1,3}) (?:(?:trading|business|market) days?|(?:trading )?sessions?)',
    ([count], today) => addTradingDays(today, Number(count)),
  ),
  createRule(`(?:${DURATION}|${UNIT}) and a half`, ([count, unit, bareUnit], today) =>
    addDuration(today, countDays(count, unit ?? bareUnit) + countDays('0.5', unit ?? bareUnit)),
  ),
  createRule('(?<!\\b\\d\\d? )dte(?:[:=]| of)? ?(\\d{1,2})', ([count], today) =>
    addDays(today, Number(count)),
  ),
  createRule(
    `(?<!(?:last|past) )${DURATION}(?:,? and (\\d) days?)?${NOT_A_HORIZON}`,
    (groups, today) => {
      const [count, unit, extraDays = '0'] = groups;
      return addDuration(today, countDays(count, unit) + Number(extraDays));
    },
  ),
  createRule(`(\\d{1,3})(?:([dwmy])| ([dw]))${NOT_A_HORIZON}`, ([count, unit, spacedUnit], today) =>
    addDuration(today, countDays(count, unit ?? spacedUnit)),
  ),
  // "Over the next month" is a length of time; "next month" is a calendar month.
  createRule(`(?<!of )the (?:next|coming) ${UNIT}|fortnight`, ([unit = 'fortnight'], today) =>
    addDuration(today, countDays('1', unit)),
  ),
];

/** Rules for a weekday or a calendar period: "next Tuesday", "this month", "EOW". */
export const PERIOD_RULES: readonly HorizonRule[] = [
  createRule(`([2-8]) ${WEEKDAY} (?:from|out)`, ([count, name], today) =>
    addDays(getComingWeekday(today, name), (Number(count) - 1) * DAYS_PER_WEEK),
  ),
  createRule(`${WEEKDAY} after next`, ([name], today) =>
    addDays(getComingWeekday(today, name), DAYS_PER_WEEK),
  ),
  createRule(
    `next (?:${WEEK}(?:'s)? (?:on |by )?)?${WEEKDAY}|${WEEKDAY} (?:of )?next ${WEEK}`,
    ([name, leadingName], today) => getWeekdayOfNextWeek(today, parseWeekday(name ?? leadingName)),
  ),
  createRule(`next ${MONTH}(?:'s)? (?:${OPEX}|expiry|expiration)`, (_, today) =>
    getMonthlyExpiration(getYear(today), getMonth(today) + 1),
  ),
  createRule(`${OPEX}|3(?:rd|th) friday`, (_, today) =>
    findNextMonthlyDate(today, getMonthlyExpiration),
  ),
  createRule(`(?<!(?:last|since) )${WEEKDAY}`, ([name], today) => getComingWeekday(today, name)),
  createRule('day after tomorrow', (_, today) => addDays(today, 2)),
  createRule(`${WEEK} after next`, (_, today) => getWeekEnd(today, 2)),
  createRule(`(?:next|nxt) ${WEEK}s?`, (_, today) => getWeekEnd(today, 1)),
  createRule(`(?:next|nxt) ${MONTH}s?`, (_, today) =>
    getMonthEnd(getYear(today), getMonth(today) + 1),
  ),
  createRule('tomorrow|tomorow|tommorr?ow|tmrw?|tmw|overnight', (_, today) => addDays(today, 1)),
  createRule(`${createPeriodEndPattern(MONTH)}|eom`, (_, today) =>
    getMonthEnd(getYear(today), getMonth(today)),
  ),
  createRule(`${createPeriodEndPattern(WEEK)}|eow|weekly|weeklies`, (_, today) =>
    getWeekEnd(today, 0),
  ),
  createRule(`${createPeriodEndPattern('quarter')}|eoq`, (_, today) =>
    getMonthEnd(
      getYear(today),
      Math.ceil(getMonth(today) / MONTHS_PER_QUARTER) * MONTHS_PER_QUARTER,
    ),
  ),
  createRule(`${createPeriodEndPattern('year')}|eoy`, (_, today) => getYearEnd(today)),
  createRule(
    `${createPeriodEndPattern('day')}|eod|today|tonight|by the close`,
    (_, today) => today,
  ),
];

/** Matches "this month", "end of the month", "month-end" and "the month is out". */
function createPeriodEndPattern(unit: string): string {
  return `(?:this|(?:ends?|rest|remainder|closes?|finish(?:es)?|day)(?:[ -]of| out)?(?:[ -]the)?)[ -]${unit}s?|${unit}(?:'?s)?[ -]?(?:ends?|is out|is over)`;
}
