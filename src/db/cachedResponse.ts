import { defineKeyValue, type KeyValueEntry } from './keyValues';

export interface CachedResponse<Body> {
  body: Body;
  /** ISO 8601 instant. */
  fetchedAt: string;
}

export function defineCachedResponse<Body>(key: string): KeyValueEntry<CachedResponse<Body>> {
  return defineKeyValue(key);
}
