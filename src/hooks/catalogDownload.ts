import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { InstalledCatalog } from '@/src/domain/catalog';
import { useServices } from '@/src/services';
import { type CatalogDownload, useCatalogDownloadStore } from '@/src/stores/catalogDownload';
import { CatalogUpdateError, updateCatalog } from '@/src/sync/updateCatalog';

import { CATALOG_KEY } from './catalog';
import { SERVER_META_KEY } from './catalogVersion';
import { useDatabases } from './databases';
import { useFavoriteBullIds } from './favorites';
import { showNotice } from './notices';

interface CatalogDownloadControls {
  download: CatalogDownload;
  startDownload: () => Promise<void>;
  cancelDownload: () => void;
}

function setDownload(download: CatalogDownload): void {
  useCatalogDownloadStore.setState({ download });
}

function getDownload(): CatalogDownload {
  return useCatalogDownloadStore.getState().download;
}

function cancelDownload(): void {
  const download = getDownload();
  if (download.status === 'running') download.controller.abort();
}

/** Call `startDownload` only from a tap: the app never downloads the catalog by itself. */
export function useCatalogDownload(): CatalogDownloadControls {
  const { t } = useTranslation();
  const { serverUrl, files } = useServices();
  const { catalogDatabase } = useDatabases();
  const queryClient = useQueryClient();
  const download = useCatalogDownloadStore((state) => state.download);
  const favoriteBullIds = useFavoriteBullIds();

  function describeUpdate(oldCatalog: InstalledCatalog, newCatalog: InstalledCatalog): string {
    const { version } = newCatalog;
    const removedCount = [...favoriteBullIds].filter(
      (bullId) => oldCatalog.bullsById.has(bullId) && !newCatalog.bullsById.has(bullId),
    ).length;
    return removedCount > 0
      ? t('catalog.installedWithoutFavorites', { version, count: removedCount })
      : t('catalog.installed', { version });
  }

  async function startDownload(): Promise<void> {
    if (getDownload().status === 'running') return;
    const controller = new AbortController();
    setDownload({ status: 'running', controller, progress: null });
    try {
      const catalog = await updateCatalog({
        serverUrl,
        catalogDatabase,
        files,
        signal: controller.signal,
        onProgress: (progress) => setDownload({ status: 'running', controller, progress }),
      });
      await queryClient.invalidateQueries({ queryKey: SERVER_META_KEY });
      const oldCatalog = queryClient.getQueryData<InstalledCatalog | null>(CATALOG_KEY);
      queryClient.setQueryData(CATALOG_KEY, catalog);
      setDownload({ status: 'idle' });
      if (oldCatalog) showNotice(describeUpdate(oldCatalog, catalog));
    } catch (error) {
      const failure = error instanceof CatalogUpdateError ? error.failure : 'storage';
      setDownload(controller.signal.aborted ? { status: 'idle' } : { status: 'failed', failure });
    }
  }

  return { download, startDownload, cancelDownload };
}
