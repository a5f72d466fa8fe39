import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { type ColorRole, type TextVariant, TYPOGRAPHY } from '@/constants/theme';
import { usePalette } from '@/src/hooks/theme';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorRole;
}

// Display sizes start large, so they scale less than body text before they would overflow.
const MAX_FONT_SCALES: Partial<Record<TextVariant, number>> = { result: 1.4, title: 1.5 };

export function AppText({
  variant = 'body',
  color = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      style={[TYPOGRAPHY[variant], { color: palette[color] }, style]}
      {...textProps}
    />
  );
}
