import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { ScreenFrame } from '@/components/ScreenFrame';
import { SearchField } from '@/components/SearchField';
import { SPACE } from '@/constants/theme';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullSearch, useBullSort } from '@/src/hooks/bullSearch';
import { createThemedStyles } from '@/src/hooks/theme';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { BreedChips } from './BreedChips';
import { BullList } from './BullList';
import { SortButton } from './SortButton';
import { UpdateBanner } from './UpdateBanner';

/** The Bulls tab once a catalog is installed. */
export function BullBrowser({ catalog }: { catalog: InstalledCatalog }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { filter, updateFilter, clearFilter } = useBullCriteriaStore();
  const sort = useBullSort(catalog);
  const { bulls, breedCounts } = useBullSearch(catalog);

  const count = catalog.bulls.length;
  const subtitle =
    bulls.length === count
      ? t('catalog.bullCount', { count })
      : t('bulls.matchCount', { count, matchCount: bulls.length });

  return (
    <ScreenFrame title={t('common.tabs.bulls')} subtitle={subtitle} isScrollable={false}>
      <View style={styles.search}>
        <UpdateBanner />
        <SearchField
          placeholder={t('bulls.searchPlaceholder')}
          value={filter.query}
          onChangeText={(query) => updateFilter({ query })}
        />
      </View>
      <BreedChips
        breeds={catalog.breeds}
        breedCounts={breedCounts}
        selectedBreeds={filter.breeds}
        onChange={(breeds) => updateFilter({ breeds })}
      />
      <View style={styles.sortBar}>
        <SortButton catalog={catalog} bulls={bulls} />
      </View>
      <BullList
        bulls={bulls}
        traitDef={catalog.traitDefsByKey.get(sort.sortKey)}
        scrollResetKey={JSON.stringify([filter, sort])}
        emptyState={
          <EmptyState
            icon="magnify"
            title={t('bulls.noMatches.title')}
            message={t('bulls.noMatches.message')}
          >
            <PillButton
              variant="outlined"
              label={t('bulls.noMatches.action')}
              onPress={clearFilter}
            />
          </EmptyState>
        }
      />
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((palette) => ({
  search: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  sortBar: {
    flexDirection: 'row',
    justifyContent: 'flex-end',
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
}));
