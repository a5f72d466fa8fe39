import { randomUUID } from 'node:crypto';

import { type BullFilter, EMPTY_FILTER } from '@/src/domain/bullFilter';
import { DEFAULT_SORT } from '@/src/domain/bullSort';
import type { SavedSearch } from '@/src/domain/savedSearch';
import type { TraitRange } from '@/src/domain/traitRange';

export function buildRange(traitKey: string, limits: Partial<TraitRange> = {}): TraitRange {
  return { traitKey, min: null, max: null, maxPercentile: null, ...limits };
}

export function buildFilter(overrides: Partial<BullFilter> = {}): BullFilter {
  return { ...EMPTY_FILTER, ...overrides };
}

export function buildSavedSearch(overrides: Partial<SavedSearch> = {}): SavedSearch {
  return {
    id: randomUUID(),
    name: 'Heifer bulls',
    ...EMPTY_FILTER,
    ...DEFAULT_SORT,
    traitLabels: {},
    createdAt: '2027-01-05T18:00:00.000Z',
    ...overrides,
  };
}
