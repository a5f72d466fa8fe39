import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { NameSheet } from '@/components/NameSheet';
import type { Plan } from '@/src/domain/plan';
import { MAX_NAME_LENGTH, nameSchema } from '@/src/domain/protocol';
import { toUserProtocol } from '@/src/domain/scheduleEdits';
import { showNotice } from '@/src/hooks/notices';
import { useSaveUserProtocol } from '@/src/hooks/userProtocols';

interface SaveProtocolSheetProps {
  plan: Plan;
  onClose: () => void;
}

export function SaveProtocolSheet({ plan, onClose }: SaveProtocolSheetProps): ReactElement {
  const { t } = useTranslation();
  const saveProtocol = useSaveUserProtocol();
  const [id] = useState(randomUUID);

  const submitName = (name: string): void =>
    saveProtocol.mutate(toUserProtocol(plan, { id, name, groups: [plan.group] }), {
      onSuccess: () => {
        onClose();
        showNotice(t('planner.protocols.saved'));
      },
    });

  return (
    <NameSheet
      title={t('planner.protocols.saveTitle')}
      subtitle={t('planner.protocols.saveSubtitle')}
      initialName={plan.name}
      nameSchema={nameSchema}
      errorMessage={t('planner.form.nameError', { max: MAX_NAME_LENGTH })}
      fieldProps={{ label: t('planner.protocols.name'), maxLength: MAX_NAME_LENGTH }}
      isSaving={saveProtocol.isPending}
      onSubmit={submitName}
      onClose={onClose}
    />
  );
}
