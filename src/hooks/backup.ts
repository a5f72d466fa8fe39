import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  applyImport,
  createBackupFile,
  lastBackupAtEntry,
  lastImportEntry,
  previewImport,
} from '@/src/db/backup/imports';
import type { CountsByLineId } from '@/src/domain/backup/counts';
import {
  assertFileSize,
  type BackupFile,
  BackupFileError,
  isOversizedError,
  parseBackupFile,
  serializeBackupFile,
} from '@/src/domain/backup/file';
import type { ImportPreview, ImportSource } from '@/src/domain/backup/preview';
import type { ImportRecord } from '@/src/domain/backup/undo';
import type { DataScope } from '@/src/domain/backup/userData';
import { toFileName } from '@/src/domain/fileName';
import { toLocalDate } from '@/src/domain/localTime';
import { useServices } from '@/src/services';
import type { FileService, StoredFile } from '@/src/services/files';
import { requestConfirmation } from '@/src/stores/confirmation';

import { useDatabases } from './databases';
import { showErrorNotice } from './notices';

const LAST_BACKUP_KEY = ['lastBackupAt'];
const LAST_IMPORT_KEY = ['lastImport'];
const PREVIEW_KEY = ['importPreview'];

/** A picked file to import, or the latest import to undo or redo. */
export type ImportRequest = { pickedFile: StoredFile } | { record: ImportRecord };

interface NamedItem {
  id: string;
  name: string;
}

export function useLastBackupAt(): UseQueryResult<string | null> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: LAST_BACKUP_KEY,
    queryFn: () => lastBackupAtEntry.read(userDatabase),
  });
}

export function useLastImport(): UseQueryResult<ImportRecord | null> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: LAST_IMPORT_KEY, queryFn: () => lastImportEntry.read(userDatabase) });
}

/** Returns a function that shares the data in `scope` and resolves to the file's `createdAt`. */
function useShareScope(): (scope: DataScope, title: string) => Promise<string> {
  const { userDatabase } = useDatabases();
  const { files, sharing } = useServices();
  return async (scope, title) => {
    const now = new Date();
    const file = await userDatabase.runTransaction((transaction) =>
      createBackupFile(transaction, scope, now.toISOString()),
    );
    const name = toFileName(`sirebook ${title.slice(0, 40)} ${toLocalDate(now)}`, 'json');
    const text = serializeBackupFile(file);
    const { uri, byteCount } = await files.writeText({ directory: 'temporary', name }, text);
    // A file that a restore would refuse must fail now, while the data is still on the phone.
    assertFileSize(byteCount);
    await parseBackupFile(text);
    await sharing.shareFile({ uri, mimeType: 'application/json', title });
    return file.createdAt;
  };
}

/** The caller displays an error for which `isOversizedError` is true. */
export function useSaveBackup(): UseMutationResult<void, Error, void> {
  const { t } = useTranslation();
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  const shareScope = useShareScope();
  return useMutation({
    mutationFn: async () => {
      const createdAt = await shareScope({ kind: 'all' }, t('backup.fileTitle'));
      // The share sheet does not report a cancellation, and a false date would hide a missing backup.
      const isSaved = await requestConfirmation({
        title: t('backup.saved.title'),
        message: t('backup.saved.message'),
        confirmLabel: t('backup.saved.confirm'),
        cancelLabel: t('backup.saved.cancel'),
      });
      if (isSaved) await lastBackupAtEntry.write(userDatabase, createdAt);
    },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: LAST_BACKUP_KEY }),
    meta: { isErrorHandled: isOversizedError },
  });
}

function useSendItem(kind: 'plan' | 'tank'): UseMutationResult<unknown, Error, NamedItem> {
  const { t } = useTranslation();
  const shareScope = useShareScope();
  return useMutation({
    mutationFn: ({ id, name }) => shareScope({ kind, id }, name),
    onError: (error) => isOversizedError(error) && showErrorNotice(t('backup.tooLargeToSend')),
    meta: { isErrorHandled: isOversizedError },
  });
}

export function useSendPlan(): UseMutationResult<unknown, Error, NamedItem> {
  return useSendItem('plan');
}

export function useSendTank(): UseMutationResult<unknown, Error, NamedItem> {
  return useSendItem('tank');
}

/** Resolves to null when the user cancels. */
export function usePickFile(): UseMutationResult<StoredFile | null, Error, void> {
  const { files } = useServices();
  return useMutation({ mutationFn: () => files.pickFile() });
}

async function readBackupFile(files: FileService, pickedFile: StoredFile): Promise<BackupFile> {
  assertFileSize(pickedFile.byteCount);
  const text = await files.readText(pickedFile.uri).catch((error: unknown) => {
    throw new BackupFileError('unreadable', String(error));
  });
  return parseBackupFile(text);
}

/** Fails with a `BackupFileError` when the file is at fault. */
export function useImportPreview(request: ImportRequest): UseQueryResult<ImportPreview> {
  const { userDatabase } = useDatabases();
  const { files } = useServices();
  return useQuery({
    queryKey: [...PREVIEW_KEY, request],
    queryFn: async () => {
      const source =
        'record' in request ? request : { file: await readBackupFile(files, request.pickedFile) };
      return userDatabase.runTransaction((transaction) => previewImport(transaction, source));
    },
    // A preview can hold many megabytes: it is read once and dropped with its screen.
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
    refetchOnWindowFocus: false,
  });
}

/** Resolves to the record that undoes the change. */
export function useApplyImport(): UseMutationResult<
  ImportRecord | null,
  Error,
  { source: ImportSource; counts: CountsByLineId }
> {
  const { userDatabase } = useDatabases();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: ({ source, counts }) =>
      userDatabase.runTransaction(async (transaction) => {
        await applyImport(transaction, source, counts, new Date().toISOString());
        return lastImportEntry.read(transaction);
      }),
    // Reminders and calendar clean-up follow the queries. Not awaited: some queries call the server.
    onSuccess: () => void queryClient.invalidateQueries(),
  });
}
