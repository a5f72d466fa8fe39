import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { type ReactElement, useRef } from 'react';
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
  const editorOffsetsRef = useRef(new Map<string, number>());
  const addedTraitKeyRef = useRef<string | null>(null);

  const bulls = applyBreeds(catalog.bulls, filter.breeds);
  const traitDefs = getTraitsOfBulls(catalog.traitDefs, bulls);

  // At the top of the sheet, an editor stays clear of the keyboard.
  const scrollToEditor = (traitKey: string): void =>
    scrollViewRef.current?.scrollTo({ y: editorOffsetsRef.current.get(traitKey) });
  const recordEditorOffset = (traitKey: string, offset: number): void => {
    editorOffsetsRef.current.set(traitKey, offset);
    if (addedTraitKeyRef.current !== traitKey) return;
    addedTraitKeyRef.current = null;
    scrollToEditor(traitKey);
  };

  return (
    <BottomSheetScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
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
      <OnHandToggle catalog={catalog} isOn={filter.isOnHandOnly} onChange={draft.setIsOnHandOnly} />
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
            onFocus={() => scrollToEditor(traitKey)}
            onLayout={(event) => recordEditorOffset(traitKey, event.nativeEvent.layout.y)}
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
    </BottomSheetScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
  section: { gap: 2, marginTop: SPACE.sm },
  breeds: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
