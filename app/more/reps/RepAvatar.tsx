import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CORNER_RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

function getInitials(name: string): string {
  const [firstInitial, ...otherInitials] = name.match(/\p{L}\S*/gu)?.map((word) => word[0]) ?? [];
  return [firstInitial, otherInitials.pop()].join('').toUpperCase();
}

export function RepAvatar({ name, isFilled }: { name: string; isFilled: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.circle, isFilled && styles.filled]}>
      <AppText
        variant="detailStrong"
        color={isFilled ? 'onPrimary' : 'primary'}
        maxFontSizeMultiplier={1.2}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  circle: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.surface,
  },
  filled: { backgroundColor: palette.primary },
}));
