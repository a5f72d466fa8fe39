import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

const ROW_COUNT = 6;

export function SkeletonRows(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={[styles.block, styles.picture]} />
          <View style={styles.lines}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.subtitle]} />
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  list: { gap: SPACE.xl },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  block: { borderRadius: CORNER_RADIUS.input, backgroundColor: palette.surface },
  picture: { width: 80, height: 60 },
  lines: { flex: 1, gap: SPACE.sm },
  title: { width: '70%', height: 16 },
  subtitle: { width: '45%', height: 12 },
}));
