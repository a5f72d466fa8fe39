import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import type { NoticeAction } from '@/src/hooks/notices';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { PillButton } from './PillButton';
import { Touchable } from './Touchable';

/** Multiplied by `fontScale`. Below this message width, the action wraps to the next line. */
const MIN_MESSAGE_WIDTH = 150;

interface NoticeBarProps {
  icon: IconName;
  message: ReactNode;
  isError?: boolean;
  action?: NoticeAction;
  /** Makes the whole bar a button with a chevron. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

/** An inline banner. */
export function NoticeBar(props: NoticeBarProps): ReactElement {
  const { icon, message, isError = false, action, onPress, style } = props;
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const color = isError ? 'error' : 'primary';
  const content = (
    <>
      <Icon name={icon} size={20} color={color} />
      <View style={styles.body}>
        <AppText
          variant="detail"
          color={color}
          role={isError && !onPress ? 'alert' : undefined}
          style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
        >
          {message}
        </AppText>
        {action && <PillButton variant="link" label={action.label} onPress={action.onPress} />}
      </View>
    </>
  );

  if (!onPress) return <View style={[styles.bar, style]}>{content}</View>;
  return (
    <Touchable onPress={() => onPress()} style={[styles.bar, style]}>
      {content}
      <Icon name="chevron-right" size={20} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: palette.surface,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACE.md,
  },
  message: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACE.sm },
}));
