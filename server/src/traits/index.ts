import type { Breed } from '@/contract/breeds';
import type { TraitGroup } from '@/contract/catalog';

import { BRITISH_INDEXES } from './britishIndexes';
import { CARCASS_EPDS } from './carcassEpds';
import { CONTINENTAL_INDEXES } from './continentalIndexes';
import { CALVING_EPDS, GROWTH_EPDS, MANAGEMENT_EPDS } from './growthEpds';
import { MATERNAL_EPDS } from './maternalEpds';
import type { EpdSource, IndexSource, Trait } from './types';

const EPDS_BY_GROUP: [TraitGroup, EpdSource[]][] = [
  ['calving', CALVING_EPDS],
  ['growth', GROWTH_EPDS],
  ['maternal', MATERNAL_EPDS],
  ['management', MANAGEMENT_EPDS],
  ['carcass', CARCASS_EPDS],
];

function createEpd(source: EpdSource, group: TraitGroup, order: number): Trait {
  const { plausibleRange, headerAliases, ...fields } = source;
  return {
    definition: { ...fields, kind: 'epd', abbreviation: source.key, group, order },
    plausibleRange,
    headerAliases,
  };
}

function createIndex(source: IndexSource, order: number): Trait {
  const { plausibleRange, headerAliases, association, name, ...fields } = source;
  const key = `${association}.${name}`;
  return {
    definition: { key, ...fields, kind: 'index', higherIsBetter: true, group: 'index', order },
    plausibleRange,
    headerAliases,
    association,
  };
}

const EPDS = EPDS_BY_GROUP.flatMap(([group, sources]) =>
  sources.map((source) => ({ group, source })),
).map(({ group, source }, index) => createEpd(source, group, index));

/** Every built-in EPD and index, in display order. */
export const TRAITS: Trait[] = [
  ...EPDS,
  ...[...BRITISH_INDEXES, ...CONTINENTAL_INDEXES].map((source, index) =>
    createIndex(source, EPDS.length + index),
  ),
];

const TRAITS_BY_KEY = new Map(TRAITS.map((trait) => [trait.definition.key, trait]));

export function getTrait(traitKey: string): Trait {
  const trait = TRAITS_BY_KEY.get(traitKey);
  if (!trait) throw new Error(`traitKey ${traitKey} is not defined`);
  return trait;
}

/** The American Simmental Association also evaluates SimAngus cattle. */
export function getAssociation(breed: Breed): Breed {
  return breed === 'simangus' ? 'simmental' : breed;
}
