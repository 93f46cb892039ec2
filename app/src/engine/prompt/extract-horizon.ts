import { countDaysBetween } from '../calendar/dates';
import { MIN_HORIZON_DAYS } from '../calendar/expiration';
import { DAY_RULES, MONTH_RULES } from './date-rules';
import { DURATION_RULES, PERIOD_RULES } from './relative-rules';

/** Ordered from the most to the least specific: "Friday, Feb 19" is read as February 19. */
const RULES = [...DAY_RULES, ...DURATION_RULES, ...MONTH_RULES, ...PERIOD_RULES];

interface Horizon {
  /** Null if the text has no horizon, or names a date that is invalid or past. */
  days: number | null;
  /** The text with a semicolon in place of each time expression. */
  remainingText: string;
}

export function extractHorizon(text: string, today: string): Horizon {
  let remainingText = text;
  const endDates: (string | null)[] = [];
  for (const { pattern, getEndDate } of RULES) {
    const match = pattern.exec(remainingText);
    if (match) {
      const groups = match.slice(1).map((group?: string) => group?.toLowerCase());
      endDates.push(getEndDate(groups, today));
      remainingText = remainingText.replace(pattern, ';');
    }
  }
  const [endDate] = endDates;
  if (!endDate || endDate < today) {
    return { days: null, remainingText };
  }
  return { days: Math.max(MIN_HORIZON_DAYS, countDaysBetween(today, endDate)), remainingText };
}
