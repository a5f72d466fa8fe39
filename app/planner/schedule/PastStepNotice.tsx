import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/NoticeBar';
import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';
import type { Schedule } from '@/src/domain/plan';
import { findEarliestBreedingAt } from '@/src/domain/schedule';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { usePlanText } from '@/src/hooks/planText';

interface PastStepNoticeProps {
  schedule: Schedule;
  isError: boolean;
  onChangeBreedingAt: (breedingAt: string) => void;
}

/** Shown while an unedited step is in the past. Offers the earliest breeding date without one. */
export function PastStepNotice(props: PastStepNoticeProps): ReactElement | null {
  const { schedule, isError, onChangeBreedingAt } = props;
  const { t, formatter, describeStep } = usePlanText();
  const now = useCurrentTime();
  const pastStep = schedule.steps.find((step) => !step.isEdited && parseLocalTime(step.at) < now);
  if (!pastStep) return null;

  const earliestBreedingAt = findEarliestBreedingAt(schedule, now);
  const values = {
    step: describeStep(pastStep),
    date: formatter.formatMonthDay(earliestBreedingAt),
  };
  const messageKey = pastStep === schedule.steps[0] ? 'firstStepPast' : 'stepPast';
  return (
    <NoticeBar
      icon="clock-alert-outline"
      isError={isError}
      message={t(`planner.form.${messageKey}`, values)}
      action={{
        label: t('planner.form.useDate', values),
        onPress: () => onChangeBreedingAt(toLocalDateTime(earliestBreedingAt)),
      }}
    />
  );
}
