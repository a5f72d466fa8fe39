import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import {
  DEFAULT_CANISTER_COUNT,
  DEFAULT_REFILL_INTERVAL_WEEKS,
  MAX_CANISTER_COUNT,
  MAX_TANK_LABEL_LENGTH,
  MAX_REFILL_INTERVAL_WEEKS,
  type TankSettings,
} from '@/src/domain/tanks/entities';
import { createTankFormSchema } from '@/src/domain/tanks/forms';
import { getHighestCanister, type TankSummary } from '@/src/domain/tanks/inventory';
import { useDiscardGuard } from '@/src/hooks/discardGuard';
import { playHaptic } from '@/src/hooks/haptics';
import { useSaveTank } from '@/src/hooks/tankChanges';

import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { CountStepper } from '../CountStepper';
import { TankLoader } from '../TankLoader';

const INTERVAL_RANGE = { min: 1, max: MAX_REFILL_INTERVAL_WEEKS };

export function TankFormScreen({ route }: ScreenProps<'TankForm'>): ReactElement {
  const { tankId } = route.params;
  if (tankId === undefined) return <TankForm />;
  return <TankLoader tankId={tankId}>{(tank) => <TankForm tank={tank} />}</TankLoader>;
}

function TankForm({ tank }: { tank?: TankSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const saveTank = useSaveTank(tank?.id);
  const canisterRange = { min: getHighestCanister(tank?.lines ?? []), max: MAX_CANISTER_COUNT };
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createTankFormSchema(canisterRange.min)),
    defaultValues: {
      name: tank?.name ?? '',
      location: tank?.location ?? '',
      canisterCount: String(tank?.canisterCount ?? DEFAULT_CANISTER_COUNT),
      refillIntervalWeeks: String(tank?.refillIntervalWeeks ?? DEFAULT_REFILL_INTERVAL_WEEKS),
      isReminderOn: tank?.isReminderOn ?? false,
    },
  });
  const { allowExit } = useDiscardGuard(formState.isDirty);

  function submitTank(settings: TankSettings): void {
    saveTank.mutate(settings, {
      onSuccess: () => {
        allowExit();
        navigation.goBack();
      },
    });
  }

  return (
    <ScreenFrame
      title={t(tank ? 'tanks.tankForm.editTitle' : 'tanks.tankForm.newTitle')}
      footer={
        <PillButton
          label={t('tanks.tankForm.submit')}
          isBusy={saveTank.isPending || saveTank.isSuccess}
          onPress={handleSubmit(submitTank, () => playHaptic('error'))}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('tanks.tankForm.name')}
        placeholder={t('tanks.tankForm.namePlaceholder')}
        errorMessage={t('tanks.tankForm.nameError')}
        maxLength={MAX_TANK_LABEL_LENGTH}
      />
      <FormTextField
        control={control}
        name="location"
        label={t('tanks.tankForm.location')}
        placeholder={t('tanks.tankForm.locationPlaceholder')}
        maxLength={MAX_TANK_LABEL_LENGTH}
      />
      <Controller
        control={control}
        name="canisterCount"
        render={({ field, fieldState }) => (
          <CountStepper
            label={t('tanks.tankForm.canisterCount')}
            value={field.value}
            range={canisterRange}
            hint={
              canisterRange.min > 1
                ? t('tanks.refusals.canisterInUse', { canister: canisterRange.min })
                : undefined
            }
            error={fieldState.error && t('tanks.fields.rangeError', canisterRange)}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="refillIntervalWeeks"
        render={({ field, fieldState }) => (
          <CountStepper
            label={t('tanks.tankForm.refillInterval')}
            value={field.value}
            range={INTERVAL_RANGE}
            hint={t('tanks.tankForm.refillIntervalHint')}
            error={fieldState.error && t('tanks.fields.rangeError', INTERVAL_RANGE)}
            onChange={field.onChange}
          />
        )}
      />
    </ScreenFrame>
  );
}
