import {
  applyImport,
  createBackupFile,
  lastImportEntry,
  previewImport,
} from '@/src/db/backup/imports';
import { readUserData } from '@/src/db/backup/userData';
import type { Database } from '@/src/db/database';
import { undoChange } from '@/src/db/tanks/changes';
import { applyOperation, type InventoryOperation } from '@/src/db/tanks/operations';
import type { CountsByLineId } from '@/src/domain/backup/counts';
import { parseBackupFile, serializeBackupFile } from '@/src/domain/backup/file';
import type { ImportSource } from '@/src/domain/backup/preview';
import {
  buildUserData,
  type DataScope,
  getRecordKey,
  type UserData,
} from '@/src/domain/backup/userData';
import type { Change } from '@/src/domain/tanks/entities';

import { openTestDatabases } from './databases';
import { buildChange } from '../factories/tanks';
import { storeEveryKindOfData } from '../factories/userData';

export const ALL_DATA: DataScope = { kind: 'all' };

let clockMs = Date.parse('2030-01-01T00:00:00.000Z');

/** Returns a later instant on each call, so the order of calls is the order in time. */
export function advanceClock() {
  clockMs += 60_000;
  return new Date(clockMs).toISOString();
}

/** Two phones store the same records in different orders. */
export function sortUserData(data: UserData) {
  return buildUserData((name) =>
    [...data[name]].sort((left, right) => (getRecordKey(left) < getRecordKey(right) ? -1 : 1)),
  );
}

/** Drives one `user.db` through the same file text and transactions as the screens. */
export function createPhone(database: Database) {
  const previewSource = (source: ImportSource) =>
    database.runTransaction((transaction) => previewImport(transaction, source));
  const applySource = (source: ImportSource, counts: CountsByLineId) =>
    database.runTransaction((transaction) =>
      applyImport(transaction, source, counts, advanceClock()),
    );
  const getUndoSource = async () => ({ record: (await lastImportEntry.read(database))! });
  const readData = (scope = ALL_DATA) => readUserData(database, scope);

  return {
    database,
    readData,
    readLine: async (lineId: string) => (await readData()).lines.find(({ id }) => id === lineId)!,
    exportFile: async (scope = ALL_DATA) =>
      serializeBackupFile(await createBackupFile(database, scope, advanceClock())),
    previewFile: async (text: string) => previewSource({ file: await parseBackupFile(text) }),
    importFile: async (text: string, counts: CountsByLineId = {}) =>
      applySource({ file: await parseBackupFile(text) }, counts),
    previewUndo: async () => previewSource(await getUndoSource()),
    undoImport: async (counts: CountsByLineId = {}) => applySource(await getUndoSource(), counts),
    /** Resolves to the `changeId`. */
    async commitOperation(operation: InventoryOperation, overrides: Partial<Change> = {}) {
      const change = buildChange({ occurredAt: advanceClock(), ...overrides });
      await database.runTransaction((transaction) =>
        applyOperation(transaction, change, operation),
      );
      return change.changeId;
    },
    undoOperation: (changeId: string) =>
      database.runTransaction((transaction) => undoChange(transaction, changeId, advanceClock())),
  };
}

export type Phone = ReturnType<typeof createPhone>;

/** Passing the same `directory` again simulates a restart. */
export async function openPhone(directory?: string) {
  const { userDatabase } = await openTestDatabases(directory);
  await userDatabase.execute('PRAGMA synchronous = OFF');
  return createPhone(userDatabase);
}

export async function openPhoneWithData(directory?: string) {
  const phone = await openPhone(directory);
  return { phone, ...(await storeEveryKindOfData(phone.database)) };
}
