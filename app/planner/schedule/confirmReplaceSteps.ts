import type { TFunction } from 'i18next';

import { requestConfirmation } from '@/src/stores/confirmation';

export function confirmReplaceSteps(t: TFunction): Promise<boolean> {
  return requestConfirmation({
    title: t('planner.form.replaceTitle'),
    message: t('planner.form.replaceMessage'),
    confirmLabel: t('planner.form.replaceConfirm'),
    isDestructive: true,
  });
}
