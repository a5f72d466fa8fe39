import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/constants/theme';
import { splitFilter } from '@/src/domain/bullFilter';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullFilter, useBullSearch, useBullSort } from '@/src/hooks/bullSearch';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { BreedChips } from './BreedChips';
import { BullList } from './BullList';
import { CompareButton } from './compare/CompareButton';
import { CriteriaBar } from './filter/CriteriaBar';
import { FilterButton } from './filter/FilterButton';
import { FilterSheet } from './filter/FilterSheet';
import { NoMatches } from './filter/NoMatches';
import { UpdateBanner } from './UpdateBanner';
import { useAppNavigation } from '../navigation/types';

/** The Bulls tab once a catalog is installed. */
export function BullBrowser({ catalog }: { catalog: InstalledCatalog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const updateFilter = useBullCriteriaStore((state) => state.updateFilter);
  const filter = useBullFilter(catalog);
  const sort = useBullSort(catalog);
  const result = useBullSearch(catalog);
  const { bulls, breedCounts } = result;
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const openFilterSheet = (): void => setIsFilterSheetOpen(true);

  // A name sort has no value of its own, so the rows show the first filtered trait instead.
  const sortedTraitDef = catalog.traitDefsByKey.get(sort.sortKey);
  const filteredTraitDef =
    filter.ranges[0] && catalog.traitDefsByKey.get(filter.ranges[0].traitKey);

  const count = catalog.bulls.length;
  const subtitle =
    bulls.length === count
      ? t('catalog.bullCount', { count })
      : t('bulls.matchCount', { count, matchCount: bulls.length });

  return (
    <ScreenFrame
      title={t('common.tabs.bulls')}
      subtitle={subtitle}
      isScrollable={false}
      headerActions={
        <>
          <CompareButton />
          <IconButton
            icon="bookmark-outline"
            label={t('searches.title')}
            onPress={() => navigation.navigate('SavedSearches')}
            style={styles.lastHeaderAction}
          />
        </>
      }
    >
      <View style={styles.search}>
        <UpdateBanner />
        <View style={styles.searchRow}>
          <SearchField
            style={styles.searchField}
            placeholder={t('bulls.searchPlaceholder')}
            value={filter.query}
            onChangeText={(query) => updateFilter({ query })}
          />
          <FilterButton
            activeCount={splitFilter({ ...filter, query: '' }).length}
            onPress={openFilterSheet}
          />
        </View>
      </View>
      <BreedChips
        breeds={catalog.breeds}
        breedCounts={breedCounts}
        selectedBreeds={filter.breeds}
        onChange={(breeds) => updateFilter({ breeds })}
      />
      <CriteriaBar catalog={catalog} result={result} onEditFilter={openFilterSheet} />
      <BullList
        bulls={bulls}
        traitDef={sortedTraitDef ?? filteredTraitDef}
        hasTraitLabel={!sortedTraitDef}
        scrollResetKey={JSON.stringify([filter, sort])}
        emptyState={<NoMatches catalog={catalog} />}
      />
      {isFilterSheetOpen && (
        <FilterSheet catalog={catalog} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  lastHeaderAction: { marginRight: -SPACE.md },
  search: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  searchRow: { flexDirection: 'row', gap: SPACE.sm },
  searchField: { flex: 1 },
});
