import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { isEmptyDiff } from '@/src/domain/backup/diff';
import { BackupFileError } from '@/src/domain/backup/file';
import { useImportPreview } from '@/src/hooks/backupImport';

import { ImportReview } from './ImportReview';
import { useOpenImport } from './useOpenImport';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';

/** Previews a restore, an import or an undo. Nothing is written until the user confirms. */
export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const request = route.params;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const openImport = useOpenImport();
  const query = useImportPreview(request);
  const { data: preview, error } = query;

  if (preview && (!isEmptyDiff(preview.diff) || preview.recountRequests.length > 0)) {
    return <ImportReview preview={preview} />;
  }
  return (
    <ScreenFrame
      title={t('backup.previewTitle')}
      subtitle={'pickedFile' in request ? request.pickedFile.name : undefined}
    >
      {error instanceof BackupFileError ? (
        <EmptyState
          icon="file-alert-outline"
          title={t(`backup.problems.${error.problem}.title`)}
          message={`${t(`backup.problems.${error.problem}.message`)} ${t('backup.unchanged')}`}
        >
          <PillButton label={t('backup.chooseAnother')} onPress={openImport} />
        </EmptyState>
      ) : preview ? (
        <EmptyState
          icon="check"
          title={t('backup.noChanges.title')}
          message={t(`backup.noChanges.${'record' in request ? 'undo' : 'file'}`)}
        >
          <PillButton label={t('common.done')} onPress={navigation.goBack} />
        </EmptyState>
      ) : (
        <QueryPlaceholder query={query} />
      )}
    </ScreenFrame>
  );
}
