import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { createBackupFile, lastBackupAtEntry } from '@/src/db/backup/imports';
import {
  assertFileSize,
  isOversizedError,
  parseBackupFile,
  serializeBackupFile,
} from '@/src/domain/backup/file';
import type { DataScope } from '@/src/domain/backup/userData';
import { toFileName } from '@/src/domain/fileName';
import { toLocalDate } from '@/src/domain/localTime';
import { useServices } from '@/src/services';
import { requestConfirmation } from '@/src/stores/confirmation';

import { useDatabases } from './databases';
import { showErrorNotice } from './notices';

const LAST_BACKUP_KEY = ['lastBackupAt'];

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
