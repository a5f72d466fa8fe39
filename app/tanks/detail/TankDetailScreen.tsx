import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { TankSummary } from '@/src/domain/tanks/inventory';

import { CanisterList } from './CanisterList';
import { TankMenu } from './TankMenu';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { describeTank } from '../descriptions';
import { TankLoader } from '../TankLoader';

/** Below this `width / fontScale`, the button omits its label so that the title fits. */
const MIN_WIDTH_WITH_ADD_LABEL = 360;

export function TankDetailScreen({ route }: ScreenProps<'TankDetail'>): ReactElement {
  const { tankId, canister } = route.params;
  return (
    <TankLoader tankId={tankId}>
      {(tank) => (
        <TankDetail key={`${tankId}/${canister}`} tank={tank} initialCanister={canister} />
      )}
    </TankLoader>
  );
}

function TankDetail(props: { tank: TankSummary; initialCanister?: number }): ReactElement {
  const { tank, initialCanister } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const [selectedCanister, setSelectedCanister] = useState(initialCanister);
  const addStraws = (): void =>
    navigation.navigate('LineForm', { tankId: tank.id, canister: selectedCanister });

  return (
    <ScreenFrame
      title={tank.name}
      subtitle={describeTank(tank, t)}
      isScrollable={false}
      headerActions={
        <>
          {width / fontScale >= MIN_WIDTH_WITH_ADD_LABEL ? (
            <PillButton
              variant="compact"
              icon="plus"
              label={t('tanks.restock.short')}
              accessibilityLabel={t('tanks.restock.title')}
              onPress={addStraws}
            />
          ) : (
            <IconButton icon="plus" label={t('tanks.restock.title')} onPress={addStraws} />
          )}
          <TankMenu tank={tank} />
        </>
      }
    >
      <CanisterList
        tank={tank}
        selectedCanister={selectedCanister}
        onSelectCanister={setSelectedCanister}
        onAddStraws={addStraws}
      />
    </ScreenFrame>
  );
}
