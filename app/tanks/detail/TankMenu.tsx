import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { MenuButton } from '@/components/MenuButton';
import { sumStraws, type TankSummary } from '@/src/domain/tanks/inventory';
import { useSendTank } from '@/src/hooks/backupExport';
import { useDeleteTank } from '@/src/hooks/tankChanges';
import { requestConfirmation } from '@/src/stores/confirmation';

import { useAppNavigation } from '../../navigation/types';
import { useExportActions } from '../useExportActions';

/** The header button and the sheet of actions on a whole tank. */
export function TankMenu({ tank }: { tank: TankSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const exportActions = useExportActions([tank]);
  const sendTank = useSendTank();
  const deleteTank = useDeleteTank(navigation.goBack);
  const [isOpen, setIsOpen] = useState(false);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('tanks.deleteTank.title', { tank: tank.name }),
      message: t('tanks.deleteTank.message', { count: sumStraws(tank.lines) }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deleteTank.mutate(tank.id);
  }

  const actions: SheetAction[] = [
    {
      icon: 'history',
      title: t('tanks.history.title'),
      onPress: () => navigation.navigate('TankHistory', { tankId: tank.id }),
    },
    {
      icon: 'pencil-outline',
      title: t('tanks.tankForm.editTitle'),
      onPress: () => navigation.navigate('TankForm', { tankId: tank.id }),
    },
    {
      icon: 'cellphone-arrow-down',
      title: t('backup.send'),
      onPress: () => sendTank.mutate(tank),
    },
    ...exportActions,
    {
      icon: 'trash-can-outline',
      title: t('tanks.deleteTank.action'),
      isDestructive: true,
      onPress: confirmDeletion,
    },
  ];

  return (
    <>
      <MenuButton onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ActionSheet title={tank.name} actions={actions} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
