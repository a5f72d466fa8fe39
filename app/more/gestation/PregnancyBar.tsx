import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MeterBar } from '@/components/MeterBar';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { CALVING_MARGIN_DAYS, type PregnancyProgress } from '@/src/domain/gestation';
import type { Pregnancy } from '@/src/domain/gestationForm';
import { parseLocalTime } from '@/src/domain/localTime';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';

interface PregnancyBarProps {
  pregnancy: Pregnancy;
  progress: PregnancyProgress;
}

/** Runs from breeding to the end of the calving window, which is outlined. */
export function PregnancyBar({ pregnancy, progress }: PregnancyBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatMonthDay } = useFormatter();
  const totalDays = pregnancy.gestationDays + CALVING_MARGIN_DAYS;
  const windowPercent = (100 * 2 * CALVING_MARGIN_DAYS) / totalDays;
  return (
    <View style={styles.container}>
      <View style={styles.track}>
        <MeterBar fraction={Math.min(1, Math.max(0, progress.elapsedDays / totalDays))} />
        <View style={[styles.window, { width: `${windowPercent}%` }]} />
      </View>
      <View style={styles.labels}>
        <AppText variant="caption" color="secondary">
          {t('gestation.bredOn', { date: formatMonthDay(parseLocalTime(pregnancy.breedingDate)) })}
        </AppText>
        <AppText variant="caption" color="secondary">
          {progress.stage === 'notBred'
            ? t('gestation.notBred')
            : t('gestation.dayOf', { day: progress.elapsedDays, total: pregnancy.gestationDays })}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { gap: SPACE.xs, marginTop: SPACE.md },
  track: { height: 16, justifyContent: 'center' },
  window: {
    position: 'absolute',
    right: 0,
    height: '100%',
    borderWidth: 2,
    borderColor: palette.primary,
    borderRadius: CORNER_RADIUS.full,
  },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACE.sm,
  },
}));
