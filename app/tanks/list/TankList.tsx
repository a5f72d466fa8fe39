import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppList, useScrollResetRef } from '@/components/AppList';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { SearchField } from '@/components/SearchField';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import { type BullStock, createStockSearch, groupByBull } from '@/src/domain/tanks/bullStock';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import type { TankSummary } from '@/src/domain/tanks/inventory';
import { useCatalog } from '@/src/hooks/catalog';

import { BullStockRow } from './BullStockRow';
import { TankCard } from './TankCard';
import { type LineSheetRequest, LineSheets } from '../changes/LineSheets';
import { LineRow } from '../LineRow';

type Row = { key: string } & (
  | { type: 'tank'; tank: TankSummary }
  | { type: 'heading'; bullCount: number }
  | { type: 'bull'; stock: BullStock; isExpanded: boolean }
  | { type: 'line'; tankName: string; line: InventoryLine }
);

function buildBullRows(stock: BullStock, isExpanded: boolean): Row[] {
  const lineRows = (isExpanded ? stock.holdings : []).map((holding): Row => ({
    type: 'line',
    key: holding.line.id,
    ...holding,
  }));
  return [{ type: 'bull', key: stock.key, stock, isExpanded }, ...lineRows];
}

function buildOverviewRows(
  tanks: TankSummary[],
  stocks: BullStock[],
  expandedKey: string | null,
): Row[] {
  const tankRows = tanks.map((tank): Row => ({ type: 'tank', key: tank.id, tank }));
  const stocksOnHand = stocks.filter((stock) => stock.strawCount > 0);
  if (stocksOnHand.length === 0) return tankRows;
  return [
    ...tankRows,
    { type: 'heading', key: 'heading', bullCount: stocksOnHand.length },
    ...stocksOnHand.flatMap((stock) => buildBullRows(stock, stock.key === expandedKey)),
  ];
}

/** The tanks and the totals by bull, or where the bulls that match a search are stored. */
export function TankList({ tanks }: { tanks: TankSummary[] }): ReactElement {
  const { t } = useTranslation();
  const { data: catalog } = useCatalog();
  const [query, setQuery] = useState('');
  const [expandedKey, setExpandedKey] = useState<string | null>(null);
  const [sheetRequest, setSheetRequest] = useState<LineSheetRequest | null>(null);
  const stocks = useMemo(() => groupByBull(tanks), [tanks]);
  const isSearching = query.trim() !== '';
  // Indexed only during a search, because this screen also re-renders beneath a tank's screen.
  const searchStocks = useMemo(
    () => (isSearching ? createStockSearch(stocks, catalog?.bullsById) : null),
    [isSearching, stocks, catalog],
  );
  const rows = searchStocks
    ? searchStocks(query).flatMap((stock) => buildBullRows(stock, true))
    : buildOverviewRows(tanks, stocks, expandedKey);

  const listRef = useScrollResetRef<Row>(query);

  const openSheet = (request: LineSheetRequest): void => {
    Keyboard.dismiss();
    setSheetRequest(request);
  };

  const renderRow = ({ item: row }: { item: Row }): ReactElement => {
    switch (row.type) {
      case 'tank':
        return <TankCard tank={row.tank} />;
      case 'heading':
        return (
          <Section
            title={t('tanks.search.byBull')}
            detail={t('tanks.bullCount', { count: row.bullCount })}
            style={styles.heading}
          />
        );
      case 'bull':
        return (
          <BullStockRow
            stock={row.stock}
            isExpanded={row.isExpanded}
            onToggle={
              isSearching ? undefined : () => setExpandedKey(row.isExpanded ? null : row.key)
            }
          />
        );
      case 'line':
        return <LineRow line={row.line} tankName={row.tankName} onOpenSheet={openSheet} />;
    }
  };

  return (
    <>
      <SearchField
        placeholder={t('tanks.search.placeholder')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <AppList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.key}
        getItemType={(row) => row.type}
        renderItem={renderRow}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={
          <EmptyState
            icon="magnify"
            title={t('tanks.search.noMatchesTitle')}
            message={t('tanks.search.noMatchesMessage')}
          >
            <PillButton
              variant="outlined"
              label={t('tanks.search.showAll')}
              onPress={() => setQuery('')}
            />
          </EmptyState>
        }
      />
      <LineSheets request={sheetRequest} tanks={tanks} onChange={setSheetRequest} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  heading: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
