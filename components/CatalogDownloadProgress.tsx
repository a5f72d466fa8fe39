import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/src/hooks/formatter';
import type { CatalogProgress } from '@/src/sync/updateCatalog';

import { TransferProgress } from './TransferProgress';

export function CatalogDownloadProgress({
  progress,
}: {
  progress: CatalogProgress | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  if (!progress) return <TransferProgress label={t('catalog.connecting')} fraction={null} />;

  const { phase, meta, fraction } = progress;
  if (phase === 'installing')
    return <TransferProgress label={t('catalog.installing')} fraction={1} />;

  const detail =
    fraction !== null && meta.compressedBytes
      ? t('catalog.progressOfSize', {
          percent: Math.floor(fraction * 100),
          size: formatByteCount(meta.compressedBytes),
        })
      : undefined;
  return (
    <TransferProgress
      label={t('catalog.downloading', { count: meta.bullCount })}
      detail={detail}
      fraction={fraction}
    />
  );
}
