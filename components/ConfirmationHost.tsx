import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal } from 'react-native-paper';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';
import { resolveConfirmation, useConfirmationStore } from '@/src/stores/confirmation';

import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Overlay } from './Overlay';
import { PillButton } from './PillButton';

const MAX_HEIGHT_FRACTION = 0.85;

/** Displays the dialog requested through `requestConfirmation`. */
export function ConfirmationHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  // On iOS, Paper wraps the dialog in a view of its own size, to which a percentage would refer.
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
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
        contentContainerStyle={[styles.dialog, { maxHeight }]}
        testID="confirmation"
      >
        <ScrollView contentContainerStyle={styles.content}>
          <AppText role="heading" variant="title">
            {pending.title}
          </AppText>
          <AppText color="secondary">{pending.message}</AppText>
        </ScrollView>
        <View style={styles.buttons}>
          <ButtonRow>
            <PillButton variant="outlined" label={cancelLabel} onPress={cancelConfirmation} />
            <PillButton
              variant={pending.isDestructive ? 'destructive' : 'filled'}
              label={pending.confirmLabel}
              onPress={() => resolveConfirmation(true)}
            />
          </ButtonRow>
        </View>
      </Modal>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  dialog: {
    marginHorizontal: SPACE.xl,
    backgroundColor: palette.background,
    borderRadius: CORNER_RADIUS.hero,
    borderWidth: 1,
    borderColor: palette.outline,
  },
  content: { gap: SPACE.sm, padding: SPACE.xl, paddingBottom: SPACE.sm },
  buttons: { padding: SPACE.xl, paddingTop: SPACE.md },
}));
