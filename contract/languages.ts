import { z } from 'zod';

export const LANGUAGES = ['en', 'es', 'pt'] as const;
export type Language = (typeof LANGUAGES)[number];

export const languageSchema = z.enum(LANGUAGES);

/** Text per language. English is required because it is the fallback. */
export const localizedTextSchema = z.object({
  en: z.string(),
  es: z.string().optional(),
  pt: z.string().optional(),
});
export type LocalizedText = z.infer<typeof localizedTextSchema>;

export function getLocalizedText(text: LocalizedText, language: Language): string {
  return text[language] || text.en;
}
