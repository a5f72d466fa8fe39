import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { AppText } from '@/components/AppText';
import { FieldRow } from '@/components/FieldRow';
import { FormTextField } from '@/components/FormTextField';
import { OptionPicker } from '@/components/OptionPicker';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import { MAX_HEAD_COUNT, MIN_HEAD_COUNT } from '@/src/domain/plan';
import { ANIMAL_GROUPS, MAX_NAME_LENGTH, nameSchema } from '@/src/domain/protocol';
import { createWholeNumberSchema } from '@/src/domain/wholeNumber';
import { useDiscardGuard } from '@/src/hooks/discardGuard';
import { showErrorNotice } from '@/src/hooks/notices';
import { usePlanText } from '@/src/hooks/planText';

import { BreedingFields } from './BreedingFields';
import { ProtocolField } from './ProtocolField';
import { ProtocolList } from './ProtocolList';
import { type PlanFormOrigin, useScheduleDraft } from './useScheduleDraft';
import { useAppNavigation } from '../../navigation/types';
import { ScheduleSection } from '../schedule/ScheduleSection';
import { useCommitPlan } from '../useCommitPlan';

const detailsSchema = z.object({
  name: nameSchema,
  headCount: createWholeNumberSchema(MIN_HEAD_COUNT, MAX_HEAD_COUNT),
});

export function PlanForm(origin: PlanFormOrigin): ReactElement {
  const { savedPlan, sourcePlan } = origin;
  const initialPlan = savedPlan ?? sourcePlan;
  const { t, formatter } = usePlanText();
  const navigation = useAppNavigation();
  const commitPlan = useCommitPlan(savedPlan);
  const draft = useScheduleDraft(origin);
  const [planId] = useState(() => savedPlan?.id ?? randomUUID());
  const [group, setGroup] = useState(initialPlan?.group ?? null);
  const copyName = sourcePlan && t('planner.form.copyName', { name: sourcePlan.name });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(detailsSchema),
    defaultValues: {
      name: savedPlan?.name ?? copyName?.slice(0, MAX_NAME_LENGTH) ?? '',
      headCount: String(initialPlan?.headCount ?? ''),
    },
  });
  const hasChangedGroup = initialPlan !== null && group !== initialPlan.group;
  const { allowExit } = useDiscardGuard(formState.isDirty || draft.isChanged || hasChangedGroup);

  // A protocol for the other group is hidden, not discarded, so switching back loses nothing.
  const schedule = group && draft.schedule?.protocol.groups.includes(group) ? draft.schedule : null;

  const reportInvalidFields = (): void => showErrorNotice(t('planner.form.fixFields'));
  const submitPlan = handleSubmit(async (details) => {
    if (!group || !schedule || !draft.hasDate) return reportInvalidFields();
    if (!(await commitPlan({ ...schedule, ...details, id: planId, group }))) return;
    allowExit();
    if (savedPlan) navigation.goBack();
    else navigation.replace('PlanDetail', { planId });
  }, reportInvalidFields);

  const newTitle = t(sourcePlan ? 'planner.form.copyTitle' : 'planner.newPlan');
  return (
    <ScreenFrame
      // Remounting returns to the top when the fields replace the scrolled protocol list.
      key={schedule ? 'fields' : 'protocols'}
      title={savedPlan ? t('planner.form.editTitle') : newTitle}
      footer={
        schedule && (
          <PillButton
            label={t('planner.form.save')}
            isBusy={formState.isSubmitting}
            onPress={submitPlan}
          />
        )
      }
    >
      <Section title={t('planner.form.group')}>
        <OptionPicker
          label={t('planner.form.group')}
          options={ANIMAL_GROUPS.map((value) => ({ value, label: t(`planner.groups.${value}`) }))}
          selectedValue={group}
          onSelect={setGroup}
        />
        {!group && <AppText color="secondary">{t('planner.form.groupHint')}</AppText>}
      </Section>
      {group && !schedule && <ProtocolList group={group} onSelect={draft.chooseProtocol} />}
      {group && schedule && (
        <>
          <ProtocolField
            group={group}
            protocol={schedule.protocol}
            onSelect={draft.chooseProtocol}
          />
          <FieldRow>
            <FormTextField
              control={control}
              name="name"
              label={t('planner.form.name')}
              placeholder={t('planner.form.namePlaceholder')}
              errorMessage={t('planner.form.nameError', { max: MAX_NAME_LENGTH })}
              maxLength={MAX_NAME_LENGTH}
              style={styles.name}
            />
            <FormTextField
              control={control}
              name="headCount"
              label={t('planner.form.headCount')}
              errorMessage={t('planner.form.headCountError', {
                max: formatter.formatNumber(MAX_HEAD_COUNT),
              })}
              keyboardType="number-pad"
              style={styles.headCount}
            />
          </FieldRow>
          <BreedingFields
            schedule={schedule}
            savedSchedule={savedPlan}
            hasDate={draft.hasDate}
            isSubmitted={formState.isSubmitted}
            onChange={draft.changeBreedingAt}
          />
        </>
      )}
      {schedule && draft.hasDate && (
        <ScheduleSection
          schedule={schedule}
          savedSchedule={savedPlan}
          onChange={async (newSchedule) => {
            draft.setSchedule(newSchedule);
            return true;
          }}
        />
      )}
      {draft.pastStepsSheet}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  name: { flexGrow: 4, flexBasis: 200 },
  headCount: { flexGrow: 1, flexBasis: 100 },
});
