import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppList } from '@/components/AppList';
import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { SPACE } from '@/constants/theme';
import type { InventoryLine } from '@/src/domain/tanks/entities';
import { type Canister, groupByCanister, type TankSummary } from '@/src/domain/tanks/inventory';
import { playHaptic } from '@/src/hooks/haptics';
import { useTanks } from '@/src/hooks/tanks';

import { CanisterDial } from './CanisterDial';
import { CanisterHeading } from './CanisterHeading';
import { NitrogenBar } from './NitrogenBar';
import { useAppNavigation } from '../../navigation/types';
import { type LineSheetRequest, LineSheets } from '../changes/LineSheets';
import { LineRow } from '../LineRow';

type Row = Canister | InventoryLine;

function isCanister(row: Row): row is Canister {
  return 'lines' in row;
}

interface CanisterListProps {
  tank: TankSummary;
  selectedCanister: number | undefined;
  onSelectCanister: (canister: number) => void;
  onAddStraws: () => void;
}

export function CanisterList(props: CanisterListProps): ReactElement {
  const { tank, selectedCanister, onSelectCanister, onAddStraws } = props;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: tanks = [tank] } = useTanks();
  const listRef = useRef<FlashListRef<Row>>(null);
  const [sheetRequest, setSheetRequest] = useState<LineSheetRequest | null>(null);
  const canisters = useMemo(() => groupByCanister(tank), [tank]);
  const hasLines = tank.lines.length > 0;
  const rows: Row[] = canisters
    .filter((group) => group.lines.length > 0)
    .flatMap((group) => [group, ...group.lines]);

  const scrollToCanister = (canister: number | undefined, animated: boolean): void => {
    const index = rows.findIndex((row) => isCanister(row) && row.canister === canister);
    if (index >= 0) void listRef.current?.scrollToIndex({ index, animated });
  };

  return (
    <>
      <AppList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => (isCanister(row) ? String(row.canister) : row.id)}
        getItemType={(row) => (isCanister(row) ? 'canister' : 'line')}
        renderItem={({ item: row }) =>
          isCanister(row) ? (
            <CanisterHeading canister={row} isSelected={row.canister === selectedCanister} />
          ) : (
            <LineRow line={row} onOpenSheet={setSheetRequest} />
          )
        }
        onLoad={() => scrollToCanister(selectedCanister, false)}
        ListHeaderComponent={
          <View style={styles.header}>
            <CanisterDial
              canisters={canisters}
              selectedCanister={selectedCanister}
              onSelect={(canister) => {
                playHaptic('selection');
                onSelectCanister(canister);
                scrollToCanister(canister, true);
              }}
            />
            <NitrogenBar tank={tank} />
          </View>
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {hasLines ? (
              <PillButton
                variant="outlined"
                icon="history"
                label={t('tanks.history.title')}
                onPress={() => navigation.navigate('TankHistory', { tankId: tank.id })}
              />
            ) : (
              <>
                <AppText color="secondary" style={styles.emptyMessage}>
                  {t('tanks.detail.emptyMessage')}
                </AppText>
                <PillButton icon="plus" label={t('tanks.detail.addFirst')} onPress={onAddStraws} />
              </>
            )}
          </View>
        }
      />
      <LineSheets request={sheetRequest} tanks={tanks} onChange={setSheetRequest} />
    </>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
  footer: { gap: SPACE.lg, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xl },
  emptyMessage: { textAlign: 'center' },
});
