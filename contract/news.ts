import { z } from 'zod';

import { languageSchema } from './languages';

/** The translations of one item share its `id`. */
export const newsItemSchema = z.object({
  id: z.string().min(1),
  title: z.string(),
  body: z.string(),
  imageUrl: z.string().nullable(),
  publishedAt: z.iso.datetime({ offset: true }),
  lang: languageSchema,
});
export type NewsItem = z.infer<typeof newsItemSchema>;

/** Response of `GET /news?lang=`: the items written in that language, newest first. */
export const newsFeedSchema = z.array(newsItemSchema);
