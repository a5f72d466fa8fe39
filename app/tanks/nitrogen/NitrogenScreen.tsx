import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { TankSummary } from '@/src/domain/tanks/inventory';

import { FillLog } from './FillLog';
import { FillSheet } from './FillSheet';
import { RefillCard } from './RefillCard';
import { RefillSettings } from './RefillSettings';
import type { ScreenProps } from '../../navigation/types';
import { TankLoader } from '../TankLoader';

export function NitrogenScreen({ route }: ScreenProps<'TankNitrogen'>): ReactElement {
  return <TankLoader tankId={route.params.tankId}>{(tank) => <Nitrogen tank={tank} />}</TankLoader>;
}

function Nitrogen({ tank }: { tank: TankSummary }): ReactElement {
  const { t } = useTranslation();
  const [isLogging, setIsLogging] = useState(false);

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
      <RefillSettings tank={tank} />
      <FillLog tankId={tank.id} />
      {isLogging && <FillSheet tank={tank} onClose={() => setIsLogging(false)} />}
    </ScreenFrame>
  );
}
