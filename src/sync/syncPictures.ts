import { fetchCatalogMeta } from '@/src/api/catalog';
import { resolveUrl } from '@/src/api/client';
import { getStoredPictureName } from '@/src/domain/media';
import { isDiskFullError } from '@/src/domain/storageErrors';
import type { FileService, StoredFile } from '@/src/services/files';

import { downloadFile } from './downloadFile';

const CONCURRENT_DOWNLOAD_COUNT = 4;

export interface PictureProgress {
  attemptedCount: number;
  totalCount: number;
}

interface PictureSyncOptions {
  serverUrl: string;
  files: FileService;
  /** The stored pictures by name. The sync updates it as it deletes and downloads. */
  storedPictures: Map<string, StoredFile>;
  /** The pictures to keep, in download order. */
  urls: string[];
  signal: AbortSignal;
  onProgress: (progress: PictureProgress) => void;
}

/**
 * Deletes the stored pictures that are not in `urls` and downloads the missing ones.
 * Resolves to the number still missing. Rejects when the server is unreachable or the disk is full.
 */
export async function syncPictures(options: PictureSyncOptions): Promise<number> {
  const { serverUrl, files, storedPictures, urls, signal } = options;
  const missingUrls = new Map(urls.map((url) => [getStoredPictureName(url), url]));
  for (const file of storedPictures.values()) {
    const isNeeded = missingUrls.delete(file.name);
    if (isNeeded) continue;
    await files.deleteFile(file.uri);
    storedPictures.delete(file.name);
  }
  if (missingUrls.size === 0) return 0;

  // A captive portal answers every URL with its own page, which must not be stored as a picture.
  await fetchCatalogMeta(serverUrl, signal);
  return missingUrls.size - (await downloadPictures([...missingUrls.values()], options));
}

/** Skips a picture that fails, and resolves to the number stored. */
async function downloadPictures(urls: string[], options: PictureSyncOptions): Promise<number> {
  const { serverUrl, files, storedPictures, signal, onProgress } = options;
  const queue = urls.values();
  let attemptedCount = 0;
  let storedCount = 0;
  let diskFullError: unknown;

  async function drainQueue(): Promise<void> {
    for (const url of queue) {
      if (signal.aborted || diskFullError) return;
      const destination = { directory: 'pictures', name: getStoredPictureName(url) } as const;
      try {
        const file = await downloadFile(files, resolveUrl(serverUrl, url), destination, { signal });
        storedPictures.set(file.name, file);
        storedCount += 1;
      } catch (error) {
        if (isDiskFullError(error)) diskFullError = error;
      }
      attemptedCount += 1;
      onProgress({ attemptedCount, totalCount: urls.length });
    }
  }

  onProgress({ attemptedCount, totalCount: urls.length });
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, drainQueue));
  if (diskFullError) throw diskFullError;
  return storedCount;
}
