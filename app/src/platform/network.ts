import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Network {
  /** Reports the current state, then each change. Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

export const deviceNetwork: Network = {
  subscribe(listener) {
    // The default reachability check would send requests to a third party.
    configure({ reachabilityShouldRun: () => false });
    return addEventListener(({ isConnected }) => listener(isConnected !== false));
  },
};
