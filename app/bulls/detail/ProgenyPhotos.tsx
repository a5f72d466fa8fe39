import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Section } from '@/components/Section';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { Bull } from '@/contract/catalog';
import { getBullPhotos } from '@/src/domain/media';

import { BullPicture } from './BullPicture';
import { useAppNavigation } from '../../navigation/types';

export function ProgenyPhotos({ bull }: { bull: Bull }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const photos = getBullPhotos(bull).filter((photo) => photo.isProgeny);
  if (photos.length === 0) return null;
  return (
    <Section title={t('media.progeny')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scrollView}
        contentContainerStyle={styles.photos}
      >
        {photos.map((photo, index) => (
          <Touchable
            key={index}
            aria-label={t('media.progenyPhoto', { position: index + 1, total: photos.length })}
            onPress={() =>
              navigation.navigate('PhotoViewer', {
                bullId: bull.id,
                photoIndex: bull.photoUrls.length + index,
              })
            }
          >
            <BullPicture photo={photo} style={styles.photo} />
          </Touchable>
        ))}
      </ScrollView>
    </Section>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACE.lg },
  photos: { gap: SPACE.sm, paddingHorizontal: SPACE.lg },
  photo: { width: 164, borderRadius: CORNER_RADIUS.card },
});
