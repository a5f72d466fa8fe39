import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/constants/theme';
import { EMPTY_FILTER, splitFilter } from '@/src/domain/bullFilter';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullFilter, useBullSearch, useBullSort } from '@/src/hooks/bullSearch';
import { useDescribeFilter } from '@/src/hooks/filterFormatter';
import { createThemedStyles } from '@/src/hooks/theme';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { BreedChips } from './BreedChips';
import { BullList } from './BullList';
import { ActiveFilters } from './filter/ActiveFilters';
import { FilterButton } from './filter/FilterButton';
import { FilterSheet } from './filter/FilterSheet';
import { NoMatches } from './filter/NoMatches';
import { SortButton } from './SortButton';
import { UpdateBanner } from './UpdateBanner';
import { useAppNavigation } from '../navigation/types';

/** The Bulls tab once a catalog is installed. */
export function BullBrowser({ catalog }: { catalog: InstalledCatalog }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const describeFilter = useDescribeFilter(catalog);
  const updateFilter = useBullCriteriaStore((state) => state.updateFilter);
  const filter = useBullFilter(catalog);
  const sort = useBullSort(catalog);
  const { bulls, breedCounts, missingValueCount } = useBullSearch(catalog);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  const openFilterSheet = (): void => {
    Keyboard.dismiss();
    setIsFilterSheetOpen(true);
  };

  // The search field shows and clears the text by itself.
  const filterWithoutQuery = { ...filter, query: '' };
  const activeCount = splitFilter(filterWithoutQuery).length;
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
        <IconButton
          icon="bookmark-outline"
          label={t('searches.title')}
          onPress={() => navigation.navigate('SavedSearches')}
          style={styles.lastHeaderAction}
        />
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
          <FilterButton activeCount={activeCount} onPress={openFilterSheet} />
        </View>
      </View>
      <BreedChips
        breeds={catalog.breeds}
        breedCounts={breedCounts}
        selectedBreeds={filter.breeds}
        onChange={(breeds) => updateFilter({ breeds })}
      />
      <View style={styles.sortBar}>
        {activeCount > 0 && (
          <ActiveFilters
            summary={describeFilter(filterWithoutQuery)}
            onEdit={openFilterSheet}
            onClear={() => updateFilter({ ...EMPTY_FILTER, query: filter.query })}
          />
        )}
        <SortButton catalog={catalog} bulls={bulls} isCompact={activeCount > 0} />
      </View>
      {missingValueCount > 0 && (
        <View style={styles.note}>
          <Icon name="eye-off-outline" size={16} color="tertiary" />
          <AppText variant="caption" color="tertiary" style={styles.noteText}>
            {t('filters.missingValues', { count: missingValueCount })}
          </AppText>
        </View>
      )}
      <BullList
        bulls={bulls}
        traitDef={catalog.traitDefsByKey.get(sort.sortKey)}
        scrollResetKey={JSON.stringify([filter, sort])}
        emptyState={<NoMatches catalog={catalog} />}
      />
      {isFilterSheetOpen && (
        <FilterSheet catalog={catalog} onClose={() => setIsFilterSheetOpen(false)} />
      )}
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  lastHeaderAction: { marginRight: -SPACE.md },
  search: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  searchRow: { flexDirection: 'row', gap: SPACE.sm },
  searchField: { flex: 1 },
  sortBar: {
    gap: SPACE.sm,
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.sm,
  },
  noteText: { flex: 1 },
}));
