import type { Unsubscribe } from './notifications';

/** `unmetered` is Wi-Fi or Ethernet that the system does not mark expensive; unknown types are `metered`. */
export type NetworkState = 'offline' | 'metered' | 'unmetered';

export interface NetworkService {
  getState(): NetworkState;
  subscribe(listener: () => void): Unsubscribe;
}
