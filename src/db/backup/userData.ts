import type { UserDataDiff } from '@/src/domain/backup/diff';
import {
  buildUserData,
  type Collection,
  type DataScope,
  EMPTY_USER_DATA,
  getRecordKey,
  type UserData,
  type UserRecord,
} from '@/src/domain/backup/userData';
import type { SqlExecutor } from '@/src/services/database';

import { breedingTable, sireTable } from '../breeding';
import { insertFavorite, readFavorites } from '../favorites';
import { readPlan, readPlans, upsertPlans } from '../plans';
import { chosenRepIdEntry } from '../reps';
import { readSavedSearches, writeSavedSearch } from '../savedSearches';
import { readChosenSettings, writeSettings } from '../settings';
import { fillTable, historyTable, lineTable, tankTable } from '../tanks/tables';
import { readUserProtocols, upsertUserProtocol } from '../userProtocols';

/** The table of each collection, and the column that holds a record's key. */
export const COLLECTION_TABLES: Record<Collection, { table: string; keyColumn: string }> = {
  settings: { table: 'settings', keyColumn: 'name' },
  favorites: { table: 'favorites', keyColumn: 'bull_id' },
  savedSearches: { table: 'saved_searches', keyColumn: 'id' },
  protocols: { table: 'user_protocols', keyColumn: 'id' },
  plans: { table: 'plans', keyColumn: 'id' },
  sires: { table: 'plan_sires', keyColumn: 'id' },
  breedings: { table: 'plan_breedings', keyColumn: 'id' },
  tanks: { table: 'tanks', keyColumn: 'id' },
  lines: { table: 'inventory_lines', keyColumn: 'id' },
  history: { table: 'inventory_history', keyColumn: 'id' },
  fills: { table: 'nitrogen_fills', keyColumn: 'id' },
};

/** Returns the arguments of a table's `read` for the rows whose `column` is `id`, or for all rows. */
function selectBy(column: string, id: string | undefined): [string, string[]] {
  return id === undefined ? ['ORDER BY rowid', []] : [`WHERE ${column} = ? ORDER BY rowid`, [id]];
}

async function readPlanData(
  transaction: SqlExecutor,
  planId?: string,
): Promise<Pick<UserData, 'plans' | 'sires' | 'breedings'>> {
  const plans = planId ? [await readPlan(transaction, planId)] : await readPlans(transaction);
  return {
    plans: plans.filter((plan) => plan !== null),
    sires: await sireTable.read(transaction, ...selectBy('plan_id', planId)),
    breedings: await breedingTable.read(transaction, ...selectBy('plan_id', planId)),
  };
}

async function readTankData(
  transaction: SqlExecutor,
  tankId?: string,
): Promise<Pick<UserData, 'tanks' | 'lines' | 'history' | 'fills'>> {
  return {
    tanks: await tankTable.read(transaction, ...selectBy('id', tankId)),
    lines: await lineTable.read(transaction, ...selectBy('tank_id', tankId)),
    history: await historyTable.read(transaction, ...selectBy('tank_id', tankId)),
    fills: await fillTable.read(transaction, ...selectBy('tank_id', tankId)),
  };
}

async function readSettingRecords(transaction: SqlExecutor): Promise<UserData['settings']> {
  const chosenRepId = await chosenRepIdEntry.read(transaction);
  const values = { ...(await readChosenSettings(transaction)), chosenRepId };
  return Object.entries(values)
    .filter(([, value]) => value !== null)
    .sort(([leftId], [rightId]) => (leftId < rightId ? -1 : 1))
    .map(([id, value]) => ({ id, value }) as UserData['settings'][number]);
}

export async function readUserData(transaction: SqlExecutor, scope: DataScope): Promise<UserData> {
  if (scope.kind !== 'all') {
    const readScopeData = scope.kind === 'plan' ? readPlanData : readTankData;
    return { ...EMPTY_USER_DATA, ...(await readScopeData(transaction, scope.id)) };
  }
  return {
    settings: await readSettingRecords(transaction),
    favorites: await readFavorites(transaction),
    savedSearches: await readSavedSearches(transaction),
    protocols: await readUserProtocols(transaction),
    ...(await readPlanData(transaction)),
    ...(await readTankData(transaction)),
  };
}

function buildKeyCondition(collection: Collection): string {
  const { table, keyColumn } = COLLECTION_TABLES[collection];
  return `FROM ${table} WHERE ${keyColumn} IN (SELECT value FROM json_each(?))`;
}

/** True when the table of `collection` has the key of one of `records`. */
export async function hasAnyRecord(
  executor: SqlExecutor,
  collection: Collection,
  records: UserRecord[],
): Promise<boolean> {
  const rows = await executor.getRows(`SELECT 1 ${buildKeyCondition(collection)} LIMIT 1`, [
    JSON.stringify(records.map(getRecordKey)),
  ]);
  return rows.length > 0;
}

async function deleteRecords(transaction: SqlExecutor, data: UserData): Promise<void> {
  for (const collection of Object.keys(COLLECTION_TABLES).reverse() as Collection[]) {
    if (data[collection].length === 0) continue;
    await transaction.run(`DELETE ${buildKeyCondition(collection)}`, [
      JSON.stringify(data[collection].map(getRecordKey)),
    ]);
  }
  if (data.settings.some(({ id }) => id === 'chosenRepId')) {
    await chosenRepIdEntry.write(transaction, null);
  }
}

async function writeRecords(transaction: SqlExecutor, data: UserData): Promise<void> {
  for (const { id, value } of data.settings) {
    if (id === 'chosenRepId') await chosenRepIdEntry.write(transaction, String(value));
    else await writeSettings(transaction, { [id]: value });
  }
  for (const favorite of data.favorites) await insertFavorite(transaction, favorite);
  for (const search of data.savedSearches) await writeSavedSearch(transaction, search);
  for (const protocol of data.protocols) await upsertUserProtocol(transaction, protocol);
  await upsertPlans(transaction, data.plans);
  await sireTable.write(transaction, data.sires);
  await breedingTable.write(transaction, data.breedings);
  await tankTable.write(transaction, data.tanks);
  await lineTable.write(transaction, data.lines);
  await historyTable.write(transaction, data.history);
  await fillTable.write(transaction, data.fills);
}

export async function writeDiff(transaction: SqlExecutor, diff: UserDataDiff): Promise<void> {
  const { added, removed, changedTo } = diff;
  // The writers of favorites and history keep an existing row, so a changed one is deleted first.
  await deleteRecords(transaction, {
    ...removed,
    favorites: [...removed.favorites, ...changedTo.favorites],
    history: [...removed.history, ...changedTo.history],
  });
  await writeRecords(
    transaction,
    buildUserData((name) => [...changedTo[name], ...added[name]]),
  );
}
