import type { Bull, Catalog, CatalogMeta, TraitDef } from '@/contract/catalog';
import { createCatalogBull, type CatalogBull } from '@/src/domain/catalog';

/** A value, or a value with its accuracy and percentile. */
type TraitInput = number | [value: number, accuracy: number | null, percentile: number | null];

export interface BullInput extends Partial<Bull> {
  name: string;
  traits?: Record<string, TraitInput>;
}

export function buildTraitDef(overrides: Partial<TraitDef> & { key: string }): TraitDef {
  return {
    kind: 'epd',
    labels: { en: overrides.key },
    unit: '',
    higherIsBetter: true,
    order: 0,
    maxDecimals: 1,
    ...overrides,
  };
}

const TRAIT_DEFS = [
  buildTraitDef({
    key: 'CED',
    group: 'calving',
    unit: '%',
    labels: {
      en: 'Calving ease direct',
      es: 'Facilidad al parto directa',
      pt: 'Facilidade de parto direta',
    },
  }),
  buildTraitDef({
    key: 'BW',
    group: 'calving',
    unit: 'lb',
    higherIsBetter: false,
    labels: { en: 'Birth weight', es: 'Peso al nacer', pt: 'Peso ao nascer' },
  }),
  buildTraitDef({
    key: 'WW',
    group: 'growth',
    unit: 'lb',
    labels: { en: 'Weaning weight', es: 'Peso al destete', pt: 'Peso à desmama' },
  }),
  buildTraitDef({ key: 'Milk', group: 'maternal', unit: 'lb', hasNoBestDirection: true }),
  buildTraitDef({
    key: 'angus.B',
    kind: 'index',
    group: 'index',
    unit: '$',
    abbreviation: '$B',
    maxDecimals: 0,
    labels: { en: 'Beef Value' },
  }),
].map((traitDef, order) => ({ ...traitDef, order }));

/** The id defaults to the name in lowercase with hyphens. */
export function buildBull({ traits: _traits, ...overrides }: BullInput): Bull {
  return {
    id: overrides.name.toLowerCase().replaceAll(' ', '-'),
    code: '',
    regNumber: '',
    breed: 'angus',
    sire: '',
    dam: '',
    photoUrls: [],
    videoUrls: [],
    progenyPhotoUrls: [],
    gestationDays: null,
    catalogVersion: '2027.1',
    ...overrides,
  };
}

export function buildCatalogBull(
  input: BullInput,
  values: CatalogBull['values'] = {},
): CatalogBull {
  return { ...createCatalogBull(buildBull(input)), values };
}

export function buildCatalog(
  inputs: BullInput[],
  version = '2027.1',
  traitDefs = TRAIT_DEFS,
): Catalog {
  return {
    bulls: inputs.map((input) => buildBull({ catalogVersion: version, ...input })),
    traitDefs,
    traitValues: inputs.flatMap((input) =>
      Object.entries(input.traits ?? {}).map(([traitKey, trait]) => {
        const [value, accuracy, percentile] = Array.isArray(trait) ? trait : [trait, null, null];
        const kind = traitDefs.find((traitDef) => traitDef.key === traitKey)?.kind ?? 'epd';
        return { bullId: buildBull(input).id, traitKey, kind, value, accuracy, percentile };
      }),
    ),
  };
}

export function buildCatalogMeta(overrides: Partial<CatalogMeta> = {}): CatalogMeta {
  return {
    version: '2027.1',
    publishedAt: '2027-01-05T12:00:00Z',
    bullCount: SAMPLE_BULLS.length,
    ...overrides,
  };
}

export const SAMPLE_BULLS: BullInput[] = [
  {
    name: 'Cedar Rim Landmark',
    code: '99AN1482',
    regNumber: '19829294',
    sire: 'Basalt Creek Summit',
    dam: 'Cedar Rim Lass 612',
    gestationDays: 279,
    traits: {
      CED: [13, 0.82, 8],
      BW: [-0.9, 0.91, 12],
      WW: [94, 0.88, 3],
      Milk: 28,
      'angus.B': [204, null, 8],
    },
  },
  {
    name: 'Basalt Creek Anvil',
    code: '99AN1519',
    regNumber: '20114455',
    traits: {
      CED: [16, 0.5, 2],
      BW: [-2.1, 0.6, 4],
      WW: [82, 0.55, 15],
      Milk: 31,
      'angus.B': [168, null, 30],
    },
  },
  {
    name: 'Cedar Rim Surveyor',
    code: '99AN1733',
    regNumber: '20550901',
    traits: { BW: [0, 0.4, 25], WW: [77, 0.4, 25], 'angus.B': [231, null, 2] },
  },
  {
    name: 'Sandhill Advance 40K',
    code: '99HP871',
    regNumber: 'P44321098',
    breed: 'hereford',
    traits: { CED: [4, 0.45, 40], BW: [2.4, 0.7, 45], WW: [71, 0.6, 5] },
  },
  { name: 'Río Seco Relámpago', code: '99BN305', regNumber: 'R10456001', breed: 'brangus' },
];

export function buildSampleCatalog(version = '2027.1'): Catalog {
  return buildCatalog(SAMPLE_BULLS, version);
}
