import { type ReactElement, useState } from 'react';

import type { PlanStep, Schedule } from '@/src/domain/plan';
import { listMovablePastSteps, moveBreedingAt } from '@/src/domain/scheduleEdits';

import { PastStepsSheet } from './PastStepsSheet';

interface PendingQuestion {
  pastSteps: PlanStep[];
  resolve: (doneStepIds: string[] | null) => void;
}

interface BreedingMove {
  /** Resolves to null when the user closes the question about past steps. */
  moveBreeding(schedule: Schedule, breedingAt: string): Promise<Schedule | null>;
  pastStepsSheet: ReactElement | null;
}

/** An injection already given cannot move, so this first asks which past steps were done. */
export function useBreedingMove(savedSchedule: Schedule | null): BreedingMove {
  const [question, setQuestion] = useState<PendingQuestion | null>(null);

  async function moveBreeding(schedule: Schedule, breedingAt: string): Promise<Schedule | null> {
    if (breedingAt === schedule.breedingAt) return schedule;
    const pastSteps = listMovablePastSteps(schedule, savedSchedule, new Date());
    if (pastSteps.length === 0) return moveBreedingAt(schedule, breedingAt);

    const doneStepIds = await new Promise<string[] | null>((resolve) =>
      setQuestion({ pastSteps, resolve }),
    );
    setQuestion(null);
    return doneStepIds && moveBreedingAt(schedule, breedingAt, doneStepIds);
  }

  return {
    moveBreeding,
    pastStepsSheet: question && (
      <PastStepsSheet pastSteps={question.pastSteps} onAnswer={question.resolve} />
    ),
  };
}
