import { type ReactElement, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Video from 'react-native-video';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { OVERLAY } from '@/constants/theme';
import { useNetworkState } from '@/src/hooks/network';
import { showErrorNotice } from '@/src/hooks/notices';
import { useRemoteUri } from '@/src/hooks/pictures';
import { useServices } from '@/src/services';

import { MediaFrame } from './MediaFrame';
import type { ScreenProps } from '../../navigation/types';

export function VideoScreen({ route }: ScreenProps<'Video'>): ReactElement {
  const { url, bullName, position } = route.params;
  const { t } = useTranslation();
  const isOffline = useNetworkState() === 'offline';
  return (
    <MediaFrame
      media={{ url, kind: 'video', title: bullName }}
      subtitle={t('media.video', { position })}
    >
      {isOffline ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t('media.availableOnline')}
          message={t('media.player.offlineMessage')}
        />
      ) : (
        <VideoPlayer url={url} />
      )}
    </MediaFrame>
  );
}

function VideoPlayer({ url }: { url: string }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const uri = useRemoteUri(url);
  const [status, setStatus] = useState<'loading' | 'ready' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <EmptyState
        icon="video-off-outline"
        title={t('media.player.failedTitle')}
        message={t('media.player.failedMessage')}
      >
        <PillButton label={t('common.retry')} onPress={() => setStatus('loading')} />
        <PillButton
          variant="outlined"
          label={t('media.player.openInBrowser')}
          onPress={() =>
            links.openUrl(uri).catch(() => showErrorNotice(t('common.errors.actionFailed')))
          }
        />
      </EmptyState>
    );
  }
  return (
    <>
      {/* Rendering throws if React Native's legacy interop layer does not find the native view. */}
      <ErrorBoundary fallback={null} onError={() => setStatus('failed')}>
        <Video
          source={{ uri }}
          controls
          paused={status === 'loading'}
          resizeMode="contain"
          ignoreSilentSwitch="ignore"
          style={styles.video}
          onLoad={() => setStatus('ready')}
          onError={() => setStatus('failed')}
        />
      </ErrorBoundary>
      {status === 'loading' && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          size="large"
          color={OVERLAY.content}
          style={styles.spinner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1 },
  spinner: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
