import type { Rep } from '@/contract/reps';

import { COUNTRIES } from './countries';
import { normalizeSearchText } from './searchText';

export interface State {
  name: string;
  codes: string[];
  normalizedNames: string[];
  centerLatitude: number;
}

const STATES: State[] = COUNTRIES.flatMap(({ centerLatitude, states }) =>
  Object.entries(states).map(([codes, names]) => ({
    name: names[0],
    codes: codes.split(' '),
    normalizedNames: names.map(normalizeSearchText),
    centerLatitude,
  })),
);

// Longer names come first, so `west virginia` is consumed before `virginia` can match inside it.
const STATE_NAME_PATTERN = new RegExp(
  `\\b(?:${STATES.flatMap((state) => state.normalizedNames)
    .sort((left, right) => right.length - left.length)
    .join('|')})\\b`,
  'g',
);

/** Returns the states with exactly this abbreviation or name, or else those whose name it starts. */
export function findStates(query: string): State[] {
  const name = normalizeSearchText(query);
  const code = name.replaceAll(' ', '').toUpperCase();
  const exactMatches = STATES.filter(
    (state) => state.codes.includes(code) || state.normalizedNames.includes(name),
  );
  if (exactMatches.length > 0) return exactMatches;
  return STATES.filter((state) => state.normalizedNames.some((other) => other.startsWith(name)));
}

/** `MT` is Montana for a rep in North America, and Mato Grosso for one in Brazil. */
function resolveStateCode(code: string, latitude: number): State[] {
  const getOffset = (state: State): number => Math.abs(state.centerLatitude - latitude);
  return STATES.filter((state) => state.codes.includes(code))
    .sort((left, right) => getOffset(left) - getOffset(right))
    .slice(0, 1);
}

/** Reads `stateCodes`, or without them the state names and uppercase abbreviations in `territory`. */
export function getServedStates({ stateCodes, territory, lat }: Rep): State[] {
  if (stateCodes?.length) return stateCodes.flatMap((code) => resolveStateCode(code, lat));
  const codes = territory.replaceAll('.', '').match(/\p{L}+/gu) ?? [];
  const names: string[] = normalizeSearchText(territory).match(STATE_NAME_PATTERN) ?? [];
  return [
    ...new Set([
      ...codes.flatMap((code) => resolveStateCode(code, lat)),
      ...STATES.filter((state) => state.normalizedNames.some((name) => names.includes(name))),
    ]),
  ];
}
