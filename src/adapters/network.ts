import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';

import type { NetworkService, NetworkState } from '@/src/services/network';

function toNetworkState({ isConnected, type, details }: NetInfoState): NetworkState {
  // `isInternetReachable` is always false on iOS without the reachability probe.
  if (isConnected === false) return 'offline';
  const isLocalNetwork = type === 'wifi' || type === 'ethernet';
  return isLocalNetwork && details.isConnectionExpensive === false ? 'unmetered' : 'metered';
}

export function createNetworkService(): NetworkService {
  const listeners = new Set<() => void>();
  let currentState: NetworkState = 'metered';

  // The default probe polls a Google server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener((netInfoState) => {
    const state = toNetworkState(netInfoState);
    if (state === currentState) return;
    currentState = state;
    listeners.forEach((listener) => listener());
  });

  return {
    getState: () => currentState,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
