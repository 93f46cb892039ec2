import { extractHorizon } from './extract-horizon';
import { findMovePct } from './find-move';
import { findPrices, type Prices } from './find-prices';
import { findSymbol } from './find-symbol';
import { normalizePrompt } from './normalize-prompt';

/** A field is null if the text does not state it. At most one of target, range and move is set. */
export interface ParsedPrompt extends Prices {
  symbol: string | null;
  /** Calendar days from today, at least 1. The caller applies the maximum horizon. */
  days: number | null;
  /** Signed percent: -5 is a fall of 5%. */
  movePct: number | null;
}

/** Reads a typed or dictated question. today is the YYYY-MM-DD date in New York. */
export function parsePrompt(text: string, today: string): ParsedPrompt {
  // The horizon is removed first, so that its numbers and abbreviations are not read again.
  const { days, remainingText } = extractHorizon(normalizePrompt(text), today);
  const movePct = findMovePct(remainingText);
  const prices = findPrices(remainingText, movePct !== null);
  const hasPrice = prices.target !== null || prices.rangeLow !== null;
  return { symbol: findSymbol(remainingText), ...prices, days, movePct: hasPrice ? null : movePct };
}
