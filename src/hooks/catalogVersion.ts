import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { CatalogMeta } from '@/contract/catalog';
import { serverMetaEntry } from '@/src/db/catalog';
import { outdatedDownloadEntry } from '@/src/db/push';
import { useServices } from '@/src/services';
import { refreshServerMeta } from '@/src/sync/updateCatalog';

import { useCatalog } from './catalog';
import { useDatabases } from './databases';
import { useNetworkState } from './network';

export const SERVER_META_KEY = ['serverMeta'];
const OUTDATED_DOWNLOAD_KEY = [...SERVER_META_KEY, 'outdatedDownload'];
const VERSION_CHECK_KEY = ['versionCheck'];

/** Returns the last known description of the server's catalog. */
export function useServerMeta(): CatalogMeta | null {
  const { catalogDatabase } = useDatabases();
  const { data } = useQuery({
    queryKey: SERVER_META_KEY,
    queryFn: () => serverMetaEntry.read(catalogDatabase),
  });
  return data ?? null;
}

/** Versions are compared for inequality, so a rollback counts as an update. */
export function useIsUpdateAvailable(): boolean {
  const { data: catalog } = useCatalog();
  const serverMeta = useServerMeta();
  const { catalogDatabase } = useDatabases();
  const { data: outdatedDownload } = useQuery({
    queryKey: OUTDATED_DOWNLOAD_KEY,
    queryFn: () => outdatedDownloadEntry.read(catalogDatabase),
  });
  if (!catalog) return false;
  if (outdatedDownload === catalog.downloadedAt) return true;
  return serverMeta !== null && serverMeta.version !== catalog.version;
}

/**
 * Handles a data push, whose version may be absent. The installed catalog then counts as outdated
 * until it is replaced or a version check succeeds, so the banner needs no connection.
 */
export function useAnnounceVersion(): UseMutationResult<void, Error, string | undefined> {
  const { catalogDatabase } = useDatabases();
  const { data: catalog } = useCatalog();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (version) => {
      // A check that started before the push would report the previous version.
      await queryClient.cancelQueries({ queryKey: VERSION_CHECK_KEY });
      if (catalog && catalog.version !== version) {
        await outdatedDownloadEntry.write(catalogDatabase, catalog.downloadedAt);
      }
    },
    onSettled: () =>
      Promise.all([
        queryClient.invalidateQueries({ queryKey: OUTDATED_DOWNLOAD_KEY }),
        queryClient.invalidateQueries({ queryKey: VERSION_CHECK_KEY }),
      ]),
  });
}

interface VersionCheck {
  isChecking: boolean;
  /** Resolves to null when the server cannot be reached. */
  checkVersion: () => Promise<CatalogMeta | null>;
}

/** Asks the server for its version on mount, on reconnecting and on returning to the foreground. */
export function useVersionCheck(): VersionCheck {
  const { serverUrl } = useServices();
  const { catalogDatabase } = useDatabases();
  const queryClient = useQueryClient();
  const networkState = useNetworkState();
  const { isFetching, refetch } = useQuery({
    queryKey: VERSION_CHECK_KEY,
    queryFn: async ({ signal }) => {
      const meta = await refreshServerMeta({ serverUrl, catalogDatabase }, signal);
      await outdatedDownloadEntry.write(catalogDatabase, null);
      await queryClient.invalidateQueries({ queryKey: SERVER_META_KEY });
      return meta;
    },
    enabled: networkState !== 'offline',
    staleTime: 0,
  });
  return {
    isChecking: isFetching,
    checkVersion: async () => {
      const result = await refetch();
      return result.isSuccess ? result.data : null;
    },
  };
}
