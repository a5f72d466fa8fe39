import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { applyImport, lastImportEntry, previewImport } from '@/src/db/backup/imports';
import type { CountsByLineId } from '@/src/domain/backup/counts';
import {
  assertFileSize,
  type BackupFile,
  BackupFileError,
  parseBackupFile,
} from '@/src/domain/backup/file';
import type { ImportPreview, ImportSource } from '@/src/domain/backup/preview';
import type { ImportRecord } from '@/src/domain/backup/undo';
import { useServices } from '@/src/services';
import type { FileService, StoredFile } from '@/src/services/files';

import { useDatabases } from './databases';

const LAST_IMPORT_KEY = ['lastImport'];
const PREVIEW_KEY = ['importPreview'];

/** A picked file to import, or the latest import to undo or redo. */
export type ImportRequest = { pickedFile: StoredFile } | { record: ImportRecord };

export function useLastImport(): UseQueryResult<ImportRecord | null> {
  const { userDatabase } = useDatabases();
  return useQuery({ queryKey: LAST_IMPORT_KEY, queryFn: () => lastImportEntry.read(userDatabase) });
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
