import type { Rep } from '@/contract/reps';

import { calculateDistanceKm, type Point } from './distance';
import { normalizeSearchText } from './searchText';
import { findStates, getServedStates } from './states';

const MIN_POSTAL_PREFIX_LENGTH = 3;
const MIN_TEXT_QUERY_LENGTH = 2;
const ZIP_PLUS_FOUR_PATTERN = /^(\d{5})\d{4}$/;

/** Why a rep is at its position in the results. */
export type RepRelation =
  | { type: 'serves'; area: string }
  | { type: 'nearby'; area: string }
  /** `isEstimate` marks a distance from the matched rep, since postal codes have no coordinates. */
  | { type: 'distance'; distanceKm: number; isEstimate: boolean };

export interface RepResult {
  rep: Rep;
  relation?: RepRelation;
}

export interface RepSearchResult {
  /** `all` and `noMatch` list the chosen rep, then every other by name. */
  kind: 'all' | 'noMatch' | 'nearest' | 'matches';
  results: RepResult[];
}

function normalizePostalCode(text: string): string {
  return text
    .toUpperCase()
    .replace(/[^A-Z\d]/g, '')
    .replace(ZIP_PLUS_FOUR_PATTERN, '$1');
}

// A national supplier lists tens of thousands of codes, too many to normalize on each keystroke.
const normalizedPostalCodesByRep = new WeakMap<Rep, string[]>();

function getNormalizedPostalCodes(rep: Rep): string[] {
  const codes = normalizedPostalCodesByRep.get(rep) ?? rep.postalCodes.map(normalizePostalCode);
  normalizedPostalCodesByRep.set(rep, codes);
  return codes;
}

function getSharedPrefixLength(left: string, right: string): number {
  const mismatchIndex = [...left].findIndex((character, index) => character !== right[index]);
  return mismatchIndex === -1 ? left.length : mismatchIndex;
}

function listByName(reps: Rep[], firstRepId?: string): RepResult[] {
  return reps
    .map((rep) => ({ rep, sortKey: rep.id === firstRepId ? '' : normalizeSearchText(rep.name) }))
    .sort((left, right) => (left.sortKey < right.sortKey ? -1 : 1))
    .map(({ rep }) => ({ rep }));
}

function listByDistance(reps: Rep[], origin: Point, isEstimate: boolean): RepResult[] {
  return reps
    .map((rep) => ({ rep, distanceKm: calculateDistanceKm(origin, rep) }))
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ rep, distanceKm }) => ({
      rep,
      relation: { type: 'distance', distanceKm, isEstimate },
    }));
}

function findRepsWithLongestPrefix(reps: Rep[], postalCode: string): Rep[] {
  const minPrefix = postalCode.slice(0, MIN_POSTAL_PREFIX_LENGTH);
  const prefixLengths = reps.map((rep) =>
    getNormalizedPostalCodes(rep)
      .filter((code) => code.startsWith(minPrefix))
      .reduce((longest, code) => Math.max(longest, getSharedPrefixLength(postalCode, code)), 0),
  );
  const requiredLength = Math.max(MIN_POSTAL_PREFIX_LENGTH, ...prefixLengths);
  return reps.filter((_rep, index) => prefixLengths[index] === requiredLength);
}

function searchByPostalCode(reps: Rep[], query: string): RepResult[] {
  const postalCode = normalizePostalCode(query);
  const servingReps = reps.filter((rep) => getNormalizedPostalCodes(rep).includes(postalCode));
  const isServed = servingReps.length > 0;
  const matchedReps = isServed ? servingReps : findRepsWithLongestPrefix(reps, postalCode);
  const [origin] = matchedReps;
  if (!origin) return [];

  const relation: RepRelation = { type: isServed ? 'serves' : 'nearby', area: query.toUpperCase() };
  const otherReps = reps.filter((rep) => !matchedReps.includes(rep));
  return [
    ...matchedReps.map((rep) => ({ rep, relation })),
    ...listByDistance(otherReps, origin, true),
  ];
}

/** Text that names no state is matched against the starts of words in the name and territory. */
function searchByText(reps: Rep[], query: string): RepResult[] {
  const states = findStates(query);
  if (states.length === 0) {
    const phrase = ` ${normalizeSearchText(query)}`;
    return listByName(reps).filter(({ rep }) => {
      const fields = [rep.name, rep.territory, ...(rep.stateCodes ?? [])];
      return ` ${normalizeSearchText(fields.join(' '))}`.includes(phrase);
    });
  }
  return listByName(reps).flatMap(({ rep }) => {
    const state = getServedStates(rep).find((servedState) => states.includes(servedState));
    return state ? [{ rep, relation: { type: 'serves', area: state.name } }] : [];
  });
}

/** A typed `query` takes precedence over `location`. One too short to match counts as empty. */
export function searchReps(
  reps: Rep[],
  query: string,
  location: Point | null,
  chosenRepId?: string,
): RepSearchResult {
  const isPostalCode = /\d/.test(query);
  const minLength = isPostalCode ? MIN_POSTAL_PREFIX_LENGTH : MIN_TEXT_QUERY_LENGTH;
  if (normalizeSearchText(query).length < minLength) {
    return location
      ? { kind: 'nearest', results: listByDistance(reps, location, false) }
      : { kind: 'all', results: listByName(reps, chosenRepId) };
  }
  const results = (isPostalCode ? searchByPostalCode : searchByText)(reps, query.trim());
  if (results.length === 0) return { kind: 'noMatch', results: listByName(reps, chosenRepId) };
  return { kind: isPostalCode ? 'nearest' : 'matches', results };
}
