import { type BoundName, convertTypedBound, type TraitRange } from './traitRange';
import { convertToDisplayUnit, type DisplayUnit } from './traits';

// Phone keyboards and pasted text also produce the minus sign (U+2212) and dashes.
const MINUS_PATTERN = /^[\u2212\u2013\u2014]/;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;
const DECIMAL_PREFIX_PATTERN = /^[+-]?\.?$/;

export interface BoundInput {
  text: string;
  /** The bound that `text` displays, until it is edited. It is never converted a second time. */
  storedBound?: number;
}

/** A range as the filter sheet edits it, in display units. */
export interface RangeInput extends Record<BoundName, BoundInput> {
  traitKey: string;
  maxPercentile: number | null;
}

export interface RangeInputError {
  reason: 'invalidNumber' | 'minExceedsMax' | 'tooNarrow';
  boundNames: BoundName[];
}

export interface ParsedRangeInput {
  /** Has neither bound when there is an error. */
  range: TraitRange;
  error?: RangeInputError;
}

export const BOUND_NAMES: BoundName[] = ['min', 'max'];

function normalizeDecimalText(text: string): string {
  return text.trim().replace(MINUS_PATTERN, '-').replace(',', '.');
}

/** Accepts a sign and a decimal point or comma. Returns null for blank text and NaN for the rest. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDecimalText(text);
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** True for text that needs only digits to become a number, such as `-` or `.`. */
export function isDecimalPrefix(text: string): boolean {
  return DECIMAL_PREFIX_PATTERN.test(normalizeDecimalText(text));
}

export function createEmptyRangeInput(traitKey: string): RangeInput {
  return { traitKey, min: { text: '' }, max: { text: '' }, maxPercentile: null };
}

export function createRangeInput(
  range: TraitRange,
  displayUnit: DisplayUnit,
  decimalSeparator: string,
): RangeInput {
  const createBoundInput = (storedBound: number | null): BoundInput => {
    if (storedBound === null) return { text: '' };
    const text = String(convertToDisplayUnit(storedBound, displayUnit));
    return { text: text.replace('.', decimalSeparator), storedBound };
  };
  return { ...range, min: createBoundInput(range.min), max: createBoundInput(range.max) };
}

function isReversed({ min, max }: Record<BoundName, number | null>): boolean {
  return min !== null && max !== null && min > max;
}

export function parseRangeInput(input: RangeInput, displayUnit: DisplayUnit): ParsedRangeInput {
  const { traitKey, maxPercentile } = input;
  const createErrorResult = (error: RangeInputError): ParsedRangeInput => ({
    range: { traitKey, min: null, max: null, maxPercentile },
    error,
  });

  const typedBounds = { min: parseDecimal(input.min.text), max: parseDecimal(input.max.text) };
  const invalidNames = BOUND_NAMES.filter((boundName) => Number.isNaN(typedBounds[boundName]));
  if (invalidNames.length > 0)
    return createErrorResult({ reason: 'invalidNumber', boundNames: invalidNames });
  if (isReversed(typedBounds))
    return createErrorResult({ reason: 'minExceedsMax', boundNames: BOUND_NAMES });

  const getCatalogBound = (boundName: BoundName): number | null => {
    const typedBound = typedBounds[boundName];
    if (typedBound === null) return null;
    return input[boundName].storedBound ?? convertTypedBound(typedBound, boundName, displayUnit);
  };
  const bounds = { min: getCatalogBound('min'), max: getCatalogBound('max') };
  // With one decimal, no displayed value lies from 1.21 to 1.24.
  if (isReversed(bounds))
    return createErrorResult({ reason: 'tooNarrow', boundNames: BOUND_NAMES });
  return { range: { traitKey, ...bounds, maxPercentile } };
}
