import { z } from 'zod';

import { BREEDS } from './breeds';
import { localizedTextSchema } from './languages';

export const MAX_BULL_COUNT = 10_000;
export const MAX_TRAIT_COUNT = 200;

/** Trait groups in display order. */
export const TRAIT_GROUPS = [
  'calving',
  'growth',
  'maternal',
  'management',
  'carcass',
  'index',
  'other',
] as const;
export type TraitGroup = (typeof TRAIT_GROUPS)[number];

// `catch` maps an enum member added by a newer server to a value that this release can display.
const traitKindSchema = z.enum(['epd', 'index', 'trait']).catch('trait');

/** Response of `GET /catalog/meta`. */
export const catalogMetaSchema = z.object({
  version: z.string().min(1),
  publishedAt: z.iso.datetime({ offset: true }),
  bullCount: z.int().nonnegative(),
  compressedBytes: z.int().positive().optional(),
  uncompressedBytes: z.int().positive().optional(),
});
export type CatalogMeta = z.infer<typeof catalogMetaSchema>;

/** Media URLs are absolute, or paths such as `/media/ab12.webp` relative to the server's address. */
export const bullSchema = z.object({
  id: z.string().min(1),
  /** NAAB stud code, or an empty string. */
  code: z.string(),
  name: z.string().min(1),
  regNumber: z.string(),
  breed: z.enum(BREEDS).catch('other'),
  sire: z.string(),
  dam: z.string(),
  photoUrls: z.array(z.string()),
  videoUrls: z.array(z.string()),
  progenyPhotoUrls: z.array(z.string()),
  thumbnailUrl: z.string().optional(),
  gestationDays: z.number().nullable(),
  catalogVersion: z.string(),
});
export type Bull = z.infer<typeof bullSchema>;

export const traitValueSchema = z.object({
  bullId: z.string(),
  traitKey: z.string(),
  kind: traitKindSchema,
  value: z.number(),
  /** From 0 to 1. */
  accuracy: z.number().min(0).max(1).nullable(),
  /** Breed percentile; 1 is the top of the breed for every trait. */
  percentile: z.number().min(0).max(100).nullable(),
});
export type TraitValue = z.infer<typeof traitValueSchema>;

export const traitDefSchema = z.object({
  /** An index key is prefixed with its breed association, such as `angus.G`. */
  key: z.string().min(1),
  kind: traitKindSchema,
  labels: localizedTextSchema,
  /** Units listed in `units.ts` are convertible; any other unit is displayed unchanged. */
  unit: z.string(),
  higherIsBetter: z.boolean(),
  order: z.number(),
  abbreviation: z.string().optional(),
  maxDecimals: z.int().min(0).max(6).optional(),
  group: z.enum(TRAIT_GROUPS).catch('other').optional(),
  descriptions: localizedTextSchema.optional(),
  /** True when the best value depends on the herd; `higherIsBetter` is then only the rank direction. */
  hasNoBestDirection: z.boolean().optional(),
});
export type TraitDef = z.infer<typeof traitDefSchema>;

/** Response of `GET /catalog/{version}`. */
export const catalogSchema = z.object({
  bulls: z.array(bullSchema).min(1).max(MAX_BULL_COUNT),
  traitValues: z.array(traitValueSchema),
  traitDefs: z.array(traitDefSchema).max(MAX_TRAIT_COUNT),
});
export type Catalog = z.infer<typeof catalogSchema>;
