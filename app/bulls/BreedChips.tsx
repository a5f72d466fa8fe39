import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/ChoiceChip';
import { SPACE } from '@/constants/theme';
import { type Breed, BREEDS } from '@/contract/breeds';
import type { BullSearchResult } from '@/src/domain/bullSearch';
import { useFormatter } from '@/src/hooks/formatter';

interface BreedChipsProps {
  breeds: Breed[];
  breedCounts: BullSearchResult['breedCounts'];
  selectedBreeds: Breed[];
  onChange: (breeds: Breed[]) => void;
}

export function BreedChips(props: BreedChipsProps): ReactElement {
  const { breeds, breedCounts, selectedBreeds, onChange } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const totalCount = Object.values(breedCounts).reduce((sum, count) => sum + count, 0);
  // A selected breed that has left the catalog stays visible, so it can be deselected.
  const visibleBreeds = BREEDS.filter(
    (breed) => breeds.includes(breed) || selectedBreeds.includes(breed),
  );
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      <ChoiceChip
        label={`${t('bulls.allBreeds')} ${formatNumber(totalCount)}`}
        isSelected={selectedBreeds.length === 0}
        onPress={() => onChange([])}
      />
      {visibleBreeds.map((breed) => {
        const isSelected = selectedBreeds.includes(breed);
        return (
          <ChoiceChip
            key={breed}
            label={`${t(`bulls.breeds.${breed}`)} ${formatNumber(breedCounts[breed] ?? 0)}`}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? selectedBreeds.filter((other) => other !== breed)
                  : [...selectedBreeds, breed],
              )
            }
          />
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: 6, paddingHorizontal: SPACE.lg },
});
