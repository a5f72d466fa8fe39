import type { TraitValue } from '@/contract/catalog';
import { roundToDecimals } from '@/contract/units';
import { getTrait } from '@/server/src/traits';

import type { BreedProfile, Distribution } from './breedProfiles';
import type { Random } from './random';

const FACTORS = ['growth', 'calvingEase', 'marbling', 'maternal'] as const;
type Factor = (typeof FACTORS)[number];
export type FactorScores = Record<Factor, number>;

/** Correlation of each trait with the factors. The remaining variance is independent noise. */
// prettier-ignore
const LOADINGS: Record<string, Partial<FactorScores>> = {
  CED: { calvingEase: 0.88, growth: -0.2 }, BW: { calvingEase: -0.85, growth: 0.35 },
  WW: { growth: 0.93 }, YW: { growth: 0.96 }, ADG: { growth: 0.85 }, RADG: { growth: 0.6 },
  DMI: { growth: 0.7 }, YH: { growth: 0.65 }, SC: { growth: 0.3, maternal: 0.2 },
  HP: { maternal: 0.6 }, CEM: { calvingEase: 0.55, maternal: 0.3 }, Milk: { maternal: 0.3 },
  Stay: { maternal: 0.8 }, SCF: { maternal: 0.85 }, FL: { maternal: 0.7 }, Doc: { maternal: 0.35 },
  Teat: { maternal: 0.6 }, UDDR: { maternal: 0.6 }, Claw: { maternal: -0.4 },
  Angle: { maternal: -0.4 }, MW: { growth: 0.8 }, MH: { growth: 0.7 }, ME: { growth: 0.5 },
  CW: { growth: 0.85 }, Marb: { marbling: 0.95 }, RE: { growth: 0.5 }, Fat: { marbling: 0.35 },
  YG: { marbling: 0.35 }, Shr: { marbling: -0.3 }, 'angus.EN': { growth: -0.8 },
  'angus.M': { maternal: 0.85, calvingEase: 0.25 }, 'angus.W': { growth: 0.75, calvingEase: 0.3 },
  'angus.F': { growth: 0.85 }, 'angus.G': { marbling: 0.95 }, 'red-angus.HB': { maternal: 0.9 },
  'red-angus.GM': { growth: 0.55, marbling: 0.75 },
  'simmental.API': { maternal: 0.5, marbling: 0.65, calvingEase: 0.45 },
  'simmental.TI': { growth: 0.7, marbling: 0.65 }, 'hereford.BMI': { maternal: 0.93, growth: 0.2 },
  'hereford.BII': { maternal: 0.92, marbling: 0.25 }, 'hereford.CHB': { growth: 0.5, marbling: 0.75 },
  'charolais.TSI': { growth: 0.9, marbling: 0.25 }, 'brangus.Fertility': { maternal: 0.85 },
  'brangus.Terminal': { growth: 0.75, marbling: 0.5 }, 'gelbvieh.FPI': { growth: 0.7, marbling: 0.6 },
  'gelbvieh.EPI': { growth: 0.5 }, 'gelbvieh.Cow': { maternal: 0.85 },
  'limousin.TPI': { growth: 0.65, marbling: 0.65 }, 'limousin.G': { growth: 0.7 },
};

/** Traits that associations calculate from other traits, as weighted sums in dependency order. */
const FORMULAS: Record<string, Record<string, number>> = {
  MWW: { Milk: 1, WW: 0.5 },
  'angus.B': { 'angus.F': 1, 'angus.G': 1 },
  'angus.C': { 'angus.M': 1, 'angus.B': 1.297 },
  'red-angus.ProS': { 'red-angus.HB': 1, 'red-angus.GM': 1 },
};

/** Traits that only some bulls have, as sets that are missing together. */
const OPTIONAL_TRAIT_SETS = [['PAP'], ['HS'], ['RADG', 'DMI'], ['Shr'], ['Pg30'], ['HP'], ['SC']];
const MISSING_PROBABILITY = 0.12;
/** AI sires are selected, so they average above their breed. */
const SELECTION_DIFFERENTIAL = 0.55;
const MAX_STANDARD_SCORE = 3;

export function generateFactorScores(random: Random): FactorScores {
  const generateScore = (): number => SELECTION_DIFFERENTIAL + 0.85 * random.nextNormal();
  return {
    growth: generateScore(),
    calvingEase: generateScore(),
    marbling: generateScore(),
    maternal: generateScore(),
  };
}

function generateStandardScore(traitKey: string, scores: FactorScores, random: Random): number {
  let standardScore = 0;
  let noiseVariance = 1;
  for (const factor of FACTORS) {
    const loading = LOADINGS[traitKey]?.[factor] ?? 0;
    standardScore += loading * scores[factor];
    noiseVariance -= loading ** 2;
  }
  standardScore += Math.sqrt(noiseVariance) * random.nextNormal();
  return Math.max(-MAX_STANDARD_SCORE, Math.min(MAX_STANDARD_SCORE, standardScore));
}

/** Associations print 1 to 5 and then multiples of 5. */
function calculatePercentile(
  value: number,
  [mean, standardDeviation]: Distribution,
  higherIsBetter: boolean,
): number {
  const advantage = ((value - mean) / standardDeviation) * (higherIsBetter ? 1 : -1);
  // Logistic approximation of the normal distribution's upper tail.
  const percentile = 100 / (1 + Math.exp(1.702 * advantage));
  return percentile <= 5 ? Math.ceil(percentile) : Math.min(95, Math.ceil(percentile / 5) * 5);
}

interface TraitValueOptions {
  bullId: string;
  profile: BreedProfile;
  scores: FactorScores;
  /** A proven bull has progeny records, and so higher accuracies. */
  isProven: boolean;
  hasEveryTrait: boolean;
  random: Random;
}

export function generateTraitValues(options: TraitValueOptions): TraitValue[] {
  const { bullId, profile, scores, isProven, hasEveryTrait, random } = options;
  const missingKeys = OPTIONAL_TRAIT_SETS.filter(
    () => !hasEveryTrait && random.nextFloat() < MISSING_PROBABILITY,
  ).flat();
  const baseAccuracy = (isProven ? 0.62 : 0.36) + random.nextFloat() * (isProven ? 0.28 : 0.12);
  const values: Record<string, number> = {};

  return Object.entries(profile.traits)
    .filter(([traitKey]) => !missingKeys.includes(traitKey))
    .map(([traitKey, distribution]) => {
      const [mean, standardDeviation, decimalCount] = distribution;
      const { kind, group, higherIsBetter } = getTrait(traitKey).definition;
      const formula = FORMULAS[traitKey];
      const value = roundToDecimals(
        formula
          ? Object.entries(formula).reduce((sum, [key, weight]) => sum + weight * values[key]!, 0)
          : mean + standardDeviation * generateStandardScore(traitKey, scores, random),
        decimalCount,
      );
      values[traitKey] = value;
      // Birth and growth records arrive years before daughter and carcass records.
      const accuracyScale = group === 'calving' || group === 'growth' ? 1 : 0.7;
      const accuracy = baseAccuracy * accuracyScale + random.nextInteger(-3, 3) / 100;
      return {
        bullId,
        traitKey,
        kind,
        value,
        accuracy: kind === 'epd' && !formula ? roundToDecimals(accuracy, 2) : null,
        percentile: calculatePercentile(value, distribution, higherIsBetter),
      };
    });
}
