import { beforeEach, describe, expect, it, vi } from 'vitest';

import { fakeAsyncStorage, storedItems } from '../../../dev/fakes/fake-async-storage';
import type { Quote } from '../api/generated/types.gen';
import { createCloses } from '../engine/test-support';
import {
  longHistoryCache,
  quoteCache,
  recentHistoryCache,
  type CachedHistory,
} from './market-cache';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: fakeAsyncStorage }));

const TIMESTAMP = '2027-01-13T15:30:00.123456Z';
const storageError = new Error('database or disk is full');

function createSymbols(count: number): string[] {
  return Array.from({ length: count }, (_, index) => `S${index}`);
}

function createQuote(symbol: string): Quote {
  return {
    symbol,
    price: 1234.5678,
    change: -12.3456,
    changePct: -0.9901,
    prevClose: 1246.9134,
    fetchedAt: TIMESTAMP,
    tradedAt: TIMESTAMP,
    delayMinutes: 15,
    isStale: false,
  };
}

function createHistory(symbol: string, closes = createCloses([20, 21])): CachedHistory {
  return { symbol, closes, fetchedAt: TIMESTAMP, isStale: false, receivedOn: '2027-01-13' };
}

beforeEach(() => {
  storedItems.clear();
  vi.restoreAllMocks();
});

describe('the quote cache', () => {
  it('starts empty', async () => {
    expect(await quoteCache.read()).toEqual([]);
  });

  it('keeps the first 40 quotes', async () => {
    await quoteCache.write(createSymbols(41).map(createQuote));
    expect(await quoteCache.read()).toEqual(createSymbols(40).map(createQuote));
  });

  it('reads corrupt data as empty', async () => {
    storedItems.set('corridor:app:quotes', '{"version":1,"data":[{"sym');
    expect(await quoteCache.read()).toEqual([]);
  });

  it('ignores a failed write', async () => {
    vi.spyOn(fakeAsyncStorage, 'setItem').mockRejectedValue(storageError);
    await expect(quoteCache.write([createQuote('SPY')])).resolves.toBeUndefined();
  });
});

describe.each([
  { name: 'recentHistory', cache: recentHistoryCache, capacity: 30 },
  { name: 'longHistory', cache: longHistoryCache, capacity: 6 },
])('the $name cache', ({ name, cache, capacity }) => {
  async function writeInSequence(symbols: readonly string[]): Promise<void> {
    for (const symbol of symbols) await cache.write(createHistory(symbol));
  }

  function listStoredSymbols(): string[] {
    const keyPrefix = `corridor:${name}:`;
    return [...storedItems.keys()]
      .filter((key) => key.startsWith(keyPrefix))
      .map((key) => key.slice(keyPrefix.length));
  }

  it('replaces the whole history of a symbol', async () => {
    const splitHistory = createHistory('NVDA', createCloses([4, 4.2]));
    await cache.write(createHistory('NVDA'));
    await cache.write(splitHistory);
    expect(await cache.read('NVDA')).toEqual(splitHistory);
  });

  it(`evicts the oldest symbol beyond ${capacity}`, async () => {
    const symbols = createSymbols(capacity + 1);
    await writeInSequence(symbols);
    expect(listStoredSymbols()).toEqual(symbols.slice(1));
  });

  it('counts a rewritten symbol as the newest', async () => {
    const symbols = createSymbols(capacity);
    await writeInSequence([...symbols, 'S0', 'SPY']);
    expect(listStoredSymbols()).toEqual(['S0', ...symbols.slice(2), 'SPY']);
  });

  it('keeps only the newest symbols of concurrent writes', async () => {
    const symbols = createSymbols(capacity * 3);
    await Promise.all(symbols.map((symbol) => cache.write(createHistory(symbol))));
    expect(listStoredSymbols()).toEqual(symbols.slice(-capacity));
  });

  it('stays bounded after its symbol list is corrupted', async () => {
    await writeInSequence(createSymbols(capacity));
    storedItems.set(`corridor:app:${name}Symbols`, '{"version":1,"da');
    await writeInSequence(['SPY']);
    expect(listStoredSymbols().length).toBeLessThanOrEqual(capacity);
  });

  it('accepts writes after a failed one', async () => {
    vi.spyOn(fakeAsyncStorage, 'setItem').mockRejectedValueOnce(storageError);
    await writeInSequence(['SPY', 'QQQ']);
    expect(await cache.read('QQQ')).toEqual(createHistory('QQQ'));
  });

  it('reads as null when the storage fails', async () => {
    await writeInSequence(['SPY']);
    vi.spyOn(fakeAsyncStorage, 'getItem').mockRejectedValue(storageError);
    expect(await cache.read('SPY')).toBeNull();
  });
});

describe('all caches together', () => {
  it('stay under 1 MB when full', async () => {
    // 3,660 calendar days hold about 2,525 sessions, and 180 hold about 125.
    const longCloses = createCloses(Array(2530).fill(1234.5678), '2017-01-03');
    const recentCloses = longCloses.slice(-130);
    const symbols = createSymbols(50);

    await quoteCache.write(symbols.map(createQuote));
    for (const symbol of symbols) {
      await recentHistoryCache.write(createHistory(symbol, recentCloses));
    }
    for (const symbol of symbols.slice(0, 12)) {
      await longHistoryCache.write(createHistory(symbol, longCloses));
    }

    const byteCount = Buffer.byteLength([...storedItems].flat().join(''));
    expect(byteCount).toBeGreaterThan(500_000);
    expect(byteCount).toBeLessThan(1_000_000);
  });
});
