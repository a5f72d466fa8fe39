import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/NoticeBar';
import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';
import type { Schedule } from '@/src/domain/plan';
import { hasTimedAi } from '@/src/domain/protocol';
import { findEarliestBreedingAt } from '@/src/domain/schedule';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { usePlanText } from '@/src/hooks/planText';

import type { ScheduleDraft } from './useScheduleDraft';
import { DateTimeFields } from '../schedule/DateTimeFields';

interface BreedingFieldsProps {
  schedule: Schedule;
  savedSchedule: Schedule | null;
  hasDate: boolean;
  isSubmitted: boolean;
  onChange: ScheduleDraft['changeBreedingAt'];
}

export function BreedingFields(props: BreedingFieldsProps): ReactElement {
  const { schedule, hasDate, isSubmitted, onChange } = props;
  const { t } = usePlanText();
  const breedingKind = hasTimedAi(schedule.protocol) ? 'timedAi' : 'heatDetection';
  return (
    <>
      <DateTimeFields
        dateLabel={t(`planner.form.${breedingKind}.date`)}
        timeLabel={t(`planner.form.${breedingKind}.time`)}
        value={schedule.breedingAt}
        isDateEmpty={!hasDate}
        hint={t('planner.form.dateHint')}
        error={isSubmitted && !hasDate ? t('planner.form.dateError') : undefined}
        onChange={onChange}
      />
      {hasDate && <PastStepNotice {...props} />}
    </>
  );
}

function PastStepNotice(props: BreedingFieldsProps): ReactElement | null {
  const { schedule, savedSchedule, onChange } = props;
  const { t, formatter, describeStep } = usePlanText();
  const now = useCurrentTime();
  const pastStep = schedule.steps.find((step) => !step.isEdited && parseLocalTime(step.at) < now);
  if (!pastStep) return null;

  const earliestBreedingAt = findEarliestBreedingAt(schedule, now);
  const values = {
    step: describeStep(pastStep),
    date: formatter.formatWeekdayDate(earliestBreedingAt),
  };
  const messageKey = pastStep === schedule.steps[0] ? 'firstStepPast' : 'stepPast';
  return (
    <NoticeBar
      icon="clock-alert-outline"
      // Past steps are expected in a saved plan that is under way.
      isError={schedule.breedingAt !== savedSchedule?.breedingAt}
      message={t(`planner.form.${messageKey}`, values)}
      action={{
        label: t('planner.form.useDate', values),
        onPress: () => onChange(toLocalDateTime(earliestBreedingAt), 'date'),
      }}
    />
  );
}
