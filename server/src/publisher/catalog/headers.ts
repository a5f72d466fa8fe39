import type { Trait } from '../../traits/types';
import { groupBy } from '../groupBy';
import { createLabelLookup, normalizeLabel } from '../input/text';

// prettier-ignore
const FIELD_SPELLINGS = {
  name: [
    'Bull', 'Bull Name', 'Animal Name', 'Anim Name', 'Registered Name', 'Reg Name', 'Nombre',
    'Nombre del toro', 'Toro', 'Nome', 'Nome do touro', 'Touro',
  ],
  code: ['NAAB', 'NAAB Code', 'Stud Code', 'Semen Code', 'Bull Code', 'AI Code', 'Código', 'Código NAAB'],
  regNumber: [
    'Reg', 'Reg No', 'Reg Num', 'Reg Nbr', 'Registration', 'Registration No', 'Registration Number',
    'Anim Ident', 'ASA', 'ASA No', 'ASA Nbr', 'ASA Number', 'AAA', 'AAA Reg', 'AHA', 'RAAA',
    'Registro', 'N Registro', 'No Registro', 'Número de registro', 'RGD', 'HBA',
  ],
  breed: ['Breeds', 'Breed Composition', 'Raza', 'Raça'],
  sire: ['Sire Name', 'Padre', 'Pai'],
  dam: ['Dam Name', 'Madre', 'Mãe'],
  gestationDays: [
    'Gestation', 'Gestation Length', 'Gestación', 'Días de gestación', 'Largo de gestación',
    'Gestação', 'Dias de gestação', 'Período de gestação',
  ],
  photoUrls: ['Photo', 'Photos', 'Picture', 'Pictures', 'Image', 'Images', 'Foto', 'Fotos'],
  videoUrls: ['Video', 'Videos'],
  progenyPhotoUrls: [
    'Progeny Photo', 'Progeny Photos', 'Progeny Picture', 'Progeny Pictures', 'Fotos de progenie',
    'Foto de progenie', 'Fotos da progênie', 'Foto da progênie',
  ],
};
export type BullField = keyof typeof FIELD_SPELLINGS;
export const BULL_FIELDS = Object.keys(FIELD_SPELLINGS) as BullField[];

/** These fields can take several columns, such as `Photo 1` and `Photo 2`. */
export const MEDIA_FIELDS = ['photoUrls', 'videoUrls', 'progenyPhotoUrls'] as const;
export type MediaField = (typeof MEDIA_FIELDS)[number];

export function isMediaField(field: BullField | undefined): field is MediaField {
  return MEDIA_FIELDS.some((mediaField) => mediaField === field);
}

export type TraitPart = 'value' | 'accuracy' | 'percentile';

export interface TraitHeader {
  /** Several when associations share a spelling, as with `$G`. Empty for a bare `Acc` or `Rank`. */
  traits: Trait[];
  part: TraitPart;
  /** The header says `EPD`, so it wins over an actual measurement of the same name. */
  hasEpdMarker: boolean;
  /** The only sign of a percentile is `%`, which can also be the trait's unit. */
  hasBarePercentSign: boolean;
}

export type HeaderMeaning = { field: BullField } | TraitHeader;
export type HeaderParser = (header: string) => HeaderMeaning | undefined;

const EPD_WORDS = 'epds?|deps?';
const ACCURACY_WORDS = 'accuracy|acc|acuracia|exactitud|precision|prec|ac';
const PERCENTILE_WORDS = 'percentile?|ranking|rank|rnk|rk|pctl|pct|%ile|%tile|top';
const AFFIXES = `(?:${EPD_WORDS}|${ACCURACY_WORDS}|${PERCENTILE_WORDS}|%)*`;
const TRAIT_HEADER_PATTERN = new RegExp(`^(${AFFIXES})(.*?)(${AFFIXES})$`);
const UNIT_PATTERN =
  /[\s_,([]+(?:sq\.? ?)?(kg|lb|cm|mm|in)s?[2²]?\.?(?:\/(?:d|day|d[ií]a))?[)\]]?(?=$|[\s_])/i;
const MAX_HEADER_LENGTH = 80;

const findField = createLabelLookup(FIELD_SPELLINGS);

/** Returns the unit that a header states, such as `kg` in `BW (kg)`. */
export function findHeaderUnit(header: string): string | undefined {
  const unit = UNIT_PATTERN.exec(header)?.[1];
  // In capitals, MM is maternal milk.
  return unit === 'MM' ? undefined : unit?.toLowerCase();
}

function normalizeTraitName(text: string): string {
  return normalizeLabel(text).replace('weight', 'wt');
}

function listSpellings({ definition, headerAliases }: Trait): string[] {
  const { key, abbreviation, labels } = definition;
  const spellings = [key, abbreviation, ...Object.values(labels), ...headerAliases];
  return [...new Set(spellings.map(normalizeTraitName))];
}

export function createHeaderParser(traits: Trait[]): HeaderParser {
  const entriesBySpelling = groupBy(
    traits.flatMap((trait) => listSpellings(trait).map((spelling) => ({ spelling, trait }))),
    ({ spelling }) => spelling,
  );
  const findTraits = (name: string): Trait[] =>
    entriesBySpelling.get(name)?.map(({ trait }) => trait) ?? [];

  return (header) => {
    if (header.length > MAX_HEADER_LENGTH) return undefined;
    const field = findField(header);
    if (field) return { field };
    const mediaField = findField(header.replace(/\d|urls?|links?/gi, ''));
    if (isMediaField(mediaField)) return { field: mediaField };

    const unitlessHeader = findHeaderUnit(header) ? header.replace(UNIT_PATTERN, '') : header;
    const text = normalizeTraitName(unitlessHeader.replace(/\(\$\)/, ''));
    const [, prefix = '', name = '', suffix = ''] =
      findTraits(text).length > 0 ? [text, '', text, ''] : (TRAIT_HEADER_PATTERN.exec(text) ?? []);
    const affixes = `${prefix} ${suffix}`;
    const hasWord = (words: string): boolean => new RegExp(words).test(affixes);
    const hasBarePercentSign = hasWord('%') && !hasWord(PERCENTILE_WORDS);
    const isPercentile = hasWord(PERCENTILE_WORDS) || hasBarePercentSign;
    const part = hasWord(ACCURACY_WORDS) ? 'accuracy' : isPercentile ? 'percentile' : 'value';
    const hasEpdMarker = hasWord(EPD_WORDS);
    const meaning = { traits: findTraits(name), part, hasEpdMarker, hasBarePercentSign } as const;

    // `%IMF` is the bull's own ultrasound reading.
    if (name === 'imf' && hasBarePercentSign && !hasEpdMarker) return undefined;
    // Exports number a repeated header: `Acc`, `Acc.1`, `Acc.2`.
    const isBarePart = part !== 'value' && /^\d*$/.test(name);
    return meaning.traits.length > 0 || isBarePart ? meaning : undefined;
  };
}
