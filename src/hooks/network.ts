import { useSyncExternalStore } from 'react';

import { useServices } from '@/src/services';
import type { NetworkState } from '@/src/services/network';

export function useNetworkState(): NetworkState {
  const { network } = useServices();
  return useSyncExternalStore(network.subscribe, network.getState);
}
