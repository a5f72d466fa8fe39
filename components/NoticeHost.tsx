import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import FlashMessage, { hideMessage } from 'react-native-flash-message';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import type { Notice } from '@/src/hooks/notices';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

// Clears the tab bar and a pinned footer, so a notice never covers the primary action.
const BOTTOM_CLEARANCE = 84;

function NoticeCard({ message: notice }: { message: Notice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action } = notice;
  return (
    <View style={[styles.card, notice.type === 'danger' && styles.error]}>
      <AppText variant="detail" color="onPrimary" style={styles.message}>
        {notice.message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideMessage();
            action.onPress();
          }}
        >
          <AppText variant="detailStrong" color="onPrimary" style={styles.actionLabel}>
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        size={18}
        color="onPrimary"
        label={t('common.close')}
        onPress={hideMessage}
      />
    </View>
  );
}

/** Displays the messages passed to `showNotice` and `showErrorNotice`. */
export function NoticeHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom: insets.bottom + BOTTOM_CLEARANCE }]}
    >
      <FlashMessage position="bottom" MessageComponent={NoticeCard} />
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((palette) => ({
  host: { position: 'absolute', top: 0, left: 0, right: 0 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.md,
    paddingLeft: SPACE.lg,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: palette.primary,
  },
  error: { backgroundColor: palette.error },
  message: { flex: 1, paddingVertical: SPACE.md },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingLeft: SPACE.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
