import { type ReactElement, useState } from 'react';

import { AppSheet } from '@/components/AppSheet';
import { AppText } from '@/components/AppText';
import { BorderedGroup } from '@/components/BorderedGroup';
import { PillButton } from '@/components/PillButton';
import { ToggleItem } from '@/components/ToggleItem';
import type { PlanStep } from '@/src/domain/plan';
import { usePlanText } from '@/src/hooks/planText';

interface PastStepsSheetProps {
  pastSteps: PlanStep[];
  /** Receives null when the sheet is closed without an answer. */
  onAnswer: (doneStepIds: string[] | null) => void;
}

export function PastStepsSheet({ pastSteps, onAnswer }: PastStepsSheetProps): ReactElement {
  const { t, describeStep, describeStepTime } = usePlanText();
  const [doneStepIds, setDoneStepIds] = useState(() => pastSteps.map((step) => step.id));
  const setStepDone = (stepId: string, isDone: boolean): void =>
    setDoneStepIds(isDone ? [...doneStepIds, stepId] : doneStepIds.filter((id) => id !== stepId));

  return (
    <AppSheet
      title={t('planner.pastSteps.title')}
      onClose={() => onAnswer(null)}
      footer={
        <>
          <PillButton
            label={t('planner.pastSteps.confirm')}
            isDisabled={doneStepIds.length === 0}
            onPress={() => onAnswer(doneStepIds)}
          />
          <PillButton
            variant="outlined"
            label={t('planner.pastSteps.noneDone')}
            onPress={() => onAnswer([])}
          />
        </>
      }
    >
      <AppText color="secondary">{t('planner.pastSteps.message')}</AppText>
      <BorderedGroup>
        {pastSteps.map((step) => (
          <ToggleItem
            key={step.id}
            title={describeStep(step)}
            subtitle={describeStepTime(step)}
            isOn={doneStepIds.includes(step.id)}
            onChange={(isDone) => setStepDone(step.id, isDone)}
          />
        ))}
      </BorderedGroup>
    </AppSheet>
  );
}
