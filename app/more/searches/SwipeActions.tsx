import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { SheetAction } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

interface SwipeActionsProps {
  actions: SheetAction[];
  /** `isOpen` is true from the start of a swipe until the row closes. */
  children: (isOpen: boolean) => ReactNode;
}

/** Reveals `actions` when its child is swiped to the left. */
export function SwipeActions({ actions, children }: SwipeActionsProps): ReactElement {
  const styles = useStyles();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  const renderActions = (): ReactElement => (
    <View aria-hidden={!isOpen} style={styles.actions}>
      {actions.map(({ icon, title, isDestructive, onPress }) => {
        const color = isDestructive ? 'onPrimary' : 'primary';
        return (
          <Touchable
            key={title}
            style={[styles.action, isDestructive && styles.destructiveAction]}
            onPress={() => {
              swipeableRef.current?.close();
              onPress();
            }}
          >
            <Icon name={icon} color={color} />
            <AppText variant="detailStrong" color={color} maxFontSizeMultiplier={1.3}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );

  return (
    <Swipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderActions}
      childrenContainerStyle={styles.content}
      onSwipeableOpenStartDrag={() => setIsOpen(true)}
      onSwipeableWillOpen={() => setIsOpen(true)}
      onSwipeableWillClose={() => setIsOpen(false)}
    >
      <View aria-hidden={isOpen}>{children(isOpen)}</View>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  content: { backgroundColor: palette.background },
  actions: { flexDirection: 'row' },
  action: {
    minWidth: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
    backgroundColor: palette.surface,
  },
  destructiveAction: { backgroundColor: palette.error },
}));
