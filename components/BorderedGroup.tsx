import { Children, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

/** A bordered card with a hairline between its children. */
export function BorderedGroup({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {Children.map(Children.toArray(children), (child, index) => (
        <View style={index > 0 && styles.divider}>{child}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  group: {
    paddingHorizontal: SPACE.lg,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.card,
  },
  divider: { borderTopWidth: 1, borderTopColor: palette.divider },
}));
