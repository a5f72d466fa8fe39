import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { readFullHistory } from '@/src/db/tanks/history';
import { toLocalDate } from '@/src/domain/localTime';
import { type CsvCell, formatCsv } from '@/src/domain/tanks/csv';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import { buildHistoryRows, buildInventoryRows } from '@/src/i18n/tankExport';

import { useCatalog } from './catalog';
import { useDatabases } from './databases';
import { showNotice } from './notices';
import { useShareTextFile } from './sharing';

export interface TankExport {
  content: 'inventory' | 'history';
  tanks: TankSummary[];
}

/** Opens the share sheet with a CSV file. */
export function useExportTanks(): UseMutationResult<void, Error, TankExport> {
  const { t } = useTranslation();
  const { userDatabase } = useDatabases();
  const { data: catalog } = useCatalog();
  const shareTextFile = useShareTextFile();

  async function buildRows({ content, tanks }: TankExport): Promise<CsvCell[][]> {
    if (content === 'inventory') return buildInventoryRows(tanks, catalog?.bullsById, t);
    const histories = tanks.map(async ({ id, name }) => ({
      tankName: name,
      entries: await readFullHistory(userDatabase, id),
    }));
    return buildHistoryRows(await Promise.all(histories), t);
  }

  return useMutation({
    onMutate: () => showNotice(t('tanks.export.preparing')),
    mutationFn: async (tankExport) => {
      shareTextFile.mutate({
        title: `${t(`tanks.export.fileNames.${tankExport.content}`)} ${toLocalDate(new Date())}`,
        extension: 'csv',
        mimeType: 'text/csv',
        // The phone's region predicts the spreadsheet's delimiter better than the app's language.
        text: formatCsv(await buildRows(tankExport), getLocales()[0].decimalSeparator),
      });
    },
  });
}
