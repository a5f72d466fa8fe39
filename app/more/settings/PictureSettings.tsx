import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BorderedGroup } from '@/components/BorderedGroup';
import { ListItem } from '@/components/ListItem';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { Section } from '@/components/Section';
import { TransferProgress } from '@/components/TransferProgress';
import { isDiskFullError } from '@/src/domain/storageErrors';
import { useFormatter } from '@/src/hooks/formatter';
import { useNetworkState } from '@/src/hooks/network';
import { showErrorNotice, showNotice } from '@/src/hooks/notices';
import { usePictureUsage, useSyncPictures } from '@/src/hooks/pictures';
import { usePictureSyncStore } from '@/src/stores/pictureSync';

export function PictureSettings(): ReactElement | null {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const usage = usePictureUsage();
  if (!usage || usage.totalCount === 0) return null;

  const { byteCount, storedCount, totalCount } = usage;
  return (
    <Section title={t('media.offline.title')}>
      <BorderedGroup>
        <ListItem
          title={t('media.offline.stored')}
          value={t('media.offline.countOfTotal', { doneCount: storedCount, totalCount })}
        />
        <ListItem title={t('media.offline.size')} value={formatByteCount(byteCount)} />
      </BorderedGroup>
      <AppText variant="detail" color="secondary">
        {t('media.offline.explanation')}
      </AppText>
      {storedCount < totalCount && <PictureDownload />}
    </Section>
  );
}

function PictureDownload(): ReactElement {
  const { t } = useTranslation();
  const isOffline = useNetworkState() === 'offline';
  const sync = usePictureSyncStore((state) => state.sync);
  const syncPictures = useSyncPictures();

  const downloadPictures = async (): Promise<void> => {
    const controller = new AbortController();
    try {
      const missingCount = await syncPictures(controller);
      if (controller.signal.aborted) return;
      if (missingCount === 0) showNotice(t('media.offline.complete'));
      else showErrorNotice(t('media.offline.incomplete', { count: missingCount }));
    } catch (error) {
      if (controller.signal.aborted) return;
      showErrorNotice(t(isDiskFullError(error) ? 'common.errors.diskFull' : 'media.failed'));
    }
  };

  if (sync) {
    const { controller, progress } = sync;
    const counts = progress && { doneCount: progress.attemptedCount, ...progress };
    return (
      <>
        <TransferProgress
          label={t('media.offline.downloading')}
          detail={counts ? t('media.offline.countOfTotal', counts) : undefined}
          fraction={progress && progress.attemptedCount / progress.totalCount}
        />
        <PillButton
          variant="outlined"
          label={t('common.cancel')}
          onPress={() => controller.abort()}
        />
      </>
    );
  }
  if (isOffline) return <NoticeBar icon="cloud-off-outline" message={t('media.offline.connect')} />;
  return (
    <PillButton
      variant="outlined"
      icon="tray-arrow-down"
      label={t('media.offline.download')}
      onPress={downloadPictures}
    />
  );
}
