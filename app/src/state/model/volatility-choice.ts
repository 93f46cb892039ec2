import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';

import { calculateOneYearVolatility } from '../../engine/probability/volatility';
import type { VolatilitySource } from '../../format/labels';
import { parseNumber, type ParseResult } from '../../format/parse-number';
import { longHistory } from '../market-data/history';

export interface SelectedVolatility {
  source: VolatilitySource;
  /** A fraction. */
  value: number;
}

/** The user's choice for one symbol, until the app restarts. */
export const volatilityChoiceFamily = atomFamily((_symbol: string) =>
  atom<{ source: VolatilitySource; impliedText: string }>({ source: 'hv30', impliedText: '' }),
);

/** Reads a percentage. */
export function parseImpliedVolatility(text: string): ParseResult<number> {
  return parseNumber(text, { min: 1, max: 500, message: 'Enter a volatility from 1 to 500%.' });
}

/** Null for HV30, and while the chosen volatility is invalid or not loaded. */
export const volatilityOverrideFamily = atomFamily((symbol: string) =>
  atom((get): SelectedVolatility | null => {
    const { source, impliedText } = get(volatilityChoiceFamily(symbol));
    if (source === 'hv30') return null;
    if (source === 'implied') {
      const result = parseImpliedVolatility(impliedText);
      return result.isValid ? { source, value: result.value / 100 } : null;
    }
    const closes = get(longHistory.historyFamily(symbol))?.closes ?? [];
    const value = calculateOneYearVolatility(closes.map(({ close }) => close));
    return value ? { source, value } : null;
  }),
);
