import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CORNER_RADIUS } from '@/constants/theme';
import type { Rep } from '@/contract/reps';
import { createThemedStyles, useActiveColorScheme } from '@/src/hooks/theme';
import { useServices } from '@/src/services';
import type { Coordinates } from '@/src/services/location';

interface RepMapProps {
  reps: Rep[];
  userCoordinates?: Coordinates | null;
  onRepPress?: (repId: string) => void;
}

/** Renders nothing in a build that has no map. */
export function RepMap(props: RepMapProps): ReactElement | null {
  const { reps, userCoordinates = null, onRepPress } = props;
  const { PinMap } = useServices();
  const styles = useStyles();
  const colorScheme = useActiveColorScheme();
  if (!PinMap) return null;
  return (
    <View style={styles.frame}>
      <PinMap
        pins={reps.map(({ id, name, lat, lng }) => ({ id, title: name, lat, lng }))}
        userCoordinates={userCoordinates}
        colorScheme={colorScheme}
        onPinPress={(repId) => onRepPress?.(repId)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    aspectRatio: 16 / 9,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.card,
    overflow: 'hidden',
  },
}));
