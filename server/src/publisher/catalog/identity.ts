import { createHash } from 'node:crypto';

import { normalizeRegNumber, normalizeStudCode } from '@/contract/identifiers';

import type { CatalogDraft } from '../../admin/schemas';
import { getAssociation } from '../../traits';
import { normalizeLabel } from '../input/text';
import type { Report } from '../report';
import type { BullFields, DraftBull } from './bullFields';
import type { BullRow } from './sireTable';

/** 48 bits. Ids repeat in every trait value, so their length shows in the download size. */
const ID_LENGTH = 8;

/** Returns an empty string when the bull lacks the fields of the key. */
type KeyFunction = (bull: BullFields) => string;

/** The same digits can occur in several associations. */
const getRegKey: KeyFunction = ({ breed, regNumber }) =>
  regNumber && `reg ${getAssociation(breed)} ${normalizeRegNumber(regNumber)}`;
const getCodeKey: KeyFunction = ({ code }) => code && `code ${normalizeStudCode(code)}`;
const getNamedRegKey: KeyFunction = ({ name, regNumber }) =>
  regNumber && `${normalizeLabel(name)} ${normalizeRegNumber(regNumber)}`;
const getNamedCodeKey: KeyFunction = (bull) =>
  bull.code && `${normalizeLabel(bull.name)} ${getCodeKey(bull)}`;

export function createId(key: string): string {
  return createHash('sha256').update(key).digest('base64url').slice(0, ID_LENGTH);
}

/** Favorites and tanks on phones store this id, so its formula must never change. */
export function createBullId(bull: BullFields): string {
  return createId(getRegKey(bull) || getCodeKey(bull));
}

export function reportDuplicateBulls(rows: BullRow[], report: Report): void {
  const locationsByKey = new Map<string, string>();
  for (const { location, fields } of rows) {
    const keys = [getCodeKey(fields), getRegKey(fields), getNamedRegKey(fields)].filter(Boolean);
    const repeatedKey = keys.find((key) => locationsByKey.has(key));
    if (!repeatedKey) {
      for (const key of keys) locationsByKey.set(key, location);
      continue;
    }
    const subject =
      repeatedKey === getCodeKey(fields)
        ? `code "${fields.code}"`
        : `registration number "${fields.regNumber}"`;
    report.errors.push({
      location,
      message: `duplicate bull: the ${subject} is also in ${locationsByKey.get(repeatedKey)}. Delete or correct one row.`,
      groupKey: 'duplicate bull',
    });
  }
}

/**
 * Gives each bull that is already published his published id, so that the id also survives a
 * corrected breed or registration number, or a registration number added later.
 */
export function keepPublishedIds(draft: CatalogDraft, publishedBulls: DraftBull[]): CatalogDraft {
  const finalIds = new Map<string, string>();
  const usedIds = new Set<string>();

  for (const getKey of [getNamedCodeKey, getRegKey, getNamedRegKey, getCodeKey]) {
    const publishedByKey = new Map(publishedBulls.map((bull) => [getKey(bull), bull]));
    for (const bull of draft.bulls) {
      const match = getKey(bull) && publishedByKey.get(getKey(bull));
      if (!match || finalIds.has(bull.id) || usedIds.has(match.id)) continue;
      // With another name and another registration number, the code was reused for a new bull.
      if (getKey === getCodeKey && bull.regNumber && match.regNumber) continue;
      finalIds.set(bull.id, match.id);
      usedIds.add(match.id);
    }
  }

  const publishedIds = new Set(publishedBulls.map(({ id }) => id));
  for (const { id, name } of draft.bulls) {
    if (!finalIds.has(id)) finalIds.set(id, publishedIds.has(id) ? createId(id + name) : id);
  }
  return {
    bulls: draft.bulls.map((bull) => ({ ...bull, id: finalIds.get(bull.id)! })),
    traitValues: draft.traitValues.map((value) => ({
      ...value,
      bullId: finalIds.get(value.bullId)!,
    })),
    traitDefs: draft.traitDefs,
  };
}
