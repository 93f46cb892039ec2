import { atom } from 'jotai';
import { atomFamily } from 'jotai-family';

import type { Quote, QuoteList } from '../../api/generated/types.gen';
import { quoteCache } from '../../storage/market-cache';
import { adaptersAtom } from '../adapters';
import { isOnlineAtom, nowAtom } from '../device';
import { createStableAtom } from '../stable-atom';
import { createFailure, type RequestFailure } from './failure';

export type QuoteFigures = Pick<Quote, 'price' | 'change' | 'changePct'>;

/** Most recently received first. */
const quotesAtom = atom<readonly Quote[]>([]);

export const quoteFamily = atomFamily((symbol: string) =>
  atom((get) => get(quotesAtom).find((quote) => quote.symbol === symbol) ?? null),
);

/** Changes only with the displayed figures, not with each poll's timestamps. */
export const quoteFiguresFamily = atomFamily((symbol: string) =>
  createStableAtom<QuoteFigures | null>(quoteFamily(symbol), (quote) => [
    quote?.price,
    quote?.change,
  ]),
);

export const quoteFailureFamily = atomFamily((_symbol: string) =>
  atom<RequestFailure | null>(null),
);

const MAX_RESPONSE_AGE_MS = 90_000;

const lastResponseAtAtom = atom(0);

/** True from launch, or from a return after a pause, until the first request for quotes ends. */
export const isAwaitingQuotesAtom = atom(
  (get) => get(isOnlineAtom) && get(nowAtom) - get(lastResponseAtAtom) > MAX_RESPONSE_AGE_MS,
);

export const hydrateQuotesAtom = atom(null, async (_get, set) => {
  set(quotesAtom, await quoteCache.read());
});

const applyQuotesAtom = atom(null, (get, set, symbols: readonly string[], list: QuoteList) => {
  const receivedSymbols = list.quotes.map((quote) => quote.symbol);
  const otherQuotes = get(quotesAtom).filter(({ symbol }) => !receivedSymbols.includes(symbol));
  set(quotesAtom, [...list.quotes, ...otherQuotes]);
  void quoteCache.write(get(quotesAtom));

  for (const symbol of symbols) {
    const kind = list.unknownSymbols.includes(symbol) ? 'notFound' : 'serverError';
    const failure = receivedSymbols.includes(symbol) ? null : ({ kind, retryAt: null } as const);
    set(quoteFailureFamily(symbol), failure);
  }
});

/** Loads all quotes in one request. A failure keeps the cached quotes. */
export const loadQuotesAtom = atom(null, async (get, set, symbols: readonly string[]) => {
  const { api } = get(adaptersAtom);
  const previousQuotes = get(quotesAtom);
  const [firstSymbol, ...otherSymbols] = symbols;
  try {
    const list =
      firstSymbol && otherSymbols.length === 0
        ? { quotes: [await api.getQuote(firstSymbol)], unknownSymbols: [] }
        : await api.getQuotes(symbols);
    set(applyQuotesAtom, symbols, list);
  } catch (error) {
    const failure = createFailure(error);
    for (const symbol of symbols) {
      // A later request may have succeeded while this one was pending.
      const quote = get(quoteFamily(symbol));
      if (!quote || previousQuotes.includes(quote)) set(quoteFailureFamily(symbol), failure);
    }
  }
  set(lastResponseAtAtom, Date.now());
});
