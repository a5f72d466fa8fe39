import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { type ColorRole, MIN_TOUCH_SIZE } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorRole;
  size?: number;
  style?: StyleProp<ViewStyle>;
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, onPress, color, size = 24, style } = props;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.button, style]}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
