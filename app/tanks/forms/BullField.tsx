import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { BullPickerSheet } from '@/components/BullPickerSheet';
import { describeBull } from '@/components/describeBull';
import { SelectField } from '@/components/SelectField';
import { TextField } from '@/components/TextField';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { useBull, useCatalog } from '@/src/hooks/catalog';

const MAX_TYPED_NAME_LENGTH = 100;

type LineBull = Pick<InventoryLine, 'bullId' | 'bullLabel'>;

interface BullFieldProps {
  value: LineBull;
  isInvalid: boolean;
  onChange: (value: LineBull) => void;
}

/** Picks a catalog bull or takes a typed name. Without a catalog it is a plain text field. */
export function BullField({ value, isInvalid, onChange }: BullFieldProps): ReactElement {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  const bull = useBull(value.bullId);
  const [isPicking, setIsPicking] = useState(false);
  const fieldProps = {
    label: t('tanks.fields.bull'),
    error: isInvalid ? t('tanks.lineForm.bullError') : undefined,
  };

  if (!catalog && value.bullId === null) {
    return (
      <TextField
        {...fieldProps}
        placeholder={t('tanks.lineForm.typeBull')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_TYPED_NAME_LENGTH}
        value={value.bullLabel}
        onChangeText={(bullLabel) => onChange({ bullId: null, bullLabel })}
      />
    );
  }

  const selectBull = (selection: LineBull): void => {
    Keyboard.dismiss();
    setIsPicking(false);
    onChange(selection);
  };
  return (
    <>
      <SelectField
        {...fieldProps}
        placeholder={t('tanks.lineForm.pickBull')}
        value={value.bullLabel || null}
        hint={bull && describeBull(bull, t)}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <BullPickerSheet
          title={t('tanks.lineForm.pickerTitle')}
          onSelect={({ id, name }) => selectBull({ bullId: id, bullLabel: name })}
          onSelectTypedName={(name) => selectBull({ bullId: null, bullLabel: name })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
