import { z } from 'zod';

import { bullSchema, catalogMetaSchema, catalogSchema, MAX_BULL_COUNT } from '@/contract/catalog';
import { repSchema } from '@/contract/reps';

export const MAX_MEDIA_BYTES = 50 * 1024 * 1024;
export const MAX_NEWS_TITLE_LENGTH = 200;
export const MAX_NEWS_BODY_LENGTH = 20_000;
export const MAX_REP_COUNT = 5_000;

/** A catalog before the server stamps each bull's `catalogVersion`. */
export const catalogDraftSchema = catalogSchema.extend({
  bulls: z
    .array(bullSchema.omit({ catalogVersion: true }))
    .min(1)
    .max(MAX_BULL_COUNT),
});
export type CatalogDraft = z.infer<typeof catalogDraftSchema>;

export const publishCatalogRequestSchema = z.object({
  catalog: catalogDraftSchema,
  /** The current version that the publisher compared against, or null for the first catalog. */
  baseVersion: z.string().nullable(),
});

export const rollbackRequestSchema = z.object({
  /** Defaults to the version published before the current one. */
  version: z.string().optional(),
});

export const catalogPublishResultSchema = catalogMetaSchema.required().extend({
  /** False when the server has no push gateway. */
  isPushQueued: z.boolean(),
});
export type CatalogPublishResult = z.infer<typeof catalogPublishResultSchema>;

export const catalogSummarySchema = catalogMetaSchema.required().extend({ isCurrent: z.boolean() });
export type CatalogSummary = z.infer<typeof catalogSummarySchema>;

const newsTextSchema = z.object({
  title: z.string().trim().min(1).max(MAX_NEWS_TITLE_LENGTH),
  body: z.string().trim().min(1).max(MAX_NEWS_BODY_LENGTH),
});

export const newsDraftSchema = z.object({
  /** English is required because it is the fallback. */
  translations: z.strictObject({
    en: newsTextSchema,
    es: newsTextSchema.optional(),
    pt: newsTextSchema.optional(),
  }),
  imageUrl: z.string().min(1).nullable().default(null),
  /** Defaults to the time of the request. */
  publishedAt: z.iso.datetime({ offset: true }).optional(),
});
export type NewsDraft = z.input<typeof newsDraftSchema>;

export const newsPublishResultSchema = z.object({ id: z.string(), isPushQueued: z.boolean() });
export type NewsPublishResult = z.infer<typeof newsPublishResultSchema>;

export const newsRecordSchema = newsDraftSchema.required().extend({ id: z.string() });
export type NewsRecord = z.infer<typeof newsRecordSchema>;

export const repReplacementSchema = z.array(repSchema).max(MAX_REP_COUNT);
