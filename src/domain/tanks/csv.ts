import Papa from 'papaparse';

export type CsvCell = string | number;

/** Without it, Excel reads the file in the system's legacy code page and garbles accents. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^\s*[=+\-@]/;
const PLAIN_INTEGER_PATTERN = /^(0|[1-9]\d{0,9})$/;
/** Text that Excel would turn into another number, a date or a time: `007`, `3-4`, `12E3`. */
const CONVERTIBLE_PATTERN = /^\d[\d.,:/%eE -]{0,39}$/;
const MONTHS =
  'jan|ene|feb|fev|mar|apr|abr|may|mai|jun|jul|aug|ago|sep|set|oct|out|nov|dec|dic|dez';
/** A month's abbreviation with a number, which Excel turns into a date: `12DEC21`, `MAR1`. */
const MONTH_DATE_PATTERN = new RegExp(`^(?=.*\\d)\\d{0,4}[ /-]?(${MONTHS})[ /-]?\\d{0,4}$`, 'i');

/** Escapes a user's text so that a spreadsheet neither evaluates nor converts it. */
export function toTextCell(text: string): string {
  if (FORMULA_PATTERN.test(text)) return `'${text}`;
  const isConvertible = CONVERTIBLE_PATTERN.test(text) && !PLAIN_INTEGER_PATTERN.test(text);
  return isConvertible || MONTH_DATE_PATTERN.test(text) ? `="${text}"` : text;
}

/** Excel splits on semicolons in the regions that write a decimal comma. */
export function formatCsv(rows: CsvCell[][], decimalSeparator: string | null): string {
  const delimiter = decimalSeparator === ',' ? ';' : ',';
  // Quoting the other delimiter too keeps a cell whole in a spreadsheet that splits on both.
  const needsQuotes = (cell: CsvCell): boolean => /[,;\t]/.test(String(cell));
  return BYTE_ORDER_MARK + Papa.unparse(rows, { delimiter, quotes: needsQuotes });
}
