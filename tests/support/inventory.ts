import type { Database } from '@/src/db/database';
import { undoChange } from '@/src/db/tanks/changes';
import { applyOperation, type InventoryOperation } from '@/src/db/tanks/operations';
import { fillTable, historyTable, lineTable, tankTable } from '@/src/db/tanks/tables';
import { readTankLines } from '@/src/db/tanks/tanks';
import type { SqlExecutor } from '@/src/services/database';

import { openTestDatabases } from './databases';
import { buildChange, storeTank } from '../factories/tanks';

/** Applies the operation in its own transaction and returns its `changeId`. */
export async function commitOperation(
  database: Database,
  operation: InventoryOperation,
  change = buildChange(),
) {
  await database.runTransaction((transaction) => applyOperation(transaction, change, operation));
  return change.changeId;
}

export function commitUndo(database: Database, changeId: string) {
  const { occurredAt } = buildChange();
  return database.runTransaction((transaction) => undoChange(transaction, changeId, occurredAt));
}

/** Reads every row of the tank tables, tombstones included, in order of insertion. */
export async function readTankTables(executor: SqlExecutor) {
  return {
    tanks: await tankTable.read(executor, 'ORDER BY rowid'),
    lines: await lineTable.read(executor, 'ORDER BY rowid'),
    history: await historyTable.read(executor, 'ORDER BY rowid'),
    fills: await fillTable.read(executor, 'ORDER BY rowid'),
  };
}

/** One tank with 10 straws in canister 1, cane A. */
export async function setUpTank() {
  const { userDatabase: database } = await openTestDatabases();
  const { tankId, lineIds } = await storeTank(database, {}, [{}]);
  const readLines = (id = tankId) => readTankLines(database, id);
  const readCounts = async (id = tankId) => (await readLines(id)).map((line) => line.straws);
  return { database, tankId, lineId: lineIds[0]!, readLines, readCounts };
}
