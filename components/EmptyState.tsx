import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  message: string;
  /** The buttons for the next action. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      {icon && (
        <View style={styles.circle}>
          <Icon name={icon} size={36} />
        </View>
      )}
      <AppText role="heading" variant="title" style={styles.text}>
        {title}
      </AppText>
      <AppText color="secondary" style={styles.text}>
        {message}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    padding: SPACE.lg,
  },
  circle: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACE.sm,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.surface,
  },
  text: { textAlign: 'center' },
  actions: { alignSelf: 'stretch', gap: SPACE.sm, marginTop: SPACE.lg },
}));
