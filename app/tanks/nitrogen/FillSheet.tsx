import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { AppSheet } from '@/components/AppSheet';
import { DateField } from '@/components/DateField';
import { PillButton } from '@/components/PillButton';
import { toLocalDate } from '@/src/domain/localTime';
import type { Tank } from '@/src/domain/tanks/entities';
import { useCurrentTime } from '@/src/hooks/currentTime';
import { useSaveFill } from '@/src/hooks/tankChanges';

import { NoteField } from '../NoteField';

export function FillSheet({ tank, onClose }: { tank: Tank; onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const now = useCurrentTime();
  const saveFill = useSaveFill();
  // One id per sheet, so a double tap logs one fill.
  const [id] = useState(() => randomUUID());
  const [date, setDate] = useState(now);
  const [note, setNote] = useState('');
  const filledOn = toLocalDate(date);
  const isFuture = filledOn > toLocalDate(now);

  function submitFill(): void {
    Keyboard.dismiss();
    saveFill.mutate({ id, tankId: tank.id, filledOn, note: note.trim() }, { onSuccess: onClose });
  }

  return (
    <AppSheet
      title={t('tanks.nitrogen.logFill')}
      subtitle={tank.name}
      hasUnsavedInput={note.trim() !== ''}
      onClose={onClose}
      footer={
        <PillButton
          label={t('tanks.nitrogen.saveFill')}
          isDisabled={isFuture}
          isBusy={saveFill.isPending}
          onPress={submitFill}
        />
      }
    >
      <DateField
        label={t('tanks.nitrogen.filledOn')}
        value={date}
        error={isFuture ? t('tanks.nitrogen.futureError') : undefined}
        onChange={setDate}
      />
      <NoteField
        placeholder={t('tanks.nitrogen.notePlaceholder')}
        value={note}
        onChangeText={setNote}
      />
    </AppSheet>
  );
}
