export type DecimalSeparator = '.' | ',';

const NUMBER_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;
/** `1,250` and `1.250` are each a decimal in one locale and a thousand in another. */
const AMBIGUOUS_PATTERN = /^\D*[1-9]\d{0,2}[.,]\d{3}\D*$/;

/** Returns the separator of most of the numbers whose separator can only be a decimal one. */
export function detectDecimalSeparator(texts: string[]): DecimalSeparator {
  let commaSurplus = 0;
  for (const text of texts) {
    const separator = /[.,](?=\d)/.exec(text)?.[0];
    if (separator && !AMBIGUOUS_PATTERN.test(text)) commaSurplus += separator === ',' ? 1 : -1;
  }
  return commaSurplus > 0 ? ',' : '.';
}

/** Returns undefined when `text` is not a number, or may have a thousands separator. */
export function parseNumber(text: string, separator: DecimalSeparator): number | undefined {
  const plainText = text.replace(/^[−–—‐‑]/, '-').replace(/^([+-])\s+/, '$1');
  if (!NUMBER_PATTERN.test(plainText)) return undefined;
  if (!plainText.includes(separator) && AMBIGUOUS_PATTERN.test(plainText)) return undefined;
  return Number(plainText.replace(',', '.'));
}

/** Restores an identifier that a spreadsheet formatted as a number: `19,829,294.00`. */
export function removeNumberFormat(text: string): string {
  const integerText = text.replace(/^([\d.,\s]+)[.,]0{1,2}$/, '$1');
  return /^\d{1,3}([.,\s]\d{3})+$/.test(integerText) ? integerText.replace(/\D/g, '') : integerText;
}

/** True for `1.98E+07`, which a spreadsheet saves in place of a long number's digits. */
export function isScientificNotation(text: string): boolean {
  return /^\d([.,]\d+)?e\+\d+$/i.test(text);
}
