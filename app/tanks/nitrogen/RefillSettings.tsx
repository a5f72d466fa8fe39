import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '@/components/ListItem';
import { ReminderGroup } from '@/components/ReminderGroup';
import type { Tank } from '@/src/domain/tanks/entities';
import { useSaveTank } from '@/src/hooks/tankChanges';

import { useAppNavigation } from '../../navigation/types';

export function RefillSettings({ tank }: { tank: Tank }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveTank = useSaveTank(tank.id);
  return (
    <ReminderGroup
      title={t('tanks.nitrogen.reminder')}
      subtitle={t('tanks.nitrogen.reminderHint')}
      deniedMessage={t('tanks.nitrogen.permissionDenied')}
      allowLabel={t('tanks.nitrogen.allow')}
      isOn={tank.isReminderOn}
      onChange={(isReminderOn) => saveTank.mutate({ ...tank, isReminderOn })}
    >
      <ListItem
        title={t('tanks.nitrogen.interval')}
        value={t('tanks.nitrogen.weekCount', { count: tank.refillIntervalWeeks })}
        onPress={() => navigation.navigate('TankForm', { tankId: tank.id })}
      />
    </ReminderGroup>
  );
}
