import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { createThemedStyles } from '@/src/hooks/theme';

interface FilterButtonProps {
  activeCount: number;
  onPress: () => void;
}

export function FilterButton({ activeCount, onPress }: FilterButtonProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isActive = activeCount > 0;
  return (
    <Touchable
      aria-label={isActive ? t('filters.button', { count: activeCount }) : t('filters.title')}
      style={[styles.button, isActive && styles.active]}
      onPress={() => onPress()}
    >
      <Icon name="tune-variant" />
      {isActive && <AppText variant="heading">{activeCount}</AppText>}
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  button: {
    minWidth: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    borderWidth: 1,
    borderColor: palette.outline,
    borderRadius: CORNER_RADIUS.input,
  },
  active: { borderColor: palette.primary },
}));
