import { DIRECTION } from './find-move';
import { NUMBER } from './normalize-prompt';

export interface Prices {
  target: number | null;
  rangeLow: number | null;
  rangeHigh: number | null;
}

const NO_PRICES: Prices = { target: null, rangeLow: null, rangeHigh: null };

const PRICE = `\\$? ?${NUMBER}(?: ?(?:\\$|dollars|bucks|usd))?`;
const FILLER = '(?: (?:the|a|about|around|roughly|like|maybe|say|uh|um|at least))*';

const QUANTITY_UNIT =
  'contracts?|lots?|shares|spreads|condors|bushels|deltas?|wide|width|sigmas?|σ|sd|standard|std|times|points?|pts|cents|credit|debit|(?:in )?premium|minutes?|mins?|days?|weeks?|months?|years?|[dse]ma|more|to risk|of (?:my|them|those|these)';
const QUANTITY_LABEL =
  'delta|width|credit|debit|premium|iv|rsi|qty|quantity|x|paid|collect(?:ed|ing)?|risking|basis|bought(?: [a-z]+){0,2} at|got in at';
const TRADE_VERB = 'sell|selling|sold|buy|buying|bought|own|have|holding|wrote|writing|short|long';
const POSITION_NOUN = 'calls|puts|spreads?|condors?|contracts|shares|strangles?';

/** Numbers that are not price levels. */
const NOT_PRICES = [
  // The current price: "is 550 now", "currently at 550", "falls from 550".
  `\\b(?:is|at) ${PRICE} (?:right now|now|currently)\\b`,
  `\\bcurrently(?: trading)?(?: at)? ${PRICE}`,
  `(?:${DIRECTION}|\\b(?:go|goes|going|gets?|moves?|moving)) from ${PRICE}`,
  // "5-10%", "2nd", "10x".
  `(?:${NUMBER} ?(?:-|to|or) ?)?${NUMBER}(?:%|(?:st|nd|rd|th|x)\\b)`,
  // "10 contracts", "$5 wide".
  `${PRICE}[ -]?(?:${QUANTITY_UNIT})(?![a-z])`,
  // "credit of 1.20", "bought it at 150".
  `\\b(?:${QUANTITY_LABEL})(?: of| is)? ?${PRICE}`,
  // The count in "sold 5 SPY 570 puts" and "long 3 calls, need 230".
  `\\b(?:${TRADE_VERB}) \\d{1,2}(?= (?:[a-z]+ ){0,3}(?:\\$?\\d|(?:${POSITION_NOUN})\\b\\D{0,80}\\d))(?! (?:to|and) )`,
  // A move in dollars: "drops $20 by Friday".
  `(?<!plus or )${DIRECTION}(?: by| another)? ${PRICE}(?= ?(?:[,?;]|$|(?:from|in|by)\\b))`,
  // The pronoun "one", which normalization turned into a digit.
  '\\b(?:this|that|no|which|the|quick|last|any|some) 1(?![\\d.])',
  // A year.
  '\\b(?:in|of) 20[23]\\d\\b',
].map((source) => new RegExp(source, 'gi'));

const MIDPOINT_RANGE = new RegExp(`${PRICE} plus or minus ${PRICE}`, 'i');
const RANGE = new RegExp(
  `${PRICE} ?(?:-|/|~|(?:up )?to\\b|through\\b|thru\\b|,? ?and\\b|(?= \\$?\\d))${FILLER} ?${PRICE}`,
  'i',
);
const LOWER_BOUND = new RegExp(
  `\\b(?:above|over|higher than|more than|greater than|north of|at least|floor|support|low)(?: of| at)?${FILLER} ${PRICE}`,
  'i',
);
const UPPER_BOUND = new RegExp(
  `\\b(?:below|under|beneath|lower than|less than|south of|at most|ceiling|resistance|high)(?: of| at)?${FILLER} ${PRICE}`,
  'i',
);
const EXPLICIT_TARGET = new RegExp(
  `\\b(?:above|over|below|under|beneath|than|past|to|through|toward|towards|target|north of|south of|(?:hit|reach|touch|break|cross|top|test|see|hold|clear|exceed|reclaim)(?:e?s|t?ing)?)(?: of)?${FILLER} ${PRICE}`,
  'gi',
);
const STRIKE = new RegExp(`${PRICE} ?(?:[cp]|calls?|puts?|strike)\\b`, 'gi');
const MARKED_PRICE = new RegExp(`(?:\\bat |\\$)${PRICE}`, 'gi');
const ANY_PRICE = new RegExp(NUMBER, 'g');

/** Two numbers further apart than this are unrelated, such as a count followed by a strike. */
const MAX_RANGE_RATIO = 3;

function createRange(firstPrice: number, secondPrice: number): Prices | null {
  const rangeLow = Math.min(firstPrice, secondPrice);
  const rangeHigh = Math.max(firstPrice, secondPrice);
  const isRange = rangeLow > 0 && rangeLow < rangeHigh && rangeHigh <= rangeLow * MAX_RANGE_RATIO;
  return isRange ? { target: null, rangeLow, rangeHigh } : null;
}

function findRange(text: string): Prices | null {
  const midpointRange = MIDPOINT_RANGE.exec(text);
  if (midpointRange) {
    const midpoint = Number(midpointRange[1]);
    const halfWidth = Number(midpointRange[2]);
    return createRange(
      Number((midpoint - halfWidth).toFixed(4)),
      Number((midpoint + halfWidth).toFixed(4)),
    );
  }
  const range = RANGE.exec(text);
  return (
    createRange(Number(range?.[1]), Number(range?.[2])) ??
    createRange(Number(LOWER_BOUND.exec(text)?.[1]), Number(UPPER_BOUND.exec(text)?.[1]))
  );
}

function findAllPrices(text: string, pattern: RegExp): number[] {
  return [...text.matchAll(pattern)].map((match) => Number(match[1])).filter((price) => price > 0);
}

/** Returns the price of the first pattern that matches exactly one. */
function findOnlyPrice(text: string, patterns: RegExp[]): number | undefined {
  return patterns
    .map((pattern) => findAllPrices(text, pattern))
    .find((prices) => prices.length === 1)?.[0];
}

/**
 * Finds the range or the target in normalized text without its horizon. With hasPercentMove, a bare
 * number is taken to be the current price, as in "SPY at 550 drops 5%".
 */
export function findPrices(text: string, hasPercentMove: boolean): Prices {
  const priceText = NOT_PRICES.reduce(
    (remainingText, pattern) => remainingText.replace(pattern, ';'),
    text,
  );
  const range = findRange(priceText);
  if (range) {
    return range;
  }
  // A question follows its background: "it fell to 400, can it get back to 450?"
  const target =
    findAllPrices(priceText, EXPLICIT_TARGET).pop() ??
    findOnlyPrice(priceText, hasPercentMove ? [] : [STRIKE, MARKED_PRICE, ANY_PRICE]);
  return { ...NO_PRICES, target: target ?? null };
}
