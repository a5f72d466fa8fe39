import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { PlanStep, Schedule } from '@/src/domain/plan';
import { getDayNumber } from '@/src/domain/schedule';
import { checkStepTiming, isNightStep } from '@/src/domain/scheduleChecks';
import { usePlanText } from '@/src/hooks/planText';
import { createThemedStyles } from '@/src/hooks/theme';

const DAY_COLUMN_WIDTH = 62;
const MAX_DAY_FONT_SCALE = 1.3;
const DOT_SIZE = 14;

interface StepRowProps {
  schedule: Schedule;
  step: PlanStep;
  isPast: boolean;
  onPress: () => void;
}

export function StepRow({ schedule, step, isPast, onPress }: StepRowProps): ReactElement {
  const text = usePlanText();
  const { t } = text;
  const styles = useStyles();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_DAY_FONT_SCALE);
  const check = checkStepTiming(schedule, step);
  const timing = text.describeTiming(check);
  const isLast = step === schedule.steps.at(-1);
  const isNight = isNightStep(step);
  const editLabel = t(`planner.schedule.${step.protocolStepIndex === null ? 'added' : 'edited'}`);

  return (
    <Touchable
      testID="step-row"
      accessibilityHint={t('planner.schedule.editHint')}
      style={styles.row}
      onPress={onPress}
    >
      <AppText
        variant="heading"
        maxFontSizeMultiplier={MAX_DAY_FONT_SCALE}
        style={[styles.day, { width: DAY_COLUMN_WIDTH * fontScale }]}
      >
        {t('planner.day', { day: getDayNumber(schedule, step) })}
      </AppText>
      <View style={styles.rail}>
        <View style={[styles.dot, isPast && styles.pastDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.content, !isLast && styles.spacedContent]}>
        <View style={styles.heading}>
          <AppText variant="heading" style={styles.title}>
            {text.describeStep(step)}
          </AppText>
          <Icon name="pencil-outline" size={20} color="secondary" />
        </View>
        <AppText testID="step-time">{text.describeStepTime(step)}</AppText>
        {timing !== null && (
          <AppText variant="detail" color={check?.isValid ? 'secondary' : 'error'}>
            {timing}
          </AppText>
        )}
        {[...text.listGuidance(step.actions), step.note].filter(Boolean).map((line) => (
          <AppText key={line} variant="detail" color="secondary">
            {line}
          </AppText>
        ))}
        {(step.isEdited || isNight) && (
          <View style={styles.badges}>
            {step.isEdited && <StatusBadge label={editLabel} />}
            {isNight && <StatusBadge label={t('planner.schedule.night')} />}
          </View>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row' },
  day: { fontSize: 15 },
  rail: { alignItems: 'center', marginRight: SPACE.md, paddingTop: SPACE.xs },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 2,
    borderColor: palette.primary,
  },
  pastDot: { backgroundColor: palette.primary },
  line: { flex: 1, width: 2, marginTop: SPACE.xs, backgroundColor: palette.outline },
  content: { flex: 1, minHeight: 48, gap: 2 },
  spacedContent: { paddingBottom: SPACE.lg },
  heading: { flexDirection: 'row', gap: SPACE.sm },
  title: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.xs, marginTop: 2 },
}));
