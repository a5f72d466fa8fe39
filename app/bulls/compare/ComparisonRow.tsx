import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MeterBar } from '@/components/MeterBar';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import { findBestBulls } from '@/src/domain/comparison';
import { getPercentileFraction, getTraitAbbreviation } from '@/src/domain/traits';
import { useSettings } from '@/src/hooks/settings';
import { createThemedStyles } from '@/src/hooks/theme';
import { type TraitFormatter, useTraitFormatter } from '@/src/hooks/traitFormatter';

import { Columns } from './Columns';
import { MISSING_VALUE_MARK } from './formatComparison';

interface ComparisonRowProps {
  bulls: CatalogBull[];
  traitDef: TraitDef;
  onPress: (traitDef: TraitDef) => void;
}

export function ComparisonRow({ bulls, traitDef, onPress }: ComparisonRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useTraitFormatter();
  const bestBulls = findBestBulls(bulls, traitDef, useSettings().units);
  const label = formatter.getLabel(traitDef);

  // A screen reader cannot see the columns, so each value is spoken with its bull's name.
  const describeCell = (bull: CatalogBull): string => {
    const value = bull.values[traitDef.key];
    const percentile = bull.percentiles[traitDef.key];
    return [
      bull.name,
      value === undefined ? t('bulls.noValue') : formatter.formatValueWithUnit(value, traitDef),
      percentile !== undefined && formatter.formatRank(percentile),
      bestBulls.includes(bull) && t('compare.best'),
    ]
      .filter(Boolean)
      .join(', ');
  };

  return (
    <Touchable
      aria-label={`${label}: ${bulls.map(describeCell).join('; ')}`}
      onPress={() => onPress(traitDef)}
      style={styles.row}
    >
      <AppText variant="detail" color="secondary">
        <AppText variant="detailStrong">{getTraitAbbreviation(traitDef)}</AppText>
        {`  ${[label, formatter.getUnit(traitDef)].filter(Boolean).join(', ')}`}
      </AppText>
      <Columns
        bulls={bulls}
        renderCell={(bull) => (
          <ValueCell
            bull={bull}
            traitDef={traitDef}
            isBest={bestBulls.includes(bull)}
            formatter={formatter}
          />
        )}
      />
    </Touchable>
  );
}

interface ValueCellProps {
  bull: CatalogBull;
  traitDef: TraitDef;
  isBest: boolean;
  formatter: TraitFormatter;
}

function ValueCell({ bull, traitDef, isBest, formatter }: ValueCellProps): ReactElement {
  const styles = useStyles();
  const value = bull.values[traitDef.key];
  const percentile = bull.percentiles[traitDef.key];
  return (
    <>
      <AppText
        variant={isBest ? 'heading' : 'body'}
        color={isBest ? 'primary' : 'secondary'}
        maxFontSizeMultiplier={1.2}
      >
        {value === undefined ? MISSING_VALUE_MARK : formatter.formatValue(value, traitDef)}
      </AppText>
      {percentile !== undefined && (
        <View style={styles.rank}>
          <AppText
            variant="caption"
            color="secondary"
            maxFontSizeMultiplier={1.2}
            style={styles.percentile}
          >
            {formatter.formatPercentile(percentile)}
          </AppText>
          <MeterBar
            fraction={getPercentileFraction(percentile)}
            color={isBest ? 'primary' : 'tertiary'}
            style={styles.bar}
          />
        </View>
      )}
    </>
  );
}

const useStyles = createThemedStyles((palette) => ({
  row: {
    gap: 2,
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  rank: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  bar: { flex: 1, marginRight: SPACE.xs },
  percentile: { minWidth: 28 },
}));
