import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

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
  const [footerHeight, setFooterHeight] = useState(0);
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;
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
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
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
