import { useFocusEffect } from '@react-navigation/native';
import { useAtomValue, useSetAtom } from 'jotai';
import { useCallback, useMemo } from 'react';

import { isForegroundAtom, isOnlineAtom } from '../../state/device';
import { createFreshnessAtoms } from '../../state/market-data/freshness';
import { loadMarketDataAtom, type MarketQuery } from '../../state/market-data/market-status';

const POLL_INTERVAL_MS = 15_000;

/**
 * Polls `query` while the screen is focused and the app is in the foreground, and pauses during a
 * rate limit. It is a component so that its subscriptions do not render the screen.
 */
export function MarketPoller({ query }: { query: MarketQuery }): null {
  const loadMarketData = useSetAtom(loadMarketDataAtom);
  const isForeground = useAtomValue(isForegroundAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const retryAt = useAtomValue(useMemo(() => createFreshnessAtoms(query).retryAtAtom, [query]));

  useFocusEffect(
    useCallback(() => {
      if (!isForeground) return undefined;
      let timeout: ReturnType<typeof setTimeout>;

      function pollMarketData(): void {
        // Offline, one attempt is enough to read the cache and to record the failure.
        if (isOnline) timeout = setTimeout(pollMarketData, POLL_INTERVAL_MS);
        void loadMarketData(query);
      }

      if (retryAt === null) pollMarketData();
      else timeout = setTimeout(pollMarketData, retryAt - Date.now());
      return () => clearTimeout(timeout);
    }, [isForeground, isOnline, retryAt, loadMarketData, query]),
  );
  return null;
}
