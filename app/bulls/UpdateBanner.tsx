import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CatalogDownloadProgress } from '@/components/CatalogDownloadProgress';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { SPACE } from '@/constants/theme';
import { useCatalogDownload } from '@/src/hooks/catalogDownload';
import { useIsUpdateAvailable } from '@/src/hooks/catalogVersion';

export function UpdateBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isUpdateAvailable = useIsUpdateAvailable();
  const { download, startDownload, cancelDownload } = useCatalogDownload();

  if (download.status === 'running') {
    return (
      <View style={styles.row}>
        <View style={styles.progress}>
          <CatalogDownloadProgress progress={download.progress} />
        </View>
        <PillButton variant="link" label={t('common.cancel')} onPress={cancelDownload} />
      </View>
    );
  }
  if (!isUpdateAvailable) return null;
  if (download.status === 'failed') {
    return (
      <NoticeBar
        isError
        icon="alert-circle-outline"
        message={t(`catalog.failures.${download.failure}`)}
        action={{ label: t('common.retry'), onPress: startDownload }}
      />
    );
  }
  return (
    <NoticeBar
      icon="tray-arrow-down"
      message={t('catalog.updateAvailable')}
      action={{ label: t('catalog.update'), onPress: startDownload }}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  progress: { flex: 1 },
});
