import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import { type CatalogBull, getThumbnailUrl } from '@/src/domain/catalog';
import { getTraitAbbreviation } from '@/src/domain/traits';
import { useHasLargeText } from '@/src/hooks/fontScale';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { AppText } from './AppText';
import { BullRowLayout } from './BullRowLayout';
import { describeBull } from './describeBull';

interface BullRowProps {
  bull: CatalogBull;
  /** The trait whose value the row shows. */
  traitDef?: TraitDef;
  /** Names `traitDef` above its value, for a list whose sort button does not name it. */
  hasTraitLabel?: boolean;
  /** Makes the row a checkbox. */
  isChecked?: boolean;
  onPress: (bull: CatalogBull) => void;
}

export const BullRow = memo(function BullRow(props: BullRowProps): ReactElement {
  const { bull, traitDef, hasTraitLabel, isChecked, onPress } = props;
  const { t } = useTranslation();
  return (
    <BullRowLayout
      bullId={bull.id}
      name={bull.name}
      description={describeBull(bull, t)}
      thumbnailUrl={getThumbnailUrl(bull)}
      trailing={traitDef && <TraitValue bull={bull} traitDef={traitDef} hasLabel={hasTraitLabel} />}
      isChecked={isChecked}
      onPress={() => onPress(bull)}
    />
  );
});

interface TraitValueProps {
  bull: CatalogBull;
  traitDef: TraitDef;
  hasLabel?: boolean;
}

function TraitValue({ bull, traitDef, hasLabel }: TraitValueProps): ReactElement {
  const { t } = useTranslation();
  const { formatValueWithUnit, formatRank } = useTraitFormatter();
  const hasLargeText = useHasLargeText();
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
    <View style={hasLargeText ? styles.valueLine : styles.valueColumn}>
      {hasLabel && (
        <AppText variant="caption" color="secondary" numberOfLines={1}>
          {getTraitAbbreviation(traitDef)}
        </AppText>
      )}
      <AppText variant="heading" style={styles.valueText}>
        {formatValueWithUnit(value, traitDef)}
      </AppText>
      {percentile !== undefined && (
        <AppText variant="caption" color="tertiary">
          {formatRank(percentile)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  valueLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACE.sm,
  },
  valueColumn: { maxWidth: '30%', alignItems: 'flex-end' },
  valueText: { textAlign: 'right' },
});
