import { REQUEST_TIMEOUT_MS } from '@/src/api/client';
import type { DownloadOptions, FileLocation, FileService, StoredFile } from '@/src/services/files';

/** Aborts after `REQUEST_TIMEOUT_MS` without progress, so a slow connection still finishes. */
export async function downloadFile(
  files: FileService,
  url: string,
  destination: FileLocation,
  { signal, onProgress }: Partial<DownloadOptions> = {},
): Promise<StoredFile> {
  const controller = new AbortController();
  const abortDownload = (): void => controller.abort();
  let idleTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
  signal?.addEventListener('abort', abortDownload);
  if (signal?.aborted) abortDownload();

  try {
    return await files.download(url, destination, {
      signal: controller.signal,
      onProgress: (progress) => {
        clearTimeout(idleTimer);
        idleTimer = setTimeout(abortDownload, REQUEST_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
  } finally {
    clearTimeout(idleTimer);
    signal?.removeEventListener('abort', abortDownload);
  }
}
