import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MeterBar } from '@/components/MeterBar';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { getRefillStatus, type RefillSchedule } from '@/src/domain/tanks/nitrogen';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';

import { describeRefill } from '../descriptions';

export function RefillCard({ schedule }: { schedule: RefillSchedule }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const status = getRefillStatus(schedule, useCurrentTime());

  if (!status) {
    return (
      <View style={styles.card}>
        <AppText variant="heading">{t('tanks.nitrogen.notLogged')}</AppText>
        <AppText color="secondary">{t('tanks.nitrogen.notLoggedMessage')}</AppText>
      </View>
    );
  }

  const color = status.state === 'overdue' ? 'error' : 'primary';
  return (
    <View style={styles.card}>
      <AppText variant="label" color="secondary">
        {t('tanks.nitrogen.nextFill')}
      </AppText>
      <AppText variant="result" color={color}>
        {formatDate(status.dueDate)}
      </AppText>
      <MeterBar fraction={status.remainingFraction} style={styles.meter} />
      <AppText variant={status.state === 'ok' ? 'detail' : 'detailStrong'} color={color}>
        {describeRefill(status, t)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.xs,
    padding: SPACE.lg,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: palette.surface,
  },
  meter: { marginVertical: SPACE.xs },
}));
