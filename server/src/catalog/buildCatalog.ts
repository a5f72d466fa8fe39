import type { Catalog, TraitValue } from '@/contract/catalog';

import type { CatalogDraft } from '../admin/schemas';
import { assertUnique } from '../http/assertUnique';
import { HttpError } from '../http/errors';

/** Throws a 400 error for a duplicate key or a reference that a phone could not resolve. */
export function assertConsistentCatalog({ bulls, traitValues, traitDefs }: CatalogDraft): void {
  const bullIds = assertUnique(
    'bull id',
    bulls.map((bull) => bull.id),
  );
  const traitKeys = assertUnique(
    'trait key',
    traitDefs.map((traitDef) => traitDef.key),
  );
  for (const { bullId, traitKey } of traitValues) {
    if (!bullIds.has(bullId)) throw new HttpError(400, `Unknown bullId in traitValues: ${bullId}`);
    if (!traitKeys.has(traitKey)) {
      throw new HttpError(400, `Unknown traitKey in traitValues: ${traitKey}`);
    }
  }
  assertUnique(
    'bullId and traitKey',
    traitValues.map(({ bullId, traitKey }) => `${bullId} ${traitKey}`),
  );
}

// Adjacent rows of one bull let gzip encode the repeated `bullId` as a short back-reference.
function sortForCompression(traitValues: TraitValue[]): TraitValue[] {
  const compareText = (left: string, right: string): number =>
    Number(left > right) - Number(left < right);
  return traitValues.toSorted(
    (left, right) =>
      compareText(left.bullId, right.bullId) || compareText(left.traitKey, right.traitKey),
  );
}

export function buildCatalog(draft: CatalogDraft, version: string): Catalog {
  return {
    bulls: draft.bulls.map((bull) => ({ ...bull, catalogVersion: version })),
    traitValues: sortForCompression(draft.traitValues),
    traitDefs: draft.traitDefs,
  };
}
