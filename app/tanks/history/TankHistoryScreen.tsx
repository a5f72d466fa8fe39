import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppList } from '@/components/AppList';
import { EmptyState } from '@/components/EmptyState';
import { PillButton } from '@/components/PillButton';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { ScreenFrame } from '@/components/ScreenFrame';
import type { HistoryEntry, Tank } from '@/src/domain/tanks/entities';
import { useFormatter } from '@/src/hooks/formatter';
import { useUndoChange } from '@/src/hooks/tankChanges';
import { useLatestUndoableEntry, useTankHistory } from '@/src/hooks/tankHistory';
import { requestConfirmation } from '@/src/stores/confirmation';

import { HistoryRow } from './HistoryRow';
import { type ScreenProps, useAppNavigation } from '../../navigation/types';
import { TankLoader } from '../TankLoader';

export function TankHistoryScreen({ route }: ScreenProps<'TankHistory'>): ReactElement {
  return (
    <TankLoader tankId={route.params.tankId}>{(tank) => <TankHistory tank={tank} />}</TankLoader>
  );
}

function TankHistory({ tank }: { tank: Tank }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const historyQuery = useTankHistory(tank.id);
  const { data: undoableEntry } = useLatestUndoableEntry(tank.id);
  const entries = historyQuery.data;
  const headerProps = { title: t('tanks.history.title'), subtitle: tank.name };

  if (!entries || entries.length === 0) {
    return (
      <ScreenFrame {...headerProps}>
        {entries ? (
          <EmptyState
            icon="history"
            title={t('tanks.history.emptyTitle')}
            message={t('tanks.history.emptyMessage')}
          >
            <PillButton
              icon="plus"
              label={t('tanks.detail.addFirst')}
              onPress={() => navigation.navigate('LineForm', { tankId: tank.id })}
            />
          </EmptyState>
        ) : (
          <QueryPlaceholder query={historyQuery} />
        )}
      </ScreenFrame>
    );
  }

  return (
    <ScreenFrame
      {...headerProps}
      isScrollable={false}
      footer={undoableEntry && <UndoButton entry={undoableEntry} />}
    >
      <AppList
        data={entries}
        keyExtractor={(entry) => entry.id}
        renderItem={({ item: entry, index }) => {
          const newerEntry = entries[index - 1];
          const startsDay = !newerEntry || !isSameDay(newerEntry.occurredAt, entry.occurredAt);
          return <HistoryRow entry={entry} startsDay={startsDay} />;
        }}
        onEndReachedThreshold={2}
        onEndReached={() => historyQuery.fetchNextPage({ cancelRefetch: false })}
      />
    </ScreenFrame>
  );
}

function UndoButton({ entry }: { entry: HistoryEntry }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatSignedNumber } = useFormatter();
  const undoChange = useUndoChange();

  async function confirmUndo(): Promise<void> {
    const summary = [
      entry.bullLabel,
      `${t(`tanks.history.kinds.${entry.kind}`)} (${formatSignedNumber(entry.delta)})`,
      formatDateTime(new Date(entry.occurredAt)),
      ...(entry.planId ? ['', t('tanks.history.undoBreeding')] : []),
    ];
    const isConfirmed = await requestConfirmation({
      title: t('tanks.history.undoTitle'),
      message: summary.join('\n'),
      confirmLabel: t('common.undo'),
    });
    if (isConfirmed) undoChange.mutate(entry.changeId);
  }

  return (
    <PillButton
      variant="outlined"
      icon="undo"
      label={t('tanks.history.undoLatest')}
      isBusy={undoChange.isPending}
      onPress={confirmUndo}
    />
  );
}
