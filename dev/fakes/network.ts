import type { NetworkService, NetworkState } from '@/src/services/network';

import { createEmitter } from './emitter';

export interface FakeNetwork extends NetworkService {
  /** Changes only the reported state; requests still reach a running server. */
  setState(state: NetworkState): void;
}

export function createFakeNetwork(): FakeNetwork {
  const changes = createEmitter<void>();
  let currentState: NetworkState = 'unmetered';
  return {
    getState: () => currentState,
    subscribe: changes.subscribe,
    setState(state) {
      currentState = state;
      changes.emit();
    },
  };
}
