import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MeterBar } from '@/components/MeterBar';
import { StatusBadge } from '@/components/StatusBadge';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { parseLocalTime } from '@/src/domain/localTime';
import type { Plan } from '@/src/domain/plan';
import { calculateOutlook } from '@/src/domain/planOutlook';
import { countPastSteps, getPlanStatus } from '@/src/domain/planProgress';
import { hasTimedAi } from '@/src/domain/protocol';
import { listTimingViolations } from '@/src/domain/scheduleChecks';
import { useHasLargeText } from '@/src/hooks/fontScale';
import { useCalendarState, useIsCalendarUnlinked } from '@/src/hooks/planCalendar';
import { usePlanText } from '@/src/hooks/planText';
import { createThemedStyles } from '@/src/hooks/theme';
import { describePlan } from '@/src/i18n/planSummary';
import type { PlanText } from '@/src/i18n/planText';

import { useAppNavigation } from '../../navigation/types';

function describeCalving(plan: Plan, { t, formatter }: PlanText): string {
  const calvingDate = parseLocalTime(calculateOutlook(plan).calving.expectedDate);
  return t('planner.list.calving', { date: formatter.formatDate(calvingDate) });
}

function describeProgress(plan: Plan, pastCount: number, { t, formatter }: PlanText): string {
  const breeding = t(`planner.list.${hasTimedAi(plan.protocol) ? 'timedAi' : 'heatDetection'}`, {
    date: formatter.formatWeekdayDate(parseLocalTime(plan.breedingAt)),
  });
  const startsAt = parseLocalTime(plan.steps[0]?.at ?? plan.breedingAt);
  const progress =
    pastCount === 0
      ? t('planner.list.starts', { date: formatter.formatMonthDay(startsAt) })
      : t('planner.list.stepsPast', { pastCount, stepCount: plan.steps.length });
  return `${breeding} · ${progress}`;
}

export function PlanRow({ plan, now }: { plan: Plan; now: Date }): ReactElement {
  const text = usePlanText();
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const navigation = useAppNavigation();
  const calendarState = useCalendarState(plan);
  const isCalendarUnlinked = useIsCalendarUnlinked(plan, now);
  const status = getPlanStatus(plan, now);
  const isCompleted = status === 'completed';
  const pastCount = countPastSteps(plan, now);
  const warnings = [
    listTimingViolations(plan).length > 0 && text.t('planner.list.timingViolation'),
    calendarState === 'outOfDate' && text.t('planner.calendar.outOfDateShort'),
    isCalendarUnlinked && text.t('backup.calendarUnlinkedShort'),
  ].filter(Boolean);

  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <View style={[styles.heading, !hasLargeText && styles.headingLine]}>
        <AppText
          testID="plan-name"
          variant="heading"
          numberOfLines={2}
          style={!hasLargeText && styles.name}
        >
          {plan.name}
        </AppText>
        <StatusBadge label={text.t(`planner.status.${status}`)} />
      </View>
      <AppText variant="detail" color="secondary">
        {describePlan(plan, text)}
      </AppText>
      <MeterBar fraction={isCompleted ? 1 : pastCount / plan.steps.length} style={styles.meter} />
      <AppText variant="caption" color="secondary">
        {isCompleted ? describeCalving(plan, text) : describeProgress(plan, pastCount, text)}
      </AppText>
      {warnings.length > 0 && (
        <AppText variant="caption" color="error">
          {warnings.join(' · ')}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { paddingVertical: SPACE.md, borderBottomWidth: 1, borderBottomColor: palette.divider },
  heading: { alignItems: 'flex-start', columnGap: SPACE.sm },
  headingLine: { flexDirection: 'row' },
  name: { flex: 1 },
  meter: { marginTop: SPACE.sm, marginBottom: SPACE.xs },
}));
