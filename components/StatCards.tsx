import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';

export interface Stat {
  label: string;
  value: string;
  detail?: string;
}

interface StatCardsProps {
  stats: Stat[];
  /** `heading` suits names and other long values. */
  valueVariant?: 'title' | 'heading';
}

/** Equal-width tiles that wrap when the text is enlarged. */
export function StatCards({ stats, valueVariant = 'title' }: StatCardsProps): ReactElement {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const flexBasis = (valueVariant === 'title' ? 88 : 136) * fontScale;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, detail }) => (
        <View key={label} accessible style={[styles.card, { flexBasis }]}>
          <AppText variant="detail" color="secondary">
            {label}
          </AppText>
          <AppText variant={valueVariant}>{value}</AppText>
          {detail !== undefined && (
            <AppText variant="caption" color="secondary">
              {detail}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  card: {
    flexGrow: 1,
    padding: SPACE.md,
    borderRadius: CORNER_RADIUS.card,
    backgroundColor: palette.surface,
  },
}));
