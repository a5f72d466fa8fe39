import type { Bull, Catalog, TraitValue } from '@/contract/catalog';
import { TRAITS } from '@/server/src/traits';

import { BREED_PROFILES, type SampleBreed } from './breedProfiles';
import {
  BULL_VARIANT_COUNT,
  CALF_VARIANT_COUNT,
  getPictureUrl,
  SAMPLE_VIDEO_URL,
} from './mediaNames';
import { generateBullName, generateDamName, generateSireName } from './names';
import { createRandom, type Random } from './random';
import { generateFactorScores, generateTraitValues } from './traitValues';

const STUD_PREFIX = 99;
const FIRST_GENERATED_BULL_NUMBER = 1520;

interface BullIdentity {
  name: string;
  breed: SampleBreed;
  bullNumber: number;
}

/** Present under every seed, with every trait and every kind of media, so tests can name them. */
const FEATURED_BULLS: BullIdentity[] = [
  { name: 'Cedar Rim Landmark', breed: 'angus', bullNumber: 1482 },
  { name: 'Tallgrass Full House', breed: 'simangus', bullNumber: 217 },
  { name: 'Red Fork Stockman', breed: 'red-angus', bullNumber: 964 },
  { name: 'Basalt Creek Anvil', breed: 'angus', bullNumber: 1519 },
  { name: 'Sandhill Advance 40K', breed: 'hereford', bullNumber: 871 },
  { name: 'White Butte Ledger', breed: 'charolais', bullNumber: 988 },
  { name: 'Río Seco Relámpago', breed: 'brangus', bullNumber: 305 },
  { name: 'São Bento Trovão', breed: 'brahman', bullNumber: 112 },
  { name: 'Flint Ridge Keystone', breed: 'simmental', bullNumber: 640 },
  { name: 'High Mesa Drover', breed: 'gelbvieh', bullNumber: 433 },
  { name: 'Peñasco Campeón', breed: 'limousin', bullNumber: 758 },
];
const FEATURED_SCORES = { growth: 1.6, calvingEase: 1.7, marbling: 1.2, maternal: 1.3 };

const WEIGHTED_BREEDS = Object.entries(BREED_PROFILES).flatMap(([breed, { weight }]) =>
  Array.from({ length: weight }, () => breed as SampleBreed),
);

type BullMedia = Pick<Bull, 'photoUrls' | 'videoUrls' | 'progenyPhotoUrls' | 'thumbnailUrl'>;

function generateMedia(
  breed: SampleBreed,
  { isFeatured, isProven }: { isFeatured: boolean; isProven: boolean },
  random: Random,
): BullMedia {
  if (!isFeatured && random.nextFloat() < 0.04) {
    return { photoUrls: [], videoUrls: [], progenyPhotoUrls: [] };
  }
  const firstVariant = isFeatured ? 0 : random.nextInteger(0, BULL_VARIANT_COUNT - 1);
  const photoCount = isFeatured ? BULL_VARIANT_COUNT : random.nextInteger(1, BULL_VARIANT_COUNT);
  // The video shows a black bull.
  const isBlack = breed === 'angus' || breed === 'simangus';
  return {
    photoUrls: Array.from({ length: photoCount }, (_, index) =>
      getPictureUrl('bull', breed, (firstVariant + index) % BULL_VARIANT_COUNT),
    ),
    videoUrls: isBlack && (isFeatured || random.nextFloat() < 0.5) ? [SAMPLE_VIDEO_URL] : [],
    progenyPhotoUrls: Array.from({ length: isProven ? CALF_VARIANT_COUNT : 0 }, (_, index) =>
      getPictureUrl('calf', breed, index),
    ),
    thumbnailUrl: getPictureUrl('thumbnail', breed, firstVariant),
  };
}

export interface CatalogOptions {
  seed: number;
  bullCount: number;
  /** The breed of every bull after the featured ones. Angus has the most traits, about 32. */
  onlyBreed?: SampleBreed;
}

/** Returns an invented catalog. The same options always give the same catalog. */
export function generateCatalog({ seed, bullCount, onlyBreed }: CatalogOptions): Catalog {
  const random = createRandom(seed);
  const usedNames = new Set(FEATURED_BULLS.map(({ name }) => name));
  const bulls: Bull[] = [];
  const traitValues: TraitValue[] = [];

  for (let index = 0; index < bullCount; index += 1) {
    const isFeatured = index < FEATURED_BULLS.length;
    const isProven = isFeatured || random.nextFloat() < 0.45;
    const { name, breed, bullNumber } = FEATURED_BULLS[index] ?? {
      name: generateBullName(random, usedNames),
      breed: onlyBreed ?? random.pickItem(WEIGHTED_BREEDS),
      bullNumber: FIRST_GENERATED_BULL_NUMBER + index,
    };
    const profile = BREED_PROFILES[breed];
    const code = `${STUD_PREFIX}${profile.codeLetters}${bullNumber}`;
    const scores = index === 0 ? FEATURED_SCORES : generateFactorScores(random);
    const gestationDays = Math.round(profile.gestationDays - scores.calvingEase);
    const regDigits = profile.firstRegNumber + bullNumber * 23 + random.nextInteger(0, 22);

    bulls.push({
      id: code,
      code,
      name,
      regNumber: `${profile.regNumberPrefix}${regDigits}`,
      breed,
      sire: generateSireName(random),
      dam: generateDamName(random),
      ...generateMedia(breed, { isFeatured, isProven }, random),
      gestationDays: isProven || random.nextFloat() < 0.4 ? Math.min(295, gestationDays) : null,
      catalogVersion: 'sample',
    });
    traitValues.push(
      ...generateTraitValues({
        bullId: code,
        profile,
        scores,
        isProven,
        hasEveryTrait: isFeatured,
        random,
      }),
    );
  }

  const usedKeys = new Set(traitValues.map(({ traitKey }) => traitKey));
  const traitDefs = TRAITS.map(({ definition }) => definition).filter(({ key }) =>
    usedKeys.has(key),
  );
  return { bulls, traitValues, traitDefs };
}
