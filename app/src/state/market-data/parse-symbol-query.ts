import type { ParseResult } from '../../format/parse-number';
import { parseSymbol } from '../../format/parse-symbol';
import { PRESETS } from './presets';

/** Reads a typed symbol, or the name of a preset: "wheat" is "WEAT". */
export function parseSymbolQuery(text: string): ParseResult<string> {
  const name = text.trim().toLowerCase();
  const preset = PRESETS.find(({ label }) => label.toLowerCase() === name);
  return preset ? { isValid: true, value: preset.symbol } : parseSymbol(text);
}
