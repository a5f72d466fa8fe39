import { type QueryKey, useQuery, useQueryClient } from '@tanstack/react-query';

import type { CachedResponse } from '@/src/db/cachedResponse';
import type { KeyValueEntry } from '@/src/db/keyValues';

import { useDatabases } from './databases';
import { useNetworkState } from './network';

type CacheEntry<Body> = KeyValueEntry<CachedResponse<Body>>;

export interface CachedResource<Body> {
  /** Undefined until a response has been stored and read. */
  body: Body | undefined;
  fetchedAt: string | undefined;
  /** `failed` covers an offline device, an unreachable server and an invalid response. */
  status: 'fetching' | 'succeeded' | 'failed';
  /** Never rejects. */
  refetch: () => Promise<unknown>;
}

interface CachedResourceOptions<Body> {
  cacheKey: QueryKey;
  refreshKey: QueryKey;
  entry: CacheEntry<Body>;
  fetchBody: (signal: AbortSignal) => Promise<Body>;
  isEnabled: boolean;
}

/** Reads the stored response without a request. Undefined while reading, null when none is stored. */
export function useCachedResponse<Body>(
  cacheKey: QueryKey,
  entry: CacheEntry<Body>,
): CachedResponse<Body> | null | undefined {
  const { catalogDatabase } = useDatabases();
  const { data, isError } = useQuery({
    queryKey: cacheKey,
    queryFn: () => entry.read(catalogDatabase),
  });
  return isError ? null : data;
}

/**
 * Returns the stored response, and replaces it on mount, on reconnecting and on returning to the
 * foreground. A failed request leaves it unchanged.
 */
export function useCachedResource<Body>(
  options: CachedResourceOptions<Body>,
): CachedResource<Body> {
  const { cacheKey, refreshKey, entry, fetchBody, isEnabled } = options;
  const { catalogDatabase } = useDatabases();
  const queryClient = useQueryClient();
  const isOnline = useNetworkState() !== 'offline';
  const response = useCachedResponse(cacheKey, entry);
  const { isFetching, isError, refetch } = useQuery({
    queryKey: refreshKey,
    queryFn: async ({ signal }) => {
      const body = await fetchBody(signal);
      const fetchedAt = new Date().toISOString();
      await entry.write(catalogDatabase, { body, fetchedAt });
      queryClient.setQueryData(cacheKey, { body, fetchedAt });
      return fetchedAt;
    },
    enabled: isEnabled && isOnline,
    staleTime: 0,
  });

  function getStatus(): CachedResource<Body>['status'] {
    if (response === undefined || isFetching) return 'fetching';
    return isError || !isOnline ? 'failed' : 'succeeded';
  }

  return { body: response?.body, fetchedAt: response?.fetchedAt, status: getStatus(), refetch };
}
