import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { SkeletonRows } from '@/components/SkeletonRows';
import type { CachedResource } from '@/src/hooks/cachedResource';

interface ResourcePlaceholderProps {
  resource: CachedResource<unknown>;
  offlineMessage: string;
  /** Shown once the server has confirmed that the content does not exist. */
  children: ReactElement;
}

/** The loading, offline or empty state of content that the stored copy lacks. */
export function ResourcePlaceholder(props: ResourcePlaceholderProps): ReactElement {
  const { resource, offlineMessage, children } = props;
  const { t } = useTranslation();
  if (resource.status === 'fetching') return <SkeletonRows />;
  if (resource.status === 'succeeded') return children;
  return (
    <EmptyState icon="cloud-off-outline" title={t('more.offline.title')} message={offlineMessage}>
      <PillButton label={t('common.retry')} onPress={resource.refetch} />
    </EmptyState>
  );
}
