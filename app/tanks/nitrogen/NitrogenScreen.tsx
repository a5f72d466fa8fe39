import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { ListItem } from '@/components/ListItem';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ToggleItem } from '@/components/ToggleItem';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import { showErrorNotice } from '@/src/hooks/notices';
import { useSaveTank } from '@/src/hooks/tankChanges';
import { useServices } from '@/src/services';

import { FillLog } from './FillLog';
import { FillSheet } from './FillSheet';
import { RefillCard } from './RefillCard';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { TankLoader } from '../TankLoader';

export function NitrogenScreen({ route }: ScreenProps<'TankNitrogen'>): ReactElement {
  return <TankLoader tankId={route.params.tankId}>{(tank) => <Nitrogen tank={tank} />}</TankLoader>;
}

function Nitrogen({ tank }: { tank: TankSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { reminders, links } = useServices();
  const saveTank = useSaveTank(tank.id);
  const [isLogging, setIsLogging] = useState(false);

  async function setReminder(isReminderOn: boolean): Promise<void> {
    if (isReminderOn && !(await reminders.requestPermission())) {
      showErrorNotice(t('tanks.nitrogen.permissionDenied'), {
        label: t('common.openSettings'),
        onPress: () => links.openSystemSettings(),
      });
      return;
    }
    const { name, location, canisterCount, refillIntervalWeeks } = tank;
    saveTank.mutate({ name, location, canisterCount, refillIntervalWeeks, isReminderOn });
  }

  return (
    <ScreenFrame
      title={t('tanks.nitrogen.title')}
      subtitle={tank.name}
      footer={
        <PillButton
          icon="snowflake"
          label={t('tanks.nitrogen.logFill')}
          onPress={() => setIsLogging(true)}
        />
      }
    >
      <RefillCard schedule={tank} />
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
          onChange={setReminder}
        />
      </BorderedGroup>
      <FillLog tankId={tank.id} />
      {isLogging && <FillSheet tank={tank} onClose={() => setIsLogging(false)} />}
    </ScreenFrame>
  );
}
