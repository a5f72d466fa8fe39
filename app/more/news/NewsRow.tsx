import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Picture } from '@/components/Picture';
import { createRowStyle } from '@/components/rowStyle';
import { Touchable } from '@/components/Touchable';
import { CORNER_RADIUS, PHOTO_ASPECT_RATIO, SPACE } from '@/constants/theme';
import type { NewsItem } from '@/contract/news';
import { createThemedStyles } from '@/src/hooks/theme';

import { useNewsCaption } from './useNewsCaption';

const THUMBNAIL_WIDTH = 96;

interface NewsRowProps {
  item: NewsItem;
  isUnread: boolean;
  onPress: () => void;
}

export function NewsRow({ item, isUnread, onPress }: NewsRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const caption = useNewsCaption(item);
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {item.imageUrl ? (
        <Picture url={item.imageUrl} style={styles.thumbnail} />
      ) : (
        <View style={[styles.thumbnail, styles.iconTile]}>
          <Icon name="newspaper-variant-outline" size={28} color="secondary" />
        </View>
      )}
      <View style={styles.text}>
        <AppText testID="news-title" variant={isUnread ? 'heading' : 'body'} numberOfLines={3}>
          {item.title}
        </AppText>
        <View style={styles.details}>
          {isUnread && (
            <>
              <View style={styles.unreadDot} />
              <AppText variant="detailStrong">{t('news.unread')}</AppText>
            </>
          )}
          <AppText variant="detail" color="secondary">
            {caption}
          </AppText>
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { ...createRowStyle(palette), marginHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  thumbnail: { width: THUMBNAIL_WIDTH },
  iconTile: {
    aspectRatio: PHOTO_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.input,
    backgroundColor: palette.surface,
  },
  text: { flex: 1, gap: SPACE.xs },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.primary,
  },
}));
