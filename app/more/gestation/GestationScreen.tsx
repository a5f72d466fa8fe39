import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/DateField';
import { OptionPicker } from '@/components/OptionPicker';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { calculateCalvingWindow, DEFAULT_GESTATION_DAYS } from '@/src/domain/gestation';
import { evaluateGestationForm, type GestationForm } from '@/src/domain/gestationForm';
import { parseLocalTime, toLocalDate } from '@/src/domain/localTime';
import { useCurrentTime } from '@/src/hooks/currentTime';

import { CalvingWindowDates } from './CalvingWindowDates';
import { GestationLengthFields } from './GestationLengthFields';
import { ResultCard } from './ResultCard';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';

const DIRECTIONS = ['fromBreeding', 'fromCalving'] as const;

export function GestationScreen({ route }: ScreenProps<'Gestation'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = toLocalDate(useCurrentTime());
  const [form, setForm] = useState<GestationForm>({
    direction: 'fromBreeding',
    date: route.params?.breedingDate ?? today,
    secondDate: null,
    gestationDaysText: String(DEFAULT_GESTATION_DAYS),
  });
  const { pregnancy, errors } = evaluateGestationForm(form, today);

  const updateForm = (changes: Partial<GestationForm>): void => setForm({ ...form, ...changes });
  // The result becomes the input, so both directions describe the same pregnancy.
  const changeDirection = (direction: GestationForm['direction']): void => {
    if (!pregnancy) return updateForm({ direction });
    const { breedingDate, gestationDays } = pregnancy;
    const { expectedDate } = calculateCalvingWindow(breedingDate, gestationDays);
    updateForm({ direction, date: direction === 'fromBreeding' ? breedingDate : expectedDate });
  };

  return (
    <ScreenFrame title={t('gestation.title')} subtitle={t('gestation.subtitle')}>
      <OptionPicker
        label={t('gestation.direction')}
        options={DIRECTIONS.map((value) => ({ value, label: t(`gestation.directions.${value}`) }))}
        selectedValue={form.direction}
        onSelect={changeDirection}
      />
      <ResultCard direction={form.direction} pregnancy={pregnancy} today={today} />
      {pregnancy && <CalvingWindowDates pregnancy={pregnancy} />}
      <DateField
        label={t(`gestation.dates.${form.direction}`)}
        value={parseLocalTime(form.date)}
        error={errors.date && t(`gestation.errors.${errors.date}`)}
        onChange={(date) => updateForm({ date: toLocalDate(date) })}
      />
      <GestationLengthFields
        gestationDaysText={form.gestationDaysText}
        isInvalid={errors.gestationDays !== undefined}
        onChange={(gestationDaysText) => updateForm({ gestationDaysText })}
      />
      {form.direction === 'fromBreeding' && (
        <DateField
          label={t('gestation.secondDate')}
          placeholder={t('gestation.addDate')}
          hint={t('gestation.secondDateHint')}
          value={form.secondDate === null ? null : parseLocalTime(form.secondDate)}
          defaultDate={parseLocalTime(form.date)}
          error={errors.secondDate && t(`gestation.errors.${errors.secondDate}`)}
          onChange={(date) => updateForm({ secondDate: toLocalDate(date) })}
          onClear={() => updateForm({ secondDate: null })}
        />
      )}
      {pregnancy && pregnancy.breedingDate > today && (
        <PillButton
          icon="calendar-plus"
          label={t('gestation.startPlan')}
          onPress={() => navigation.navigate('PlanForm', { breedingDate: pregnancy.breedingDate })}
        />
      )}
    </ScreenFrame>
  );
}
