import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

import type { IconName } from './Icon';
import { ListItem } from './ListItem';
import { Touchable } from './Touchable';

export interface ToggleItemProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A switch whose whole row is the touch target. */
export function ToggleItem({ isOn, onChange, ...itemProps }: ToggleItemProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable role="switch" aria-checked={isOn} onPress={() => onChange(!isOn)}>
      <ListItem
        {...itemProps}
        trailing={
          <View style={[styles.track, isOn && styles.activeTrack]}>
            <View style={[styles.thumb, isOn && styles.activeThumb]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.tertiary,
    backgroundColor: palette.surface,
  },
  activeTrack: {
    alignItems: 'flex-end',
    borderColor: palette.primary,
    backgroundColor: palette.primary,
  },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.tertiary,
  },
  activeThumb: { backgroundColor: palette.onPrimary },
}));
