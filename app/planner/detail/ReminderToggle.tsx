import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { NoticeBar } from '@/components/NoticeBar';
import { ToggleItem } from '@/components/ToggleItem';
import type { Plan } from '@/src/domain/plan';
import { useHasReminderPermission, useRequestReminderPermission } from '@/src/hooks/planReminders';
import { useSavePlan } from '@/src/hooks/plans';
import { useServices } from '@/src/services';

export function ReminderToggle({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { links } = useServices();
  const savePlan = useSavePlan();
  const hasPermission = useHasReminderPermission();
  const requestPermission = useRequestReminderPermission();
  const wasDenied = requestPermission.data === false;

  const saveChoice = (hasReminders: boolean): void =>
    savePlan.mutate({ id: plan.id, hasReminders });
  const turnOnReminders = (): void =>
    requestPermission.mutate(undefined, {
      onSuccess: (isGranted) => isGranted && saveChoice(true),
    });

  return (
    <>
      <BorderedGroup>
        <ToggleItem
          icon="bell-outline"
          title={t('planner.reminders.title')}
          subtitle={t('planner.reminders.subtitle')}
          isOn={plan.hasReminders}
          onChange={(isOn) => (isOn ? turnOnReminders() : saveChoice(false))}
        />
      </BorderedGroup>
      {hasPermission === false && (wasDenied || plan.hasReminders) && (
        <NoticeBar
          isError
          icon="bell-off-outline"
          message={t('planner.reminders.denied')}
          // A plan from another phone can have reminders on before this phone was ever asked.
          action={
            wasDenied
              ? { label: t('common.openSettings'), onPress: () => links.openSystemSettings() }
              : { label: t('planner.reminders.allow'), onPress: () => requestPermission.mutate() }
          }
        />
      )}
    </>
  );
}
