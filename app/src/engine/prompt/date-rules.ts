import {
  createValidDate,
  findNextMonthlyDate,
  findNextYearlyDate,
  getMonthEnd,
  getMonthlyExpiration,
  getNthWeekday,
} from './horizon-dates';
import { createRule, parseWeekday, WEEKDAY, type HorizonRule } from './horizon-rule';

const MONTH_PREFIXES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');

const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const DAY = '([0-2]?\\d|3[01])';
const ORDINAL_SUFFIX = '(?:st|nd|rd|th)';
const YEAR = "(?:,? (?:of )?(20[2-4]\\d|'\\d\\d))?";
const SHORT_DATE = `(1[0-2]|0?[1-9])/${DAY}(?:/(20\\d\\d|\\d\\d))?`;
const AFTER_PREPOSITION = '(?<=\\b(?:by|on|until|till|til|before|exp|expiry|expiring) (?:the )?)';
const BEFORE_CONTRACT = '(?= (?:\\$?[\\d./]{1,16} ?)?(?:[cp]|calls?|puts?)\\b)';

function parseMonth(name = ''): number {
  return MONTH_PREFIXES.indexOf(name.slice(0, 3)) + 1;
}

/** Uses the stated year, or else the next year in which the date has not passed. */
function resolveYear(
  today: string,
  year: string | undefined,
  getDate: (year: number) => string | null,
): string | null {
  return year ? getDate(2000 + Number(year.slice(-2))) : findNextYearlyDate(today, getDate);
}

function resolveDate(today: string, month: number, day = '', year?: string): string | null {
  return resolveYear(today, year, (fullYear) => createValidDate(fullYear, month, Number(day)));
}

/** Rules for dates with a day: "Feb 19", "2/19", "the 19th", "third Friday of March". */
export const DAY_RULES: readonly HorizonRule[] = [
  createRule('(20\\d\\d)[-/](\\d\\d?)[-/](\\d\\d?)', ([year, month, day], today) =>
    resolveDate(today, Number(month), day, year),
  ),
  createRule('(\\d\\d?)[-.](\\d\\d?)[-.](20\\d\\d)', ([month, day, year], today) =>
    resolveDate(today, Number(month), day, year),
  ),
  createRule(SHORT_DATE, ([month, day, year], today) =>
    resolveDate(today, Number(month), day, year),
  ),
  createRule(`([1-4])${ORDINAL_SUFFIX} ${WEEKDAY} (?:of|in) ${MONTH}`, (groups, today) => {
    const [ordinal, weekday, month] = groups;
    return findNextYearlyDate(today, (year) =>
      getNthWeekday(year, parseMonth(month), parseWeekday(weekday), Number(ordinal)),
    );
  }),
  createRule(`${DAY}${ORDINAL_SUFFIX} (?:of )?${MONTH}${YEAR}`, ([day, month, year], today) =>
    resolveDate(today, parseMonth(month), day, year),
  ),
  createRule(
    `${MONTH}\\.?[ -]?(?:the )?${DAY}${ORDINAL_SUFFIX}?${YEAR}`,
    ([month, day, year], today) => resolveDate(today, parseMonth(month), day, year),
  ),
  // The preposition or price before the day distinguishes "by 18 May" from "above 18 may fail".
  createRule(
    `(?:${AFTER_PREPOSITION}|(?<=\\d ))${DAY}[ -]?(?:of )?${MONTH}${YEAR}`,
    ([day, month, year], today) => resolveDate(today, parseMonth(month), day, year),
  ),
  createRule(
    `(?:${AFTER_PREPOSITION}|(?<=(?:day|\\d) the ))${DAY}${ORDINAL_SUFFIX}(?! (?:time|week|month|${WEEKDAY}))`,
    ([day], today) =>
      findNextMonthlyDate(today, (year, month) => createValidDate(year, month, Number(day))),
  ),
];

/** Rules for a named month without a day: "February opex", "mid March", "end of April". */
export const MONTH_RULES: readonly HorizonRule[] = [
  createRule(
    `${MONTH}(?:(?:'s)? (?:options? )?(?:opex|monthly|monthlies|exp|expiry|expiration)|${BEFORE_CONTRACT})`,
    ([month], today) =>
      findNextYearlyDate(today, (year) => getMonthlyExpiration(year, parseMonth(month))),
  ),
  createRule(`(?:mid|middle of)[ -]${MONTH}`, ([month], today) =>
    resolveDate(today, parseMonth(month), '15'),
  ),
  createRule(`(?:start|beginning) of ${MONTH}`, ([month], today) =>
    resolveDate(today, parseMonth(month), '1'),
  ),
  createRule(
    `(?:ends?|finish(?:es)?|closes?|end of|day of|rest of|in|by|through|thru|during|until) ${MONTH}${YEAR}`,
    ([month, year], today) =>
      resolveYear(today, year, (fullYear) => getMonthEnd(fullYear, parseMonth(month))),
  ),
];
