/** One way to state a horizon, matched against normalized text. */
export interface HorizonRule {
  pattern: RegExp;
  /** Receives the pattern's groups in lower case. Returns null for a date that does not exist. */
  getEndDate(groups: readonly (string | undefined)[], today: string): string | null;
}

export function createRule(source: string, getEndDate: HorizonRule['getEndDate']): HorizonRule {
  return { pattern: new RegExp(`(?<![\\w$.])(?:${source})(?!\\w|\\.\\d|%)`, 'i'), getEndDate };
}

export const WEEKDAY =
  '(sunday|mon(?:day)?|tue(?:s|sday)?|wed(?:s|nesday)?|thu(?:rs?|rsday)?|fri(?:day)?|saturday)s?';

const WEEKDAY_PREFIXES = 'sun mon tue wed thu fri sat'.split(' ');

/** 0 is Sunday. */
export function parseWeekday(name = ''): number {
  return WEEKDAY_PREFIXES.indexOf(name.slice(0, 3));
}
