import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import { type CatalogBull, getThumbnailUrl } from '@/src/domain/catalog';
import { createThemedStyles } from '@/src/hooks/theme';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { AppText } from './AppText';
import { describeBull } from './describeBull';
import { Picture } from './Picture';
import { Touchable } from './Touchable';

interface BullRowProps {
  bull: CatalogBull;
  /** The trait whose value the row shows. */
  traitDef?: TraitDef;
  onPress: (bull: CatalogBull) => void;
}

export const BullRow = memo(function BullRow(props: BullRowProps): ReactElement {
  const { bull, traitDef, onPress } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable testID="bull-row" onPress={() => onPress(bull)} style={styles.row}>
      <Picture url={getThumbnailUrl(bull)} style={styles.thumbnail} />
      <View style={styles.text}>
        <AppText testID="bull-name" variant="heading" numberOfLines={2}>
          {bull.name}
        </AppText>
        <AppText variant="detail" color="secondary">
          {describeBull(bull, t)}
        </AppText>
      </View>
      {traitDef && <SortValue bull={bull} traitDef={traitDef} />}
    </Touchable>
  );
});

function SortValue({ bull, traitDef }: { bull: CatalogBull; traitDef: TraitDef }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatValue, formatRank } = useTraitFormatter();
  const value = bull.values[traitDef.key];
  const percentile = bull.percentiles[traitDef.key];
  if (value === undefined) {
    return (
      <AppText variant="caption" color="tertiary">
        {t('bulls.noValue')}
      </AppText>
    );
  }
  return (
    <View style={styles.sortValue}>
      <AppText variant="heading">{formatValue(value, traitDef)}</AppText>
      {percentile !== undefined && (
        <AppText variant="caption" color="tertiary">
          {formatRank(percentile)}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  thumbnail: { width: 80 },
  text: { flex: 1 },
  sortValue: { alignItems: 'flex-end' },
}));
