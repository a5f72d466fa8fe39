import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChoiceChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
  role?: 'checkbox' | 'radio';
  /** Fills the whole touch target instead of 36 pt of it. */
  isLarge?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Its touch target is 48 pt tall, so wrapped rows of chips need no row gap. */
export function ChoiceChip(props: ChoiceChipProps): ReactElement {
  const { label, isSelected, onPress, role = 'checkbox', isLarge = false, style } = props;
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      <View style={[styles.chip, isLarge && styles.large, isSelected && styles.selected]}>
        <AppText
          variant={isSelected ? 'detailStrong' : 'detail'}
          color={isSelected ? 'primary' : 'secondary'}
          style={isLarge && styles.largeLabel}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACE.md,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  large: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: SPACE.sm },
  largeLabel: { fontSize: 15, lineHeight: 22 },
  selected: { borderColor: palette.primary },
}));
