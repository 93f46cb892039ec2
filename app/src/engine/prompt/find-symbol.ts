import { NAMES_BY_SYMBOL } from './company-names';
import { COMMON_WORD_TICKERS, COMMON_WORDS, KNOWN_TICKERS } from './ticker-words';

interface Word {
  text: string;
  index: number;
}

const SYMBOLS_BY_NAME = new Map(
  Object.entries(NAMES_BY_SYMBOL).flatMap(([symbol, names]) =>
    names.split('|').map((name) => [name, symbol] as const),
  ),
);
// The longest name comes first, so that "gold miners" is preferred to "gold".
const NAMES = [...SYMBOLS_BY_NAME.keys()].sort((left, right) => right.length - left.length);

const NAME = new RegExp(`\\b(${NAMES.join('|')})s?\\b`, 'i');
const CASHTAG = /\$([a-z]{1,5}(?:[./-][a-c])?)\b/i;
const CLASS_SHARE = /\b([a-z]{2,4}[./-][a-c])(?![\w'-])/i;
const LABELLED_TICKER = /\b(?:ticker|symbol):? (?!is\b|symbol\b|for\b)([a-z]{1,5})\b/i;
/** "Target" is the retailer only as the subject: "target stock", "will target hit 100". */
const TARGET_AS_COMPANY =
  /(?:^|\b(?:will|does|can|is|odds|chance|that) )target(?:'s)? (?!price|of|is \$?\d|at|for)[a-z]/i;
const SHORT_WORD = /(?<![\w'])[a-z]{1,5}(?='s\b|[^\w']|$)/gi;
const MARKET_TERM = /\d|\b(?:stock|shares|expected move|odds (?:for|on)|range|volatility)\b/i;
const PREPOSITIONS = ['for', 'of', 'on'];

const MAX_UNLISTED_TICKER_LENGTH = 4;

function formatSymbol(ticker: string): string {
  return ticker.toUpperCase().replace(/[/-]/, '.');
}

function isCapitals(word: Word): boolean {
  return word.text === word.text.toUpperCase();
}

function isCommonWord(word: Word): boolean {
  return COMMON_WORDS.has(word.text.toLowerCase());
}

/** Finds the first company name or ticker that cannot be an ordinary word. */
function findUnambiguousSymbol(text: string, words: Word[], capitalWords: Word[]): string | null {
  const capitalWordSet = new Set(capitalWords);
  const ticker = words.find(
    (word) =>
      KNOWN_TICKERS.has(word.text.toLowerCase()) ||
      (capitalWordSet.has(word) && !isCommonWord(word)),
  );
  const name = NAME.exec(text);
  if (name?.[1] && name.index <= (ticker?.index ?? Infinity)) {
    return SYMBOLS_BY_NAME.get(name[1].toLowerCase()) ?? null;
  }
  return ticker?.text ?? null;
}

/** Finds a lower-case ticker outside the vocabulary: the only uncommon word in a subject's position. */
function findUnlistedTicker(text: string, words: Word[]): string | null {
  const priceIndex = text.search(/\d|$/);
  const [candidate, otherCandidate] = words.filter(
    (word, position) =>
      word.text.length <= MAX_UNLISTED_TICKER_LENGTH &&
      !isCommonWord(word) &&
      (word.index < priceIndex || PREPOSITIONS.includes(words[position - 1]?.text ?? '')),
  );
  return candidate && !otherCandidate && MARKET_TERM.test(text) ? candidate.text : null;
}

/** Returns the symbol that normalized text names, in the form BRK.B, or null. */
export function findSymbol(text: string): string | null {
  const words = [...text.matchAll(SHORT_WORD)].map(({ 0: word, index }) => ({ text: word, index }));
  // Capitals mark a ticker unless the whole sentence is in capitals.
  const isSentenceInCapitals = !/[a-z]/.test(text) && words.length > 1;
  const capitalWords = isSentenceInCapitals ? [] : words.filter(isCapitals);

  const ticker =
    CASHTAG.exec(text)?.[1] ??
    LABELLED_TICKER.exec(text)?.[1] ??
    CLASS_SHARE.exec(text)?.[1] ??
    findUnambiguousSymbol(text, words, capitalWords) ??
    capitalWords.find((word) => COMMON_WORD_TICKERS.has(word.text.toLowerCase()))?.text ??
    (TARGET_AS_COMPANY.test(text) ? 'TGT' : findUnlistedTicker(text, words));
  return ticker === null ? null : formatSymbol(ticker);
}
