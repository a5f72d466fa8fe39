import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Bar } from 'react-native-progress';

import { SPACE } from '@/constants/theme';
import { usePalette } from '@/src/hooks/theme';

import { AppText } from './AppText';

interface TransferProgressProps {
  label: string;
  detail?: string;
  /** From 0 to 1, or null when the total is unknown. */
  fraction: number | null;
}

export function TransferProgress({ label, detail, fraction }: TransferProgressProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round((fraction ?? 0) * 100)}
      style={styles.container}
    >
      <View style={styles.labels}>
        <AppText variant="detail" color="secondary">
          {label}
        </AppText>
        <AppText variant="detail" color="secondary">
          {detail}
        </AppText>
      </View>
      <Bar
        progress={fraction ?? 0}
        indeterminate={fraction === null}
        width={null}
        height={6}
        borderWidth={0}
        color={palette.primary}
        unfilledColor={palette.divider}
        useNativeDriver
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACE.xs },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
