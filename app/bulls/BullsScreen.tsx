import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogDownloadPanel } from '@/components/CatalogDownloadPanel';
import { EmptyState } from '@/components/EmptyState';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useCatalog } from '@/src/hooks/catalog';

import { BullBrowser } from './BullBrowser';

export function BullsScreen(): ReactElement {
  const { t } = useTranslation();
  const catalogQuery = useCatalog();
  if (catalogQuery.data) return <BullBrowser catalog={catalogQuery.data} />;

  return (
    <ScreenFrame title={t('common.tabs.bulls')}>
      {catalogQuery.data === null ? (
        <EmptyState
          icon="cow"
          title={t('catalog.missing.title')}
          message={t('catalog.missing.message')}
        >
          <CatalogDownloadPanel startLabel={t('catalog.download')} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={catalogQuery} />
      )}
    </ScreenFrame>
  );
}
