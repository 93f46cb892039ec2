import type { ParseResult } from './parse-number';

const MAX_SYMBOL_LENGTH = 10;
const SYMBOL_PATTERN = /^[A-Z][A-Z0-9]*(\.[A-Z0-9]+)?$/;

/** Reads a typed symbol: " $brk-b " is "BRK.B". */
export function parseSymbol(text: string): ParseResult<string> {
  const symbol = text
    .normalize('NFKC')
    .trim()
    .toUpperCase()
    .replace(/^\$\s*/, '')
    .replace(/[-–/]/g, '.');

  if (symbol.length > MAX_SYMBOL_LENGTH) {
    return { isValid: false, message: `A symbol has at most ${MAX_SYMBOL_LENGTH} characters.` };
  }
  if (!SYMBOL_PATTERN.test(symbol)) {
    return { isValid: false, message: 'Enter a ticker symbol, such as CORN or BRK.B.' };
  }
  return { isValid: true, value: symbol };
}
