import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, SPACE } from '@/constants/theme';
import { EMPTY_FILTER } from '@/src/domain/bullFilter';
import type { BullSearchResult } from '@/src/domain/bullSearch';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { useBullFilter } from '@/src/hooks/bullSearch';
import { useDescribeFilter } from '@/src/hooks/filterFormatter';
import { createThemedStyles } from '@/src/hooks/theme';
import { useBullCriteriaStore } from '@/src/stores/bullCriteria';

import { SortButton } from '../SortButton';

/** A longer summary gets a line of its own. */
const MAX_INLINE_SUMMARY_LENGTH = 34;

interface CriteriaBarProps {
  catalog: InstalledCatalog;
  result: BullSearchResult;
  onEditFilter: () => void;
}

/** The active filters, the count of bulls that lack a filtered value, and the sort button. */
export function CriteriaBar({ catalog, result, onEditFilter }: CriteriaBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const describeFilter = useDescribeFilter(catalog);
  const filter = useBullFilter(catalog);
  const updateFilter = useBullCriteriaStore((state) => state.updateFilter);

  // The search field shows and clears the text by itself.
  const summary = describeFilter({ ...filter, query: '' });
  const summaryView = summary !== '' && (
    <View style={styles.summary}>
      <IconButton
        icon="close-circle"
        size={20}
        color="secondary"
        label={t('filters.clearFilters')}
        onPress={() => updateFilter({ ...EMPTY_FILTER, query: filter.query })}
        style={styles.clearButton}
      />
      <Touchable style={styles.summaryButton} onPress={() => onEditFilter()}>
        <AppText variant="detail" color="secondary" numberOfLines={3}>
          {summary}
        </AppText>
      </Touchable>
    </View>
  );
  const missingValueNote = result.missingValueCount > 0 && (
    <AppText variant="caption" color="tertiary" style={styles.note}>
      {t('filters.missingValues', { count: result.missingValueCount })}
    </AppText>
  );
  const isSummaryInline = summary.length <= MAX_INLINE_SUMMARY_LENGTH;

  return (
    <View style={styles.bar}>
      {!isSummaryInline && <View style={styles.line}>{summaryView}</View>}
      <View style={styles.line}>
        {isSummaryInline ? summaryView : missingValueNote}
        <SortButton catalog={catalog} bulls={result.bulls} isCompact={summary !== ''} />
      </View>
      {isSummaryInline && missingValueNote && (
        <View style={[styles.line, styles.noteLine]}>{missingValueNote}</View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  bar: { marginHorizontal: SPACE.lg, borderBottomWidth: 1, borderBottomColor: palette.divider },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: SPACE.sm },
  summary: { flex: 1, minWidth: '52%', flexDirection: 'row', alignItems: 'center' },
  clearButton: { marginLeft: -SPACE.lg, marginRight: -SPACE.sm },
  summaryButton: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  note: { flex: 1, minWidth: '52%' },
  noteLine: { paddingBottom: SPACE.sm },
}));
