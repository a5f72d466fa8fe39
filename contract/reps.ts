import { z } from 'zod';

export const repSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  territory: z.string(),
  phone: z.string(),
  email: z.string(),
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
  postalCodes: z.array(z.string()),
  /** Uppercase state abbreviations, such as `TX`. */
  stateCodes: z.array(z.string()).optional(),
});
export type Rep = z.infer<typeof repSchema>;

/** Response of `GET /reps`. */
export const repListSchema = z.array(repSchema);
