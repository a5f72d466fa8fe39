import type { CatalogBull } from './catalog';
import { compareToRange, type TraitRange } from './traitRange';

const MAX_BIN_COUNT = 24;
// Keeps a value on a bin's edge, such as 0.3 / 0.1 = 2.9999999999999996, out of the previous bin.
const EDGE_TOLERANCE = 1e-9;

export interface HistogramBin {
  bullCount: number;
  /** Bulls of the bin that are inside the range. */
  matchCount: number;
}

export interface Histogram {
  minValue: number;
  maxValue: number;
  bins: HistogramBin[];
}

/** Returns a round width, so each bin spans the same number of publishable values. */
function calculateBinWidth(values: number[], span: number): number {
  if (span === 0) return 1;
  const exactWidth = span / (MAX_BIN_COUNT - 1);
  const step = values.every(Number.isInteger) ? 1 : 10 ** Math.floor(Math.log10(exactWidth));
  return Math.ceil(exactWidth / step) * step;
}

/** Returns null when none of `bulls` has a value for the range's trait. */
export function buildHistogram(bulls: CatalogBull[], range: TraitRange): Histogram | null {
  const values = bulls
    .map((bull) => bull.values[range.traitKey])
    .filter((value) => value !== undefined);
  if (values.length === 0) return null;

  const minValue = Math.min(...values);
  const maxValue = Math.max(...values);
  const binWidth = calculateBinWidth(values, maxValue - minValue);
  const getBinIndex = (value: number): number =>
    Math.floor((value - minValue) / binWidth + EDGE_TOLERANCE);

  const bins = Array.from({ length: getBinIndex(maxValue) + 1 }, () => ({
    bullCount: 0,
    matchCount: 0,
  }));
  for (const bull of bulls) {
    const value = bull.values[range.traitKey];
    const bin = value === undefined ? undefined : bins[getBinIndex(value)];
    if (!bin) continue;
    bin.bullCount += 1;
    if (compareToRange(bull, range) === 'inside') bin.matchCount += 1;
  }
  return { minValue, maxValue, bins };
}
