import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';

import type { CatalogBull } from '@/src/domain/catalog';
import { type CsvCell, toTextCell } from '@/src/domain/tanks/csv';
import { type HistoryEntry, historyEntrySchema } from '@/src/domain/tanks/entities';
import { groupByCanister, type TankSummary } from '@/src/domain/tanks/inventory';

const INVENTORY_COLUMNS = [
  'tank',
  'canister',
  'cane',
  'bull',
  'code',
  'regNumber',
  'sexed',
  'lotNumber',
  'straws',
] as const;

const HISTORY_COLUMNS = [
  'date',
  'tank',
  'action',
  'bull',
  'canister',
  'cane',
  'delta',
  'otherTank',
  'otherCanister',
  'otherCane',
  'note',
] as const;

export function buildInventoryRows(
  tanks: TankSummary[],
  bullsById: ReadonlyMap<string, CatalogBull> | undefined,
  t: TFunction,
): CsvCell[][] {
  const [yes, no] = [t('tanks.export.yes'), t('tanks.export.no')];
  const rows = tanks.flatMap((tank) =>
    groupByCanister(tank)
      .flatMap((canister) => canister.lines)
      .map((line) => {
        const bull = bullsById?.get(line.bullId ?? '');
        const texts = [line.cane, line.bullLabel, bull?.code ?? '', bull?.regNumber ?? ''];
        return [
          toTextCell(tank.name),
          line.canister,
          ...texts.map(toTextCell),
          line.isSexed ? yes : no,
          toTextCell(line.lotNumber),
          line.straws,
        ];
      }),
  );
  return [INVENTORY_COLUMNS.map((column) => t(`tanks.export.columns.${column}`)), ...rows];
}

export function buildHistoryRows(
  histories: { tankName: string; entries: HistoryEntry[] }[],
  t: TFunction,
): CsvCell[][] {
  // Translated once, because a history can have tens of thousands of entries.
  const labelsByKind = new Map(
    historyEntrySchema.shape.kind.options.map((kind) => {
      const action = t(`tanks.history.kinds.${kind}`);
      return [kind, { action, undo: t('tanks.history.undoOf', { action }) }];
    }),
  );
  const rows = histories.flatMap(({ tankName, entries }) =>
    entries.map((entry) => [
      // Excel reads this date format in every region.
      lightFormat(entry.occurredAt, 'yyyy-MM-dd HH:mm'),
      toTextCell(tankName),
      labelsByKind.get(entry.kind)?.[entry.reversedEntryId ? 'undo' : 'action'] ?? '',
      toTextCell(entry.bullLabel),
      entry.canister,
      toTextCell(entry.cane),
      entry.delta,
      entry.otherCanister === null ? '' : toTextCell(entry.otherTankName ?? tankName),
      entry.otherCanister ?? '',
      toTextCell(entry.otherCane ?? ''),
      toTextCell(entry.note),
    ]),
  );
  return [HISTORY_COLUMNS.map((column) => t(`tanks.export.columns.${column}`)), ...rows];
}
