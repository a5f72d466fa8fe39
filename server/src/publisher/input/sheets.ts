import { unzipSync } from 'fflate';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';

import { InputError } from '../report';
import { decodeText, readInputFile } from './files';

/** A CSV file, or one worksheet of a workbook. */
export interface Sheet {
  sheetName?: string;
  rows: string[][];
}

export interface SheetOptions {
  /** Rates the first rows of a CSV file as split by one delimiter. The highest score wins. */
  scoreRows(rows: string[][]): number;
  /** A sheet with more rows of content is refused before it is read to its end. */
  maxRowCount: number;
  createLimitError(): InputError;
}

const DELIMITERS = [',', ';', '\t', '|'];
const DELIMITER_SAMPLE_LENGTH = 50_000;
const ZIP_SIGNATURE = '504b0304';
const LEGACY_EXCEL_SIGNATURE = 'd0cf11e0';
const EXCEL_SIGNIFICANT_DIGITS = 15;

/** Also removes invisible characters, and the `="0123"` and `'0123` forms that force text. */
function cleanCell(text: string): string {
  // Most cells are plain numbers, and skipping them shortens the time to read a large table.
  if (/^[\d.-]*$/.test(text)) return text;
  return text
    .replace(/[\0\u200b\u200e\u200f\ufeff]/g, '')
    .trim()
    .replace(/^="(.*)"$|^'(?=[+-]?[\d.,]+$)|^"([^"]*)"$/, '$1$2')
    .normalize('NFC');
}

function formatWorkbookCell(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(EXCEL_SIGNIFICANT_DIGITS)));
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? 'invalid date';
  return cleanCell(String(cell ?? '').replace(/\r\n?/g, '\n'));
}

function createFormatError(filePath: string): InputError {
  return new InputError(
    `${filePath}: this is not a readable CSV or XLSX file. ` +
      'Open it in your spreadsheet program and save it as .xlsx, without a password.',
  );
}

/** Counts rows in the raw XML, because parsing a long worksheet can take a minute. */
function hasOversizedWorksheet(bytes: Buffer, maxRowCount: number): boolean {
  const worksheets = unzipSync(bytes, {
    filter: ({ name }) => /worksheets\/[^/]+\.xml$/.test(name),
  });
  return Object.values(worksheets).some((xml) => {
    const rows = Buffer.from(xml.buffer, xml.byteOffset, xml.length)
      .toString('latin1')
      .split('</row>');
    return rows.filter((row) => /<\/(v|is)>/.test(row)).length > maxRowCount;
  });
}

async function parseWorkbook(
  filePath: string,
  bytes: Buffer,
  options: SheetOptions,
): Promise<Sheet[]> {
  try {
    if (hasOversizedWorksheet(bytes, options.maxRowCount)) throw options.createLimitError();
    return (await readExcelFile(bytes)).map(({ sheet, data }) => ({
      sheetName: sheet,
      rows: data.map((row) => row.map(formatWorkbookCell)),
    }));
  } catch (error) {
    throw error instanceof InputError ? error : createFormatError(filePath);
  }
}

function parseCsv(filePath: string, text: string, options: SheetOptions): Sheet {
  // Papa's own guess counts delimiters, which title rows and decimal commas mislead.
  const sample = text.slice(0, DELIMITER_SAMPLE_LENGTH);
  const scores = DELIMITERS.map((delimiter) =>
    options.scoreRows(Papa.parse<string[]>(sample, { delimiter }).data),
  );
  const rows: string[][] = [];
  let contentRowCount = 0;

  Papa.parse<string[]>(text, {
    delimiter: DELIMITERS[scores.indexOf(Math.max(...scores))],
    newline: '\n',
    step({ data, errors }) {
      if (errors.length > 0) {
        throw new InputError(
          `${filePath}, row ${rows.length + 1}: a quotation mark (") is not closed where its ` +
            'cell ends. Remove it, or save the table from your spreadsheet program again.',
        );
      }
      const cells = data.map(cleanCell);
      rows.push(cells);
      if (cells.some(Boolean)) contentRowCount += 1;
      if (contentRowCount > options.maxRowCount) throw options.createLimitError();
    },
  });
  return { rows };
}

export async function readSheets(filePath: string, options: SheetOptions): Promise<Sheet[]> {
  const bytes = await readInputFile(filePath);
  const signature = bytes.toString('hex', 0, 4);
  if (signature === LEGACY_EXCEL_SIGNATURE) throw createFormatError(filePath);
  if (signature === ZIP_SIGNATURE) return parseWorkbook(filePath, bytes, options);
  // Some exports end with the DOS end-of-file character.
  return [parseCsv(filePath, decodeText(filePath, bytes).replace(/\x1a$/, ''), options)];
}
