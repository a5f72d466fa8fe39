import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, StyleSheet } from 'react-native';

import { AppList } from '@/components/AppList';
import { EmptyState } from '@/components/EmptyState';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACE } from '@/constants/theme';
import { useMarkNewsRead, useNews, useUnreadNewsIds } from '@/src/hooks/news';
import { usePalette } from '@/src/hooks/theme';

import { NewsRow } from './NewsRow';
import { useAppNavigation } from '../../navigation/types';
import { OfflineNotice } from '../OfflineNotice';
import { ResourcePlaceholder } from '../ResourcePlaceholder';

export function NewsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const palette = usePalette();
  const news = useNews();
  const unreadIds = useUnreadNewsIds(news.body);
  const markRead = useMarkNewsRead();
  // Only a pull shows the spinner; a background refresh would shift the list on iOS.
  const [isPulled, setIsPulled] = useState(false);

  if (!news.body?.length) {
    return (
      <ScreenFrame title={t('news.title')} subtitle={t('news.subtitle')}>
        <ResourcePlaceholder resource={news} offlineMessage={t('news.offline')}>
          <EmptyState
            icon="newspaper-variant-outline"
            title={t('news.empty.title')}
            message={t('news.empty.message')}
          >
            <PillButton variant="outlined" label={t('more.checkAgain')} onPress={news.refetch} />
          </EmptyState>
        </ResourcePlaceholder>
      </ScreenFrame>
    );
  }

  const refreshNews = async (): Promise<void> => {
    setIsPulled(true);
    await news.refetch();
    setIsPulled(false);
  };
  const hasUnread = unreadIds.length > 0;

  return (
    <ScreenFrame
      title={t('news.title')}
      subtitle={hasUnread ? t('news.unreadCount', { count: unreadIds.length }) : t('news.subtitle')}
      headerActions={
        hasUnread && (
          <IconButton
            icon="check-all"
            label={t('news.markAllRead')}
            onPress={() => markRead.mutate(unreadIds)}
          />
        )
      }
      isScrollable={false}
    >
      <OfflineNotice resource={news} style={styles.notice} />
      <AppList
        testID="news-list"
        data={news.body}
        keyExtractor={(item) => item.id}
        renderItem={({ item }) => (
          <NewsRow
            item={item}
            isUnread={unreadIds.includes(item.id)}
            onPress={() => navigation.navigate('NewsDetail', { newsId: item.id })}
          />
        )}
        refreshControl={
          <RefreshControl
            refreshing={isPulled}
            onRefresh={refreshNews}
            tintColor={palette.secondary}
            colors={[palette.primary]}
            progressBackgroundColor={palette.surface}
          />
        }
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACE.lg, marginTop: SPACE.md },
});
