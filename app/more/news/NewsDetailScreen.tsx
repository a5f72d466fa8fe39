import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { Picture } from '@/components/Picture';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { useMediaSharing } from '@/components/useMediaSharing';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { NewsItem } from '@/contract/news';
import { splitParagraphs } from '@/src/domain/news';
import { useMarkNewsRead, useNews } from '@/src/hooks/news';
import { useShareText } from '@/src/hooks/sharing';

import { useNewsCaption } from './useNewsCaption';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { ResourcePlaceholder } from '../ResourcePlaceholder';

export function NewsDetailScreen({ route }: ScreenProps<'NewsDetail'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const news = useNews();
  const item = news.body?.find(({ id }) => id === route.params.newsId);
  if (item) return <NewsArticle key={item.id} item={item} />;
  return (
    <ScreenFrame title={t('news.title')}>
      <ResourcePlaceholder resource={news} offlineMessage={t('news.itemOffline')}>
        <EmptyState
          icon="newspaper-remove"
          title={t('news.deleted.title')}
          message={t('news.deleted.message')}
        >
          <PillButton label={t('news.showAll')} onPress={() => navigation.popTo('News')} />
        </EmptyState>
      </ResourcePlaceholder>
    </ScreenFrame>
  );
}

function NewsArticle({ item }: { item: NewsItem }): ReactElement {
  const { t } = useTranslation();
  const caption = useNewsCaption(item);
  const shareText = useShareText();
  const { shareMedia, sharingSheet } = useMediaSharing();
  const { imageUrl, title } = item;
  const { mutate: markRead } = useMarkNewsRead();
  useEffect(() => markRead([item.id]), [markRead, item.id]);

  const shareItem = (): void => shareText.mutate({ title, message: `${title}\n\n${item.body}` });

  return (
    <ScreenFrame
      title={t('news.title')}
      subtitle={caption}
      headerActions={
        imageUrl ? (
          <IconButton
            icon="image-move"
            label={t('news.sharePicture')}
            onPress={() => shareMedia({ url: imageUrl, title, kind: 'picture' })}
          />
        ) : null
      }
      footer={
        <PillButton icon="share-variant-outline" label={t('common.share')} onPress={shareItem} />
      }
    >
      {imageUrl ? <Picture url={imageUrl} style={styles.picture} /> : null}
      <View style={styles.text}>
        <AppText selectable role="heading" variant="title" accessibilityLanguage={item.lang}>
          {title}
        </AppText>
        {splitParagraphs(item.body).map((paragraph, index) => (
          <AppText
            key={index}
            selectable
            accessibilityLanguage={item.lang}
            style={styles.paragraph}
          >
            {paragraph}
          </AppText>
        ))}
      </View>
      {sharingSheet}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  picture: { borderRadius: CORNER_RADIUS.hero },
  text: { gap: SPACE.md },
  paragraph: { lineHeight: 26 },
});
