import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';

import type { ApiErrorKind } from '../../api/api-error';
import { calculateHv30, HV30_CLOSE_COUNT } from '../../engine/probability/volatility';
import { recentHistory } from './history';
import { loadQuotesAtom, quoteFailureFamily, quoteFamily } from './quotes';

/** Why a symbol cannot be analyzed. */
export type MarketProblem = ApiErrorKind | 'insufficientHistory' | 'zeroVolatility';

export type MarketStatus = 'loading' | 'ready' | MarketProblem;

/** Null without enough history. */
export const hv30Family = atomFamily((symbol: string) =>
  atom((get) => {
    const closes = get(recentHistory.historyFamily(symbol))?.closes ?? [];
    if (closes.length < HV30_CLOSE_COUNT) return null;
    return calculateHv30(closes.map(({ close }) => close));
  }),
);

export const marketStatusFamily = atomFamily((symbol: string) =>
  atom((get): MarketStatus => {
    const quoteFailure = get(quoteFailureFamily(symbol));
    const historyFailure = get(recentHistory.failureFamily(symbol));
    if (quoteFailure?.kind === 'notFound') return 'notFound';
    if (!get(quoteFamily(symbol))) return quoteFailure?.kind ?? 'loading';
    if (!get(recentHistory.historyFamily(symbol))) {
      // A symbol on its first trading day has a quote but no closes.
      if (historyFailure?.kind === 'notFound') return 'insufficientHistory';
      return historyFailure?.kind ?? 'loading';
    }

    const hv30 = get(hv30Family(symbol));
    if (hv30 === null) return 'insufficientHistory';
    return hv30 === 0 ? 'zeroVolatility' : 'ready';
  }),
);

/** The market data that one screen shows. */
export interface MarketQuery {
  quoteSymbols: readonly string[];
  historySymbols: readonly string[];
}

export function createSymbolQuery(symbol: string): MarketQuery {
  return { quoteSymbols: [symbol], historySymbols: [symbol] };
}

export const loadMarketDataAtom = atom(null, async (_get, set, query: MarketQuery) => {
  await Promise.all([
    set(loadQuotesAtom, query.quoteSymbols),
    ...query.historySymbols.map((symbol) => set(recentHistory.loadAtom, symbol)),
  ]);
});
