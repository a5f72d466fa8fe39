import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ActionSheet';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import { useExportTanks } from '@/src/hooks/tankExport';

export function useExportActions(tanks: TankSummary[]): SheetAction[] {
  const { t } = useTranslation();
  const exportTanks = useExportTanks();
  return (['inventory', 'history'] as const).map((content) => ({
    icon: content === 'inventory' ? 'table-arrow-right' : 'file-export-outline',
    title: t(`tanks.export.${content}`),
    subtitle: t('tanks.export.format'),
    onPress: () => exportTanks.mutate({ content, tanks }),
  }));
}
