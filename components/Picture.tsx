import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, PHOTO_ASPECT_RATIO } from '@/constants/theme';
import { usePictureUri } from '@/src/hooks/pictures';
import { createThemedStyles } from '@/src/hooks/theme';

import { BullSilhouette } from './BullSilhouette';

interface PictureProps {
  /** A picture URL as the server sent it. */
  url: string | null | undefined;
  /** A smaller copy, shown until `url` loads. */
  previewUrl?: string;
  style?: StyleProp<ViewStyle>;
}

/** A 4:3 frame that never crops its picture, and shows a silhouette until one is displayed. */
export function Picture({ url, previewUrl, style }: PictureProps): ReactElement {
  const styles = useStyles();
  const uri = usePictureUri(url);
  const previewUri = usePictureUri(previewUrl);
  const [loadedUri, setLoadedUri] = useState<string>();
  const isLoaded = uri !== undefined && loadedUri === uri;
  return (
    <View style={[styles.frame, style]}>
      {!isLoaded && <BullSilhouette />}
      {!isLoaded && previewUri !== undefined && (
        <Image source={previewUri} contentFit="contain" style={StyleSheet.absoluteFill} />
      )}
      {uri !== undefined && (
        <Image
          source={uri}
          recyclingKey={uri}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
          onLoad={() => setLoadedUri(uri)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: palette.surface,
    overflow: 'hidden',
  },
}));
