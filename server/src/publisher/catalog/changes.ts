import { isDeepStrictEqual } from 'node:util';

import type { CatalogDraft } from '../../admin/schemas';
import { formatCount } from '../report';
import type { DraftBull } from './bullFields';
import { groupBy } from '../groupBy';

export interface CatalogChanges {
  added: DraftBull[];
  removed: DraftBull[];
  changed: { bull: DraftBull; changedParts: string[] }[];
  /** Bulls that stay in the catalog and lose every picture. */
  withoutPicturesCount: number;
  haveTraitDefsChanged: boolean;
}

const MAX_LISTED_BULL_COUNT = 15;

/** Returns each bull's comparable parts, under the names that the summary prints. */
function collectParts(catalog: CatalogDraft): Map<string, Record<string, unknown>> {
  const valuesByBullId = groupBy(catalog.traitValues, ({ bullId }) => bullId);
  return new Map(
    catalog.bulls.map((bull) => {
      const traitParts = (valuesByBullId.get(bull.id) ?? []).map(
        ({ traitKey, value, accuracy, percentile }) => [traitKey, [value, accuracy, percentile]],
      );
      const parts = {
        name: bull.name,
        code: bull.code,
        'registration number': bull.regNumber,
        breed: bull.breed,
        pedigree: [bull.sire, bull.dam],
        'gestation days': bull.gestationDays,
        pictures: [bull.photoUrls, bull.progenyPhotoUrls, bull.thumbnailUrl],
        videos: bull.videoUrls,
        ...Object.fromEntries(traitParts),
      };
      return [bull.id, parts];
    }),
  );
}

export function compareCatalogs(published: CatalogDraft, draft: CatalogDraft): CatalogChanges {
  const publishedParts = collectParts(published);
  const draftParts = collectParts(draft);
  const idsWithPhotos = new Set(
    published.bulls.filter(({ photoUrls }) => photoUrls.length > 0).map(({ id }) => id),
  );

  return {
    added: draft.bulls.filter(({ id }) => !publishedParts.has(id)),
    removed: published.bulls.filter(({ id }) => !draftParts.has(id)),
    changed: draft.bulls.flatMap((bull) => {
      const before = publishedParts.get(bull.id);
      const after = draftParts.get(bull.id)!;
      if (!before) return [];
      const changedParts = Object.keys({ ...before, ...after }).filter(
        (part) => !isDeepStrictEqual(before[part], after[part]),
      );
      return changedParts.length > 0 ? [{ bull, changedParts }] : [];
    }),
    withoutPicturesCount: draft.bulls.filter(
      ({ id, photoUrls }) => idsWithPhotos.has(id) && photoUrls.length === 0,
    ).length,
    haveTraitDefsChanged: !isDeepStrictEqual(published.traitDefs, draft.traitDefs),
  };
}

export function hasChanges(changes: CatalogChanges): boolean {
  const { added, removed, changed, haveTraitDefsChanged } = changes;
  return added.length + removed.length + changed.length > 0 || haveTraitDefsChanged;
}

function describeBull({ name, code, regNumber }: DraftBull): string {
  return `${name} (${code || regNumber})`;
}

function formatSection(verb: string, descriptions: string[]): string[] {
  const omittedCount = descriptions.length - MAX_LISTED_BULL_COUNT;
  return [
    `${formatCount(descriptions.length, 'bull')} ${verb}`,
    ...descriptions.slice(0, MAX_LISTED_BULL_COUNT).map((description) => `  ${description}`),
    ...(omittedCount > 0 ? [`  ...and ${omittedCount} more`] : []),
  ];
}

export function formatChanges(changes: CatalogChanges): string[] {
  const changedDescriptions = changes.changed.map(
    ({ bull, changedParts }) => `${describeBull(bull)}: ${changedParts.join(', ')}`,
  );
  const lines = [
    ...formatSection('added', changes.added.map(describeBull)),
    ...formatSection('removed', changes.removed.map(describeBull)),
    ...formatSection('changed', changedDescriptions),
  ];
  if (changes.haveTraitDefsChanged) lines.push('The list of traits changes.');
  if (changes.withoutPicturesCount > 0) {
    const count = formatCount(changes.withoutPicturesCount, 'bull');
    lines.push(`Warning: ${count} will lose every picture. Did you leave out --media?`);
  }
  return lines;
}
