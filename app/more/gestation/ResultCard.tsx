import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { calculateCalvingWindow, getPregnancyProgress } from '@/src/domain/gestation';
import type { GestationForm, Pregnancy } from '@/src/domain/gestationForm';
import { parseLocalTime } from '@/src/domain/localTime';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { PregnancyBar } from './PregnancyBar';

interface ResultCardProps {
  direction: GestationForm['direction'];
  pregnancy: Pregnancy | null;
  today: string;
}

interface ResultProps {
  pregnancy: Pregnancy;
  today: string;
}

export function ResultCard({ direction, pregnancy, today }: ResultCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFromBreeding = direction === 'fromBreeding';
  return (
    <View style={[styles.card, !pregnancy && styles.emptyCard]} aria-live="polite">
      <AppText variant="label" color="secondary">
        {t(isFromBreeding ? 'gestation.expectedCalving' : 'gestation.breedOn')}
      </AppText>
      {!pregnancy && <AppText color="secondary">{t('gestation.noResult')}</AppText>}
      {pregnancy && isFromBreeding && <CalvingResult pregnancy={pregnancy} today={today} />}
      {pregnancy && !isFromBreeding && <BreedingResult pregnancy={pregnancy} today={today} />}
    </View>
  );
}

function CalvingResult({ pregnancy, today }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { breedingDate, gestationDays } = pregnancy;
  const { expectedDate } = calculateCalvingWindow(breedingDate, gestationDays);
  const progress = getPregnancyProgress(breedingDate, gestationDays, today);
  const { stage, remainingDays } = progress;
  return (
    <>
      <ResultDate
        date={expectedDate}
        note={remainingDays > 0 ? t('gestation.remaining', { count: remainingDays }) : undefined}
      />
      {stage === 'dueToday' && (
        <AppText variant="detailStrong" color="onPrimary" style={[styles.badge, styles.dueBadge]}>
          {t('gestation.dueToday')}
        </AppText>
      )}
      {stage === 'overdue' && (
        <AppText variant="detailStrong" style={styles.badge}>
          {t('gestation.overdue', { count: -remainingDays })}
        </AppText>
      )}
      <PregnancyBar pregnancy={pregnancy} progress={progress} />
    </>
  );
}

function BreedingResult({ pregnancy, today }: ResultProps): ReactElement {
  const { t } = useTranslation();
  const { breedingDate, gestationDays } = pregnancy;
  const { elapsedDays } = getPregnancyProgress(breedingDate, gestationDays, today);
  const note =
    elapsedDays < 0
      ? t('gestation.remaining', { count: -elapsedDays })
      : t(elapsedDays === 0 ? 'gestation.today' : 'gestation.datePassed');
  return <ResultDate date={breedingDate} note={note} />;
}

function ResultDate({ date, note }: { date: string; note?: string }): ReactElement {
  const { formatDate, formatWeekday } = useFormatter();
  return (
    <>
      <AppText variant="result">{formatDate(parseLocalTime(date))}</AppText>
      <AppText variant="detail" color="secondary">
        {joinDetails([formatWeekday(parseLocalTime(date)), note])}
      </AppText>
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: 2,
    padding: SPACE.lg,
    borderRadius: CORNER_RADIUS.hero,
    backgroundColor: palette.surface,
  },
  // The height of a result with its tiles, so the fields do not move while a number is typed.
  emptyCard: { minHeight: 267 },
  badge: {
    alignSelf: 'flex-start',
    marginTop: SPACE.xs,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderColor: palette.primary,
    borderRadius: CORNER_RADIUS.card,
    overflow: 'hidden',
  },
  dueBadge: { backgroundColor: palette.primary },
}));
