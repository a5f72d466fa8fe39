import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { useLastBackupAt } from '@/src/hooks/backupExport';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';

export function LastBackupCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDate } = useFormatter();
  const now = useCurrentTime();
  const { data: lastBackupAt, isPending } = useLastBackupAt();
  const date = lastBackupAt ? new Date(lastBackupAt) : null;
  const missingDateText = isPending ? ' ' : t('backup.noBackup');
  return (
    <View style={styles.card}>
      <View accessible style={styles.status}>
        <AppText variant="label" color="secondary">
          {t('backup.lastBackup')}
        </AppText>
        <AppText variant="result">{date ? formatDate(date) : missingDateText}</AppText>
        {date && (
          <AppText color="secondary">
            {t('backup.daysAgo', { count: Math.max(differenceInCalendarDays(now, date), 0) })}
          </AppText>
        )}
      </View>
      <AppText variant="detail" color="secondary">
        {t('backup.explanation')}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.md,
    padding: SPACE.lg,
    borderRadius: CORNER_RADIUS.hero,
    backgroundColor: palette.surface,
  },
  status: { gap: 2 },
}));
