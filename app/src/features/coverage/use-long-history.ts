import { useAtomValue, useSetAtom } from 'jotai';
import { useEffect } from 'react';

import { isOnlineAtom, todayAtom } from '../../state/device';
import { longHistory, type HistoryState } from '../../state/market-data/history';

/** Loads ten years of closes after mount, on a new date and when the connection changes. */
export function useLongHistory(symbol: string): HistoryState {
  const loadHistory = useSetAtom(longHistory.loadAtom);
  const today = useAtomValue(todayAtom);
  const isOnline = useAtomValue(isOnlineAtom);
  const history = useAtomValue(longHistory.historyFamily(symbol));
  const failure = useAtomValue(longHistory.failureFamily(symbol));
  const retryAt = failure?.retryAt ?? null;

  useEffect(() => {
    const delayMs = retryAt === null ? 0 : retryAt - Date.now();
    const timeout = setTimeout(() => void loadHistory(symbol), delayMs);
    return () => clearTimeout(timeout);
  }, [loadHistory, symbol, today, isOnline, retryAt]);

  return { history, failure };
}
