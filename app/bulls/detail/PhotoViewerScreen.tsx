import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { scheduleOnRN } from 'react-native-worklets';
import { Gallery, type GalleryRefType, type VerticalPullOptions } from 'react-native-zoom-toolkit';

import { Picture } from '@/components/Picture';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, OVERLAY, SPACE } from '@/constants/theme';
import type { Bull } from '@/contract/catalog';
import { getBullPhotos } from '@/src/domain/media';
import { useBull } from '@/src/hooks/catalog';

import { BullPicture } from './BullPicture';
import { MediaFrame } from './MediaFrame';
import { MissingBull } from './MissingBull';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';

const MAX_ZOOM_SCALE = 4;
const CLOSING_PULL_DISTANCE = 120;

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>): ReactElement {
  const { bullId, photoIndex } = route.params;
  const bull = useBull(bullId);
  if (!bull) return <MissingBull bullId={bullId} />;
  return <PhotoViewer key={bull.catalogVersion} bull={bull} initialIndex={photoIndex} />;
}

function PhotoViewer({ bull, initialIndex }: { bull: Bull; initialIndex: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { width, height: windowHeight } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight);
  const [activeIndex, setActiveIndex] = useState(initialIndex);
  const galleryRef = useRef<GalleryRefType>(null);
  const photos = getBullPhotos(bull);
  const activePhoto = photos[activeIndex] ?? photos.at(-1);
  if (!activePhoto) return <MissingBull bullId={bull.id} />;

  // The gallery reports a released pull on every frame of its return animation.
  const closeViewer = (): void => {
    if (navigation.isFocused()) navigation.goBack();
  };
  const closeOnPull = ({ translateY, released }: VerticalPullOptions): void => {
    'worklet';
    if (released && translateY > CLOSING_PULL_DISTANCE) scheduleOnRN(closeViewer);
  };

  const ownCount = bull.photoUrls.length;
  const describePhoto = (index: number): string =>
    index < ownCount
      ? t('media.photo', { position: index + 1, total: ownCount })
      : t('media.progenyPhoto', {
          position: index + 1 - ownCount,
          total: photos.length - ownCount,
        });

  return (
    <MediaFrame
      media={{ url: activePhoto.url, kind: 'picture', title: bull.name }}
      subtitle={describePhoto(activeIndex)}
      footer={
        photos.length > 1 && (
          <ScrollView
            horizontal
            showsHorizontalScrollIndicator={false}
            contentContainerStyle={styles.strip}
          >
            {photos.map((photo, index) => (
              <Touchable
                key={index}
                role="radio"
                aria-label={describePhoto(index)}
                aria-checked={index === activeIndex}
                onPress={() => galleryRef.current?.setIndex(index)}
                style={[styles.stripButton, index === activeIndex && styles.activeButton]}
              >
                <Picture url={photo.previewUrl ?? photo.url} style={styles.thumbnail} />
              </Touchable>
            ))}
          </ScrollView>
        )
      }
    >
      <View
        testID="photo-viewer"
        style={styles.gallery}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        <Gallery
          ref={galleryRef}
          data={photos}
          initialIndex={initialIndex}
          windowSize={3}
          gap={SPACE.lg}
          maxScale={MAX_ZOOM_SCALE}
          tapOnEdgeToItem={false}
          onIndexChange={setActiveIndex}
          onVerticalPull={closeOnPull}
          renderItem={(photo, index) => (
            <View aria-hidden={index !== activeIndex}>
              <BullPicture photo={photo} maxSize={{ width, height }} style={styles.photo} />
            </View>
          )}
        />
      </View>
    </MediaFrame>
  );
}

const styles = StyleSheet.create({
  gallery: { flex: 1, overflow: 'hidden' },
  photo: { borderRadius: 0 },
  strip: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs },
  stripButton: {
    padding: 2,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: CORNER_RADIUS.card,
  },
  activeButton: { borderColor: OVERLAY.content },
  thumbnail: { width: 56 },
});
