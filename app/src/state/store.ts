import { createStore } from 'jotai';
import { AppState } from 'react-native';

import type { Adapters } from '../platform/adapters';
import { adaptersAtom, injectedAdaptersAtom } from './adapters';
import { isForegroundAtom, isOnlineAtom, nowAtom } from './device';
import { hydrateEntitlementAtom, refreshEntitlementAtom } from './entitlement/entitlement';
import { hydrateQuotesAtom } from './market-data/quotes';
import { hydrateSettingsAtom } from './settings/settings';

export type AppStore = ReturnType<typeof createStore>;

const CLOCK_INTERVAL_MS = 15_000;

/** Resolves once everything that the first screen needs has been read from storage. */
export async function createAppStore(adapters: Adapters): Promise<AppStore> {
  const store = createStore();
  store.set(injectedAdaptersAtom, adapters);
  store.set(nowAtom, Date.now());
  await Promise.all([
    store.set(hydrateSettingsAtom),
    store.set(hydrateEntitlementAtom),
    store.set(hydrateQuotesAtom),
  ]);
  return store;
}

/** Mirrors the clock, app state, network and subscription. Returns a function that unsubscribes. */
export function subscribeToDevice(store: AppStore): () => void {
  const { billing, network } = store.get(adaptersAtom);
  const updateClock = (): void => store.set(nowAtom, Date.now());
  const refreshEntitlement = (): void => void store.set(refreshEntitlementAtom);

  const clockInterval = setInterval(updateClock, CLOCK_INTERVAL_MS);
  const unsubscribeFromBilling = billing.subscribeToChanges(refreshEntitlement);
  const unsubscribeFromNetwork = network.subscribe((isOnline) => store.set(isOnlineAtom, isOnline));
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') {
      updateClock();
      refreshEntitlement();
    }
    store.set(isForegroundAtom, status !== 'background');
  });
  refreshEntitlement();

  return () => {
    clearInterval(clockInterval);
    unsubscribeFromBilling();
    unsubscribeFromNetwork();
    appStateSubscription.remove();
  };
}
