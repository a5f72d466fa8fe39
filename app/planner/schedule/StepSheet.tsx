import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSheet } from '@/components/AppSheet';
import { AppText } from '@/components/AppText';
import { ButtonRow } from '@/components/ButtonRow';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FormTextField } from '@/components/FormTextField';
import { NoticeBar } from '@/components/NoticeBar';
import { PillButton } from '@/components/PillButton';
import { SPACE } from '@/constants/theme';
import { localDateTimeSchema } from '@/src/domain/localTime';
import { isBreedingStep, type PlanStep, type Schedule } from '@/src/domain/plan';
import {
  listEditableActions,
  listMovablePastSteps,
  moveBreedingAt,
} from '@/src/domain/scheduleEdits';
import {
  MAX_CUSTOM_ACTION_LENGTH,
  MAX_STEP_NOTE_LENGTH,
  type StepAction,
  stepContentSchema,
} from '@/src/domain/stepActions';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { usePlanText } from '@/src/hooks/planText';

import { DateTimeFields } from './DateTimeFields';
import { PastStepNotice } from './PastStepNotice';

const stepFormSchema = stepContentSchema
  .extend({ at: localDateTimeSchema })
  .refine((step) => step.actions.length > 0 || step.customAction !== '', {
    path: ['customAction'],
  });

interface StepSheetProps {
  schedule: Schedule;
  savedSchedule: Schedule | null;
  /** A step of `schedule`, or a blank one to add. */
  step: PlanStep;
  /** Why the last attempt to save or reset was refused. */
  orderError: string | undefined;
  onSave: (step: PlanStep) => Promise<void>;
  onReset: () => void;
  onRemove: () => void;
  onClose: () => void;
}

export function StepSheet(props: StepSheetProps): ReactElement {
  const { schedule, savedSchedule, step, orderError, onSave, onReset, onRemove, onClose } = props;
  const { t, describeStep } = usePlanText();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(stepFormSchema),
    defaultValues: {
      at: step.at,
      actions: step.actions,
      customAction: step.customAction,
      note: step.note,
    },
  });
  const atField = useController({ control, name: 'at' }).field;
  const actionsField = useController({
    control,
    name: 'actions',
    rules: { deps: 'customAction' },
  }).field;
  const isNew = !schedule.steps.some(({ id }) => id === step.id);
  const isBreeding = isBreedingStep(schedule, step);
  // Saving asks about the steps that are past already, so the notice covers only the others.
  const now = useCurrentTime();
  const pastStepIds = listMovablePastSteps(schedule, savedSchedule, now).map(({ id }) => id);

  return (
    <AppSheet
      title={t(isNew ? 'planner.schedule.addStep' : 'planner.step.editTitle')}
      subtitle={describeStep(step)}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {orderError !== undefined && (
            <NoticeBar isError icon="alert-circle-outline" message={orderError} />
          )}
          <ButtonRow>
            {!isNew && !isBreeding && (
              <PillButton
                variant="destructive"
                label={t('planner.step.remove')}
                onPress={onRemove}
              />
            )}
            {step.isEdited && step.protocolStepIndex !== null && (
              <PillButton variant="outlined" label={t('planner.step.reset')} onPress={onReset} />
            )}
            <PillButton
              label={t('planner.step.save')}
              isBusy={formState.isSubmitting}
              onPress={handleSubmit((values) => onSave({ ...step, ...values }))}
            />
          </ButtonRow>
        </>
      }
    >
      <DateTimeFields
        dateLabel={t('planner.step.date')}
        timeLabel={t('planner.step.time')}
        value={atField.value}
        hint={t(isBreeding ? 'planner.step.breedingHint' : 'planner.step.editHint')}
        onChange={(at) => atField.onChange(at)}
      />
      {isBreeding && atField.value !== step.at && (
        <PastStepNotice
          isError
          schedule={moveBreedingAt(schedule, atField.value, pastStepIds)}
          onChangeBreedingAt={atField.onChange}
        />
      )}
      <ActionChips
        options={listEditableActions(schedule, step)}
        actions={actionsField.value}
        onChange={actionsField.onChange}
      />
      <FormTextField
        control={control}
        name="customAction"
        label={t('planner.step.customAction')}
        placeholder={isNew ? t('planner.step.customActionPlaceholder') : undefined}
        errorMessage={t('planner.step.actionError')}
        maxLength={MAX_CUSTOM_ACTION_LENGTH}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('planner.step.note')}
        maxLength={MAX_STEP_NOTE_LENGTH}
        multiline
      />
    </AppSheet>
  );
}

interface ActionChipsProps {
  options: StepAction[];
  actions: StepAction[];
  onChange: (actions: StepAction[]) => void;
}

function ActionChips({ options, actions, onChange }: ActionChipsProps): ReactElement {
  const { t } = useTranslation();
  const toggleAction = (action: StepAction): void =>
    onChange(
      actions.includes(action) ? actions.filter((other) => other !== action) : [...actions, action],
    );
  return (
    <View>
      <AppText variant="detail" color="secondary">
        {t('planner.step.actions')}
      </AppText>
      <View style={styles.chips}>
        {options.map((action) => (
          <ChoiceChip
            key={action}
            label={t(`planner.actions.${action}`)}
            isSelected={actions.includes(action)}
            onPress={() => toggleAction(action)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
});
