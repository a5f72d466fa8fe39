import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ReminderGroup } from '@/components/ReminderGroup';
import type { Plan } from '@/src/domain/plan';
import { useSavePlan } from '@/src/hooks/plans';

export function ReminderToggle({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const savePlan = useSavePlan();
  return (
    <ReminderGroup
      icon="bell-outline"
      title={t('planner.reminders.title')}
      subtitle={t('planner.reminders.subtitle')}
      deniedMessage={t('planner.reminders.denied')}
      allowLabel={t('planner.reminders.allow')}
      isOn={plan.hasReminders}
      onChange={(hasReminders) => savePlan.mutate({ id: plan.id, hasReminders })}
    />
  );
}
