import { replaceNumberWords } from './number-words';

/** Captures a number in normalized text. It never matches part of a longer number. */
export const NUMBER = '(?<![\\d.])(\\d{1,6}(?:\\.\\d{1,4})?)(?!\\.?\\d)';

const SPELLED_LETTERS = /(?<![\w'$])(?!i a\b)[a-z](?:(?:\. ?|[ -])[a-z](?![\w'])){1,7}/gi;
const TIME_OF_DAY = /\b\d{1,2}(?::\d\d(?: ?[ap]\.?m\b)?| ?[ap]\.?m\b| o'clock)/gi;
const TERM_WITH_DIGITS = /\b(?:hv ?30|q[1-4]|401 ?\(?k)\b/gi;
const INDEX_WITH_SIZE = /\b(?:(s and p|sn?p)[ -]?500|(nasdaq)[ -]100|(russell) 2000|(dow) 30)\b/gi;
const SCALED_NUMBER = new RegExp(`${NUMBER} ?(k|grand|thousand|hundred)\\b`, 'gi');

function normalizePunctuation(text: string): string {
  return text
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/\.{2,3}(?=[$\d])/g, '-')
    .replace(/\+\/?-|±/g, ' plus or minus ')
    .replace(/->|→/g, ' to ')
    .replace(/[>≥]=?/g, ' above ')
    .replace(/[<≤]=?/g, ' below ')
    .replace(/@/g, ' at ')
    .replace(/&/g, ' and ')
    .replace(/([a-z]{3})(?=\d)/gi, '$1 ')
    .replace(/\s+/g, ' ');
}

function normalizeSeparators(text: string): string {
  return text
    .replace(/(\d)\.(\d{3}),(?=\d{1,2}\b)/g, '$1$2.')
    .replace(/\b(\d{1,2}),(?=\d{3}(?!\d))/g, '$1')
    .replace(/(\d),(?=\d{1,2}(?![\d/a-z]| (?:day|dte|week)))/gi, '$1.')
    .replace(/(^|[ $+-])\.(?=\d)/g, '$10.');
}

function expandScale(text: string): string {
  return text.replace(SCALED_NUMBER, (_, digits: string, scale: string) => {
    return String(Number(`${digits}e${scale.toLowerCase() === 'hundred' ? 2 : 3}`));
  });
}

function joinSpokenFractions(text: string): string {
  return text
    .replace(/(\d) (?:point|dot) (?:oh |o )(?=\d)/gi, '$1.0')
    .replace(/(\d) (?:point|dot) (?=\d)/gi, '$1.')
    .replace(/(\d) and (?:a|1) half\b/gi, '$1.5')
    .replace(/(\d) and a quarter\b/gi, '$1.25')
    .replace(/\bhalf (?:of )?an? (?=percent|week|month|year)/gi, '0.5 ')
    .replace(/(\d) (?:dollars |bucks )?(?:and )?(\d\d) cents\b/gi, '$1.$2')
    .replace(/(\d) dollars (\d\d)(?![\d.]| ?(?:d|week|wk))/gi, '$1.$2')
    .replace(/ ?(?:%|\b(?:percent|per cent)\b|(?<![a-z])pct\b)/gi, '%');
}

/**
 * Rewrites typed or dictated text in one notation: single spaces, ASCII punctuation, plain decimal
 * numbers and joined letters ("S P Y" becomes "SPY"). Letter case is kept, as it marks tickers.
 */
export function normalizePrompt(text: string): string {
  const plainText = normalizeSeparators(normalizePunctuation(text)).replace(TERM_WITH_DIGITS, '');
  // Scales are expanded on both sides of the number words: "6 hundred", then "one point two k".
  const digitText = replaceNumberWords(expandScale(plainText));
  return expandScale(joinSpokenFractions(digitText))
    .replace(TIME_OF_DAY, '')
    .replace(INDEX_WITH_SIZE, '$1$2$3$4')
    .replace(SPELLED_LETTERS, (letters) => letters.replace(/[^a-z]/gi, '').toUpperCase())
    .replace(/ +/g, ' ')
    .trim();
}
