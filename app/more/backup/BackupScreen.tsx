import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BorderedGroup } from '@/components/BorderedGroup';
import { ListItem } from '@/components/ListItem';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import { isOversizedError } from '@/src/domain/backup/file';
import type { ImportRecord } from '@/src/domain/backup/undo';
import { useSaveBackup } from '@/src/hooks/backupExport';
import { useLastImport } from '@/src/hooks/backupImport';
import { useFormatter } from '@/src/hooks/formatter';
import { joinDetails } from '@/src/i18n/joinDetails';

import { LastBackupCard } from './LastBackupCard';
import { useOpenImport } from './useOpenImport';
import { useAppNavigation } from '../../navigation/types';

export function BackupScreen(): ReactElement {
  const { t } = useTranslation();
  const saveBackup = useSaveBackup();
  const openImport = useOpenImport();
  const { data: lastImport } = useLastImport();
  return (
    <ScreenFrame
      title={t('backup.title')}
      subtitle={t('backup.subtitle')}
      footer={
        <PillButton
          icon="export-variant"
          label={t('backup.save')}
          isBusy={saveBackup.isPending}
          onPress={() => saveBackup.mutate()}
        />
      }
    >
      {isOversizedError(saveBackup.error) && (
        <NoticeBar isError icon="alert-circle-outline" message={t('backup.tooLargeToSave')} />
      )}
      <LastBackupCard />
      <Section title={t('backup.fromFile')}>
        <BorderedGroup>
          <ListItem
            icon="backup-restore"
            title={t('backup.restore')}
            subtitle={t('backup.restoreHint')}
            onPress={openImport}
          />
          <ListItem
            icon="tray-arrow-down"
            title={t('backup.importItem')}
            subtitle={t('backup.importHint')}
            onPress={openImport}
          />
          {lastImport && <UndoItem record={lastImport} />}
        </BorderedGroup>
        <AppText variant="detail" color="secondary">
          {t('backup.sendHint')}
        </AppText>
      </Section>
    </ScreenFrame>
  );
}

function UndoItem({ record }: { record: ImportRecord }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const navigation = useAppNavigation();
  const action = record.isUndone ? 'redo' : 'undo';
  const time = formatDateTime(new Date(record.appliedAt));
  return (
    <ListItem
      icon={action}
      title={t(`backup.actions.${action}.${record.scope.kind}`)}
      subtitle={joinDetails([record.name, time])}
      onPress={() => navigation.navigate('Import', { record })}
    />
  );
}
