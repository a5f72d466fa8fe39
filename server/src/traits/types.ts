import type { Breed } from '@/contract/breeds';
import type { TraitDef } from '@/contract/catalog';
import type { LocalizedText } from '@/contract/languages';

export type NumericRange = [min: number, max: number];

/** A published definition, with the facts that the publisher needs to recognize its column. */
export interface Trait {
  definition: TraitDef & { abbreviation: string; maxDecimals: number };
  /** In US units. Wide enough for every breed's base, and too narrow for an actual measurement. */
  plausibleRange: NumericRange;
  /** Header spellings besides the abbreviation and the labels. */
  headerAliases: string[];
  /** The breed whose association publishes this index. Undefined for a trait of any breed. */
  association?: Breed;
}

interface TraitSource {
  unit: string;
  maxDecimals: number;
  plausibleRange: NumericRange;
  headerAliases: string[];
  labels: Required<LocalizedText>;
  descriptions: Required<LocalizedText>;
}

export interface EpdSource extends TraitSource {
  /** Also the abbreviation. Phones store keys in saved searches, so a key never changes. */
  key: string;
  higherIsBetter: boolean;
  hasNoBestDirection?: true;
}

export interface IndexSource extends TraitSource {
  association: Breed;
  /** The key is `association.name`. */
  name: string;
  abbreviation: string;
}
