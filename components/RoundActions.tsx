import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface RoundAction {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** Set only for a toggle. */
  isActive?: boolean;
}

/** A row of labelled round buttons, as under a hero photo. */
export function RoundActions({ actions }: { actions: RoundAction[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {actions.map(({ icon, label, onPress, isActive }) => (
        <Touchable
          key={label}
          aria-label={label}
          aria-selected={isActive}
          onPress={() => onPress()}
          style={styles.action}
        >
          <View style={[styles.circle, isActive && styles.activeCircle]}>
            <Icon name={icon} color={isActive ? 'onPrimary' : 'primary'} />
          </View>
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.25}
            style={styles.label}
          >
            {label}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { flexDirection: 'row' },
  action: { flex: 1, alignItems: 'center', gap: SPACE.xs },
  circle: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.surface,
  },
  activeCircle: { borderColor: palette.primary, backgroundColor: palette.primary },
  label: { textAlign: 'center' },
}));
