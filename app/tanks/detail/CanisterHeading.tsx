import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { Canister } from '@/src/domain/tanks/inventory';
import { createThemedStyles } from '@/src/hooks/theme';

interface CanisterHeadingProps {
  canister: Canister;
  /** Marks the canister tapped on the dial, which the list cannot always scroll to the top. */
  isSelected: boolean;
}

export function CanisterHeading({ canister, isSelected }: CanisterHeadingProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondary';
  return (
    <View style={[styles.heading, isSelected && styles.selected]}>
      <AppText role="heading" variant="label" color={color} style={styles.title}>
        {t('tanks.location.canister', { canister: canister.canister })}
      </AppText>
      <AppText variant="label" color={color}>
        {t('tanks.strawCount', { count: canister.strawCount })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  heading: {
    flexDirection: 'row',
    gap: SPACE.sm,
    marginTop: SPACE.md,
    marginHorizontal: SPACE.sm,
    paddingHorizontal: SPACE.sm,
    paddingVertical: SPACE.xs,
    borderRadius: CORNER_RADIUS.input,
  },
  selected: { backgroundColor: palette.primary },
  title: { flex: 1 },
}));
