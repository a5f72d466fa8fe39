import type { HistoryEntry } from '@/src/domain/tanks/entities';
import type { ListedHistoryEntry } from '@/src/domain/tanks/history';
import type { SqlExecutor } from '@/src/services/database';

import { historyTable } from './tables';

const NEWEST_FIRST = 'ORDER BY occurred_at DESC, sequence DESC';
const IS_IN_EFFECT = `reversed_entry_id IS NULL AND NOT EXISTS (
  SELECT 1 FROM inventory_history AS reversal WHERE reversal.reversed_entry_id = inventory_history.id
)`;

/** Returns the entries of a change, in all tanks, in the order they were written. */
export function readChange(executor: SqlExecutor, changeId: string): Promise<HistoryEntry[]> {
  return historyTable.read(executor, 'WHERE change_id = ? ORDER BY sequence', [changeId]);
}

/** Returns the newest entry first. */
export async function readHistoryPage(
  executor: SqlExecutor,
  tankId: string,
  page: { offset: number; limit: number },
): Promise<ListedHistoryEntry[]> {
  const entries = await historyTable.read(
    executor,
    `WHERE tank_id = ? ${NEWEST_FIRST} LIMIT ? OFFSET ?`,
    [tankId, page.limit, page.offset],
  );
  const reversals = await historyTable.read(
    executor,
    'WHERE reversed_entry_id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(entries.map((entry) => entry.id))],
  );
  const undoneIds = new Set(reversals.map((reversal) => reversal.reversedEntryId));
  return entries.map((entry) => ({ ...entry, isUndone: undoneIds.has(entry.id) }));
}

/** Returns the oldest entry first. */
export function readFullHistory(executor: SqlExecutor, tankId: string): Promise<HistoryEntry[]> {
  return historyTable.read(executor, 'WHERE tank_id = ? ORDER BY occurred_at, sequence', [tankId]);
}

/** Returns the tank's newest entry that is neither an undo nor undone. */
export async function readLatestUndoableEntry(
  executor: SqlExecutor,
  tankId: string,
): Promise<HistoryEntry | null> {
  const [entry] = await historyTable.read(
    executor,
    `WHERE tank_id = ? AND ${IS_IN_EFFECT} ${NEWEST_FIRST} LIMIT 1`,
    [tankId],
  );
  return entry ?? null;
}

/** True when the line of `entry` has a later recount that is neither an undo nor undone. */
export async function hasLaterRecount(
  executor: SqlExecutor,
  entry: HistoryEntry,
): Promise<boolean> {
  const recounts = await historyTable.read(
    executor,
    `WHERE line_id = ? AND kind = 'recount' AND occurred_at > ? AND ${IS_IN_EFFECT} LIMIT 1`,
    [entry.lineId, entry.occurredAt],
  );
  return recounts.length > 0;
}
