import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { parseLocalTime, toLocalDateTime } from '@/src/domain/localTime';
import type { Plan, Schedule } from '@/src/domain/plan';
import { countPastSteps } from '@/src/domain/planProgress';
import type { Protocol } from '@/src/domain/protocol';
import { applyDefaultTime, createSchedule, findEarliestBreedingAt } from '@/src/domain/schedule';
import { copySchedule, differsFromProtocol, shiftWholeSchedule } from '@/src/domain/scheduleEdits';

import { confirmReplaceSteps } from '../schedule/confirmReplaceSteps';
import { useBreedingMove } from '../schedule/useBreedingMove';

export interface PlanFormOrigin {
  /** The plan being edited. */
  savedPlan: Plan | null;
  /** The plan being duplicated. */
  sourcePlan: Plan | null;
  /** `yyyy-MM-dd`, for a new plan. */
  breedingDate: string | undefined;
}

export interface ScheduleDraft {
  /** Null until a protocol is chosen. */
  schedule: Schedule | null;
  /** Until the user chooses a date, `schedule` is on the earliest date and is not displayed. */
  hasDate: boolean;
  isChanged: boolean;
  setSchedule(schedule: Schedule): void;
  chooseProtocol(protocol: Protocol): Promise<void>;
  changeBreedingAt(breedingAt: string, changedField: 'date' | 'time'): Promise<void>;
  pastStepsSheet: ReactElement | null;
}

function moveToEarliestDate(schedule: Schedule): Schedule {
  const earliestBreedingAt = findEarliestBreedingAt(schedule, new Date());
  return shiftWholeSchedule(schedule, toLocalDateTime(earliestBreedingAt));
}

function getPlanSchedule({ protocol, breedingAt, steps }: Plan): Schedule {
  return { protocol, breedingAt, steps };
}

/** The unsaved schedule of the plan form. */
export function useScheduleDraft(origin: PlanFormOrigin): ScheduleDraft {
  const { savedPlan, sourcePlan, breedingDate } = origin;
  const { t } = useTranslation();
  const { moveBreeding, pastStepsSheet } = useBreedingMove(savedPlan);
  const [copiedSchedule] = useState(
    () => sourcePlan && moveToEarliestDate(copySchedule(sourcePlan, randomUUID)),
  );
  const [editedSchedule, setSchedule] = useState<Schedule | null>(null);
  // Until its first edit the draft follows `savedPlan`, which a reminder can open over this form.
  const schedule = editedSchedule ?? (savedPlan ? getPlanSchedule(savedPlan) : copiedSchedule);
  const [hasDate, setHasDate] = useState(savedPlan !== null || breedingDate !== undefined);

  function hasUserStepData(): boolean {
    if (savedPlan && countPastSteps(savedPlan, new Date()) > 0) return true;
    if (!schedule) return false;
    return differsFromProtocol(schedule) || schedule.steps.some((step) => step.note !== '');
  }

  async function chooseProtocol(protocol: Protocol): Promise<void> {
    if (protocol.id === schedule?.protocol.id) return;
    if (hasUserStepData() && !(await confirmReplaceSteps(t))) return;
    const date = parseLocalTime(
      schedule?.breedingAt ?? breedingDate ?? toLocalDateTime(new Date()),
    );
    const breedingAt = applyDefaultTime(protocol, date);
    const newSchedule = createSchedule(protocol, breedingAt, randomUUID, schedule?.steps);
    setSchedule(hasDate ? newSchedule : moveToEarliestDate(newSchedule));
  }

  async function changeBreedingAt(
    breedingAt: string,
    changedField: 'date' | 'time',
  ): Promise<void> {
    if (!schedule) return;
    if (hasDate) {
      const movedSchedule = await moveBreeding(schedule, breedingAt);
      if (movedSchedule && movedSchedule !== schedule) setSchedule(movedSchedule);
      return;
    }
    setSchedule(shiftWholeSchedule(schedule, breedingAt));
    setHasDate(changedField === 'date');
  }

  return {
    schedule,
    hasDate,
    isChanged: editedSchedule !== null,
    setSchedule,
    chooseProtocol,
    changeBreedingAt,
    pastStepsSheet,
  };
}
