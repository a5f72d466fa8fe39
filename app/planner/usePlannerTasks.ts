import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showErrorNotice } from '@/src/hooks/notices';
import { useDeleteOrphanedEvents } from '@/src/hooks/planCalendar';
import { usePlans } from '@/src/hooks/plans';
import { usePlanText } from '@/src/hooks/planText';
import { useHasReminderPermission } from '@/src/hooks/reminderPermission';
import { buildReminders } from '@/src/i18n/planEvents';
import { useServices } from '@/src/services';

import { useAppNavigation } from '../navigation/types';

/** Runs `task` now and on each return to the foreground. Returns the unsubscribe function. */
function runNowAndOnForeground(task: () => void): () => void {
  task();
  return focusManager.subscribe((isFocused) => isFocused && task());
}

/** Synchronizes reminders and calendar events with the stored plans, however those changed. */
export function usePlannerTasks(): void {
  const { reminders } = useServices();
  const navigation = useAppNavigation();
  const text = usePlanText();
  const plans = usePlans().data;
  const hasReminderPermission = useHasReminderPermission();
  const deleteOrphanedEvents = useDeleteOrphanedEvents().mutate;

  // The system keeps a limited number of reminders, so later ones are added as earlier ones pass.
  useEffect(() => {
    if (!plans) return;
    return runNowAndOnForeground(() => {
      reminders
        .replaceReminders('plan', buildReminders(plans, new Date(), text))
        .catch(() => showErrorNotice(text.t('planner.reminders.failed')));
    });
  }, [plans, text, reminders, hasReminderPermission]);

  useEffect(() => {
    if (plans) return runNowAndOnForeground(() => deleteOrphanedEvents());
  }, [plans, deleteOrphanedEvents]);

  useEffect(
    () => reminders.onOpen('plan', (planId) => navigation.navigate('PlanDetail', { planId })),
    [reminders, navigation],
  );
}
