import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { getReminderTimes } from '@/src/domain/tanks/nitrogen';
import { showErrorNotice } from '@/src/hooks/notices';
import { useHasReminderPermission } from '@/src/hooks/reminderPermission';
import { useReminderTanks } from '@/src/hooks/tanks';
import { useServices } from '@/src/services';

import { useAppNavigation } from '../navigation/types';

/** Synchronizes the nitrogen reminders with the tanks, and opens the tank of a tapped reminder. */
export function useTankTasks(): void {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const navigation = useAppNavigation();
  const tanks = useReminderTanks();
  const hasPermission = useHasReminderPermission();

  useEffect(() => {
    if (!tanks || hasPermission === undefined) return;
    const tankReminders = tanks.flatMap((tank) =>
      getReminderTimes(tank).map(({ state, at }) => ({
        targetId: tank.id,
        title: tank.name,
        body: t(`tanks.nitrogen.notifications.${state}`),
        at,
      })),
    );
    reminders.replaceReminders('tank', tankReminders).catch(() => {
      if (tankReminders.length > 0) showErrorNotice(t('tanks.nitrogen.reminderFailed'));
    });
  }, [reminders, tanks, hasPermission, t]);

  useEffect(
    () => reminders.onOpen('tank', (tankId) => navigation.navigate('TankNitrogen', { tankId })),
    [reminders, navigation],
  );
}
