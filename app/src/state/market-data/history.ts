import { atom, type Atom, type Getter, type Setter, type WritableAtom } from 'jotai';
import { atomFamily } from 'jotai-family';

import {
  longHistoryCache,
  recentHistoryCache,
  type CachedHistory,
  type HistoryCache,
} from '../../storage/market-cache';
import { adaptersAtom } from '../adapters';
import { todayAtom } from '../device';
import { createFailure, type RequestFailure } from './failure';

export interface HistoryState {
  history: CachedHistory | null;
  failure: RequestFailure | null;
}

interface HistoryAtoms {
  historyFamily: (symbol: string) => Atom<CachedHistory | null>;
  failureFamily: (symbol: string) => Atom<RequestFailure | null>;
  /** Requests the history unless today's is cached. Concurrent calls share one request. */
  loadAtom: WritableAtom<null, [symbol: string], Promise<HistoryState>>;
}

function createHistoryAtoms(days: number, cache: HistoryCache): HistoryAtoms {
  const historyFamily = atomFamily((_symbol: string) => atom<CachedHistory | null>(null));
  const failureFamily = atomFamily((_symbol: string) => atom<RequestFailure | null>(null));
  const pendingLoadFamily = atomFamily((_symbol: string) => atom<{ promise?: Promise<void> }>({}));

  async function loadHistory(get: Getter, set: Setter, symbol: string): Promise<void> {
    const today = get(todayAtom);
    const cached = get(historyFamily(symbol)) ?? (await cache.read(symbol));
    set(historyFamily(symbol), cached);
    // The server omits today's bar, so a history does not change within one New York date.
    if (cached?.receivedOn === today && !cached.isStale) return;

    try {
      const response = await get(adaptersAtom).api.getHistory(symbol, days);
      const history = { ...response, receivedOn: today };
      set(historyFamily(symbol), history);
      set(failureFamily(symbol), null);
      void cache.write(history);
    } catch (error) {
      set(failureFamily(symbol), createFailure(error));
    }
  }

  const loadAtom = atom(null, async (get, set, symbol: string): Promise<HistoryState> => {
    const pendingLoadAtom = pendingLoadFamily(symbol);
    const promise =
      get(pendingLoadAtom).promise ??
      loadHistory(get, set, symbol).finally(() => set(pendingLoadAtom, {}));
    set(pendingLoadAtom, { promise });
    await promise;
    return { history: get(historyFamily(symbol)), failure: get(failureFamily(symbol)) };
  });

  return { historyFamily, failureFamily, loadAtom };
}

/** Enough for HV30, the sparklines and the sample case studies. */
export const recentHistory = createHistoryAtoms(180, recentHistoryCache);

export const LONG_HISTORY_DAYS = 3660;

/** Ten years, for historical coverage, backtests and setup outcomes. */
export const longHistory = createHistoryAtoms(LONG_HISTORY_DAYS, longHistoryCache);
