import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Picture } from '@/components/Picture';
import { PillButton } from '@/components/PillButton';
import { SPACE } from '@/constants/theme';
import { getThumbnailUrl } from '@/src/domain/catalog';
import { MIN_COMPARED_COUNT } from '@/src/domain/comparison';
import { useComparedBulls } from '@/src/hooks/comparison';
import { createThemedStyles } from '@/src/hooks/theme';
import { useComparisonStore } from '@/src/stores/comparison';

import { useAppNavigation } from '../../navigation/types';

/** The bar under a list that holds the chosen bulls, also while the search changes. */
export function ComparisonTray(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const bulls = useComparedBulls();
  const { isSelecting, setIsSelecting, clearComparison } = useComparisonStore();
  if (!isSelecting && bulls.length === 0) return null;

  const openComparison = (): void => {
    setIsSelecting(false);
    navigation.navigate('Compare');
  };
  return (
    <View style={styles.tray}>
      <IconButton icon="close" label={t('compare.clear')} onPress={clearComparison} />
      {isSelecting && bulls.length < MIN_COMPARED_COUNT ? (
        <AppText variant="detailStrong" aria-live="polite" style={styles.hint}>
          {t(bulls.length === 0 ? 'compare.selectHint' : 'compare.selectSecondHint')}
        </AppText>
      ) : (
        <>
          <View style={styles.thumbnails}>
            {bulls.map((bull) => (
              <Picture key={bull.id} url={getThumbnailUrl(bull)} style={styles.thumbnail} />
            ))}
          </View>
          <PillButton label={t('compare.open', { count: bulls.length })} onPress={openComparison} />
        </>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tray: {
    minHeight: 67,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.xs,
    paddingRight: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderTopWidth: 1,
    borderTopColor: palette.outline,
  },
  hint: { flex: 1 },
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    marginRight: SPACE.sm,
  },
  thumbnail: { flex: 1, maxWidth: 56, borderRadius: SPACE.xs },
}));
