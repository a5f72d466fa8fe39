import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';

interface StatusBadgeProps {
  label: string;
  isError?: boolean;
}

export function StatusBadge({ label, isError = false }: StatusBadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, isError && styles.error]}>
      <AppText variant="caption" color={isError ? 'error' : 'secondary'}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  badge: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.surface,
  },
  error: { borderColor: palette.error, backgroundColor: palette.background },
}));
