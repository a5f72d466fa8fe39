import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { AppText } from '@/components/AppText';
import { MenuButton } from '@/components/MenuButton';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import { getLocalizedText } from '@/contract/languages';
import type { BullFilter } from '@/src/domain/bullFilter';
import { searchBulls } from '@/src/domain/bullSearch';
import type { InstalledCatalog } from '@/src/domain/catalog';
import {
  resolveSavedSearch,
  type SavedSearch,
  type SearchCriteria,
} from '@/src/domain/savedSearch';
import { useDescribeFilter } from '@/src/hooks/filterFormatter';
import { useFormatter } from '@/src/hooks/formatter';
import { useBullIdsOnHand } from '@/src/hooks/tanks';
import { createThemedStyles } from '@/src/hooks/theme';
import { requestConfirmation } from '@/src/stores/confirmation';

import { SwipeActions } from './SwipeActions';

interface SavedSearchRowProps {
  search: SavedSearch;
  catalog: InstalledCatalog | null;
  onApply: (criteria: SearchCriteria) => void;
  onRename: () => void;
  onDelete: () => void;
}

export function SavedSearchRow(props: SavedSearchRowProps): ReactElement {
  const { search, catalog, onApply, onRename, onDelete } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { language, formatDate } = useFormatter();
  const describeFilter = useDescribeFilter(catalog);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const { name } = search;
  const { filter, sort, missingTraitKeys } = resolveSavedSearch(search, catalog);
  const missingTraits = missingTraitKeys
    .map((key) => getLocalizedText(search.traitLabels[key] ?? { en: key }, language))
    .join(', ');
  const actions: SheetAction[] = [
    { icon: 'pencil-outline', title: t('searches.rename'), onPress: onRename },
    {
      icon: 'trash-can-outline',
      title: t('common.delete'),
      isDestructive: true,
      onPress: onDelete,
    },
  ];

  const confirmPartialSearch = (): Promise<boolean> =>
    requestConfirmation({
      title: t('searches.missingTraits.title'),
      message: t('searches.missingTraits.message', { traits: missingTraits, name }),
      confirmLabel: t('searches.missingTraits.confirm'),
    });
  const applySearch = async (): Promise<void> => {
    if (missingTraitKeys.length === 0 || (await confirmPartialSearch())) onApply({ filter, sort });
  };

  return (
    <>
      <SwipeActions actions={actions}>
        {(isOpen) => (
          <View style={styles.row}>
            <Touchable style={styles.summary} onPress={isOpen ? undefined : applySearch}>
              <View style={styles.text}>
                <AppText variant="heading">{name}</AppText>
                {catalog && (
                  <AppText variant="detail" color="secondary" numberOfLines={3}>
                    {describeFilter(filter) || t('searches.allBulls')}
                  </AppText>
                )}
                {missingTraitKeys.length > 0 && (
                  <AppText variant="detail" color="error">
                    {t('searches.missingTraits.note', { traits: missingTraits })}
                  </AppText>
                )}
                <AppText variant="caption" color="tertiary">
                  {t('searches.savedOn', { date: formatDate(new Date(search.createdAt)) })}
                </AppText>
              </View>
              {catalog && <MatchCount catalog={catalog} filter={filter} />}
            </Touchable>
            <MenuButton
              color="secondary"
              label={t('searches.actions', { name })}
              onPress={() => setIsMenuOpen(true)}
            />
          </View>
        )}
      </SwipeActions>
      {isMenuOpen && (
        <ActionSheet title={name} actions={actions} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}

function MatchCount(props: { catalog: InstalledCatalog; filter: BullFilter }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatNumber } = useFormatter();
  const bullIdsOnHand = useBullIdsOnHand();
  const count = searchBulls(props.catalog.bulls, props.filter, bullIdsOnHand).bulls.length;
  return (
    <View style={styles.count}>
      <AppText variant="heading">{formatNumber(count)}</AppText>
      <AppText variant="caption" color="tertiary">
        {t('searches.bullUnit', { count })}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACE.lg,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
  count: { alignItems: 'flex-end' },
}));
