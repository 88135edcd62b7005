import NetInfo from '@react-native-community/netinfo';

export interface Connectivity {
  /** Reports the current state, then every change. Returns a function that unsubscribes. */
  subscribe: (listener: (isOnline: boolean) => void) => () => void;
}

export function createConnectivity(): Connectivity {
  // NetInfo's default reachability probe polls a Google host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
