import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppSheet } from '@/components/AppSheet';
import { FormTextField } from '@/components/FormTextField';
import { PillButton } from '@/components/PillButton';
import { MAX_SEARCH_NAME_LENGTH, searchNameSchema } from '@/src/domain/savedSearch';

const nameFormSchema = z.object({ name: searchNameSchema });

interface SearchNameSheetProps {
  title: string;
  subtitle?: string;
  initialName?: string;
  isSaving: boolean;
  onSubmit: (name: string) => void;
  onClose: () => void;
}

export function SearchNameSheet(props: SearchNameSheetProps): ReactElement {
  const { initialName = '', isSaving, onSubmit, ...sheetProps } = props;
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(nameFormSchema),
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
        control={control}
        name="name"
        label={t('searches.name')}
        placeholder={t('searches.namePlaceholder')}
        errorMessage={t('searches.nameError', { maxLength: MAX_SEARCH_NAME_LENGTH })}
        autoFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </AppSheet>
  );
}
