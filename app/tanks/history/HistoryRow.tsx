import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Icon, type IconName } from '@/components/Icon';
import { Section } from '@/components/Section';
import { CORNER_RADIUS, SPACE } from '@/constants/theme';
import type { HistoryEntry } from '@/src/domain/tanks/entities';
import type { ListedHistoryEntry } from '@/src/domain/tanks/history';
import { useFormatter } from '@/src/hooks/formatter';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import { describeLocation } from '../descriptions';

const ICONS: Record<HistoryEntry['kind'], IconName> = {
  add: 'plus',
  use: 'minus',
  moveOut: 'arrow-top-right',
  moveIn: 'arrow-bottom-left',
  recount: 'counter',
  remove: 'trash-can-outline',
};

interface HistoryRowProps {
  entry: ListedHistoryEntry;
  /** Shows the date above the entry. */
  startsDay: boolean;
}

export const HistoryRow = memo(function HistoryRow(props: HistoryRowProps): ReactElement {
  const { entry, startsDay } = props;
  const { t } = useTranslation();
  const { formatDate, formatTime, formatSignedNumber } = useFormatter();
  const styles = useStyles();
  const occurredAt = new Date(entry.occurredAt);
  const isReversal = entry.reversedEntryId !== null;
  const action = t(`tanks.history.kinds.${entry.kind}`);
  const color = entry.isUndone ? 'tertiary' : 'primary';
  const otherLocation =
    entry.otherCanister !== null &&
    joinDetails([
      entry.otherTankName,
      describeLocation({ canister: entry.otherCanister, cane: entry.otherCane ?? '' }, t),
    ]);

  return (
    <View style={styles.container}>
      {startsDay && <Section title={formatDate(occurredAt)} style={styles.date} />}
      <View accessible testID="history-row" style={styles.row}>
        <View style={styles.icon}>
          <Icon name={isReversal ? 'undo' : ICONS[entry.kind]} size={18} color={color} />
        </View>
        <View style={styles.text}>
          <AppText variant="heading" color={color}>
            {entry.bullLabel}
          </AppText>
          <AppText variant="detail" color="secondary">
            {joinDetails([
              isReversal ? t('tanks.history.undoOf', { action }) : action,
              describeLocation(entry, t),
              entry.planId !== null && t('tanks.history.fromPlan'),
              entry.isUndone && t('tanks.history.undone'),
            ])}
          </AppText>
          {otherLocation && !isReversal && (
            <AppText variant="detail" color="secondary">
              {t(entry.kind === 'moveOut' ? 'tanks.history.movedTo' : 'tanks.history.movedFrom', {
                location: otherLocation,
              })}
            </AppText>
          )}
          {entry.note !== '' && (
            <AppText variant="detail" color={color}>
              {t('tanks.history.quotedNote', { note: entry.note })}
            </AppText>
          )}
        </View>
        <View style={styles.amount}>
          <AppText variant="heading" color={color} style={entry.isUndone && styles.struck}>
            {formatSignedNumber(entry.delta)}
          </AppText>
          <AppText variant="caption" color="tertiary">
            {formatTime(occurredAt)}
          </AppText>
        </View>
      </View>
    </View>
  );
});

const useStyles = createThemedStyles((palette) => ({
  container: { paddingHorizontal: SPACE.lg },
  date: { paddingTop: 20 },
  row: {
    flexDirection: 'row',
    gap: SPACE.md,
    paddingVertical: SPACE.md,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  icon: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER_RADIUS.full,
    backgroundColor: palette.surface,
  },
  text: { flex: 1 },
  amount: { alignItems: 'flex-end' },
  struck: { textDecorationLine: 'line-through' },
}));
