import {
  breedingSchema,
  type ListedBreeding,
  type PlanSire,
  planSireSchema,
  type StrawUse,
} from '@/src/domain/breeding';
import type { Change } from '@/src/domain/tanks/entities';
import type { SqlExecutor } from '@/src/services/database';

import { defineTable } from './defineTable';
import { consumeStraws, undoChange } from './tanks/changes';

export const sireTable = defineTable('plan_sires', planSireSchema, 'update');
export const breedingTable = defineTable('plan_breedings', breedingSchema, 'update');

/** Sires are part of their plan, so an import must see a change to them as newer. */
async function setPlanUpdatedAt(
  transaction: SqlExecutor,
  planId: string,
  updatedAt: string,
): Promise<void> {
  await transaction.run('UPDATE plans SET updated_at = ? WHERE id = ?', [updatedAt, planId]);
}

export function readSires(executor: SqlExecutor, planId: string): Promise<PlanSire[]> {
  return sireTable.read(executor, 'WHERE plan_id = ? ORDER BY rowid', [planId]);
}

export async function saveSire(
  transaction: SqlExecutor,
  sire: PlanSire,
  savedAt: string,
): Promise<void> {
  await sireTable.write(transaction, [sire]);
  await setPlanUpdatedAt(transaction, sire.planId, savedAt);
}

export async function deleteSire(
  transaction: SqlExecutor,
  sire: PlanSire,
  deletedAt: string,
): Promise<void> {
  await transaction.run('DELETE FROM plan_sires WHERE id = ?', [sire.id]);
  await setPlanUpdatedAt(transaction, sire.planId, deletedAt);
}

/**
 * Returns the plan's breedings that are not undone, oldest first. One that was recorded on another
 * phone is known from the plan's file, from a tank's file, or from both.
 */
export async function readBreedings(
  executor: SqlExecutor,
  planId: string,
): Promise<ListedBreeding[]> {
  const rows = await executor.getRows<
    Omit<ListedBreeding, 'isInHistory'> & { isInHistory: number }
  >(
    `SELECT id, plan_id AS planId, max(straw_count) AS strawCount, occurred_at AS occurredAt,
       max(is_in_history) AS isInHistory
     FROM (
       SELECT id, plan_id, straw_count, occurred_at, 0 AS is_in_history
       FROM plan_breedings WHERE plan_id = ?
       UNION ALL
       SELECT change_id, plan_id, -sum(delta), occurred_at, 1 FROM inventory_history
       WHERE plan_id = ? AND reversed_entry_id IS NULL GROUP BY change_id
     ) AS breeding
     WHERE NOT EXISTS (
       SELECT 1 FROM inventory_history AS entry
       JOIN inventory_history AS reversal ON reversal.reversed_entry_id = entry.id
       WHERE entry.change_id = breeding.id
     )
     GROUP BY id ORDER BY occurred_at, id`,
    [planId, planId],
  );
  return rows.map((row) => ({ ...row, isInHistory: row.isInHistory === 1 }));
}

/** Subtracts every use as one change. Does nothing if `change.changeId` is already recorded. */
export async function recordBreeding(
  transaction: SqlExecutor,
  change: Change & { planId: string },
  uses: StrawUse[],
): Promise<void> {
  const { changeId, planId, occurredAt } = change;
  if ((await breedingTable.read(transaction, 'WHERE id = ?', [changeId])).length > 0) return;
  for (const use of uses) await consumeStraws(transaction, change, use);
  const strawCount = uses.reduce((total, use) => total + use.count, 0);
  await breedingTable.write(transaction, [{ id: changeId, planId, strawCount, occurredAt }]);
}

/** Returns the straws to the lines that this phone has, and removes the breeding from its plan. */
export async function undoBreeding(
  transaction: SqlExecutor,
  breedingId: string,
  undoneAt: string,
): Promise<void> {
  await undoChange(transaction, breedingId, undoneAt);
  await transaction.run('DELETE FROM plan_breedings WHERE id = ?', [breedingId]);
}
