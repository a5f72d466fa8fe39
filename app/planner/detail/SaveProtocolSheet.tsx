import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AppSheet } from '@/components/AppSheet';
import { FormTextField } from '@/components/FormTextField';
import { PillButton } from '@/components/PillButton';
import type { Plan } from '@/src/domain/plan';
import { MAX_NAME_LENGTH, nameSchema } from '@/src/domain/protocol';
import { toUserProtocol } from '@/src/domain/scheduleEdits';
import { showNotice } from '@/src/hooks/notices';
import { useSaveUserProtocol } from '@/src/hooks/userProtocols';

const formSchema = z.object({ name: nameSchema });

interface SaveProtocolSheetProps {
  plan: Plan;
  onClose: () => void;
}

export function SaveProtocolSheet({ plan, onClose }: SaveProtocolSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveProtocol = useSaveUserProtocol();
  const [id] = useState(randomUUID);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { name: plan.name },
  });

  const submitProtocol = handleSubmit(({ name }) =>
    saveProtocol.mutate(toUserProtocol(plan, { id, name, groups: [plan.group] }), {
      onSuccess: () => {
        onClose();
        showNotice(t('planner.protocols.saved'));
      },
    }),
  );

  return (
    <AppSheet
      title={t('planner.protocols.saveTitle')}
      subtitle={t('planner.protocols.saveSubtitle')}
      hasUnsavedInput={formState.isDirty}
      onClose={onClose}
      footer={
        <PillButton
          label={t('common.save')}
          isBusy={saveProtocol.isPending}
          onPress={submitProtocol}
        />
      }
    >
      <FormTextField
        control={control}
        name="name"
        label={t('planner.protocols.name')}
        errorMessage={t('planner.form.nameError', { max: MAX_NAME_LENGTH })}
        maxLength={MAX_NAME_LENGTH}
      />
    </AppSheet>
  );
}
