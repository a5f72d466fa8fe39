const BLANK_PATTERN = /^(|[-–—.*?]+|#?n\/[ad]|na|n\.a\.?|s\/d|nan|null|none|\\n)$/i;

/** True for an empty cell and for the marks that people type in one, such as `-` and `N/A`. */
export function isBlank(text: string): boolean {
  return BLANK_PATTERN.test(text);
}

export function removeAccents(text: string): string {
  return text.normalize('NFD').replace(/\p{Mark}/gu, '');
}

/** Returns a comparison key that ignores case, accents, spacing and punctuation but `$` and `%`. */
export function normalizeLabel(text: string): string {
  return removeAccents(text)
    .toLowerCase()
    .replace(/[^a-z0-9$%]/g, '');
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

/** Returns a function that finds the key whose spellings include a label. */
export function createLabelLookup<Key extends string>(
  spellings: Record<Key, string[]>,
): (label: string) => Key | undefined {
  const keysByLabel = new Map(
    (Object.keys(spellings) as Key[]).flatMap((key) =>
      [key, ...spellings[key]].map((spelling) => [normalizeLabel(spelling), key] as const),
    ),
  );
  return (label) => keysByLabel.get(normalizeLabel(label));
}
