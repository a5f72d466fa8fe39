import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';

import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useMediaSharing } from '@/components/useMediaSharing';
import { PAPER_THEMES } from '@/constants/paperTheme';
import type { SharedMedia } from '@/src/hooks/mediaSharing';

import { useAppNavigation } from '../../navigation/types';

interface MediaFrameProps {
  /** What the header names and shares. */
  media: SharedMedia;
  subtitle: string;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of the photo viewer and the video player, dark in both themes. */
export function MediaFrame({ media, subtitle, footer, children }: MediaFrameProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { shareMedia, sharingSheet } = useMediaSharing();
  // iOS 26 goes back on a swipe anywhere, which would capture paging and seeking.
  useEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);
  return (
    <ThemeProvider theme={PAPER_THEMES.dark}>
      <StatusBar style="light" />
      <ScreenFrame
        title={media.title}
        subtitle={subtitle}
        isScrollable={false}
        footer={footer}
        headerActions={
          <IconButton
            icon="share-variant-outline"
            label={t(`media.share.${media.kind}Action`)}
            onPress={() => shareMedia(media)}
          />
        }
      >
        {children}
      </ScreenFrame>
      {sharingSheet}
    </ThemeProvider>
  );
}
