import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { MenuButton } from '@/components/MenuButton';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { sumStraws, type TankSummary } from '@/src/domain/tanks/inventory';
import { useTanks } from '@/src/hooks/tanks';
import { joinDetails } from '@/src/i18n/joinDetails';

import { TankList } from './list/TankList';
import { useExportActions } from './useExportActions';
import { useOpenImport } from '../more/backup/useOpenImport';
import { useAppNavigation } from '../navigation/types';

export function TanksScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openImport = useOpenImport();
  const tanksQuery = useTanks();
  const tanks = tanksQuery.data;
  const addTank = (): void => navigation.navigate('TankForm', {});
  if (tanks && tanks.length > 0) return <TankOverview tanks={tanks} onAddTank={addTank} />;

  return (
    <ScreenFrame title={t('common.tabs.tanks')}>
      {tanks ? (
        <EmptyState
          icon="propane-tank-outline"
          title={t('tanks.empty.title')}
          message={t('tanks.empty.message')}
        >
          <PillButton icon="plus" label={t('tanks.addTank')} onPress={addTank} />
          <PillButton variant="link" label={t('backup.importTank')} onPress={openImport} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={tanksQuery} />
      )}
    </ScreenFrame>
  );
}

function TankOverview(props: { tanks: TankSummary[]; onAddTank: () => void }): ReactElement {
  const { tanks, onAddTank } = props;
  const { t } = useTranslation();
  const exportActions = useExportActions(tanks);
  const openImport = useOpenImport();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <ScreenFrame
      title={t('common.tabs.tanks')}
      subtitle={joinDetails([
        t('tanks.tankCount', { count: tanks.length }),
        t('tanks.strawCount', { count: sumStraws(tanks.flatMap((tank) => tank.lines)) }),
      ])}
      isScrollable={false}
      headerActions={
        <>
          <IconButton icon="plus" label={t('tanks.addTank')} onPress={onAddTank} />
          <MenuButton onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      <TankList tanks={tanks} />
      {isMenuOpen && (
        <ActionSheet
          title={t('tanks.allTanks')}
          actions={[
            { icon: 'tray-arrow-down', title: t('backup.importTank'), onPress: openImport },
            ...exportActions,
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
