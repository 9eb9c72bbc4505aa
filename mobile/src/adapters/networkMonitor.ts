import NetInfo from '@react-native-community/netinfo';

export interface NetworkMonitor {
  /** Reports connectivity changes, and may repeat a value. Returns the unsubscribe function. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export function createNetworkMonitor(): NetworkMonitor {
  // The reachability check would poll a third party's address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
