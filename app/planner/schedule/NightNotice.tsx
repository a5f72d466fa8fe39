import { set } from 'date-fns/set';
import type { ReactElement } from 'react';

import { NoticeBar } from '@/components/NoticeBar';
import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';
import type { Schedule } from '@/src/domain/plan';
import { applyDefaultTime } from '@/src/domain/schedule';
import { isNightStep, NIGHT_END_HOUR, NIGHT_START_HOUR } from '@/src/domain/scheduleChecks';
import { resetStepTime } from '@/src/domain/scheduleEdits';
import { usePlanText } from '@/src/hooks/planText';

import type { ScheduleEditorProps } from './StepEditor';
import { useBreedingMove } from './useBreedingMove';

/** Shown while an upcoming step is at night and the protocol has another time for it. */
export function NightNotice(props: ScheduleEditorProps & { now: Date }): ReactElement | null {
  const { schedule, savedSchedule, onChange, now } = props;
  const { t, formatter } = usePlanText();
  const { moveBreeding, pastStepsSheet } = useBreedingMove(savedSchedule);

  const breedingAt = parseLocalTime(schedule.breedingAt);
  const defaultBreedingAt = toLocalDateTime(applyDefaultTime(schedule.protocol, breedingAt));
  const nightSteps = schedule.steps.filter(
    (step) => step.protocolStepIndex !== null && isNightStep(step) && parseLocalTime(step.at) > now,
  );
  const resetNightSteps = (source: Schedule): Schedule => nightSteps.reduce(resetStepTime, source);
  const resetSteps = resetNightSteps(schedule).steps.filter(({ id }) =>
    nightSteps.some((step) => step.id === id),
  );
  const isCausedByEdit = resetSteps.some((step) => !isNightStep(step));
  const isCausedByBreedingTime =
    resetSteps.some(isNightStep) && schedule.breedingAt !== defaultBreedingAt;
  if (!isCausedByEdit && !isCausedByBreedingTime) return null;

  async function restoreProtocolTime(): Promise<void> {
    const movedSchedule = isCausedByBreedingTime
      ? await moveBreeding(schedule, defaultBreedingAt)
      : schedule;
    if (movedSchedule) await onChange(resetNightSteps(movedSchedule));
  }

  const formatHour = (hours: number): string =>
    formatter.formatTime(set(breedingAt, { hours, minutes: 0 }));
  return (
    <>
      <NoticeBar
        icon="weather-night"
        message={t('planner.schedule.nightNotice', {
          start: formatHour(NIGHT_START_HOUR),
          end: formatHour(NIGHT_END_HOUR),
        })}
        action={{ label: t('planner.schedule.useProtocolTime'), onPress: restoreProtocolTime }}
      />
      {pastStepsSheet}
    </>
  );
}
