import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { Plan } from '@/src/domain/plan';

import { useAppNavigation } from '../navigation/types';

/** The screen for a plan that is loading, failed to load, or no longer exists. */
export function PlanPlaceholder({ query }: { query: UseQueryResult<Plan | null> }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ScreenFrame title={t('common.tabs.planner')} isScrollable={false}>
      {query.data === null ? (
        <EmptyState
          icon="calendar-remove-outline"
          title={t('planner.missing.title')}
          message={t('planner.missing.message')}
        >
          <PillButton label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScreenFrame>
  );
}
