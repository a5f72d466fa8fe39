const STUD_CODE_PATTERN = /^0*(\d{1,4})([A-Z]{2})0*(\d+)$/;

/** Returns the comparison key of a NAAB code: `099 an 01482` becomes `99AN1482`. */
export function normalizeStudCode(code: string): string {
  return code
    .toUpperCase()
    .replace(/[^A-Z0-9]/g, '')
    .replace(STUD_CODE_PATTERN, '$1$2$3');
}

/**
 * Returns the comparison key of a registration number: `AAA +*19829294 [RDF]` becomes `19829294`.
 * Removes the Angus association prefix, condition codes, the Hereford polled prefix, punctuation
 * and leading zeros. Other letter prefixes stay, because they can identify a separate herd book.
 */
export function normalizeRegNumber(regNumber: string): string {
  return regNumber
    .toUpperCase()
    .replace(/(\d)\s*\[.*\]/, '$1')
    .replace(/[^A-Z0-9]/g, '')
    .replace(/^(AAA|P)?0*(?=\d)/, '');
}
