import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSheet } from '@/components/AppSheet';
import { ChoiceChip } from '@/components/ChoiceChip';
import { FieldMessage } from '@/components/FieldMessage';
import { FormTextField } from '@/components/FormTextField';
import { PillButton } from '@/components/PillButton';
import { ToggleItem } from '@/components/ToggleItem';
import { SPACE } from '@/constants/theme';
import {
  isSameSemen,
  listDistinctBulls,
  type PlanSire,
  sireFormSchema,
  sumHeadCounts,
} from '@/src/domain/breeding';
import { MAX_HEAD_COUNT, MIN_HEAD_COUNT, type Plan } from '@/src/domain/plan';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { getBullKey } from '@/src/domain/tanks/inventory';
import { useDeleteSire, useSaveSire } from '@/src/hooks/breeding';

import { BullField } from '../../tanks/forms/BullField';

const MAX_SUGGESTION_COUNT = 6;

interface SireSheetProps {
  plan: Plan;
  /** Null to add a sire. */
  sire: PlanSire | null;
  sires: PlanSire[];
  lines: InventoryLine[];
  onClose: () => void;
}

export function SireSheet({ plan, sire, sires, lines, onClose }: SireSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveSire = useSaveSire();
  const deleteSire = useDeleteSire();
  const [sireId] = useState(() => sire?.id ?? randomUUID());
  const otherSires = sires.filter(({ id }) => id !== sireId);
  const unassignedCount = plan.headCount - sumHeadCounts(otherSires);
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(sireFormSchema),
    defaultValues: {
      bull: { bullId: sire?.bullId ?? null, bullLabel: sire?.bullLabel ?? '' },
      headCount: String(sire?.headCount ?? (unassignedCount > 0 ? unassignedCount : '')),
      isSexed: sire?.isSexed ?? false,
    },
  });
  const stockedLines = lines.filter((line) => line.straws > 0);
  const suggestedBulls = listDistinctBulls(
    stockedLines.sort((left, right) => right.straws - left.straws),
  ).slice(0, sire ? 0 : MAX_SUGGESTION_COUNT);

  const submitSire = handleSubmit(({ bull, headCount, isSexed }) => {
    const savedSire = { id: sireId, planId: plan.id, ...bull, isSexed, headCount };
    if (otherSires.some((otherSire) => isSameSemen(otherSire, savedSire))) {
      setError('root', { message: t('breeding.form.duplicate') });
    } else {
      saveSire.mutate(savedSire, { onSuccess: onClose });
    }
  });

  return (
    <AppSheet
      title={t(sire ? 'breeding.form.editTitle' : 'breeding.addSire')}
      subtitle={plan.name}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <PillButton label={t('common.save')} isBusy={saveSire.isPending} onPress={submitSire} />
          {sire && (
            <PillButton
              variant="link"
              label={t('breeding.form.remove')}
              onPress={() => deleteSire.mutate(sire, { onSuccess: onClose })}
            />
          )}
        </>
      }
    >
      <Controller
        control={control}
        name="bull"
        render={({ field, fieldState }) => (
          <View>
            <BullField
              value={field.value}
              isInvalid={fieldState.invalid}
              onChange={field.onChange}
            />
            <View role="radiogroup" aria-label={t('breeding.form.inTanks')} style={styles.chips}>
              {suggestedBulls.map((bull) => (
                <ChoiceChip
                  key={getBullKey(bull)}
                  role="radio"
                  label={bull.bullLabel}
                  isSelected={getBullKey(bull) === getBullKey(field.value)}
                  onPress={() => field.onChange(bull)}
                  style={styles.chip}
                />
              ))}
            </View>
          </View>
        )}
      />
      <FormTextField
        control={control}
        name="headCount"
        label={t('breeding.form.headCount')}
        keyboardType="number-pad"
        hint={t('breeding.form.headCountHint')}
        errorMessage={t('tanks.fields.rangeError', { min: MIN_HEAD_COUNT, max: MAX_HEAD_COUNT })}
      />
      <Controller
        control={control}
        name="isSexed"
        render={({ field }) => (
          <ToggleItem
            title={t('breeding.form.sexed')}
            subtitle={t('breeding.form.sexedHint')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FieldMessage error={formState.errors.root?.message} />
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm },
  chip: { maxWidth: '100%' },
});
