import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { ListItem } from '@/components/ListItem';
import { Section } from '@/components/Section';
import { useLastBackupAt } from '@/src/hooks/backupExport';
import { useFormatter } from '@/src/hooks/formatter';

import { useAppNavigation } from '../../navigation/types';

export function BackupSettings(): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const navigation = useAppNavigation();
  const { data: lastBackupAt } = useLastBackupAt();
  const date = lastBackupAt ? formatDate(new Date(lastBackupAt)) : t('backup.noBackup');
  return (
    <Section title={t('backup.yourData')}>
      <BorderedGroup>
        <ListItem
          title={t('backup.settingsItem')}
          subtitle={`${t('backup.lastBackup')}: ${date}`}
          onPress={() => navigation.navigate('Backup')}
        />
      </BorderedGroup>
    </Section>
  );
}
