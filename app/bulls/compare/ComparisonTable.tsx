import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { BelowFold } from '@/components/BelowFold';
import { NoticeBar } from '@/components/NoticeBar';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import type { TraitDef } from '@/contract/catalog';
import type { CatalogBull } from '@/src/domain/catalog';
import { isOneKnownBreed, MIN_COMPARED_COUNT } from '@/src/domain/comparison';
import type { TraitSection } from '@/src/domain/traits';

import { ComparedNames, ComparedPhotos } from './ComparedBulls';
import { ComparisonRow } from './ComparisonRow';
import { TraitSheet } from '../detail/TraitSheet';

/** The names stay in view while the traits scroll. */
const STICKY_CHILD_INDICES = [1];
const FIRST_FRAME_SECTION_COUNT = 2;

interface ComparisonTableProps {
  bulls: CatalogBull[];
  sections: TraitSection[];
  onRemove: (bull: CatalogBull) => void;
}

export function ComparisonTable({ bulls, sections, onRemove }: ComparisonTableProps): ReactElement {
  const { t } = useTranslation();
  const [explainedTrait, setExplainedTrait] = useState<TraitDef>();
  const renderSection = ({ group, traitDefs }: TraitSection): ReactElement => (
    <Section key={group} title={t(`bulls.groups.${group}`)} style={styles.section}>
      {traitDefs.map((traitDef) => (
        <ComparisonRow
          key={traitDef.key}
          bulls={bulls}
          traitDef={traitDef}
          onPress={setExplainedTrait}
        />
      ))}
    </Section>
  );
  return (
    <>
      <ScrollView stickyHeaderIndices={STICKY_CHILD_INDICES}>
        <ComparedPhotos bulls={bulls} onRemove={onRemove} />
        <ComparedNames bulls={bulls} />
        <View style={styles.body}>
          {sections.length === 0 ? (
            <NoticeBar icon="information-outline" message={t('compare.noTraits')} />
          ) : (
            <Legend bulls={bulls} />
          )}
          {sections.slice(0, FIRST_FRAME_SECTION_COUNT).map(renderSection)}
          <BelowFold>{sections.slice(FIRST_FRAME_SECTION_COUNT).map(renderSection)}</BelowFold>
        </View>
      </ScrollView>
      {explainedTrait && (
        <TraitSheet traitDef={explainedTrait} onClose={() => setExplainedTrait(undefined)} />
      )}
    </>
  );
}

function Legend({ bulls }: { bulls: CatalogBull[] }): ReactElement {
  const { t } = useTranslation();
  if (bulls.length < MIN_COMPARED_COUNT) {
    return <NoticeBar icon="information-outline" message={t('compare.needsSecondBull')} />;
  }
  if (!isOneKnownBreed(bulls)) {
    return <NoticeBar icon="information-outline" message={t('compare.mixedBreeds')} />;
  }
  return (
    <AppText variant="caption" color="tertiary">
      {t('compare.bestLegend')}
    </AppText>
  );
}

const styles = StyleSheet.create({
  body: { gap: SPACE.lg, padding: SPACE.lg, paddingTop: SPACE.md },
  section: { gap: 0 },
});
