import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/IconButton';
import { ListItem } from '@/components/ListItem';
import { QueryPlaceholder } from '@/components/QueryPlaceholder';
import { Section } from '@/components/Section';
import { parseLocalTime } from '@/src/domain/localTime';
import type { NitrogenFill } from '@/src/domain/tanks/entities';
import { useFormatter } from '@/src/hooks/formatter';
import { showNotice } from '@/src/hooks/notices';
import { useSaveFill } from '@/src/hooks/tankChanges';
import { useNitrogenFills } from '@/src/hooks/tankHistory';

export function FillLog({ tankId }: { tankId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const fillsQuery = useNitrogenFills(tankId);
  const saveFill = useSaveFill();
  if (!fillsQuery.data) return <QueryPlaceholder query={fillsQuery} />;
  if (fillsQuery.data.length === 0) return null;

  function removeFill(fill: NitrogenFill): void {
    const undoAction = { label: t('common.undo'), onPress: () => saveFill.mutate(fill) };
    saveFill.mutate(
      { ...fill, isRemoved: true },
      { onSuccess: () => showNotice(t('tanks.nitrogen.fillDeleted'), undoAction) },
    );
  }

  return (
    <Section title={t('tanks.nitrogen.fillLog')}>
      <View>
        {fillsQuery.data.map((fill) => {
          const date = formatDate(parseLocalTime(fill.filledOn));
          return (
            <ListItem
              key={fill.id}
              icon="snowflake"
              title={date}
              subtitle={fill.note}
              hasDivider
              trailing={
                <IconButton
                  icon="trash-can-outline"
                  size={20}
                  color="secondary"
                  label={t('tanks.nitrogen.deleteFill', { date })}
                  onPress={() => removeFill(fill)}
                />
              }
            />
          );
        })}
      </View>
    </Section>
  );
}
