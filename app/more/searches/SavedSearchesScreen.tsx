import { CommonActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, Keyboard, StyleSheet } from 'react-native';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { SavedSearch, SearchCriteria } from '@/src/domain/savedSearch';
import { useCatalog } from '@/src/hooks/catalog';
import { showNotice } from '@/src/hooks/notices';
import {
  useDeleteSavedSearch,
  useSavedSearches,
  useWriteSavedSearch,
} from '@/src/hooks/savedSearches';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { SavedSearchRow } from './SavedSearchRow';
import { SearchNameSheet } from './SearchNameSheet';
import { useAppNavigation } from '../../navigation/types';

export function SavedSearchesScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: catalog = null } = useCatalog();
  const searchesQuery = useSavedSearches();
  const writeMutation = useWriteSavedSearch();
  const deleteMutation = useDeleteSavedSearch();
  const setCriteria = useBullCriteriaStore((state) => state.setCriteria);
  const [searchToRename, setSearchToRename] = useState<SavedSearch | null>(null);

  const openBullList = (): void =>
    navigation.dispatch(CommonActions.navigate('bulls', { screen: 'Home', pop: true }));
  const applySearch = (criteria: SearchCriteria): void => {
    setCriteria(criteria);
    openBullList();
  };
  const deleteSearch = (search: SavedSearch): void =>
    deleteMutation.mutate(search.id, {
      onSuccess: () =>
        showNotice(t('searches.deleted', { name: search.name }), {
          label: t('common.undo'),
          onPress: () => writeMutation.mutate(search),
        }),
    });
  const closeNameSheet = (): void => {
    Keyboard.dismiss();
    setSearchToRename(null);
  };

  const count = searchesQuery.data?.length ?? 0;
  return (
    <ScreenFrame
      title={t('searches.title')}
      subtitle={count > 0 ? t('searches.count', { count }) : undefined}
      isScrollable={!searchesQuery.data}
    >
      {searchesQuery.data ? (
        // FlashList would carry a row's swiped-open state into a recycled cell.
        <FlatList
          data={searchesQuery.data}
          keyExtractor={(search) => search.id}
          contentContainerStyle={styles.list}
          renderItem={({ item: search }) => (
            <SavedSearchRow
              search={search}
              catalog={catalog}
              onApply={applySearch}
              onRename={() => setSearchToRename(search)}
              onDelete={() => deleteSearch(search)}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="bookmark-outline"
              title={t('searches.empty.title')}
              message={t('searches.empty.message')}
            >
              <PillButton label={t('searches.empty.action')} onPress={openBullList} />
            </EmptyState>
          }
        />
      ) : (
        <QueryPlaceholder query={searchesQuery} />
      )}
      {searchToRename && (
        <SearchNameSheet
          title={t('searches.renameTitle')}
          initialName={searchToRename.name}
          isSaving={writeMutation.isPending}
          onSubmit={(name) =>
            writeMutation.mutate({ ...searchToRename, name }, { onSuccess: closeNameSheet })
          }
          onClose={closeNameSheet}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1 },
});
