import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useCatalogDownload } from '@/src/hooks/catalogDownload';
import { useServerMeta } from '@/src/hooks/catalogVersion';
import { useFormatter } from '@/src/hooks/formatter';
import { useNetworkState } from '@/src/hooks/network';

import { AppText } from './AppText';
import { CatalogDownloadProgress } from './CatalogDownloadProgress';
import { NoticeBar } from './NoticeBar';
import { PillButton } from './PillButton';

/** The download button with its size, progress, cancel, retry and offline states. */
export function CatalogDownloadPanel({ startLabel }: { startLabel: string }): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const { download, startDownload, cancelDownload } = useCatalogDownload();
  const serverMeta = useServerMeta();
  const isOffline = useNetworkState() === 'offline';

  if (download.status === 'running') {
    return (
      <View style={styles.panel}>
        <CatalogDownloadProgress progress={download.progress} />
        <PillButton variant="outlined" label={t('common.cancel')} onPress={cancelDownload} />
      </View>
    );
  }

  const hasFailed = download.status === 'failed';
  return (
    <View style={styles.panel}>
      {isOffline && <NoticeBar icon="cloud-off-outline" message={t('catalog.offline')} />}
      {!isOffline && hasFailed && (
        <NoticeBar
          isError
          icon="alert-circle-outline"
          message={t(`catalog.failures.${download.failure}`)}
        />
      )}
      {!isOffline && !hasFailed && serverMeta && (
        <AppText variant="detail" color="secondary" style={styles.size}>
          {t('catalog.bullCount', { count: serverMeta.bullCount })}
          {serverMeta.compressedBytes ? ` · ${formatByteCount(serverMeta.compressedBytes)}` : ''}
        </AppText>
      )}
      <PillButton
        icon="tray-arrow-down"
        label={hasFailed ? t('common.retry') : startLabel}
        isDisabled={isOffline}
        onPress={startDownload}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.md },
  size: { textAlign: 'center' },
});
