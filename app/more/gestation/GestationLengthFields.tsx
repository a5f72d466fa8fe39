import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BullPickerSheet } from '@/components/BullPickerSheet';
import { FieldRow } from '@/components/FieldRow';
import { NoticeBar } from '@/components/NoticeBar';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import type { Bull } from '@/contract/catalog';
import { MAX_GESTATION_DAYS, MIN_GESTATION_DAYS } from '@/contract/gestation';
import { getSireGestation } from '@/src/domain/gestation';

const ACCEPTED_RANGE = { min: MIN_GESTATION_DAYS, max: MAX_GESTATION_DAYS };

interface GestationLengthFieldsProps {
  gestationDaysText: string;
  isInvalid: boolean;
  onChange: (gestationDaysText: string) => void;
}

/** The gestation length, typed or taken from a catalog bull. */
export function GestationLengthFields(props: GestationLengthFieldsProps): ReactElement {
  const { gestationDaysText, isInvalid, onChange } = props;
  const { t } = useTranslation();
  const [sire, setSire] = useState<Bull | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { source, gestationDays } = getSireGestation(sire?.gestationDays ?? null);

  const selectSire = (bull: Bull | null): void => {
    setSire(bull);
    setIsPickerOpen(false);
    onChange(String(getSireGestation(bull?.gestationDays ?? null).gestationDays));
  };

  return (
    <>
      <FieldRow>
        <TextField
          label={t('gestation.gestationDays')}
          keyboardType="number-pad"
          selectTextOnFocus
          value={gestationDaysText}
          error={isInvalid ? t('gestation.errors.outOfRange', ACCEPTED_RANGE) : undefined}
          onChangeText={onChange}
          style={styles.daysField}
        />
        <SelectField
          label={t('gestation.bull')}
          placeholder={t('gestation.chooseBull')}
          value={sire?.name ?? null}
          onPress={() => setIsPickerOpen(true)}
          onClear={() => selectSire(null)}
          style={styles.bullField}
        />
      </FieldRow>
      {sire && gestationDaysText === String(gestationDays) && (
        <NoticeBar
          icon="information-outline"
          message={t(`gestation.sireNotes.${source}`, {
            ...ACCEPTED_RANGE,
            name: sire.name,
            days: gestationDays,
          })}
        />
      )}
      {isPickerOpen && (
        <BullPickerSheet
          title={t('gestation.bull')}
          onSelect={selectSire}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  daysField: { flex: 3 },
  bullField: { flex: 4 },
});
