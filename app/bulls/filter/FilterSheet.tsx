import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { AppSheet } from '@/components/AppSheet';
import { ButtonRow } from '@/components/ButtonRow';
import { PillButton } from '@/components/PillButton';
import { isSameFilter } from '@/src/domain/bullFilter';
import { searchBulls } from '@/src/domain/bullSearch';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { buildSavedSearchDraft } from '@/src/domain/savedSearch';
import { useBullFilter, useBullSort } from '@/src/hooks/bullSearch';
import { useDescribeFilter } from '@/src/hooks/filterFormatter';
import { showErrorNotice, showNotice } from '@/src/hooks/notices';
import { useCreateSavedSearch } from '@/src/hooks/savedSearches';
import { useBullIdsOnHand } from '@/src/hooks/tanks';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { FilterForm } from './FilterForm';
import { useFilterDraft } from './useFilterDraft';
import { SearchNameSheet } from '../../more/searches/SearchNameSheet';

interface FilterSheetProps {
  catalog: InstalledCatalog;
  onClose: () => void;
}

export function FilterSheet({ catalog, onClose }: FilterSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getLabel } = useTraitFormatter();
  const describeFilter = useDescribeFilter(catalog);
  const appliedFilter = useBullFilter(catalog);
  const sort = useBullSort(catalog);
  const updateFilter = useBullCriteriaStore((state) => state.updateFilter);
  const bullIdsOnHand = useBullIdsOnHand();
  const createMutation = useCreateSavedSearch();
  const draft = useFilterDraft(catalog, appliedFilter);
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);

  const { filter, openTraits } = draft;
  const { bulls, breedCounts } = searchBulls(catalog.bulls, filter, bullIdsOnHand);
  const invalidTrait = openTraits.find((trait) => trait.error);

  // The invalid field can be scrolled out of view, so the notice names its trait.
  const runIfValid = (action: () => void): void => {
    if (!invalidTrait?.error) return action();
    const message = t(`filters.errors.${invalidTrait.error.reason}`);
    showErrorNotice(`${getLabel(invalidTrait.traitDef)}: ${message}`);
  };
  const applyFilter = (): void => {
    Keyboard.dismiss();
    updateFilter(filter);
    onClose();
  };
  // A sheet rises only on a keyboard event, and Android sends none when the keyboard stays open.
  const openNameSheet = async (): Promise<void> => {
    await KeyboardController.dismiss();
    setIsNameSheetOpen(true);
  };
  const saveSearch = (name: string): void =>
    createMutation.mutate(buildSavedSearchDraft(name, { filter, sort }, catalog), {
      onSuccess: () => {
        applyFilter();
        showNotice(t('searches.saved', { name }));
      },
    });

  return (
    <>
      <AppSheet
        title={t('filters.title')}
        subtitle={filter.query.trim() && t('filters.query', { query: filter.query.trim() })}
        isTall
        hasUnsavedInput={invalidTrait !== undefined || !isSameFilter(filter, appliedFilter)}
        headerAction={
          <PillButton variant="link" label={t('common.clear')} onPress={draft.clearDraft} />
        }
        footer={
          <ButtonRow>
            <PillButton
              variant="outlined"
              label={t('searches.saveShort')}
              accessibilityLabel={t('searches.save')}
              onPress={() => runIfValid(openNameSheet)}
            />
            <PillButton
              label={
                invalidTrait ? t('filters.apply') : t('filters.applyCount', { count: bulls.length })
              }
              onPress={() => runIfValid(applyFilter)}
            />
          </ButtonRow>
        }
        onClose={onClose}
      >
        <FilterForm catalog={catalog} draft={draft} breedCounts={breedCounts} />
      </AppSheet>
      {isNameSheetOpen && (
        <SearchNameSheet
          title={t('searches.save')}
          subtitle={describeFilter(filter) || t('searches.allBulls')}
          isSaving={createMutation.isPending}
          onSubmit={saveSearch}
          onClose={() => setIsNameSheetOpen(false)}
        />
      )}
    </>
  );
}
