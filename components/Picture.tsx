import { Image } from 'expo-image';
import { type ReactElement, type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CORNER_RADIUS, PHOTO_ASPECT_RATIO } from '@/constants/theme';
import { useNetworkState } from '@/src/hooks/network';
import { usePictureUri } from '@/src/hooks/pictures';
import { createThemedStyles } from '@/src/hooks/theme';

import { BullSilhouette } from './BullSilhouette';

const ASPECT_RATIO_TOLERANCE = 0.01;
const BACKDROP_BLUR_RADIUS = 16;

function needsMargins(aspectRatio: number): boolean {
  return Math.abs(aspectRatio - PHOTO_ASPECT_RATIO) > ASPECT_RATIO_TOLERANCE;
}

interface PictureProps {
  /** A picture URL as the server sent it. */
  url: string | null | undefined;
  /** A smaller copy, shown until `url` loads. */
  previewUrl?: string;
  /** Drawn over the silhouette when `url` fails to load and there is no `previewUrl`. */
  failureOverlay?: ReactNode;
  /** Gives the frame the picture's own shape, within this size, once the picture has loaded. */
  maxSize?: { width: number; height: number };
  style?: StyleProp<ViewStyle>;
}

/**
 * A 4:3 frame that never crops its picture, and shows a silhouette when it has none to display.
 * A blurred copy fills the margins beside a picture of another shape.
 */
export function Picture(props: PictureProps): ReactElement {
  const { url, previewUrl, failureOverlay, maxSize, style } = props;
  const styles = useStyles();
  const uri = usePictureUri(url);
  const [loaded, setLoaded] = useState<{ url: PictureProps['url']; aspectRatio: number }>();
  const [failedAttemptKey, setFailedAttemptKey] = useState<string>();

  // A failed picture is requested again when its address or the connection changes.
  const attemptKey = `${useNetworkState()} ${uri}`;
  const hasFailed = failedAttemptKey === attemptKey;
  if (failedAttemptKey !== undefined && !hasFailed) setFailedAttemptKey(undefined);

  const isLoaded = loaded !== undefined && loaded.url === url && !hasFailed;
  const aspectRatio = isLoaded ? loaded.aspectRatio : PHOTO_ASPECT_RATIO;
  const fittedShape = maxSize && {
    aspectRatio,
    width: Math.min(maxSize.width, maxSize.height * aspectRatio),
  };

  // A 4:3 thumbnail looks the same once loaded, so a list row skips the second render.
  const handleLoad = (loadedRatio: number): void => {
    if (previewUrl !== undefined || needsMargins(loadedRatio))
      setLoaded({ url, aspectRatio: loadedRatio });
  };

  return (
    <View style={[styles.frame, style, fittedShape]}>
      {(!url || hasFailed) && <BullSilhouette />}
      {!isLoaded && previewUrl !== undefined && <Picture url={previewUrl} style={styles.preview} />}
      {needsMargins(aspectRatio) && !maxSize && (
        <Image source={uri} blurRadius={BACKDROP_BLUR_RADIUS} style={styles.backdrop} />
      )}
      {uri !== undefined && !hasFailed && (
        <Image
          source={uri}
          recyclingKey={url}
          contentFit="contain"
          // A fitted picture can be zoomed, which needs its full resolution.
          allowDownscaling={!maxSize}
          style={StyleSheet.absoluteFill}
          onLoad={({ source }) => handleLoad(source.width / source.height || PHOTO_ASPECT_RATIO)}
          onError={() => setFailedAttemptKey(attemptKey)}
        />
      )}
      {hasFailed && previewUrl === undefined && failureOverlay}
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
  preview: { position: 'absolute', width: '100%', borderRadius: 0 },
  backdrop: { position: 'absolute', inset: -BACKDROP_BLUR_RADIUS, opacity: 0.7 },
}));
