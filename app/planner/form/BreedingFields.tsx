import type { ReactElement } from 'react';

import type { Schedule } from '@/src/domain/plan';
import { hasTimedAi } from '@/src/domain/protocol';
import { usePlanText } from '@/src/hooks/planText';

import type { ScheduleDraft } from './useScheduleDraft';
import { DateTimeFields } from '../schedule/DateTimeFields';
import { PastStepNotice } from '../schedule/PastStepNotice';

interface BreedingFieldsProps {
  schedule: Schedule;
  savedSchedule: Schedule | null;
  hasDate: boolean;
  isSubmitted: boolean;
  onChange: ScheduleDraft['changeBreedingAt'];
}

export function BreedingFields(props: BreedingFieldsProps): ReactElement {
  const { schedule, savedSchedule, hasDate, isSubmitted, onChange } = props;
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
      {hasDate && (
        <PastStepNotice
          schedule={schedule}
          // Past steps are expected in a saved plan that is under way.
          isError={schedule.breedingAt !== savedSchedule?.breedingAt}
          onChangeBreedingAt={(breedingAt) => onChange(breedingAt, 'date')}
        />
      )}
    </>
  );
}
