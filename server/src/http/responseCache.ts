import { LRUCache } from 'lru-cache';

import { compressJson, type GzipJson } from './gzipJson';

const MAX_ENTRY_COUNT = 10;

type BuildBody = () => Promise<unknown>;

/**
 * Returns a function that builds and compresses a body once per key. The key must change whenever
 * the body does, so that an instance never serves content that another one has replaced.
 */
export function createResponseCache(): (key: string, buildBody: BuildBody) => Promise<GzipJson> {
  const cache = new LRUCache<string, GzipJson, BuildBody>({
    max: MAX_ENTRY_COUNT,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleJson, { context: buildBody }) =>
      compressJson(await buildBody()),
  });
  return (key, buildBody) => cache.forceFetch(key, { context: buildBody });
}
