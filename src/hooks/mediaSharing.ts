import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { resolveUrl } from '@/src/api/client';
import { toFileName } from '@/src/domain/fileName';
import { getMediaType, type MediaKind } from '@/src/domain/media';
import { isDiskFullError } from '@/src/domain/storageErrors';
import { useServices } from '@/src/services';
import type { DownloadProgress, StoredFile } from '@/src/services/files';
import { downloadFile } from '@/src/sync/downloadFile';

import { showErrorNotice } from './notices';
import { useFindStoredPicture } from './pictures';

export interface SharedMedia {
  /** A media URL as the server sent it. */
  url: string;
  kind: MediaKind;
  /** Shown in the share sheet and used as a downloaded file's base name. */
  title: string;
}

export interface MediaDownload {
  media: SharedMedia;
  controller: AbortController;
  progress: DownloadProgress | null;
}

interface MediaSharing {
  /** The download that precedes the share sheet. */
  download: MediaDownload | null;
  /** Reports a failure as a notice and never rejects. */
  shareMedia: (media: SharedMedia) => Promise<void>;
}

/** Shares the stored copy of a picture, or else downloads the file. Unmounting cancels. */
export function useShareMedia(): MediaSharing {
  const { t } = useTranslation();
  const { serverUrl, files, sharing, network } = useServices();
  const findStoredPicture = useFindStoredPicture();
  const [download, setDownload] = useState<MediaDownload | null>(null);
  const activeController = download?.controller;
  useEffect(() => () => activeController?.abort(), [activeController]);

  /** Resolves to null when the download fails or is cancelled. */
  async function downloadMedia(media: SharedMedia): Promise<StoredFile | null> {
    if (network.getState() === 'offline') {
      showErrorNotice(t(`media.share.connect.${media.kind}`));
      return null;
    }
    const controller = new AbortController();
    const { signal } = controller;
    const name = toFileName(media.title, getMediaType(media.url, media.kind).extension);
    setDownload({ media, controller, progress: null });
    const file = await downloadFile(
      files,
      resolveUrl(serverUrl, media.url),
      { directory: 'temporary', name },
      // A native progress event can arrive after the download has settled.
      { signal, onProgress: (progress) => setDownload((last) => last && { ...last, progress }) },
    ).catch((error: unknown) => {
      const reason = isDiskFullError(error) ? 'common.errors.diskFull' : 'media.failed';
      if (!signal.aborted) showErrorNotice(t(reason));
      return null;
    });
    const isCancelled = signal.aborted;
    setDownload((last) => (last?.controller === controller ? null : last));
    return isCancelled ? null : file;
  }

  async function shareMedia(media: SharedMedia): Promise<void> {
    const file = findStoredPicture(media.url) ?? (await downloadMedia(media));
    if (!file) return;
    const { mimeType } = getMediaType(media.url, media.kind);
    await sharing
      .shareFile({ uri: file.uri, mimeType, title: media.title })
      .catch(() => showErrorNotice(t('common.errors.actionFailed')));
  }

  return { download, shareMedia };
}
