import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import { parseLocalTime } from '@/src/domain/localTime';
import { findOrderViolation, type PlanStep } from '@/src/domain/plan';
import { includesEstradiol, MAX_STEP_COUNT } from '@/src/domain/protocol';
import { createSchedule } from '@/src/domain/schedule';
import { differsFromProtocol } from '@/src/domain/scheduleEdits';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { usePlanText } from '@/src/hooks/planText';

import { confirmReplaceSteps } from './confirmReplaceSteps';
import { NightNotice } from './NightNotice';
import { type ScheduleEditorProps, StepEditor } from './StepEditor';
import { StepRow } from './StepRow';

/** The editable timeline, used by the plan form and the plan screen. */
export function ScheduleSection(props: ScheduleEditorProps & { detail?: string }): ReactElement {
  const { detail, ...editorProps } = props;
  const { schedule, onChange } = editorProps;
  const { t, describeOrderViolation } = usePlanText();
  const now = useCurrentTime();
  const [editedStep, setEditedStep] = useState<PlanStep | null>(null);
  const orderViolation = findOrderViolation(schedule);

  function addStep(): void {
    setEditedStep({
      id: randomUUID(),
      protocolStepIndex: null,
      at: schedule.breedingAt,
      actions: [],
      customAction: '',
      note: '',
      isEdited: true,
    });
  }

  async function resetSteps(): Promise<void> {
    if (!(await confirmReplaceSteps(t))) return;
    const breedingAt = parseLocalTime(schedule.breedingAt);
    await onChange(createSchedule(schedule.protocol, breedingAt, randomUUID, schedule.steps));
  }

  return (
    <Section title={t('planner.schedule.title')} detail={detail}>
      {includesEstradiol(schedule.protocol) && (
        <NoticeBar icon="alert-outline" message={t('planner.cautions.estradiol')} />
      )}
      {orderViolation && (
        <NoticeBar
          isError
          icon="alert-circle-outline"
          message={describeOrderViolation(orderViolation)}
        />
      )}
      <NightNotice {...editorProps} now={now} />
      <View style={styles.timeline}>
        {schedule.steps.map((step) => (
          <StepRow
            key={step.id}
            schedule={schedule}
            step={step}
            isPast={parseLocalTime(step.at) < now}
            onPress={() => setEditedStep(step)}
          />
        ))}
      </View>
      <View style={styles.actions}>
        {schedule.steps.length < MAX_STEP_COUNT && (
          <PillButton
            variant="link"
            icon="plus"
            label={t('planner.schedule.addStep')}
            onPress={addStep}
          />
        )}
        {differsFromProtocol(schedule) && (
          <PillButton
            variant="link"
            icon="restore"
            label={t('planner.schedule.resetSteps')}
            onPress={resetSteps}
          />
        )}
      </View>
      {editedStep && (
        <StepEditor {...editorProps} step={editedStep} onClose={() => setEditedStep(null)} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  timeline: { paddingTop: SPACE.xs },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.xl,
    marginVertical: -SPACE.sm,
  },
});
