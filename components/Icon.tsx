import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactElement } from 'react';

import type { ColorRole } from '@/constants/theme';
import { usePalette } from '@/src/hooks/theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorRole;
}

/** Decorative: the control around it carries the accessibility label. */
export function Icon({ name, size = 22, color = 'primary' }: IconProps): ReactElement {
  const palette = usePalette();
  return <MaterialCommunityIcons name={name} size={size} color={palette[color]} aria-hidden />;
}
