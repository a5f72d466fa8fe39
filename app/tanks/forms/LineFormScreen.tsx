import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useBull } from '@/src/hooks/catalog';
import { useTanks } from '@/src/hooks/tanks';

import { LineForm } from './LineForm';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';

/** One cane of half-milliliter straws. */
const DEFAULT_STRAW_COUNT = 10;

export function LineFormScreen({ route }: ScreenProps<'LineForm'>): ReactElement {
  const { tankId, lineId, bullId, bullLabel = '', canister = 1 } = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tanksQuery = useTanks();
  const bull = useBull(bullId ?? null);
  const tanks = tanksQuery.data ?? [];
  const line = tanks.flatMap((tank) => tank.lines).find(({ id }) => id === lineId);
  const tank = tanks.find(({ id }) => id === (line?.tankId ?? tankId)) ?? tanks[0];

  if (!tank) {
    return (
      <ScreenFrame title={t('tanks.restock.title')} subtitle={bull?.name}>
        {tanksQuery.data ? (
          <EmptyState
            icon="propane-tank-outline"
            title={t('tanks.lineForm.noTankTitle')}
            message={t('tanks.lineForm.noTankMessage')}
          >
            <PillButton
              icon="plus"
              label={t('tanks.addTank')}
              onPress={() => navigation.navigate('TankForm', {})}
            />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={tanksQuery} />
        )}
      </ScreenFrame>
    );
  }

  const newContents = {
    tankId: tank.id,
    bullId: bullId ?? null,
    bullLabel: bull?.name ?? bullLabel,
    canister,
    cane: '',
    straws: DEFAULT_STRAW_COUNT,
    isSexed: false,
    lotNumber: '',
  };
  return (
    <LineForm
      lineId={line?.id}
      initialContents={line ?? newContents}
      tanks={line || tankId ? [tank] : tanks}
    />
  );
}
