import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from '@/components/TextField';
import { MAX_NOTE_LENGTH } from '@/src/domain/tanks/entities';

export function NoteField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      label={t('tanks.note')}
      maxLength={MAX_NOTE_LENGTH}
      returnKeyType="done"
      {...props}
    />
  );
}
