// Android limits the whole store to 6 MB. These caches stay under 1 MB, which leaves the rest for
// the user's records. A cache failure is never an error: the data can be requested again.
import { z } from 'zod';

import type { Quote } from '../api/generated/types.gen';
import { zPriceHistory, zQuote } from '../api/generated/zod.gen';
import { createCollection, createEntry } from './collection';

const MAX_QUOTE_COUNT = 40;

const quotesEntry = createEntry('quotes', z.array(zQuote));

export const quoteCache = {
  read: async (): Promise<Quote[]> => (await quotesEntry.read()) ?? [],
  /** Keeps the first quotes, so pass the newest first. */
  write: (quotes: readonly Quote[]): Promise<void> =>
    quotesEntry.write(quotes.slice(0, MAX_QUOTE_COUNT)).catch(() => undefined),
};

const cachedHistorySchema = zPriceHistory.extend({
  /** The date in New York when the app received the history. */
  receivedOn: z.iso.date(),
});

export type CachedHistory = z.infer<typeof cachedHistorySchema>;

export interface HistoryCache {
  read(symbol: string): Promise<CachedHistory | null>;
  write(history: CachedHistory): Promise<void>;
}

/** Evicts the symbols that were written least recently. */
function createHistoryCache(name: string, maxSymbolCount: number): HistoryCache {
  const collection = createCollection(name, cachedHistorySchema);
  const symbolsEntry = createEntry(`${name}Symbols`, z.array(z.string()));

  async function storeHistory(history: CachedHistory): Promise<void> {
    const storedSymbols = (await symbolsEntry.read()) ?? [];
    // The ids include any history that an unreadable symbol list has lost.
    const symbols = [
      ...new Set([history.symbol, ...storedSymbols, ...(await collection.listIds())]),
    ];
    await Promise.all(symbols.slice(maxSymbolCount).map(collection.remove));
    await symbolsEntry.write(symbols.slice(0, maxSymbolCount));
    await collection.write(history.symbol, history);
  }

  // Writes are serialized because each one reads and rewrites the symbol list.
  let lastWrite = Promise.resolve();
  return {
    read: (symbol) => collection.read(symbol).catch(() => null),
    write(history) {
      lastWrite = lastWrite.then(() => storeHistory(history)).catch(() => undefined);
      return lastWrite;
    },
  };
}

export const recentHistoryCache = createHistoryCache('recentHistory', 30);
export const longHistoryCache = createHistoryCache('longHistory', 6);
