import { type ReactElement, useState } from 'react';

import {
  findOrderViolation,
  isBreedingStep,
  type PlanStep,
  type Schedule,
} from '@/src/domain/plan';
import { removeStep, resetStep, saveStep } from '@/src/domain/scheduleEdits';
import { usePlanText } from '@/src/hooks/planText';
import { requestConfirmation } from '@/src/stores/confirmation';

import { StepSheet } from './StepSheet';
import { useBreedingMove } from './useBreedingMove';

export interface ScheduleEditorProps {
  schedule: Schedule;
  /** Null for a plan that has never been saved. */
  savedSchedule: Schedule | null;
  /** Resolves to false when the change was not accepted. */
  onChange: (schedule: Schedule) => Promise<boolean>;
}

interface StepEditorProps extends ScheduleEditorProps {
  step: PlanStep;
  onClose: () => void;
}

/** Applies the step sheet's changes to the schedule, and stays open if they are refused. */
export function StepEditor(props: StepEditorProps): ReactElement {
  const { schedule, savedSchedule, step, onChange, onClose } = props;
  const text = usePlanText();
  const { moveBreeding, pastStepsSheet } = useBreedingMove(savedSchedule);
  const [orderError, setOrderError] = useState<string>();

  async function applySchedule(newSchedule: Schedule): Promise<void> {
    // An unsaved schedule that is already out of order may need several edits to become valid.
    const violation = findOrderViolation(schedule) ? undefined : findOrderViolation(newSchedule);
    setOrderError(violation && text.describeOrderViolation(violation));
    if (!violation && (await onChange(newSchedule))) onClose();
  }

  async function handleSave(newStep: PlanStep): Promise<void> {
    const movedSchedule = isBreedingStep(schedule, newStep)
      ? await moveBreeding(schedule, newStep.at)
      : schedule;
    if (movedSchedule) await applySchedule(saveStep(movedSchedule, newStep));
  }

  async function handleRemove(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: text.t('planner.step.removeTitle', { step: text.describeStep(step) }),
      message: text.t('planner.step.removeMessage'),
      confirmLabel: text.t('planner.step.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await applySchedule(removeStep(schedule, step));
  }

  return (
    <>
      <StepSheet
        schedule={schedule}
        savedSchedule={savedSchedule}
        step={step}
        orderError={orderError}
        onSave={handleSave}
        onReset={() => applySchedule(resetStep(schedule, step))}
        onRemove={handleRemove}
        onClose={onClose}
      />
      {pastStepsSheet}
    </>
  );
}
