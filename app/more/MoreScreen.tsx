import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BorderedGroup } from '@/components/BorderedGroup';
import { ListItem } from '@/components/ListItem';
import { ScreenFrame } from '@/components/ScreenFrame';
import { Section } from '@/components/Section';
import { useCatalog } from '@/src/hooks/catalog';
import { useIsUpdateAvailable } from '@/src/hooks/catalogVersion';
import { useNews, useUnreadNewsIds } from '@/src/hooks/news';
import { useChosenRep } from '@/src/hooks/reps';
import { useSavedSearches } from '@/src/hooks/savedSearches';

import { LatestNewsCard } from './news/LatestNewsCard';
import { useAppNavigation } from '../navigation/types';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: catalog } = useCatalog();
  const { body: newsItems } = useNews();
  const latestItem = newsItems?.[0];
  const unreadCount = useUnreadNewsIds(newsItems).length;
  const chosenRep = useChosenRep();
  const savedSearchCount = useSavedSearches().data?.length;
  const status = useIsUpdateAvailable() ? 'outdated' : 'current';
  const subtitle = catalog
    ? t(`catalog.status.${status}`, { version: catalog.version })
    : t('catalog.missing.title');
  return (
    <ScreenFrame title={t('common.tabs.more')} subtitle={subtitle}>
      {latestItem && <LatestNewsCard item={latestItem} />}
      <Section title={t('more.supplier')}>
        <BorderedGroup>
          <ListItem
            icon="newspaper-variant-outline"
            title={t('news.title')}
            value={unreadCount > 0 ? t('news.unreadCount', { count: unreadCount }) : undefined}
            onPress={() => navigation.navigate('News')}
          />
          <ListItem
            icon="map-marker-outline"
            title={t('reps.title')}
            onPress={() => navigation.navigate('RepLocator')}
          />
          {chosenRep && (
            <ListItem
              icon="account-outline"
              title={t('reps.myRep')}
              value={chosenRep.name}
              onPress={() => navigation.navigate('RepDetail', { repId: chosenRep.id })}
            />
          )}
        </BorderedGroup>
      </Section>
      <Section title={t('more.tools')}>
        <BorderedGroup>
          <ListItem
            icon="calculator-variant-outline"
            title={t('more.gestation')}
            onPress={() => navigation.navigate('Gestation')}
          />
          <ListItem
            icon="bookmark-outline"
            title={t('searches.title')}
            value={savedSearchCount ? String(savedSearchCount) : undefined}
            onPress={() => navigation.navigate('SavedSearches')}
          />
          <ListItem
            icon="cog-outline"
            title={t('settings.title')}
            onPress={() => navigation.navigate('Settings')}
          />
        </BorderedGroup>
      </Section>
    </ScreenFrame>
  );
}
