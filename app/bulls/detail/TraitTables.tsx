import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { MeterBar } from '@/components/MeterBar';
import { NoticeBar } from '@/components/NoticeBar';
import { Touchable } from '@/components/Touchable';
import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import {
  getPercentileFraction,
  getTraitAbbreviation,
  groupTraits,
  type TraitSection,
} from '@/src/domain/traits';
import { createThemedStyles } from '@/src/hooks/theme';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';

import { TraitSheet } from './TraitSheet';

// The columns have fixed shares of the width, which limits how far their text can scale.
const CELL_TEXT = { maxFontSizeMultiplier: 1.3 };

interface TraitTablesProps {
  bull: CatalogBull;
  /** The traits for which `bull` has a value. */
  traitDefs: TraitDef[];
}

export function TraitTables({ bull, traitDefs }: TraitTablesProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [explainedTrait, setExplainedTrait] = useState<TraitDef>();
  if (traitDefs.length === 0)
    return <NoticeBar icon="information-outline" message={t('bulls.detail.noTraits')} />;
  return (
    <>
      <AppText variant="caption" color="tertiary" style={styles.hint}>
        {t('bulls.detail.tapHint')}
      </AppText>
      {groupTraits(traitDefs).map((section) => (
        <View key={section.group}>
          <TableHeader section={section} />
          {section.traitDefs.map((traitDef) => (
            <TraitRow
              key={traitDef.key}
              bull={bull}
              traitDef={traitDef}
              onPress={setExplainedTrait}
            />
          ))}
        </View>
      ))}
      {explainedTrait && (
        <TraitSheet
          traitDef={explainedTrait}
          bull={bull}
          onClose={() => setExplainedTrait(undefined)}
        />
      )}
    </>
  );
}

function TableHeader({ section }: { section: TraitSection }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hasEpds = section.traitDefs.some((traitDef) => traitDef.kind === 'epd');
  const textProps = { variant: 'label', color: 'secondary', maxFontSizeMultiplier: 1 } as const;
  return (
    <View style={styles.header}>
      <AppText {...textProps} role="heading" style={styles.nameCell}>
        {t(`bulls.groups.${section.group}`)}
      </AppText>
      <AppText {...textProps} style={styles.valueCell}>
        {t(hasEpds ? 'bulls.detail.epd' : 'bulls.detail.value')}
      </AppText>
      <AppText {...textProps} style={styles.accuracyCell}>
        {hasEpds ? t('bulls.detail.accuracy') : ''}
      </AppText>
      <View style={styles.rankCell}>
        <AppText {...textProps}>{t('bulls.detail.rank')}</AppText>
      </View>
    </View>
  );
}

interface TraitRowProps {
  bull: CatalogBull;
  traitDef: TraitDef;
  onPress: (traitDef: TraitDef) => void;
}

function TraitRow({ bull, traitDef, onPress }: TraitRowProps): ReactElement {
  const styles = useStyles();
  const { getLabel, getUnit, formatValue, formatAccuracy, formatPercentile } = useTraitFormatter();
  const abbreviation = getTraitAbbreviation(traitDef);
  const unit = getUnit(traitDef);
  const isUnitShown = unit !== '' && !(unit === '$' && abbreviation.includes(unit));
  const accuracy = bull.accuracies[traitDef.key];
  const percentile = bull.percentiles[traitDef.key];
  return (
    <Touchable
      testID={`trait-${traitDef.key}`}
      onPress={() => onPress(traitDef)}
      style={styles.row}
    >
      <View style={styles.nameCell}>
        <AppText variant="detailStrong">
          {abbreviation}
          {isUnitShown && <AppText variant="caption" color="secondary">{`  ${unit}`}</AppText>}
        </AppText>
        <AppText variant="caption" color="secondary" {...CELL_TEXT}>
          {getLabel(traitDef)}
        </AppText>
      </View>
      <AppText variant="heading" style={styles.valueText} {...CELL_TEXT}>
        {formatValue(bull.values[traitDef.key] ?? 0, traitDef)}
      </AppText>
      <AppText variant="detail" color="secondary" style={styles.accuracyCell} {...CELL_TEXT}>
        {accuracy === undefined ? '' : formatAccuracy(accuracy)}
      </AppText>
      <View style={styles.rankCell}>
        {percentile !== undefined && (
          <>
            <MeterBar fraction={getPercentileFraction(percentile)} style={styles.bar} />
            <AppText variant="detail" color="secondary" style={styles.percentile} {...CELL_TEXT}>
              {formatPercentile(percentile)}
            </AppText>
          </>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((palette) => ({
  hint: { marginBottom: -SPACE.md },
  header: { flexDirection: 'row', marginTop: SPACE.xs },
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACE.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.divider,
  },
  nameCell: { flex: 1 },
  valueCell: { textAlign: 'right' },
  valueText: { paddingLeft: SPACE.sm, textAlign: 'right' },
  accuracyCell: { width: 46, textAlign: 'right' },
  rankCell: {
    width: '33%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  bar: { flex: 1, marginLeft: SPACE.md },
  percentile: { minWidth: 38, textAlign: 'right' },
}));
