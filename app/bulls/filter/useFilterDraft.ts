import { useState } from 'react';

import type { Breed } from '@/contract/breeds';
import type { TraitDef } from '@/contract/catalog';
import type { UnitSystem } from '@/contract/units';
import type { BullFilter } from '@/src/domain/bullFilter';
import type { InstalledCatalog } from '@/src/domain/catalog';
import {
  createEmptyRangeInput,
  createRangeInput,
  type ParsedRangeInput,
  parseRangeInput,
  type RangeInput,
} from '@/src/domain/rangeInput';
import { hasLimit } from '@/src/domain/traitRange';
import { getDisplayUnit } from '@/src/domain/traits';
import { useFormatter } from '@/src/hooks/formatter';
import { useSettings } from '@/src/hooks/settings';

export interface OpenTrait extends ParsedRangeInput {
  traitDef: TraitDef;
  input: RangeInput;
}

export interface FilterDraft {
  /** Omits the open traits that have no limit, and the bounds that have an error. */
  filter: BullFilter;
  openTraits: OpenTrait[];
  setBreeds: (breeds: Breed[]) => void;
  setIsOnHandOnly: (isOnHandOnly: boolean) => void;
  addTrait: (traitDef: TraitDef) => void;
  updateTrait: (input: RangeInput) => void;
  removeTrait: (traitKey: string) => void;
  clearDraft: () => void;
}

function createOpenTrait(traitDef: TraitDef, input: RangeInput, units: UnitSystem): OpenTrait {
  return { traitDef, input, ...parseRangeInput(input, getDisplayUnit(traitDef, units)) };
}

/** Holds the filter sheet's edits, starting from `appliedFilter`, until they are applied. */
export function useFilterDraft(catalog: InstalledCatalog, appliedFilter: BullFilter): FilterDraft {
  const { units } = useSettings();
  const { formatNumber } = useFormatter();
  const [breeds, setBreeds] = useState(appliedFilter.breeds);
  const [isOnHandOnly, setIsOnHandOnly] = useState(appliedFilter.isOnHandOnly);
  // An edit replaces one element, so the other traits' histograms are not rebuilt.
  const [openTraits, setOpenTraits] = useState(() => {
    const decimalSeparator = formatNumber(0.5, { maxDecimals: 1 }).charAt(1);
    return appliedFilter.ranges.flatMap((range) => {
      const traitDef = catalog.traitDefsByKey.get(range.traitKey);
      if (!traitDef) return [];
      const input = createRangeInput(range, getDisplayUnit(traitDef, units), decimalSeparator);
      return [createOpenTrait(traitDef, input, units)];
    });
  });

  const ranges = openTraits.map(({ range }) => range).filter(hasLimit);

  return {
    filter: { query: appliedFilter.query, breeds, ranges, isOnHandOnly },
    openTraits,
    setBreeds,
    setIsOnHandOnly,
    addTrait: (traitDef) =>
      setOpenTraits((traits) => [
        ...traits,
        createOpenTrait(traitDef, createEmptyRangeInput(traitDef.key), units),
      ]),
    updateTrait: (input) =>
      setOpenTraits((traits) =>
        traits.map((trait) =>
          trait.traitDef.key === input.traitKey
            ? createOpenTrait(trait.traitDef, input, units)
            : trait,
        ),
      ),
    removeTrait: (traitKey) =>
      setOpenTraits((traits) => traits.filter(({ traitDef }) => traitDef.key !== traitKey)),
    clearDraft: () => {
      setBreeds([]);
      setIsOnHandOnly(false);
      setOpenTraits([]);
    },
  };
}
