import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { splitFilter } from '@/src/domain/bullFilter';
import { findMostRestrictiveCriterion } from '@/src/domain/bullSearch';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullFilter } from '@/src/hooks/bullSearch';
import { useDescribeFilter } from '@/src/hooks/filterFormatter';
import { useBullIdsOnHand } from '@/src/hooks/tanks';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

/** The empty list. It offers to remove the criterion that excludes the most bulls. */
export function NoMatches({ catalog }: { catalog: InstalledCatalog }): ReactElement {
  const { t } = useTranslation();
  const describeFilter = useDescribeFilter(catalog);
  const filter = useBullFilter(catalog);
  const bullIdsOnHand = useBullIdsOnHand();
  const { updateFilter, clearFilter } = useBullCriteriaStore();

  const criterionCount = splitFilter(filter).length;
  const isTextOnly = criterionCount === 1 && filter.query.trim() !== '';
  const suggestion = findMostRestrictiveCriterion(catalog.bulls, filter, bullIdsOnHand);
  const clearButton = (
    <PillButton variant="outlined" label={t('bulls.noMatches.action')} onPress={clearFilter} />
  );
  if (!suggestion || isTextOnly) {
    return (
      <EmptyState
        icon="magnify"
        title={t('bulls.noMatches.title')}
        message={t('filters.noMatches.checkSpelling')}
      >
        {clearButton}
      </EmptyState>
    );
  }

  const count = suggestion.remainingMatchCount;
  return (
    <EmptyState
      title={t('bulls.noMatches.title')}
      message={t('filters.noMatches.message', { criterion: describeFilter(suggestion.criterion) })}
    >
      <PillButton
        label={
          count > 0 ? t('filters.noMatches.removeCount', { count }) : t('filters.noMatches.remove')
        }
        onPress={() => updateFilter(suggestion.remainingFilter)}
      />
      {criterionCount > 1 && clearButton}
    </EmptyState>
  );
}
