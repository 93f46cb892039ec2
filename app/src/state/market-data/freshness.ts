import { atom, type Atom } from 'jotai';

import type { ApiErrorKind } from '../../api/api-error';
import { isOnlineAtom } from '../device';
import { recentHistory } from './history';
import type { MarketQuery } from './market-status';
import { quoteFailureFamily, quoteFamily } from './quotes';

/** Each atom holds a primitive, so a poll that changes nothing notifies no subscriber. */
export interface FreshnessAtoms {
  failureKindAtom: Atom<ApiErrorKind | null>;
  /** Epoch milliseconds of the next attempt after a rate limit. */
  retryAtAtom: Atom<number | null>;
  /** The fetch time of the oldest data that could not be refreshed. */
  staleSinceAtom: Atom<string | null>;
}

export function createFreshnessAtoms(query: MarketQuery): FreshnessAtoms {
  const resourcesAtom = atom((get) => [
    ...query.quoteSymbols.map((symbol) => ({
      data: get(quoteFamily(symbol)),
      failure: get(quoteFailureFamily(symbol)),
      isLive: true,
    })),
    ...query.historySymbols.map((symbol) => ({
      data: get(recentHistory.historyFamily(symbol)),
      failure: get(recentHistory.failureFamily(symbol)),
      isLive: false,
    })),
  ]);
  const failuresAtom = atom((get) =>
    get(resourcesAtom).flatMap(({ failure }) =>
      failure && failure.kind !== 'notFound' ? failure : [],
    ),
  );

  return {
    failureKindAtom: atom((get) =>
      get(isOnlineAtom) ? (get(failuresAtom)[0]?.kind ?? null) : 'offline',
    ),
    retryAtAtom: atom((get) => {
      const retryTimes = get(failuresAtom).flatMap(({ retryAt }) => retryAt ?? []);
      return retryTimes.length > 0 ? Math.max(...retryTimes) : null;
    }),
    staleSinceAtom: atom((get) => {
      const isOffline = !get(isOnlineAtom);
      const fetchTimes = get(resourcesAtom).flatMap(({ data, failure, isLive }) =>
        data && (data.isStale || failure || (isLive && isOffline)) ? data.fetchedAt : [],
      );
      return fetchTimes.sort()[0] ?? null;
    }),
  };
}
