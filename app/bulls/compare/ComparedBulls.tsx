import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { hasMixedBreeds } from '@/src/domain/bullSearch';
import type { CatalogBull } from '@/src/domain/catalog';
import { MAX_COMPARED_COUNT } from '@/src/domain/comparison';
import { createThemedStyles } from '@/src/hooks/theme';

import { Columns } from './Columns';
import { useAppNavigation } from '../../navigation/types';

interface ComparedPhotosProps {
  bulls: CatalogBull[];
  onRemove: (bull: CatalogBull) => void;
}

export function ComparedPhotos({ bulls, onRemove }: ComparedPhotosProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Columns
      bulls={bulls}
      style={styles.photos}
      placeholder={<Picture url={undefined} />}
      renderCell={(bull) => (
        <>
          <Picture url={bull.photoUrls[0]} previewUrl={bull.thumbnailUrl} style={styles.photo} />
          <Touchable
            aria-label={t('compare.remove', { name: bull.name })}
            onPress={() => onRemove(bull)}
            style={styles.removeButton}
          >
            <View style={styles.removeCircle}>
              <Icon name="close" size={14} />
            </View>
          </Touchable>
        </>
      )}
    />
  );
}

export function ComparedNames({ bulls }: { bulls: CatalogBull[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isBreedShown = hasMixedBreeds(bulls);
  const isNarrow = bulls.length === MAX_COMPARED_COUNT;
  return (
    <View style={styles.namesBackground}>
      <Columns
        bulls={bulls}
        style={styles.names}
        renderCell={(bull) => (
          <Touchable
            onPress={() => navigation.push('BullDetail', { bullId: bull.id })}
            style={[styles.nameButton, isNarrow && styles.narrowButton]}
          >
            <AppText
              variant="detailStrong"
              numberOfLines={3}
              maxFontSizeMultiplier={1.2}
              style={isNarrow && styles.narrowName}
            >
              {bull.name}
            </AppText>
            <AppText
              variant="caption"
              color="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={1}
            >
              {isBreedShown ? t(`bulls.breeds.${bull.breed}`) : bull.code || bull.regNumber}
            </AppText>
          </Touchable>
        )}
      />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  photos: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
  photo: { width: '100%' },
  removeButton: {
    position: 'absolute',
    top: -SPACE.sm,
    right: -SPACE.xs,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
  removeCircle: {
    padding: SPACE.xs,
    borderRadius: CORNER_RADIUS.full,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  namesBackground: { backgroundColor: palette.background },
  names: { marginHorizontal: SPACE.lg, borderBottomWidth: 1, borderBottomColor: palette.outline },
  nameButton: {
    flexGrow: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACE.sm,
  },
  // Uses half of the column gap, so that long names break less often on a 320 pt screen.
  narrowButton: { marginRight: -SPACE.xs },
  narrowName: { fontSize: 12, lineHeight: 16, letterSpacing: -0.4 },
}));
