import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { Bull } from '@/contract/catalog';
import { getBullPhotos } from '@/src/domain/media';

import { BullPicture } from './BullPicture';
import { PhotoBadge } from './PhotoBadge';
import { useAppNavigation } from '../../navigation/types';

interface PhotoCarouselProps {
  bull: Bull;
  pageIndex: number;
  onPageChange: (pageIndex: number) => void;
}

export function PhotoCarousel({ bull, pageIndex, onPageChange }: PhotoCarouselProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pageWidth = useWindowDimensions().width - 2 * SPACE.lg;
  const photos = getBullPhotos(bull).filter((photo) => !photo.isProgeny);
  const total = photos.length;
  if (total === 0) return <Picture url={bull.thumbnailUrl} style={styles.frame} />;

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) => {
          // An overscroll on iOS reports an offset beyond the first or last page.
          const nearestIndex = Math.round(nativeEvent.contentOffset.x / pageWidth);
          onPageChange(Math.min(total - 1, Math.max(0, nearestIndex)));
        }}
      >
        {photos.map((photo, photoIndex) => (
          <Touchable
            key={photoIndex}
            aria-label={t('media.photo', { position: photoIndex + 1, total })}
            onPress={() => navigation.navigate('PhotoViewer', { bullId: bull.id, photoIndex })}
          >
            <BullPicture photo={photo} style={[styles.page, { width: pageWidth }]} />
          </Touchable>
        ))}
      </ScrollView>
      {total > 1 && <PhotoBadge label={`${pageIndex + 1} / ${total}`} style={styles.counter} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER_RADIUS.hero, overflow: 'hidden' },
  page: { borderRadius: 0 },
  counter: { right: SPACE.md, bottom: SPACE.md },
});
