import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FlashMessage from 'react-native-flash-message';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { hideNotice, type Notice } from '@/src/hooks/notices';
import { createThemedStyles } from '@/src/hooks/theme';
import { useBottomBarsStore } from '@/src/stores/bottomBars';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

// Clears the footer of a sheet, and the comparison tray above the tab bar.
const MIN_BOTTOM_CLEARANCE = 136;
const MAX_FONT_SCALE = 1.5;
const ENTERING_ANIMATION = FadeIn.duration(150);

function NoticeCard({ message: notice }: { message: Notice }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { action } = notice;
  return (
    <Animated.View
      entering={ENTERING_ANIMATION}
      style={[styles.card, notice.type === 'danger' && styles.error]}
    >
      <AppText
        variant="detail"
        color="onPrimary"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {notice.message}
      </AppText>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideNotice();
            action.onPress();
          }}
        >
          <AppText
            variant="detailStrong"
            color="onPrimary"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </AppText>
        </Touchable>
      )}
      <IconButton
        icon="close"
        size={18}
        color="onPrimary"
        label={t('common.close')}
        onPress={hideNotice}
      />
    </Animated.View>
  );
}

/** Displays the messages passed to `showNotice` and `showErrorNotice`. */
export function NoticeHost(): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomBarsHeight = useBottomBarsStore((state) => state.height);
  const bottom = Math.max(bottomBarsHeight + SPACE.sm, insets.bottom + MIN_BOTTOM_CLEARANCE);
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      offset={{ opened: insets.bottom }}
      style={[styles.host, { bottom }]}
    >
      {/* The library's hide animation also removes a message that is shown while it runs. */}
      <FlashMessage animated={false} position="bottom" MessageComponent={NoticeCard} />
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
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '40%',
    justifyContent: 'center',
    paddingLeft: SPACE.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
