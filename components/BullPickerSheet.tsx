import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { CatalogBull } from '@/src/domain/catalog';
import { matchesSearchTerms, parseSearchTerms } from '@/src/domain/searchText';
import { useCatalog } from '@/src/hooks/catalog';
import { useFavoriteBullIds } from '@/src/hooks/favorites';
import { useBullIdsOnHand } from '@/src/hooks/tanks';

import { AppSheet } from './AppSheet';
import { AppText } from './AppText';
import { BullRow } from './BullRow';
import { ListItem } from './ListItem';
import { SearchField } from './SearchField';

interface BullPickerSheetProps {
  title: string;
  onSelect: (bull: CatalogBull) => void;
  /** Offers the search text as the name of a bull that is not in the catalog. */
  onSelectTypedName?: (name: string) => void;
  onClose: () => void;
}

/** Lists the favorites and the bulls on hand first. */
export function BullPickerSheet(props: BullPickerSheetProps): ReactElement {
  const { title, onSelect, onSelectTypedName, onClose } = props;
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  const priorityBullIds = new Set([...useFavoriteBullIds(), ...useBullIdsOnHand()]);
  const [query, setQuery] = useState('');

  const terms = parseSearchTerms(query);
  const matches = catalog?.bulls.filter((bull) => matchesSearchTerms(bull.searchText, terms)) ?? [];
  const bulls = [
    ...matches.filter((bull) => priorityBullIds.has(bull.id)),
    ...matches.filter((bull) => !priorityBullIds.has(bull.id)),
  ];
  const typedName = query.trim();

  return (
    <AppSheet title={title} isTall onClose={onClose}>
      <View style={styles.controls}>
        <SearchField
          placeholder={t('bulls.searchPlaceholder')}
          value={query}
          onChangeText={setQuery}
        />
        {onSelectTypedName && typedName !== '' && (
          <ListItem
            icon="pencil-outline"
            title={t('bulls.picker.useTypedName', { name: typedName })}
            hasDivider
            onPress={() => onSelectTypedName(typedName)}
          />
        )}
      </View>
      <BottomSheetFlatList
        data={bulls}
        keyExtractor={(bull: CatalogBull) => bull.id}
        keyboardShouldPersistTaps="handled"
        windowSize={5}
        renderItem={({ item }: { item: CatalogBull }) => <BullRow bull={item} onPress={onSelect} />}
        ListEmptyComponent={
          <AppText color="secondary" style={styles.emptyMessage}>
            {catalog ? t('bulls.picker.noMatches') : t('bulls.picker.noCatalog')}
            {onSelectTypedName ? ` ${t('bulls.picker.typeName')}` : ''}
          </AppText>
        }
      />
    </AppSheet>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  emptyMessage: { padding: SPACE.xl, textAlign: 'center' },
});
