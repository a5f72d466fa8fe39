import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import type { Plan, PlanStatus } from '@/src/domain/plan';
import { getPlanStatus } from '@/src/domain/planProgress';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { showNotice } from '@/src/hooks/notices';
import { useDeletePlan, useSavePlan } from '@/src/hooks/plans';
import { useServices } from '@/src/services';
import { requestConfirmation } from '@/src/stores/confirmation';

import { SaveProtocolSheet } from './SaveProtocolSheet';
import type { CalendarActions } from './useCalendarActions';
import { useAppNavigation } from '../../navigation/types';

interface PlanMenuProps {
  plan: Plan;
  calendar: CalendarActions;
  isOpen: boolean;
  onClose: () => void;
}

export function PlanMenu({ plan, calendar, isOpen, onClose }: PlanMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const services = useServices();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const savePlan = useSavePlan();
  const deletePlan = useDeletePlan();
  const [isSavingProtocol, setIsSavingProtocol] = useState(false);
  const isExported = calendar.state !== 'notExported';
  const openStatus: PlanStatus = isExported ? 'scheduled' : 'draft';
  const isCompletedByDate = getPlanStatus({ ...plan, status: openStatus }, now) === 'completed';
  const isCompletedByUser = plan.status === 'completed';

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('planner.menu.deleteTitle', { name: plan.name }),
      message: t('planner.menu.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    const willEventsRemain = isExported && !(await services.calendar.hasPermission());
    deletePlan.mutate(plan.id, {
      onSuccess: () => {
        navigation.goBack();
        showNotice(t(`planner.menu.${willEventsRemain ? 'deletedWithoutCalendar' : 'deleted'}`));
      },
    });
  }

  const actions: (SheetAction | false)[] = [
    {
      icon: 'pencil-outline',
      title: t('planner.menu.edit'),
      onPress: () => navigation.navigate('PlanForm', { planId: plan.id }),
    },
    {
      icon: 'content-copy',
      title: t('planner.menu.duplicate'),
      onPress: () => navigation.navigate('PlanForm', { sourcePlanId: plan.id }),
    },
    {
      icon: 'bookmark-outline',
      title: t('planner.protocols.saveTitle'),
      onPress: () => setIsSavingProtocol(true),
    },
    !isCompletedByDate && {
      icon: isCompletedByUser ? 'restore' : 'check-circle-outline',
      title: t(isCompletedByUser ? 'planner.menu.reopen' : 'planner.menu.complete'),
      onPress: () =>
        savePlan.mutate({ id: plan.id, status: isCompletedByUser ? openStatus : 'completed' }),
    },
    isExported && {
      icon: 'calendar-remove-outline',
      title: t('planner.calendar.remove'),
      onPress: () => calendar.applyChange('remove'),
    },
    {
      icon: 'trash-can-outline',
      title: t('planner.menu.delete'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  if (isSavingProtocol) {
    return <SaveProtocolSheet plan={plan} onClose={() => setIsSavingProtocol(false)} />;
  }
  if (!isOpen) return null;
  return (
    <ActionSheet
      title={plan.name}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
