import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Picture } from '@/components/Picture';
import type { BullPhoto } from '@/src/domain/media';
import { useNetworkState } from '@/src/hooks/network';

import { PhotoBadge } from './PhotoBadge';

type BullPictureProps = Pick<ComponentProps<typeof Picture>, 'maxSize' | 'style'> & {
  photo: BullPhoto;
};

/** A full-size photo that says why it cannot be displayed. */
export function BullPicture({ photo, ...pictureProps }: BullPictureProps): ReactElement {
  const { t } = useTranslation();
  const isOffline = useNetworkState() === 'offline';
  return (
    <Picture
      url={photo.url}
      previewUrl={photo.previewUrl}
      failureOverlay={
        <PhotoBadge
          label={t(isOffline ? 'media.availableOnline' : 'media.loadFailed')}
          style={styles.badge}
        />
      }
      {...pictureProps}
    />
  );
}

const styles = StyleSheet.create({
  badge: { top: '40%', alignSelf: 'center' },
});
