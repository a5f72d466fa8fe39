import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { BullRowLayout } from '@/components/BullRowLayout';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SPACE } from '@/constants/theme';
import { sortBulls } from '@/src/domain/bullSort';
import type { CatalogBull, InstalledCatalog } from '@/src/domain/catalog';
import { type Favorite, partitionFavorites } from '@/src/domain/favorites';
import { useBullSort } from '@/src/hooks/bullSearch';
import { useCatalog } from '@/src/hooks/catalog';
import { useFavorites } from '@/src/hooks/favorites';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { BullList } from '../bulls/BullList';
import { CompareButton } from '../bulls/compare/CompareButton';
import { SortButton } from '../bulls/SortButton';
import { useAppNavigation } from '../navigation/types';

export function FavoritesScreen(): ReactElement {
  const { t } = useTranslation();
  const { data: catalog = null } = useCatalog();
  const favoritesQuery = useFavorites();
  const favorites = favoritesQuery.data;
  const title = t('common.tabs.favorites');
  if (!favorites?.length) {
    return (
      <ScreenFrame title={title}>
        {favorites ? <NoFavorites /> : <QueryPlaceholder query={favoritesQuery} />}
      </ScreenFrame>
    );
  }

  const { bulls, missingFavorites } = partitionFavorites(favorites, catalog);
  const missingRows = (
    <MissingFavoriteRows
      favorites={missingFavorites}
      reason={t(catalog ? 'bulls.notInCatalog' : 'catalog.missing.title')}
    />
  );
  return (
    <ScreenFrame
      title={title}
      subtitle={t('catalog.bullCount', { count: favorites.length })}
      headerActions={bulls.length > 0 && <CompareButton />}
      isScrollable={false}
    >
      {catalog && bulls.length > 0 ? (
        <SortedFavorites catalog={catalog} bulls={bulls} footer={missingRows} />
      ) : (
        <ScrollView>{missingRows}</ScrollView>
      )}
    </ScreenFrame>
  );
}

function NoFavorites(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="heart-outline"
      title={t('favorites.empty.title')}
      message={t('favorites.empty.message')}
    >
      <PillButton
        label={t('favorites.empty.action')}
        onPress={() => navigation.navigate('Tabs', { screen: 'bulls' })}
      />
    </EmptyState>
  );
}

interface SortedFavoritesProps {
  catalog: InstalledCatalog;
  bulls: CatalogBull[];
  footer: ReactElement;
}

function SortedFavorites({ catalog, bulls, footer }: SortedFavoritesProps): ReactElement {
  const styles = useStyles();
  const sort = useBullSort(catalog);
  return (
    <>
      <View style={styles.sortBar}>
        <SortButton catalog={catalog} bulls={bulls} />
      </View>
      <BullList
        bulls={sortBulls(bulls, sort)}
        traitDef={catalog.traitDefsByKey.get(sort.sortKey)}
        scrollResetKey={JSON.stringify(sort)}
        footer={footer}
      />
    </>
  );
}

function MissingFavoriteRows(props: { favorites: Favorite[]; reason: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <>
      {props.favorites.map(({ bullId, bullLabel, bullCode }) => (
        <BullRowLayout
          key={bullId}
          bullId={bullId}
          name={bullLabel}
          description={joinDetails([bullCode, props.reason])}
          onPress={() => navigation.navigate('BullDetail', { bullId })}
        />
      ))}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  sortBar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
}));
