import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppSheet } from '@/components/AppSheet';
import { AppText } from '@/components/AppText';
import { NoticeBar } from '@/components/NoticeBar';
import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import { getLocalizedText } from '@/contract/languages';
import type { CatalogBull } from '@/src/domain/catalog';
import { getTraitAbbreviation } from '@/src/domain/traits';
import { useFormatter } from '@/src/hooks/formatter';
import { useTraitFormatter } from '@/src/hooks/traitFormatter';
import { joinDetails } from '@/src/i18n/joinDetails';

const DIRECTION_ICONS = {
  higherIsBetter: 'arrow-up',
  lowerIsBetter: 'arrow-down',
  noBestDirection: 'arrow-up-down',
} as const;

function getDirection(traitDef: TraitDef): keyof typeof DIRECTION_ICONS {
  if (traitDef.hasNoBestDirection) return 'noBestDirection';
  return traitDef.higherIsBetter ? 'higherIsBetter' : 'lowerIsBetter';
}

interface TraitSheetProps {
  traitDef: TraitDef;
  /** Adds this bull's figures beside the terms. */
  bull?: CatalogBull;
  onClose: () => void;
}

/** Explains a trait, and what its accuracy and percentile mean. */
export function TraitSheet({ traitDef, bull, onClose }: TraitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatter();
  const { getLabel, getUnit, formatValueWithUnit, formatAccuracy, formatRank } =
    useTraitFormatter();
  const { key, kind, descriptions } = traitDef;
  const direction = getDirection(traitDef);
  const value = bull?.values[key];
  const accuracy = bull?.accuracies[key];
  const percentile = bull?.percentiles[key];
  return (
    <AppSheet
      title={getLabel(traitDef)}
      subtitle={joinDetails([getTraitAbbreviation(traitDef), getUnit(traitDef)])}
      onClose={onClose}
    >
      {descriptions && <AppText>{getLocalizedText(descriptions, language)}</AppText>}
      <NoticeBar icon={DIRECTION_ICONS[direction]} message={t(`bulls.trait.${direction}`)} />
      {kind !== 'trait' && (
        <Term term={kind} figure={value !== undefined && formatValueWithUnit(value, traitDef)} />
      )}
      {(kind === 'epd' || accuracy !== undefined) && (
        <Term term="accuracy" figure={accuracy !== undefined && formatAccuracy(accuracy)} />
      )}
      <Term term="percentile" figure={percentile !== undefined && formatRank(percentile)} />
    </AppSheet>
  );
}

interface TermProps {
  term: 'epd' | 'index' | 'accuracy' | 'percentile';
  figure: string | false;
}

function Term({ term, figure }: TermProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.term}>
      <View style={styles.heading}>
        <AppText role="heading" variant="heading" style={styles.title}>
          {t(`bulls.trait.${term}Title`)}
        </AppText>
        {figure !== false && <AppText variant="heading">{figure}</AppText>}
      </View>
      <AppText variant="detail" color="secondary">
        {t(`bulls.trait.${term}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  term: { gap: 2 },
  heading: { flexDirection: 'row', gap: SPACE.md },
  title: { flex: 1 },
});
