import { ApiError, type ApiErrorKind } from '../api/api-error';
import type { ApiClient } from '../api/client';
import type { DailyClose, Quote } from '../api/generated';
import { PRESETS } from '../state/market-data/presets';
import { DAY_MS } from './clock';
import { createCloses, createQuote } from './market-fixtures';

interface Market {
  price: number;
  closes: DailyClose[];
}

export interface FakeApi extends jest.Mocked<ApiClient> {
  /** Adds a symbol, or changes part of its data. */
  setMarket(symbol: string, change: Partial<Market>): void;
  /** Makes each market-data request fail with `kind`, until it is set to null. */
  setFailure(kind: ApiErrorKind | null): void;
}

const DEFAULT_MARKET: Market = { price: 100, closes: createCloses() };

/** Each preset has spot 100 and HV30 20%. The AI routes fail unless a test gives them a reply. */
export function createFakeApi(): FakeApi {
  const markets = new Map(PRESETS.map(({ symbol }) => [symbol, DEFAULT_MARKET]));
  let failureKind: ApiErrorKind | null = null;

  function getMarket(symbol: string): Market {
    if (failureKind) throw new ApiError(failureKind);
    const market = markets.get(symbol);
    if (!market) throw new ApiError('notFound');
    return market;
  }

  function readQuote(symbol: string): Quote {
    return createQuote(symbol, getMarket(symbol).price, new Date().toISOString());
  }

  return {
    getQuote: jest.fn(async (symbol) => readQuote(symbol)),
    getQuotes: jest.fn(async (symbols) => ({ quotes: symbols.map(readQuote), unknownSymbols: [] })),
    getHistory: jest.fn(async (symbol, days) => {
      const firstDate = new Date(Date.now() - days * DAY_MS).toISOString().slice(0, 10);
      const closes = getMarket(symbol).closes.filter(({ date }) => date >= firstDate);
      return { symbol, closes, fetchedAt: new Date().toISOString(), isStale: false };
    }),
    parsePrompt: jest.fn().mockRejectedValue(new ApiError('serverError')),
    getAdvice: jest.fn().mockRejectedValue(new ApiError('serverError')),
    setMarket(symbol, change) {
      markets.set(symbol, { ...(markets.get(symbol) ?? DEFAULT_MARKET), ...change });
    },
    setFailure(kind) {
      failureKind = kind;
    },
  };
}
