import isEqual from 'fast-deep-equal';

import {
  type InventoryLine,
  type NitrogenFill,
  nitrogenFillSchema,
  type Tank,
  type TankSettings,
} from '@/src/domain/tanks/entities';
import { getHighestCanister, type TankSummary } from '@/src/domain/tanks/inventory';
import { InventoryRefusalError } from '@/src/domain/tanks/refusal';
import type { SqlExecutor } from '@/src/services/database';

import { fillTable, lineTable, tankTable } from './tables';

export async function readTankSummaries(executor: SqlExecutor): Promise<TankSummary[]> {
  const tanks = await tankTable.read(executor, 'ORDER BY created_at, rowid');
  const lines = await lineTable.read(executor, 'WHERE removed_at IS NULL ORDER BY rowid');
  const lastFills = await executor.getRows<{ tankId: string; filledOn: string }>(
    `SELECT tank_id AS tankId, max(filled_on) AS filledOn FROM nitrogen_fills
     WHERE removed_at IS NULL GROUP BY tank_id`,
  );
  return tanks.map((tank) => ({
    ...tank,
    lastFilledOn: lastFills.find((fill) => fill.tankId === tank.id)?.filledOn ?? null,
    lines: lines.filter((line) => line.tankId === tank.id),
  }));
}

export async function getTank(executor: SqlExecutor, tankId: string): Promise<Tank> {
  const [tank] = await tankTable.read(executor, 'WHERE id = ?', [tankId]);
  if (!tank) throw new InventoryRefusalError({ reason: 'notFound' }, `unknown tankId ${tankId}`);
  return tank;
}

export function readTankLines(executor: SqlExecutor, tankId: string): Promise<InventoryLine[]> {
  return lineTable.read(executor, 'WHERE tank_id = ? AND removed_at IS NULL', [tankId]);
}

/** Leaves out `isReminderOn`, which a merge never takes from another phone. */
function getSharedSettings(settings: TankSettings): Omit<TankSettings, 'isReminderOn'> {
  const { name, location, canisterCount, refillIntervalWeeks } = settings;
  return { name, location, canisterCount, refillIntervalWeeks };
}

/** Creates the tank, or replaces its settings if `tankId` exists. */
export async function saveTank(
  transaction: SqlExecutor,
  tankId: string,
  settings: TankSettings,
  savedAt: string,
): Promise<void> {
  const canister = getHighestCanister(await readTankLines(transaction, tankId));
  if (settings.canisterCount < canister) {
    throw new InventoryRefusalError(
      { reason: 'canisterInUse', canister },
      `canisterCount ${settings.canisterCount} is below occupied canister ${canister}`,
    );
  }
  const [storedTank] = await tankTable.read(transaction, 'WHERE id = ?', [tankId]);
  const createdAt = storedTank?.createdAt ?? savedAt;
  const isUnchanged =
    storedTank && isEqual(getSharedSettings(storedTank), getSharedSettings(settings));
  const updatedAt = isUnchanged ? storedTank.updatedAt : savedAt;
  await tankTable.write(transaction, [{ ...settings, id: tankId, createdAt, updatedAt }]);
}

/** Also deletes the tank's lines, history and fills. */
export async function deleteTank(transaction: SqlExecutor, tankId: string): Promise<void> {
  // Only the history marks these breedings as undone, so they must not outlive it.
  await transaction.run(
    `DELETE FROM plan_breedings WHERE id IN (
       SELECT entry.change_id FROM inventory_history AS entry
       JOIN inventory_history AS reversal ON reversal.reversed_entry_id = entry.id
       WHERE entry.tank_id = ?
     )`,
    [tankId],
  );
  await transaction.run('DELETE FROM tanks WHERE id = ?', [tankId]);
}

/** Returns the newest fill first. */
export function readFills(executor: SqlExecutor, tankId: string): Promise<NitrogenFill[]> {
  return fillTable.read(
    executor,
    'WHERE tank_id = ? AND removed_at IS NULL ORDER BY filled_on DESC, rowid DESC',
    [tankId],
  );
}

export async function saveFill(transaction: SqlExecutor, fill: NitrogenFill): Promise<void> {
  await fillTable.write(transaction, [nitrogenFillSchema.parse(fill)]);
}
