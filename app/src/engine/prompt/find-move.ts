import { NUMBER } from './normalize-prompt';

const RISE_WORDS =
  'up|upside|higher|gain|ris(?:e|ing)|rose|rall(?:y|ies|ied)|jump|climb|pop|surg(?:e|ing)|soar|spik(?:e|ing)|rip|pump|bounc(?:e|ing)|rebound|recover|increas(?:e|ing)|grow|add|advance|appreciate|moon|run|plus';
const FALL_WORDS =
  'down|downside|off|lower|drop|fall|fell|los(?:e|s|t|ing)|declin(?:e|ing)|dip|sink|tank|crash|dump|slid(?:e|ing)|slip|plung(?:e|ing)|tumbl(?:e|ing)|slump|shed|decreas(?:e|ing)|correct(?:ion)?|pull(?:s|ing)? ?back|sell(?:s|ing)?[ -]?off|giv(?:e|es|ing) (?:back|up)|drawdown|retrace|crater|dive|minus|negative';
const INFLECTION = '(?:e?s|p?e?d|[pn]?ing)?';

/** Matches a word for a rise or a fall. Its only group captures the words for a fall. */
export const DIRECTION = `\\b(?:(${FALL_WORDS})|${RISE_WORDS})${INFLECTION}\\b`;

const PERCENTAGE = new RegExp(`(?<!\\d)([+-])?${NUMBER}%`, 'g');
const DIRECTION_BEFORE = new RegExp(
  `${DIRECTION}(?: (?:by|of|about|around|roughly|like|maybe|another|a|at least|more than|over|further|uh|um)){0,3} $`,
  'i',
);
const DIRECTION_AFTER = new RegExp(
  `^ (?:(?:or more|move|to the|price) ){0,3}(?:${DIRECTION}|(below|under)\\b|above\\b)`,
  'i',
);
const NOT_A_MOVE_AFTER =
  /^ (?:chance|odds|prob|safe|sure|confiden|certain|likel|level|bound|band|range|vol|iv\b|(?:lower|upper) bound|either way|(?:up|down) or (?:up|down))/i;
const BOTH_DIRECTIONS_BEFORE = /\b(?:plus or minus|up or down|down or up) $/i;
const CONTEXT_LENGTH = 48;

/** Returns 1 for a rise, -1 for a fall, or null if the words around a percentage state neither. */
function findDirection(textBefore: string, textAfter: string): number | null {
  if (BOTH_DIRECTIONS_BEFORE.test(textBefore)) {
    return null;
  }
  const match = DIRECTION_BEFORE.exec(textBefore) ?? DIRECTION_AFTER.exec(textAfter);
  if (!match) {
    return null;
  }
  return (match[1] ?? match[2]) ? -1 : 1;
}

/** Returns the signed percent move that normalized text describes: "drops 5%" is -5. */
export function findMovePct(text: string): number | null {
  for (const match of text.matchAll(PERCENTAGE)) {
    const [percentage, sign, digits] = match;
    const textBefore = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
    const textAfter = text.slice(match.index + percentage.length);
    const direction = sign ? Number(`${sign}1`) : findDirection(textBefore, textAfter);
    if (direction !== null && Number(digits) > 0 && !NOT_A_MOVE_AFTER.test(textAfter)) {
      return direction * Number(digits);
    }
  }
  return null;
}
