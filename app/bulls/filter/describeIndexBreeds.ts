import type { TFunction } from 'i18next';

import type { TraitDef } from '@/contract/catalog';
import type { InstalledCatalog } from '@/src/domain/catalog';
import { getBreedsWithTrait } from '@/src/domain/traits';

/** Associations reuse index names, so an index also names its breeds. Empty for other traits. */
export function describeIndexBreeds(
  traitDef: TraitDef,
  catalog: InstalledCatalog,
  t: TFunction,
): string {
  const breeds = traitDef.kind === 'index' ? getBreedsWithTrait(catalog, traitDef.key) : [];
  return breeds.map((breed) => t(`bulls.breeds.${breed}`)).join(', ');
}
