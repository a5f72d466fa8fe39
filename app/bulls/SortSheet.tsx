import { BottomSheetSectionList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSheet } from '@/components/AppSheet';
import { AppText } from '@/components/AppText';
import { ListItem } from '@/components/ListItem';
import { OptionPicker } from '@/components/OptionPicker';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import { type BullSort, DEFAULT_SORT, getTraitSort, NAME_SORT_KEY } from '@/src/domain/bullSort';
import type { CatalogBull, InstalledCatalog } from '@/src/domain/catalog';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '@/src/domain/searchText';
import { getTraitAbbreviation, getTraitsOfBulls, groupTraits } from '@/src/domain/traits';
import { useBullSort } from '@/src/hooks/bullSearch';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { describeIndexBreeds } from './filter/describeIndexBreeds';

interface SortSheetProps {
  catalog: InstalledCatalog;
  bulls: CatalogBull[];
  onClose: () => void;
}

export function SortSheet({ catalog, bulls, onClose }: SortSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel } = useTraitFormatter();
  const sort = useBullSort(catalog);
  const setSort = useBullCriteriaStore((state) => state.setSort);
  const [query, setQuery] = useState('');

  const terms = parseSearchTerms(query);
  const matchesQuery = (...fields: string[]): boolean =>
    matchesSearchTerms(buildSearchText(fields), terms);
  const availableTraits =
    bulls.length > 0 ? getTraitsOfBulls(catalog.traitDefs, bulls) : catalog.traitDefs;
  const sections = groupTraits(
    availableTraits.filter((traitDef) =>
      matchesQuery(getLabel(traitDef), getTraitAbbreviation(traitDef)),
    ),
  ).map(({ group, traitDefs }) => ({
    key: group,
    title: t(`bulls.groups.${group}`),
    data: traitDefs,
  }));
  const isNameListed = matchesQuery(t('bulls.sort.name'));
  const isNameSort = sort.sortKey === NAME_SORT_KEY;

  const applySort = (nextSort: BullSort): void => {
    setSort(nextSort);
    onClose();
  };

  return (
    <AppSheet title={t('bulls.sort.title')} isTall onClose={onClose}>
      <View style={styles.controls}>
        <OptionPicker<BullSort['sortDir']>
          label={t('bulls.sort.title')}
          options={[
            { value: 'desc', label: t(isNameSort ? 'bulls.sort.nameDesc' : 'bulls.sort.desc') },
            { value: 'asc', label: t(isNameSort ? 'bulls.sort.nameAsc' : 'bulls.sort.asc') },
          ]}
          selectedValue={sort.sortDir}
          onSelect={(sortDir) => applySort({ ...sort, sortDir })}
        />
        <SearchField
          placeholder={t('bulls.sort.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <BottomSheetSectionList
        sections={sections}
        initialNumToRender={16}
        windowSize={3}
        stickySectionHeadersEnabled={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListHeaderComponent={
          isNameListed ? (
            <ListItem
              title={t('bulls.sort.name')}
              isSelected={isNameSort}
              hasDivider
              onPress={() => applySort(DEFAULT_SORT)}
            />
          ) : null
        }
        ListEmptyComponent={
          isNameListed ? null : (
            <AppText color="secondary" style={styles.emptyMessage}>
              {t('bulls.sort.noMatches')}
            </AppText>
          )
        }
        renderSectionHeader={({ section }: { section: { title: string } }) => (
          <Section title={section.title} style={styles.section} />
        )}
        renderItem={({ item: traitDef }: { item: TraitDef }) => (
          <ListItem
            title={getLabel(traitDef)}
            subtitle={describeIndexBreeds(traitDef, catalog, t)}
            value={getTraitAbbreviation(traitDef)}
            isSelected={traitDef.key === sort.sortKey}
            hasDivider
            onPress={() => applySort(getTraitSort(traitDef))}
          />
        )}
      />
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  list: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  section: { marginTop: SPACE.lg },
  emptyMessage: { padding: SPACE.xl, textAlign: 'center' },
});
