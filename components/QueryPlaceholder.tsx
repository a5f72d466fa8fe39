import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './EmptyState';
import { PillButton } from './PillButton';
import { SkeletonRows } from './SkeletonRows';

interface QueryPlaceholderProps {
  query: { isError: boolean; refetch: () => unknown };
}

/** The loading or error state of a query that has no data yet. */
export function QueryPlaceholder({ query }: QueryPlaceholderProps): ReactElement {
  const { t } = useTranslation();
  if (!query.isError) return <SkeletonRows />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
    >
      <PillButton label={t('common.retry')} onPress={query.refetch} />
    </EmptyState>
  );
}
