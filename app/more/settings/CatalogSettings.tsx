import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { CatalogDownloadPanel } from '@/components/CatalogDownloadPanel';
import { ListItem } from '@/components/ListItem';
import { PillButton } from '@/components/PillButton';
import { Section } from '@/components/Section';
import { useCatalog } from '@/src/hooks/catalog';
import { useIsUpdateAvailable, useVersionCheck } from '@/src/hooks/catalogVersion';
import { useFormatter } from '@/src/hooks/formatter';
import { showErrorNotice, showNotice } from '@/src/hooks/notices';

export function CatalogSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { data: catalog } = useCatalog();
  const isUpdateAvailable = useIsUpdateAvailable();
  if (!catalog) {
    return (
      <Section title={t('settings.catalog')}>
        <CatalogDownloadPanel startLabel={t('catalog.download')} />
      </Section>
    );
  }
  return (
    <Section title={t('settings.catalog')}>
      <BorderedGroup>
        <ListItem title={t('settings.version')} value={catalog.version} />
        <ListItem
          title={t('settings.published')}
          value={formatDate(new Date(catalog.publishedAt))}
        />
        <ListItem
          title={t('settings.downloaded')}
          value={formatDate(new Date(catalog.downloadedAt))}
        />
      </BorderedGroup>
      {isUpdateAvailable ? (
        <CatalogDownloadPanel startLabel={t('catalog.updateCatalog')} />
      ) : (
        <VersionCheckButton installedVersion={catalog.version} />
      )}
    </Section>
  );
}

function VersionCheckButton({ installedVersion }: { installedVersion: string }): ReactElement {
  const { t } = useTranslation();
  const { isChecking, checkVersion } = useVersionCheck();
  const reportVersion = async (): Promise<void> => {
    const meta = await checkVersion();
    if (!meta) showErrorNotice(t('catalog.checkFailed'));
    else if (meta.version === installedVersion) showNotice(t('catalog.upToDate'));
  };
  return (
    <PillButton
      variant="outlined"
      icon="refresh"
      label={t('catalog.checkForUpdate')}
      isBusy={isChecking}
      onPress={reportVersion}
    />
  );
}
