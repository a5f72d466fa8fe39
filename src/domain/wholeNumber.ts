import { z } from 'zod';

/** Validates typed text as an integer from `min` to `max`. Accepts `1,200`, `1.200` and `1 200`. */
export function createWholeNumberSchema(min: number, max: number): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^(\d+|[1-9]\d{0,2}[,. ]\d{3})$/)
    .transform((text) => Number(text.replace(/\D/g, '')))
    .pipe(z.int().min(min).max(max));
}
