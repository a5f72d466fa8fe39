import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { parseLocalTime } from '@/src/domain/localTime';
import type { UpcomingStep } from '@/src/domain/planProgress';
import { usePlanText } from '@/src/hooks/planText';
import { createThemedStyles } from '@/src/hooks/theme';

import { useAppNavigation } from '../../navigation/types';

/** Longer descriptions use a smaller type size. */
const MAX_LARGE_TEXT_LENGTH = 20;

export function NextStepCard({ plan, step, now }: UpcomingStep & { now: Date }): ReactElement {
  const text = usePlanText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const days = differenceInCalendarDays(parseLocalTime(step.at), now);
  const headingKey = (['nextToday', 'nextTomorrow'] as const)[days] ?? 'nextInDays';
  const description = text.describeStep(step);
  return (
    <Touchable
      style={styles.card}
      onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
    >
      <AppText variant="label" color="onPrimary" style={styles.secondary}>
        {text.t(`planner.list.${headingKey}`, { days })}
      </AppText>
      <AppText
        variant={description.length > MAX_LARGE_TEXT_LENGTH ? 'title' : 'result'}
        color="onPrimary"
      >
        {description}
      </AppText>
      <AppText color="onPrimary">{text.describeStepTime(step)}</AppText>
      <AppText variant="detail" color="onPrimary" style={styles.secondary}>
        {`${plan.name} · ${text.describeHerd(plan)}`}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  card: {
    gap: SPACE.xs,
    marginTop: SPACE.lg,
    padding: SPACE.lg + SPACE.xs,
    borderRadius: CORNER_RADIUS.hero,
    backgroundColor: palette.primary,
  },
  secondary: { opacity: 0.78 },
}));
