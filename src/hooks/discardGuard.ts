import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '@/src/stores/confirmation';

/** Returns a function that asks whether to discard unsaved input. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    requestConfirmation({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    });
}

/** Asks before leaving a screen with unsaved input. After saving, call `allowExit` and navigate. */
export function useDiscardGuard(hasUnsavedInput: boolean): { allowExit: () => void } {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isExitAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isExitAllowed.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  return {
    allowExit: () => {
      isExitAllowed.current = true;
    },
  };
}
