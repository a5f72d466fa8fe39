import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';
import { useBottomBarsStore } from '@/src/stores/bottomBars';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

interface ScreenFrameProps extends ScreenHeaderProps {
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no padding. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ScreenFrame(props: ScreenFrameProps): ReactElement {
  const { footer, isScrollable = true, children, ...headerProps } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const [measuredFooterHeight, setMeasuredFooterHeight] = useState(0);
  const footerHeight = footer ? measuredFooterHeight : 0;
  const footerOffset = tabBarHeight ?? insets.bottom;
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;

  useFocusEffect(
    useCallback(() => {
      useBottomBarsStore.setState({ height: footerOffset + footerHeight });
    }, [footerOffset, footerHeight]),
  );

  return (
    <View style={[styles.frame, { paddingTop: insets.top, paddingBottom }]}>
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <KeyboardAwareScrollView
          style={styles.body}
          contentContainerStyle={styles.scrollContent}
          bottomOffset={footerHeight + 2 * SPACE.xl}
          keyboardShouldPersistTaps="handled"
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ opened: footerOffset }}>
          <View
            style={styles.footer}
            onLayout={(event) => setMeasuredFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: { flex: 1, backgroundColor: palette.background },
  body: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACE.lg, padding: SPACE.lg },
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
    backgroundColor: palette.background,
  },
}));
