import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { CatalogBull } from '@/src/domain/catalog';
import { MIN_COMPARED_COUNT } from '@/src/domain/comparison';

interface ColumnsProps {
  bulls: CatalogBull[];
  renderCell: (bull: CatalogBull) => ReactNode;
  /** Fills the second column while there is only one bull. */
  placeholder?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One row of equal columns, so that every row of the comparison aligns. */
export function Columns({ bulls, renderCell, placeholder, style }: ColumnsProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {bulls.map((bull) => (
        <View key={bull.id} style={styles.cell}>
          {renderCell(bull)}
        </View>
      ))}
      {bulls.length < MIN_COMPARED_COUNT && <View style={styles.cell}>{placeholder}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACE.sm },
  cell: { flex: 1 },
});
