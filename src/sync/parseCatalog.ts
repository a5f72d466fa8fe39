import { z } from 'zod';

import {
  bullSchema,
  type CatalogMeta,
  catalogSchema,
  MAX_BULL_COUNT,
  traitValueSchema,
} from '@/contract/catalog';
import {
  type CatalogBull,
  createCatalogBull,
  setTraitValue,
  type StoredCatalog,
} from '@/src/domain/catalog';
import { splitIntoChunks } from '@/src/domain/chunks';
import { sortByText } from '@/src/domain/textOrder';

const BULLS_PER_TASK = 200;
const TRAIT_VALUES_PER_TASK = 10_000;

// Compiling makes the same validation more than ten times faster without a JIT.
const compiledTraitValueSchema = z.compile(traitValueSchema);

const unknownArraySchema = z.custom<unknown[]>(Array.isArray);

// The two long arrays are validated in chunks, so the progress bar and Cancel stay responsive.
const envelopeSchema = catalogSchema.extend({
  bulls: z.array(z.unknown()).min(1).max(MAX_BULL_COUNT),
  traitValues: unknownArraySchema,
});

async function processInChunks(
  items: unknown[],
  chunkSize: number,
  processItem: (item: unknown) => void,
): Promise<void> {
  for (const chunk of splitIntoChunks(items, chunkSize)) {
    await new Promise((resolve) => setTimeout(resolve, 0));
    chunk.forEach(processItem);
  }
}

/** Rejects unless `json` is a complete catalog that agrees with `meta`. */
export async function parseCatalog(json: string, meta: CatalogMeta): Promise<StoredCatalog> {
  const { bulls, traitValues, traitDefs } = envelopeSchema.parse(JSON.parse(json));

  const bullsById = new Map<string, CatalogBull>();
  await processInChunks(bulls, BULLS_PER_TASK, (item) => {
    const bull = bullSchema.parse(item);
    if (bullsById.has(bull.id)) throw new Error(`duplicate bull id ${bull.id}`);
    if (bull.catalogVersion !== meta.version) {
      throw new Error(`catalogVersion ${bull.catalogVersion} differs from version ${meta.version}`);
    }
    bullsById.set(bull.id, createCatalogBull(bull));
  });
  if (bullsById.size !== meta.bullCount) {
    throw new Error(`received ${bullsById.size} bulls, expected bullCount ${meta.bullCount}`);
  }

  const traitKeys = new Set(traitDefs.map((traitDef) => traitDef.key));
  await processInChunks(traitValues, TRAIT_VALUES_PER_TASK, (item) => {
    const traitValue = compiledTraitValueSchema.parse(item);
    const bull = bullsById.get(traitValue.bullId);
    if (!bull || !traitKeys.has(traitValue.traitKey)) {
      throw new Error(`unknown bullId ${traitValue.bullId} or traitKey ${traitValue.traitKey}`);
    }
    setTraitValue(bull, traitValue);
  });

  return {
    version: meta.version,
    publishedAt: meta.publishedAt,
    downloadedAt: new Date().toISOString(),
    bulls: sortByText([...bullsById.values()], (bull) => bull.name),
    traitDefs: traitDefs.sort((left, right) => left.order - right.order),
  };
}
