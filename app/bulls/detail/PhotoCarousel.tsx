import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Picture } from '@/components/Picture';
import { CORNER_RADIUS, OVERLAY, SPACE } from '@/constants/theme';
import type { Bull } from '@/contract/catalog';

export function PhotoCarousel({ bull }: { bull: Bull }): ReactElement {
  const { t } = useTranslation();
  const pageWidth = useWindowDimensions().width - 2 * SPACE.lg;
  const [pageIndex, setPageIndex] = useState(0);
  const total = bull.photoUrls.length;
  if (total === 0) return <Picture url={undefined} style={styles.frame} />;

  return (
    <View style={styles.frame}>
      <ScrollView
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onScroll={(event) =>
          setPageIndex(Math.round(event.nativeEvent.contentOffset.x / pageWidth))
        }
      >
        {bull.photoUrls.map((url, index) => (
          <View
            key={index}
            accessible
            role="img"
            aria-label={t('bulls.detail.photo', { position: index + 1, total })}
          >
            <Picture
              url={url}
              previewUrl={index === 0 ? bull.thumbnailUrl : undefined}
              style={[styles.page, { width: pageWidth }]}
            />
          </View>
        ))}
      </ScrollView>
      {total > 1 && (
        <View style={styles.counter} aria-hidden>
          <AppText variant="caption" style={styles.counterText}>
            {pageIndex + 1} / {total}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: CORNER_RADIUS.hero, overflow: 'hidden' },
  page: { borderRadius: 0 },
  counter: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: OVERLAY.scrim,
  },
  counterText: { color: OVERLAY.content },
});
