import type { CatalogMeta } from '@/contract/catalog';
import { fetchCatalogMeta, getCatalogUrl } from '@/src/api/catalog';
import { replaceCatalog, serverMetaEntry } from '@/src/db/catalog';
import type { Database } from '@/src/db/database';
import { indexCatalog, type InstalledCatalog } from '@/src/domain/catalog';
import { isDiskFullError } from '@/src/domain/storageErrors';
import type { FileLocation, FileService } from '@/src/services/files';

import { downloadFile } from './downloadFile';
import { parseCatalog } from './parseCatalog';

const DOWNLOAD_LOCATION: FileLocation = { directory: 'temporary', name: 'catalog.json' };

export type CatalogFailure = 'connection' | 'invalid' | 'storage' | 'diskFull';

export class CatalogUpdateError extends Error {
  readonly failure: CatalogFailure;

  constructor(failure: CatalogFailure, cause: unknown) {
    super(`catalog update failed with failure ${failure}: ${String(cause)}`);
    this.failure = failure;
  }
}

export interface CatalogProgress {
  phase: 'downloading' | 'installing';
  meta: CatalogMeta;
  /** From 0 to 1, or null when the server states no size. */
  fraction: number | null;
}

interface CatalogSource {
  serverUrl: string;
  catalogDatabase: Database;
}

interface UpdateOptions extends CatalogSource {
  files: FileService;
  signal: AbortSignal;
  onProgress: (progress: CatalogProgress) => void;
}

async function classifyFailure<Result>(
  failure: CatalogFailure,
  step: Promise<Result>,
): Promise<Result> {
  try {
    return await step;
  } catch (error) {
    throw new CatalogUpdateError(isDiskFullError(error) ? 'diskFull' : failure, error);
  }
}

/** Fetches the server's current version and stores it, so the update banner survives a restart. */
export async function refreshServerMeta(
  { serverUrl, catalogDatabase }: CatalogSource,
  signal?: AbortSignal,
): Promise<CatalogMeta> {
  const meta = await fetchCatalogMeta(serverUrl, signal);
  await serverMetaEntry.write(catalogDatabase, meta);
  return meta;
}

/** Downloads and installs the current version. Any failure keeps the installed one. */
export async function updateCatalog(options: UpdateOptions): Promise<InstalledCatalog> {
  const { serverUrl, catalogDatabase, files, signal, onProgress } = options;

  const meta = await classifyFailure('connection', refreshServerMeta(options, signal));
  onProgress({ phase: 'downloading', meta, fraction: 0 });
  const file = await classifyFailure(
    'connection',
    downloadFile(files, getCatalogUrl(serverUrl, meta.version), DOWNLOAD_LOCATION, {
      signal,
      onProgress: ({ writtenBytes, totalBytes }) => {
        const expectedBytes = meta.uncompressedBytes ?? totalBytes;
        const fraction = expectedBytes ? Math.min(1, writtenBytes / expectedBytes) : null;
        onProgress({ phase: 'downloading', meta, fraction });
      },
    }),
  );

  try {
    onProgress({ phase: 'installing', meta, fraction: 1 });
    const json = await classifyFailure('storage', files.readText(file.uri));
    const catalog = await classifyFailure('invalid', parseCatalog(json, meta));
    await classifyFailure('storage', replaceCatalog(catalogDatabase, catalog, signal));
    return indexCatalog(catalog);
  } finally {
    // A leftover file is replaced by the next download, so a failed deletion is not an error.
    await files.deleteFile(file.uri).catch(() => undefined);
  }
}
