import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACE } from '@/constants/theme';

import { AppText } from './AppText';

interface SectionProps {
  title: string;
  /** A total or count shown opposite the title. */
  detail?: string;
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An uppercase heading over its content. Without children it serves as a list's section header. */
export function Section({ title, detail, children, style }: SectionProps): ReactElement {
  return (
    <View style={[styles.section, style]}>
      <View style={styles.heading}>
        <AppText role="heading" variant="label" color="secondary" style={styles.title}>
          {title}
        </AppText>
        {detail !== undefined && (
          <AppText variant="label" color="secondary">
            {detail}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm },
  heading: { flexDirection: 'row', gap: SPACE.sm },
  title: { flex: 1 },
});
