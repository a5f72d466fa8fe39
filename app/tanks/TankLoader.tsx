import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import { useTanks } from '@/src/hooks/tanks';

import { useAppNavigation } from '../navigation/types';

interface TankLoaderProps {
  tankId: string;
  children: (tank: TankSummary) => ReactElement;
}

/** Renders a tank's screen, or its loading, error or deleted state. */
export function TankLoader({ tankId, children }: TankLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const tanksQuery = useTanks();
  const tank = tanksQuery.data?.find(({ id }) => id === tankId);
  if (tank) return children(tank);

  return (
    <ScreenFrame title={t('common.tabs.tanks')}>
      {tanksQuery.data ? (
        <EmptyState
          icon="propane-tank-outline"
          title={t('tanks.missing.title')}
          message={t('tanks.missing.message')}
        >
          <PillButton variant="outlined" label={t('common.back')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={tanksQuery} />
      )}
    </ScreenFrame>
  );
}
