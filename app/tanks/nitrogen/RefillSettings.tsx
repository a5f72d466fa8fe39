import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { ListItem } from '@/components/ListItem';
import { NoticeBar } from '@/components/NoticeBar';
import { ToggleItem } from '@/components/ToggleItem';
import type { Tank } from '@/src/domain/tanks/entities';
import { useHasReminderPermission, useRequestReminderPermission } from '@/src/hooks/planReminders';
import { useSaveTank } from '@/src/hooks/tankChanges';
import { useServices } from '@/src/services';

import { useAppNavigation } from '../../navigation/types';

export function RefillSettings({ tank }: { tank: Tank }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { links } = useServices();
  const saveTank = useSaveTank(tank.id);
  const hasPermission = useHasReminderPermission();
  const requestPermission = useRequestReminderPermission();
  const wasDenied = requestPermission.data === false;

  const saveReminder = (isReminderOn: boolean): void => saveTank.mutate({ ...tank, isReminderOn });
  const turnOnReminder = (): void =>
    requestPermission.mutate(undefined, {
      onSuccess: (isGranted) => isGranted && saveReminder(true),
    });

  return (
    <>
      <BorderedGroup>
        <ListItem
          title={t('tanks.nitrogen.interval')}
          value={t('tanks.nitrogen.weekCount', { count: tank.refillIntervalWeeks })}
          onPress={() => navigation.navigate('TankForm', { tankId: tank.id })}
        />
        <ToggleItem
          title={t('tanks.nitrogen.reminder')}
          subtitle={t('tanks.nitrogen.reminderHint')}
          isOn={tank.isReminderOn}
          onChange={(isOn) => (isOn ? turnOnReminder() : saveReminder(false))}
        />
      </BorderedGroup>
      {hasPermission === false && (wasDenied || tank.isReminderOn) && (
        <NoticeBar
          isError
          icon="bell-off-outline"
          message={t('tanks.nitrogen.permissionDenied')}
          action={
            wasDenied
              ? { label: t('common.openSettings'), onPress: links.openSystemSettings }
              : { label: t('tanks.nitrogen.allow'), onPress: turnOnReminder }
          }
        />
      )}
    </>
  );
}
