import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceChip } from '@/components/ChoiceChip';
import { type Breed, BREEDS } from '@/contract/breeds';
import type { BullSearchResult } from '@/src/domain/bullSearch';
import { useFormatter } from '@/src/hooks/formatter';

export interface BreedOptionsProps {
  breeds: Breed[];
  breedCounts: BullSearchResult['breedCounts'];
  selectedBreeds: Breed[];
  onChange: (breeds: Breed[]) => void;
}

/** A chip with a match count for each breed. The parent lays them out. */
export function BreedOptions(props: BreedOptionsProps): ReactElement[] {
  const { breeds, breedCounts, selectedBreeds, onChange } = props;
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  // A selected breed that has left the catalog stays visible, so it can be deselected.
  const visibleBreeds = BREEDS.filter(
    (breed) => breeds.includes(breed) || selectedBreeds.includes(breed),
  );
  return visibleBreeds.map((breed) => {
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
  });
}
