import { randomUUID } from 'expo-crypto';

import {
  type Change,
  type HistoryEntry,
  historyEntrySchema,
  type InventoryLine,
} from '@/src/domain/tanks/entities';
import { calculateStrawCount, InventoryRefusalError } from '@/src/domain/tanks/refusal';
import type { SqlExecutor } from '@/src/services/database';

import { historyTable, lineTable } from './tables';

export type EntryDetails = Pick<HistoryEntry, 'kind' | 'delta'> &
  Partial<Pick<HistoryEntry, 'isLineCreated' | 'otherTankName' | 'otherCanister' | 'otherCane'>>;

export async function getLine(executor: SqlExecutor, lineId: string): Promise<InventoryLine> {
  const [line] = await lineTable.read(executor, 'WHERE id = ? AND removed_at IS NULL', [lineId]);
  if (!line) throw new InventoryRefusalError({ reason: 'notFound' }, `unknown lineId ${lineId}`);
  return line;
}

/** The only writer of a count: it applies `entry.delta` to `line` and appends `entry`. */
export async function applyEntry(
  transaction: SqlExecutor,
  line: InventoryLine,
  entry: HistoryEntry,
): Promise<InventoryLine> {
  const straws = calculateStrawCount(line, entry.delta);
  const updatedLine = { ...line, straws };
  await lineTable.write(transaction, [updatedLine]);
  // An entry cannot be edited, so an invalid one would make every later backup fail.
  await historyTable.write(transaction, [historyEntrySchema.parse(entry)]);
  if (line.removedAt === null) {
    await transaction.run(
      'UPDATE tanks SET canister_count = ? WHERE id = ? AND canister_count < ?',
      [line.canister, line.tankId, line.canister],
    );
  }
  return updatedLine;
}

/** Applies a new entry that describes `line` as it is now. */
export function recordEntry(
  transaction: SqlExecutor,
  change: Change,
  line: InventoryLine,
  details: EntryDetails,
): Promise<InventoryLine> {
  return applyEntry(transaction, line, {
    id: randomUUID(),
    tankId: line.tankId,
    lineId: line.id,
    bullLabel: line.bullLabel,
    canister: line.canister,
    cane: line.cane,
    isLineCreated: false,
    otherTankName: null,
    otherCanister: null,
    otherCane: null,
    reversedEntryId: null,
    ...change,
    ...details,
  });
}
