import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import type { IconName } from '@/components/Icon';
import { type InventoryLine, MAX_STRAW_COUNT } from '@/src/domain/tanks/entities';
import { useBull } from '@/src/hooks/catalog';
import { joinDetails } from '@/src/i18n/joinDetails';

import { useAppNavigation } from '../../navigation/types';
import { describeBatch, describeLocation } from '../descriptions';

export type LineSheetName = 'use' | 'restock' | 'move' | 'recount' | 'remove';

interface LineMenuProps {
  line: InventoryLine;
  onOpenSheet: (sheet: LineSheetName) => void;
  onClose: () => void;
}

export function LineMenu({ line, onOpenSheet, onClose }: LineMenuProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const bull = useBull(line.bullId);
  const createSheetAction = (sheet: LineSheetName, icon: IconName): SheetAction => ({
    icon,
    title: t(`tanks.${sheet}.title`),
    isDestructive: sheet === 'remove',
    onPress: () => onOpenSheet(sheet),
  });

  const actions: (SheetAction | false)[] = [
    line.straws > 0 && createSheetAction('use', 'minus-circle-outline'),
    line.straws < MAX_STRAW_COUNT && createSheetAction('restock', 'plus-circle-outline'),
    line.straws > 0 && createSheetAction('move', 'swap-horizontal'),
    createSheetAction('recount', 'counter'),
    {
      icon: 'pencil-outline',
      title: t('tanks.lineForm.editTitle'),
      onPress: () => navigation.navigate('LineForm', { lineId: line.id }),
    },
    bull !== undefined && {
      icon: 'cow',
      title: t('tanks.line.viewBull'),
      onPress: () => navigation.navigate('BullDetail', { bullId: bull.id }),
    },
    createSheetAction('remove', 'trash-can-outline'),
  ];

  return (
    <ActionSheet
      title={line.bullLabel}
      subtitle={joinDetails([
        t('tanks.strawCount', { count: line.straws }),
        describeLocation(line, t),
        describeBatch(line, t),
      ])}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
