import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, View, type ViewStyle } from 'react-native';

import { type ColorRole, CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { createThemedStyles, usePalette } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The part of a compact button's touch target that lies above, and below, its outline. */
const COMPACT_INSET = 5;
// Buttons sit in pinned footers and headers, so a larger label reduces the height of the content.
const MAX_FONT_SCALE = 1.5;
const MAX_COMPACT_FONT_SCALE = 1.2;

type ButtonVariant = 'filled' | 'outlined' | 'destructive' | 'compact' | 'link';

interface PillButtonProps {
  label: string;
  onPress: () => void;
  /** `compact` fits a header or a row; `link` is underlined text. */
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorRole> = {
  filled: 'onPrimary',
  outlined: 'primary',
  destructive: 'error',
  compact: 'primary',
  link: 'primary',
};

export function PillButton({
  label,
  onPress,
  variant = 'filled',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: PillButtonProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const color = CONTENT_COLORS[variant];
  const isSmall = variant === 'compact' || variant === 'link';
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      {variant === 'compact' && <View style={styles.compactOutline} />}
      {isBusy && <ActivityIndicator size={18} color={palette[color]} />}
      {!isBusy && icon && <Icon name={icon} size={isSmall ? 16 : 20} color={color} />}
      <AppText
        variant={isSmall ? 'detailStrong' : variant === 'outlined' ? 'bodyMedium' : 'heading'}
        color={color}
        maxFontSizeMultiplier={variant === 'compact' ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
        style={[styles.label, variant === 'link' && styles.linkLabel]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minHeight: 50,
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER_RADIUS.full,
  },
  filled: { backgroundColor: palette.primary },
  outlined: { borderWidth: 1, borderColor: palette.outline },
  destructive: { borderWidth: 1, borderColor: palette.error },
  compact: {
    minHeight: MIN_TOUCH_SIZE,
    gap: SPACE.xs,
    marginVertical: -COMPACT_INSET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs + COMPACT_INSET,
  },
  compactOutline: {
    position: 'absolute',
    top: COMPACT_INSET,
    bottom: COMPACT_INSET,
    left: 0,
    right: 0,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.primary,
    backgroundColor: palette.surface,
  },
  link: { minHeight: MIN_TOUCH_SIZE, gap: SPACE.xs, paddingHorizontal: 0 },
  label: { flexShrink: 1, textAlign: 'center' },
  linkLabel: { textDecorationLine: 'underline' },
}));
