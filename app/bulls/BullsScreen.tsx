import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogDownloadPanel } from '@/components/CatalogDownloadPanel';
import { EmptyState } from '@/components/EmptyState';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useCatalog } from '@/src/hooks/catalog';
import { useDatabases } from '@/src/hooks/databases';

import { BullBrowser } from './BullBrowser';

export function BullsScreen(): ReactElement {
  const { t } = useTranslation();
  const { wasCatalogReset } = useDatabases();
  const { data: catalog } = useCatalog();
  if (catalog) return <BullBrowser catalog={catalog} />;

  // The navigator waits for the first read, so an undefined catalog means that the read failed.
  const isDamaged = wasCatalogReset || catalog === undefined;
  const textKey = isDamaged ? 'recovery.catalogReset' : 'catalog.missing';
  return (
    <ScreenFrame title={t('common.tabs.bulls')}>
      <EmptyState
        icon="cloud-download-outline"
        title={t(`${textKey}.title`)}
        message={t(`${textKey}.message`)}
      >
        <CatalogDownloadPanel startLabel={t('catalog.download')} />
      </EmptyState>
    </ScreenFrame>
  );
}
