import { randomUUID } from 'expo-crypto';

import type { CountsByLineId } from '@/src/domain/backup/counts';
import { diffUserData, isEmptyDiff } from '@/src/domain/backup/diff';
import { type BackupFile, BackupFileError } from '@/src/domain/backup/file';
import { proposeImport } from '@/src/domain/backup/merge';
import {
  buildPreview,
  getSourceName,
  getSourceScope,
  type ImportPreview,
  type ImportSource,
} from '@/src/domain/backup/preview';
import { type Proposal, resolveProposal } from '@/src/domain/backup/proposal';
import {
  createUndoPatch,
  type ImportRecord,
  proposeUndo,
  type UndoPatch,
} from '@/src/domain/backup/undo';
import { COLLECTIONS, type DataScope, type UserData } from '@/src/domain/backup/userData';
import { breedingSchema } from '@/src/domain/breeding';
import type { SqlExecutor } from '@/src/services/database';

import { hasAnyRecord, readUserData, writeDiff } from './userData';
import { readBreedings } from '../breeding';
import { defineKeyValue } from '../keyValues';

// Every function here must run in a transaction.

export const lastBackupAtEntry = defineKeyValue<string>('lastBackupAt');
export const lastImportEntry = defineKeyValue<ImportRecord>('lastImport');
const undoPatchEntry = defineKeyValue<UndoPatch>('lastImportUndoPatch');

export async function createBackupFile(
  transaction: SqlExecutor,
  scope: DataScope,
  createdAt: string,
): Promise<BackupFile> {
  const data = await readUserData(transaction, scope);
  if (scope.kind !== 'plan') return { scope, createdAt, data };
  // A plan's file has no history, so it lists the breedings as the history has left them.
  const breedings = breedingSchema.array().parse(await readBreedings(transaction, scope.id));
  return { scope, createdAt, data: { ...data, breedings } };
}

async function isLatestRecord(transaction: SqlExecutor, record: ImportRecord): Promise<boolean> {
  const storedRecord = await lastImportEntry.read(transaction);
  return storedRecord?.appliedAt === record.appliedAt && storedRecord.isUndone === record.isUndone;
}

async function createProposal(
  transaction: SqlExecutor,
  source: ImportSource,
  local: UserData,
): Promise<Proposal> {
  if ('file' in source) return proposeImport(local, source.file);
  const patch = await undoPatchEntry.read(transaction);
  const { appliedAt } = source.record;
  if (!patch || !(await isLatestRecord(transaction, source.record))) {
    throw new Error(`the import with appliedAt ${appliedAt} is not the latest`);
  }
  return proposeUndo(local, patch, appliedAt);
}

/** Refuses a plan or tank whose new records would overwrite those of another plan or tank. */
async function assertUnusedKeys(transaction: SqlExecutor, added: UserData): Promise<void> {
  for (const name of COLLECTIONS) {
    if (added[name].length > 0 && (await hasAnyRecord(transaction, name, added[name]))) {
      throw new BackupFileError('damaged', `an id in ${name} is in use outside the file's scope`);
    }
  }
}

/** Writes nothing. */
export async function previewImport(
  transaction: SqlExecutor,
  source: ImportSource,
): Promise<ImportPreview> {
  const local = await readUserData(transaction, getSourceScope(source));
  const preview = buildPreview(source, local, await createProposal(transaction, source, local));
  if (preview.scope.kind !== 'all') await assertUnusedKeys(transaction, preview.diff.added);
  return preview;
}

/**
 * Applies a previewed source to the data as it is now, and stores what reverses it. An undo stores
 * its own reverse, so it can be redone. A source that changes nothing keeps the earlier undo.
 */
export async function applyImport(
  transaction: SqlExecutor,
  source: ImportSource,
  counts: CountsByLineId,
  appliedAt: string,
): Promise<void> {
  // A double tap submits the same undo again.
  if ('record' in source && !(await isLatestRecord(transaction, source.record))) return;
  const scope = getSourceScope(source);
  const local = await readUserData(transaction, scope);
  const proposal = await createProposal(transaction, source, local);
  const target = resolveProposal(proposal, counts, { createId: randomUUID, now: appliedAt });
  const diff = diffUserData(local, target);
  if (isEmptyDiff(diff)) return;
  await writeDiff(transaction, diff);
  await undoPatchEntry.write(transaction, createUndoPatch(diff));
  const isUndone = 'record' in source && !source.record.isUndone;
  await lastImportEntry.write(transaction, {
    scope,
    name: getSourceName(source),
    appliedAt,
    isUndone,
  });
}
