import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { NoticeBar } from '@/components/NoticeBar';
import type { CachedResource } from '@/src/hooks/cachedResource';
import { useFormatter } from '@/src/hooks/formatter';

interface OfflineNoticeProps {
  resource: CachedResource<unknown>;
  style?: StyleProp<ViewStyle>;
}

/** Dates the stored copy when it could not be refreshed. */
export function OfflineNotice({ resource, style }: OfflineNoticeProps): ReactElement | null {
  const { status, fetchedAt } = resource;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (status !== 'failed' || !fetchedAt) return null;
  return (
    <NoticeBar
      icon="cloud-off-outline"
      message={t('more.offline.notice', { date: formatDate(new Date(fetchedAt)) })}
      style={style}
    />
  );
}
