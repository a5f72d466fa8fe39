import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppSheet } from './AppSheet';
import { FormTextField } from './FormTextField';
import { PillButton } from './PillButton';
import type { TextFieldProps } from './TextField';

export interface NameSheetProps {
  title: string;
  subtitle?: string;
  initialName?: string;
  nameSchema: z.ZodType<string, string>;
  /** Shown when `nameSchema` rejects the name. */
  errorMessage: string;
  fieldProps: Pick<TextFieldProps, 'label' | 'placeholder' | 'maxLength' | 'autoFocus'>;
  isSaving: boolean;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function NameSheet(props: NameSheetProps): ReactElement {
  const {
    initialName = '',
    nameSchema,
    errorMessage,
    fieldProps,
    isSaving,
    onSubmit,
    ...sheetProps
  } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: initialName },
  });
  const submitName = handleSubmit(({ name }) => {
    if (!isSaving) onSubmit(name);
  });

  return (
    <AppSheet
      {...sheetProps}
      hasUnsavedInput={formState.isDirty}
      footer={<PillButton label={t('common.save')} isBusy={isSaving} onPress={submitName} />}
    >
      <FormTextField
        {...fieldProps}
        control={control}
        name="name"
        errorMessage={errorMessage}
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </AppSheet>
  );
}
