import { create } from 'zustand';

import type { CatalogFailure, CatalogProgress } from '@/src/sync/updateCatalog';

export type CatalogDownload =
  | { status: 'idle' }
  | { status: 'running'; controller: AbortController; progress: CatalogProgress | null }
  | { status: 'failed'; failure: CatalogFailure };

/** Shared by every screen that shows the download, which outlives the screen that started it. */
export const useCatalogDownloadStore = create<{ download: CatalogDownload }>(() => ({
  download: { status: 'idle' },
}));
