import { ApiError } from '@corridor/app/src/api/api-error';
import type { ApiClient } from '@corridor/app/src/api/client';
import type { Network } from '@corridor/app/src/platform/network';

export interface OfflineSwitch {
  api: ApiClient;
  network: Network;
  isOffline(): boolean;
  setOffline(isOffline: boolean): void;
}

/** Wraps an API client and a network so that both can simulate airplane mode. */
export function createOfflineSwitch(api: ApiClient, network: Network): OfflineSwitch {
  let isOffline = false;
  const listeners = new Set<(isOnline: boolean) => void>();

  function wrapRequest<Args extends unknown[], Body>(
    sendRequest: (...args: Args) => Promise<Body>,
  ): (...args: Args) => Promise<Body> {
    return (...args) =>
      isOffline ? Promise.reject(new ApiError('offline')) : sendRequest(...args);
  }

  return {
    api: {
      getQuote: wrapRequest(api.getQuote),
      getQuotes: wrapRequest(api.getQuotes),
      getHistory: wrapRequest(api.getHistory),
      parsePrompt: wrapRequest(api.parsePrompt),
      getAdvice: wrapRequest(api.getAdvice),
    },
    network: {
      subscribe(listener) {
        listeners.add(listener);
        const unsubscribe = network.subscribe((isOnline) => listener(isOnline && !isOffline));
        return () => {
          listeners.delete(listener);
          unsubscribe();
        };
      },
    },
    isOffline: () => isOffline,
    setOffline(value) {
      isOffline = value;
      listeners.forEach((listener) => listener(!isOffline));
    },
  };
}
