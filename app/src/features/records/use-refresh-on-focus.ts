import { useFocusEffect } from '@react-navigation/native';
import { useStore } from 'jotai';
import { useCallback } from 'react';

import { isOnlineAtom, todayAtom } from '../../state/device';

/** Calls `refresh` on focus, and while focused when the date or the connection changes. */
export function useRefreshOnFocus(refresh: () => void): void {
  const store = useStore();
  useFocusEffect(
    useCallback(() => {
      refresh();
      const unsubscribers = [store.sub(todayAtom, refresh), store.sub(isOnlineAtom, refresh)];
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    }, [store, refresh]),
  );
}
