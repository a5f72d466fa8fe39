import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { PillButton } from '@/components/PillButton';
import { createRowStyle } from '@/components/rowStyle';
import { Section } from '@/components/Section';
import { StatusBadge } from '@/components/StatusBadge';
import { createThemedStyles } from '@/src/hooks/theme';
import { joinDetails } from '@/src/i18n/joinDetails';

import type { ChangeGroup, ItemChange } from './changeGroups';

const INITIAL_ROW_COUNT = 6;
const ROWS_PER_PAGE = 30;

export function ChangeList({ group }: { group: ChangeGroup }): ReactElement {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const hiddenCount = group.changes.length - rowCount;
  return (
    <Section title={group.title} detail={t('backup.changeCount', { count: group.changes.length })}>
      <View>
        {group.changes.slice(0, rowCount).map((change) => (
          <ChangeRow key={change.key} change={change} />
        ))}
      </View>
      {hiddenCount > 0 && (
        <PillButton
          variant="link"
          label={t('backup.showMore', { count: Math.min(hiddenCount, ROWS_PER_PAGE) })}
          onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
        />
      )}
    </Section>
  );
}

function ChangeRow({ change }: { change: ItemChange }): ReactElement {
  const { type, title, details, earlierText } = change;
  const detail = joinDetails(details);
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyMedium">{title}</AppText>
        {detail !== '' && (
          <AppText variant="detail" color="secondary">
            {detail}
          </AppText>
        )}
        {earlierText !== '' && (
          <AppText variant="detail" color="tertiary">
            {t('backup.before', { text: earlierText })}
          </AppText>
        )}
      </View>
      <StatusBadge label={t(`backup.changeTypes.${type}`)} isError={type === 'removed'} />
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: { ...createRowStyle(palette), paddingVertical: 10 },
  text: { flex: 1 },
}));
