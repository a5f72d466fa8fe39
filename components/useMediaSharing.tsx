import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/src/hooks/formatter';
import { type MediaDownload, type SharedMedia, useShareMedia } from '@/src/hooks/mediaSharing';

import { AppSheet } from './AppSheet';
import { PillButton } from './PillButton';
import { TransferProgress } from './TransferProgress';

interface MediaSharingControls {
  shareMedia: (media: SharedMedia) => Promise<void>;
  /** The caller must render it. It shows the download's progress and cancels it. */
  sharingSheet: ReactElement | null;
}

/** Shares a picture or a video as a file. */
export function useMediaSharing(): MediaSharingControls {
  const { download, shareMedia } = useShareMedia();
  return { shareMedia, sharingSheet: download && <DownloadSheet download={download} /> };
}

function DownloadSheet({ download }: { download: MediaDownload }): ReactElement {
  const { t } = useTranslation();
  const { formatByteCount } = useFormatter();
  const { media, controller, progress } = download;
  const fraction = progress?.totalBytes ? progress.writtenBytes / progress.totalBytes : null;
  const detail = progress?.totalBytes
    ? t('media.share.progress', {
        written: formatByteCount(progress.writtenBytes),
        total: formatByteCount(progress.totalBytes),
      })
    : undefined;
  const cancelDownload = (): void => controller.abort();
  return (
    <AppSheet
      title={t(`media.share.preparing.${media.kind}`)}
      subtitle={media.title}
      footer={<PillButton variant="outlined" label={t('common.cancel')} onPress={cancelDownload} />}
      onClose={cancelDownload}
    >
      <TransferProgress label={t('media.share.downloading')} detail={detail} fraction={fraction} />
    </AppSheet>
  );
}
