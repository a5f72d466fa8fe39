import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { useCallback, useMemo } from 'react';

import { resolveUrl } from '@/src/api/client';
import { partitionFavorites } from '@/src/domain/favorites';
import { getOfflinePictureUrls, getStoredPictureName } from '@/src/domain/media';
import { useServices } from '@/src/services';
import type { FileService, StoredFile } from '@/src/services/files';
import { usePictureSyncStore } from '@/src/stores/pictureSync';
import { type PictureProgress, syncPictures } from '@/src/sync/syncPictures';

import { useCatalog } from './catalog';
import { useFavorites } from './favorites';
import { useStoredNews } from './news';

const STORED_PICTURES_KEY = ['storedPictures'];

/** A sync deletes files that another one could be writing, so they run one at a time. */
const syncMutex = new Mutex();

type FilesByName = Map<string, StoredFile>;

function getStoredPicturesQuery(files: FileService): UseQueryOptions<FilesByName> {
  return queryOptions<FilesByName>({
    queryKey: STORED_PICTURES_KEY,
    queryFn: async () =>
      new Map((await files.listFiles('pictures')).map((file) => [file.name, file])),
  });
}

/** Returns the address of a media URL on the network. */
export function useRemoteUri(url: string): string {
  return resolveUrl(useServices().serverUrl, url);
}

/** Returns null when `url` has no stored copy, and undefined until that is known. */
function useStoredPictureUri(url: string | null | undefined): string | null | undefined {
  const { files } = useServices();
  const { data, isError } = useQuery({
    ...getStoredPicturesQuery(files),
    select: (pictures) => (url && pictures.get(getStoredPictureName(url))?.uri) || null,
  });
  return isError ? null : data;
}

/** Returns the address from which to display a picture URL, preferring its stored copy. */
export function usePictureUri(url: string | null | undefined): string | undefined {
  const { serverUrl } = useServices();
  const storedUri = useStoredPictureUri(url);
  if (!url || storedUri === undefined) return undefined;
  return storedUri ?? resolveUrl(serverUrl, url);
}

/** Returns the pictures to keep in app storage, or null until their sources are read. */
function useOfflinePictureUrls(): string[] | null {
  const { data: catalog } = useCatalog();
  const { data: favorites } = useFavorites();
  const newsItems = useStoredNews();
  return useMemo(() => {
    if (!catalog || !favorites || !newsItems) return null;
    return getOfflinePictureUrls(
      catalog.bulls,
      partitionFavorites(favorites, catalog).bulls,
      newsItems,
    );
  }, [catalog, favorites, newsItems]);
}

interface PictureUsage {
  byteCount: number;
  storedCount: number;
  totalCount: number;
}

/** Returns null without a catalog. */
export function usePictureUsage(): PictureUsage | null {
  const { files } = useServices();
  const { data: pictures } = useQuery(getStoredPicturesQuery(files));
  const urls = useOfflinePictureUrls();
  return useMemo(() => {
    if (!urls || !pictures) return null;
    return {
      byteCount: [...pictures.values()].reduce((sum, file) => sum + file.byteCount, 0),
      storedCount: urls.filter((url) => pictures.has(getStoredPictureName(url))).length,
      totalCount: urls.length,
    };
  }, [urls, pictures]);
}

/**
 * Returns a function that runs `syncPictures` until `controller` aborts.
 * Its identity changes with the catalog, the favorites and the news.
 */
export function useSyncPictures(): (controller: AbortController) => Promise<number> {
  const { serverUrl, files } = useServices();
  const queryClient = useQueryClient();
  const urls = useOfflinePictureUrls();
  return useCallback(
    (controller) =>
      syncMutex.runExclusive(async () => {
        const { signal } = controller;
        if (!urls || signal.aborted) return 0;
        const onProgress = (progress: PictureProgress | null): void =>
          usePictureSyncStore.setState({ sync: { controller, progress } });
        // Listing thousands of files blocks the JavaScript thread, so the sync updates the last list.
        const storedPictures = new Map(
          await queryClient.ensureQueryData(getStoredPicturesQuery(files)),
        );
        onProgress(null);
        return syncPictures({ serverUrl, files, storedPictures, urls, signal, onProgress }).finally(
          () => {
            queryClient.setQueryData(STORED_PICTURES_KEY, storedPictures);
            usePictureSyncStore.setState({ sync: null });
          },
        );
      }),
    [serverUrl, files, queryClient, urls],
  );
}

/** Returns a function that finds the stored copy of a picture URL. */
export function useFindStoredPicture(): (url: string) => StoredFile | undefined {
  const queryClient = useQueryClient();
  return (url) =>
    queryClient.getQueryData<FilesByName>(STORED_PICTURES_KEY)?.get(getStoredPictureName(url));
}
