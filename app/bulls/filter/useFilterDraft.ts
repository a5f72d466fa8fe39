import { useState } from 'react';

import type { Breed } from '@/contract/breeds';
import type { TraitDef } from '@/contract/catalog';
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

interface TraitInput {
  traitDef: TraitDef;
  input: RangeInput;
}

export type OpenTrait = TraitInput & ParsedRangeInput;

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

/** Holds the filter sheet's edits, starting from `appliedFilter`, until they are applied. */
export function useFilterDraft(catalog: InstalledCatalog, appliedFilter: BullFilter): FilterDraft {
  const { units } = useSettings();
  const { formatNumber } = useFormatter();
  const [breeds, setBreeds] = useState(appliedFilter.breeds);
  const [isOnHandOnly, setIsOnHandOnly] = useState(appliedFilter.isOnHandOnly);
  const [traitInputs, setTraitInputs] = useState<TraitInput[]>(() => {
    const decimalSeparator = formatNumber(0.5, { maxDecimals: 1 }).charAt(1);
    return appliedFilter.ranges.flatMap((range) => {
      const traitDef = catalog.traitDefsByKey.get(range.traitKey);
      if (!traitDef) return [];
      const input = createRangeInput(range, getDisplayUnit(traitDef, units), decimalSeparator);
      return [{ traitDef, input }];
    });
  });

  const openTraits = traitInputs.map(({ traitDef, input }) => ({
    traitDef,
    input,
    ...parseRangeInput(input, getDisplayUnit(traitDef, units)),
  }));
  const ranges = openTraits.map(({ range }) => range).filter(hasLimit);

  return {
    filter: { query: appliedFilter.query, breeds, ranges, isOnHandOnly },
    openTraits,
    setBreeds,
    setIsOnHandOnly,
    addTrait: (traitDef) =>
      setTraitInputs([...traitInputs, { traitDef, input: createEmptyRangeInput(traitDef.key) }]),
    updateTrait: (input) =>
      setTraitInputs((entries) =>
        entries.map((entry) =>
          entry.traitDef.key === input.traitKey ? { ...entry, input } : entry,
        ),
      ),
    removeTrait: (traitKey) =>
      setTraitInputs((entries) => entries.filter(({ traitDef }) => traitDef.key !== traitKey)),
    clearDraft: () => {
      setBreeds([]);
      setIsOnHandOnly(false);
      setTraitInputs([]);
    },
  };
}
