import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useStore } from 'jotai';
import { useCallback } from 'react';

import { isForegroundAtom, isOnlineAtom } from '../../state/device';
import { createFreshnessAtoms } from '../../state/market-data/freshness';
import { loadMarketDataAtom, type MarketQuery } from '../../state/market-data/market-status';

const POLL_INTERVAL_MS = 15_000;

/**
 * Polls `query` while the screen is focused and the app is in the foreground, and pauses during a
 * rate limit. It is a component so that its subscriptions do not render the screen.
 */
export function MarketPoller({ query }: { query: MarketQuery }): null {
  const store = useStore();
  const isForeground = useAtomValue(isForegroundAtom);
  const isOnline = useAtomValue(isOnlineAtom);

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      const { retryAtAtom } = createFreshnessAtoms(query);
      let timeout: ReturnType<typeof setTimeout>;

      function pollMarketData(): void {
        const retryDelayMs = (store.get(retryAtAtom) ?? 0) - Date.now();
        if (retryDelayMs > 0) {
          timeout = setTimeout(pollMarketData, retryDelayMs);
          return;
        }
        // Offline, one attempt is enough to read the cache and to record the failure.
        if (isOnline) timeout = setTimeout(pollMarketData, POLL_INTERVAL_MS);
        void store.set(loadMarketDataAtom, query);
      }

      pollMarketData();
      return () => clearTimeout(timeout);
    }, [isForeground, isOnline, store, query]),
  );
  return null;
}
