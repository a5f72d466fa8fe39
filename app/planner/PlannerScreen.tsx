import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { usePlans } from '@/src/hooks/plans';

import { PlanList } from './list/PlanList';
import { useOpenImport } from '../more/backup/useOpenImport';
import { useAppNavigation } from '../navigation/types';

export function PlannerScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openImport = useOpenImport();
  const plansQuery = usePlans();
  const plans = plansQuery.data;
  const title = t('common.tabs.planner');
  const openPlanForm = (): void => navigation.navigate('PlanForm', {});

  if (!plans) {
    return (
      <ScreenFrame title={title} isScrollable={false}>
        <QueryPlaceholder query={plansQuery} />
      </ScreenFrame>
    );
  }
  if (plans.length === 0) {
    return (
      <ScreenFrame title={title}>
        <EmptyState
          icon="calendar-month-outline"
          title={t('planner.empty.title')}
          message={t('planner.empty.message')}
        >
          <PillButton icon="plus" label={t('planner.empty.create')} onPress={openPlanForm} />
          <PillButton variant="link" label={t('backup.importPlan')} onPress={openImport} />
        </EmptyState>
      </ScreenFrame>
    );
  }
  return (
    <ScreenFrame
      title={title}
      subtitle={t('planner.planCount', { count: plans.length })}
      headerActions={
        <>
          <IconButton icon="tray-arrow-down" label={t('backup.importPlan')} onPress={openImport} />
          <PillButton
            variant="compact"
            icon="plus"
            label={t('planner.newPlan')}
            onPress={openPlanForm}
          />
        </>
      }
      isScrollable={false}
    >
      <PlanList plans={plans} />
    </ScreenFrame>
  );
}
