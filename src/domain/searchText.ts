import { normalizeRegNumber, normalizeStudCode } from '@/contract/identifiers';

const REG_NUMBER_PATTERN = /\b(?:AAA|P)?[\s#+*]*\d{6,}(?:\s*\[.*\])?/gi;
const STUD_CODE_PATTERN = /^(\d{1,3})([a-z]{2})(\d+)$/;

/** Lowercases, removes accents and apostrophes, and reduces other punctuation to single spaces. */
export function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’`´]/g, '')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim();
}

/** Joins a run of initials: `g a r sure fire` becomes `gar sure fire`. */
function joinInitials(normalizedText: string): string {
  return normalizedText.replace(/\b([a-z]) (?=[a-z]\b)/g, '$1');
}

/** Builds the string that `matchesSearchTerms` searches from names, codes and other free text. */
export function buildSearchText(fields: string[]): string {
  const spellings = fields.flatMap((field) => [
    joinInitials(normalizeSearchText(field)),
    // The spelling without punctuation lets `surefire` match `Sure-Fire`.
    normalizeSearchText(field.replace(/[-./]/g, '')),
  ]);
  return [...new Set(spellings)].join(' ');
}

/** Returns the short and the zero-padded spelling of a NAAB code. */
export function getStudCodeSpellings(code: string): string[] {
  const shortCode = normalizeStudCode(code).toLowerCase();
  const paddedCode = shortCode.replace(
    STUD_CODE_PATTERN,
    (_match, stud: string, breed: string, bullNumber: string) =>
      stud.padStart(3, '0') + breed + bullNumber.padStart(5, '0'),
  );
  return [shortCode, paddedCode];
}

export function parseSearchTerms(query: string): string[] {
  const text = query.replace(REG_NUMBER_PATTERN, (match) => ` ${normalizeRegNumber(match)}`);
  return joinInitials(normalizeSearchText(text))
    .split(' ')
    .filter((term) => term !== '')
    .map((term) => (STUD_CODE_PATTERN.test(term) ? normalizeStudCode(term).toLowerCase() : term));
}

export function matchesSearchTerms(searchText: string, terms: string[]): boolean {
  return terms.every((term) => searchText.includes(term));
}
