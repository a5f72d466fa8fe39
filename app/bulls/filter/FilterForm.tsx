import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Section } from '@/components/Section';
import { SPACE } from '@/constants/theme';
import { applyBreeds, type BullSearchResult } from '@/src/domain/bullSearch';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { getTraitsOfBulls } from '@/src/domain/traits';

import { BreedOptions } from './BreedOptions';
import { OnHandToggle } from './OnHandToggle';
import { RangeEditor } from './RangeEditor';
import { TraitGroups } from './TraitGroups';
import type { FilterDraft } from './useFilterDraft';

interface FilterFormProps {
  catalog: InstalledCatalog;
  draft: FilterDraft;
  breedCounts: BullSearchResult['breedCounts'];
}

export function FilterForm({ catalog, draft, breedCounts }: FilterFormProps): ReactElement {
  const { filter, openTraits } = draft;
  const { t } = useTranslation();
  const scrollViewRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const addedTraitKeyRef = useRef<string | null>(null);

  const bulls = useMemo(() => applyBreeds(catalog.bulls, filter.breeds), [catalog, filter.breeds]);
  const traitDefs = useMemo(() => getTraitsOfBulls(catalog.traitDefs, bulls), [catalog, bulls]);

  // At the top of the sheet, an editor stays clear of the keyboard.
  const scrollToEditor = (editor: View | null): void => {
    if (!contentRef.current) return;
    editor?.measureLayout(contentRef.current, (_x, y) => scrollViewRef.current?.scrollTo({ y }));
  };
  const scrollToAddedEditor = (traitKey: string, editor: View | null): void => {
    if (addedTraitKeyRef.current !== traitKey) return;
    addedTraitKeyRef.current = null;
    scrollToEditor(editor);
  };

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <Section title={t('filters.breeds')} style={styles.section}>
          <View style={styles.breeds}>
            <BreedOptions
              breeds={catalog.breeds}
              breedCounts={breedCounts}
              selectedBreeds={filter.breeds}
              onChange={draft.setBreeds}
            />
          </View>
        </Section>
        <OnHandToggle
          catalog={catalog}
          isOn={filter.isOnHandOnly}
          onChange={draft.setIsOnHandOnly}
        />
        <Section title={t('filters.ranges')} style={styles.section}>
          {openTraits.length === 0 && (
            <AppText variant="detail" color="secondary">
              {t('filters.rangesHint')}
            </AppText>
          )}
        </Section>
        {openTraits.map((trait) => {
          const { traitKey } = trait.input;
          return (
            <RangeEditor
              key={traitKey}
              trait={trait}
              bulls={bulls}
              onChange={draft.updateTrait}
              onRemove={() => draft.removeTrait(traitKey)}
              onFocus={scrollToEditor}
              onLayout={(editor) => scrollToAddedEditor(traitKey, editor)}
            />
          );
        })}
        <TraitGroups
          catalog={catalog}
          traitDefs={traitDefs.filter(({ key }) =>
            openTraits.every(({ input }) => input.traitKey !== key),
          )}
          onSelect={(traitDef) => {
            addedTraitKeyRef.current = traitDef.key;
            draft.addTrait(traitDef);
          }}
        />
      </View>
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  section: { gap: 2, marginTop: SPACE.sm },
  breeds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
