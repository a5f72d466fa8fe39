import { z } from 'zod';

import { languageSchema } from './languages';

/** Android notification channel that the app creates and the server addresses. */
export const PUSH_CHANNEL_ID = 'news';

/** Body of `POST /push/register`. */
export const pushRegistrationSchema = z.object({
  token: z.string().regex(/^[\x21-\x7e]{1,1024}$/),
  lang: languageSchema,
  notifyNews: z.boolean(),
  notifyData: z.boolean(),
  platform: z.enum(['ios', 'android']).optional(),
});
export type PushRegistration = z.infer<typeof pushRegistrationSchema>;

/** `id` is the news item's id, or the catalog version for a `data` message. */
export const pushMessageSchema = z.object({
  type: z.enum(['news', 'data']),
  id: z.string().optional(),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;
