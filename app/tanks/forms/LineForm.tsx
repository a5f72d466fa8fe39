import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { ToggleItem } from '@/components/ToggleItem';
import {
  type LineContents,
  MAX_LOT_NUMBER_LENGTH,
  MAX_STRAW_COUNT,
  type Tank,
} from '@/src/domain/tanks/entities';
import { type LineFormOutput, lineFormSchema, parseCount } from '@/src/domain/tanks/forms';
import { useDiscardGuard } from '@/src/hooks/discardGuard';
import { playHaptic } from '@/src/hooks/haptics';
import { useApplyChange } from '@/src/hooks/tankChanges';

import { BullField } from './BullField';
import { useAppNavigation } from '../../navigation/types';
import { CountStepper } from '../CountStepper';
import { LocationFields } from '../LocationFields';
import { NoteField } from '../NoteField';

const STRAW_RANGE = { min: 0, max: MAX_STRAW_COUNT };

interface LineFormProps {
  /** Undefined for a new line. */
  lineId: string | undefined;
  initialContents: LineContents;
  /** The tanks that can be chosen. */
  tanks: Tank[];
}

export function LineForm({ lineId, initialContents, tanks }: LineFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const applyChange = useApplyChange();
  const { bullId, bullLabel, tankId, canister, cane, straws, isSexed, lotNumber } = initialContents;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lineFormSchema),
    // An untouched field follows the stored line, so saving never restores an outdated count.
    resetOptions: { keepDirtyValues: true },
    values: {
      bull: { bullId, bullLabel },
      location: { tankId, canister, cane },
      straws: String(straws),
      isSexed,
      lotNumber,
      note: '',
    },
  });
  const { allowExit } = useDiscardGuard(formState.isDirty);
  const [location, strawText] = useWatch({ control, name: ['location', 'straws'] });
  // A note belongs to a history entry, and an edit has one only for a new location or count.
  const hasHistoryEntry =
    lineId === undefined ||
    location.canister !== canister ||
    location.cane.trim() !== cane ||
    parseCount(strawText) !== straws;

  function submitLine({ bull, location: target, note, ...fields }: LineFormOutput): void {
    const contents = { ...bull, ...target, ...fields };
    applyChange.mutate(
      {
        operation: lineId ? { type: 'edit', lineId, contents } : { type: 'add', contents },
        note,
        successMessage: lineId
          ? t('tanks.lineForm.saved')
          : t('tanks.restock.done', { count: contents.straws, bull: bull.bullLabel }),
      },
      {
        onSuccess: () => {
          allowExit();
          navigation.goBack();
        },
      },
    );
  }

  return (
    <ScreenFrame
      title={t(lineId ? 'tanks.lineForm.editTitle' : 'tanks.restock.title')}
      subtitle={tanks.find(({ id }) => id === location.tankId)?.name}
      footer={
        <PillButton
          label={t(lineId ? 'common.save' : 'tanks.lineForm.submit')}
          isBusy={applyChange.isPending || applyChange.isSuccess}
          onPress={handleSubmit(submitLine, () => playHaptic('error'))}
        />
      }
    >
      <Controller
        control={control}
        name="bull"
        render={({ field, fieldState }) => (
          <BullField value={field.value} isInvalid={fieldState.invalid} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="straws"
        render={({ field, fieldState }) => (
          <CountStepper
            label={t('tanks.fields.straws')}
            value={field.value}
            range={STRAW_RANGE}
            error={fieldState.error && t('tanks.fields.rangeError', STRAW_RANGE)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="location"
        render={({ field }) => (
          <LocationFields tanks={tanks} value={field.value} onChange={field.onChange} />
        )}
      />
      <Controller
        control={control}
        name="isSexed"
        render={({ field }) => (
          <ToggleItem
            title={t('tanks.lineForm.sexed')}
            isOn={field.value}
            onChange={field.onChange}
          />
        )}
      />
      <FormTextField
        control={control}
        name="lotNumber"
        label={t('tanks.lineForm.lotNumber')}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_LOT_NUMBER_LENGTH}
      />
      {hasHistoryEntry && (
        <Controller
          control={control}
          name="note"
          render={({ field }) => <NoteField value={field.value} onChangeText={field.onChange} />}
        />
      )}
    </ScreenFrame>
  );
}
