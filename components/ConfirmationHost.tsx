import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Modal } from 'react-native-paper';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';
import { resolveConfirmation, useConfirmationStore } from '@/src/stores/confirmation';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

/** Displays the dialog requested through `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const pending = useConfirmationStore((state) => state.pending);
  if (!pending) return null;

  const cancelLabel = pending.cancelLabel ?? t('common.cancel');
  const cancelConfirmation = (): void => resolveConfirmation(false);
  return (
    <Overlay onEscape={cancelConfirmation}>
      <Modal
        visible
        onDismiss={cancelConfirmation}
        overlayAccessibilityLabel={t('common.close')}
        contentContainerStyle={styles.dialog}
        testID="confirmation"
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {pending.title}
          </AppText>
          <AppText color="secondary" style={styles.message}>
            {pending.message}
          </AppText>
          <ButtonRow>
            <PillButton variant="outlined" label={cancelLabel} onPress={cancelConfirmation} />
            <PillButton
              variant={pending.isDestructive ? 'destructive' : 'filled'}
              label={pending.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </ButtonRow>
        </ScrollView>
      </Modal>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dialog: {
    maxHeight: '90%',
    marginHorizontal: SPACE.xl,
    backgroundColor: palette.background,
    borderRadius: CORNER_RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl },
  message: { marginBottom: SPACE.md },
}));
