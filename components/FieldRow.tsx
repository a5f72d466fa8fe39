import { Children, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import { useHasLargeText } from '@/src/hooks/fontScale';

interface FieldRowProps {
  style?: StyleProp<ViewStyle>;
  /** Each child sets its own `flexGrow` and `flexBasis`. */
  children: ReactNode;
}

/** Lays fields side by side, and gives each one a row when the text is large. */
export function FieldRow({ style, children }: FieldRowProps): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={[styles.row, style]}>
      {hasLargeText
        ? Children.map(children, (child) => <View style={styles.fullWidth}>{child}</View>)
        : children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACE.sm, rowGap: SPACE.lg },
  fullWidth: { width: '100%', flexDirection: 'row' },
});
