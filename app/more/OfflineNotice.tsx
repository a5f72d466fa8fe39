import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeBar } from '@/components/NoticeBar';
import type { CachedResource } from '@/src/hooks/cachedResource';
import { useFormatter } from '@/src/hooks/formatter';

/** Dates the stored copy when it could not be refreshed. */
export function OfflineNotice(props: { resource: CachedResource<unknown> }): ReactElement | null {
  const { status, fetchedAt } = props.resource;
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  if (status !== 'failed' || !fetchedAt) return null;
  return (
    <NoticeBar
      icon="cloud-off-outline"
      message={t('more.offline.notice', { date: formatDate(new Date(fetchedAt)) })}
    />
  );
}
