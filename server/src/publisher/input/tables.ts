import { formatCount, InputError, type Problem, type Report } from '../report';
import { readSheets, type Sheet } from './sheets';
import { collapseWhitespace, normalizeLabel } from './text';

export interface TableRow {
  /** As a spreadsheet program numbers it. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  filePath: string;
  sheetName?: string;
  /** The file and sheet, for messages. */
  label: string;
  headers: string[];
  rows: TableRow[];
}

export interface TableOptions {
  isKnownHeader(header: string): boolean;
  /** Headers to suggest when a file has no header row. */
  exampleHeaders: string;
  /** What one row describes, such as `bull`. */
  rowNoun: string;
  maxRowCount: number;
}

const MAX_TITLE_ROW_COUNT = 30;
const MIN_KNOWN_HEADER_COUNT = 2;
/** Rows allowed above `maxRowCount` for titles, repeated headers and footnotes. */
const MAX_NON_DATA_ROW_COUNT = 1000;

export function getColumnLetter(columnIndex: number): string {
  const prefix = columnIndex < 26 ? '' : getColumnLetter(Math.floor(columnIndex / 26) - 1);
  return prefix + String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
}

export function describeColumn(table: Table, columnIndex: number): string {
  const header = table.headers[columnIndex];
  return `${getColumnLetter(columnIndex)} (${header ? `"${header}"` : 'no header'})`;
}

export function createRowProblem(table: Table, row: TableRow, message: string): Problem {
  return {
    location: `${table.label}, row ${row.rowNumber}`,
    message,
    groupKey: `${table.label} ${message.replace(/".*"|\d+/g, '')}`,
  };
}

export function createCellProblem(
  table: Table,
  row: TableRow,
  columnIndex: number,
  message: string,
): Problem {
  return {
    location: `${table.label}, row ${row.rowNumber}, column ${describeColumn(table, columnIndex)}`,
    message,
    groupKey: `${table.label} ${columnIndex}`,
  };
}

export function getCell(row: TableRow, columnIndex: number | undefined): string {
  return columnIndex === undefined ? '' : (row.cells[columnIndex] ?? '');
}

interface HeaderCandidate {
  headers: string[];
  lastRowIndex: number;
  score: number;
}

/** True for the lower row of a two-row header: `EPD | Acc | EPD | Acc` under `BW | | WW`. */
function isSubheaderRow(cells: string[]): boolean {
  return cells.filter((cell) => /^(epd|dep)$/i.test(cell)).length >= 2;
}

/** Returns the first of the top rows that has the most known headers. */
function findHeader(rows: string[][], options: TableOptions): HeaderCandidate {
  let best: HeaderCandidate = { headers: [], lastRowIndex: 0, score: 0 };
  rows.slice(0, MAX_TITLE_ROW_COUNT + 1).forEach((cells, rowIndex) => {
    const nextCells = rows[rowIndex + 1] ?? [];
    const hasSubheader = isSubheaderRow(nextCells);
    const headers = (
      hasSubheader ? nextCells.map((cell, index) => `${cells[index] ?? ''} ${cell}`) : cells
    ).map(collapseWhitespace);
    const score = headers.filter((header) => options.isKnownHeader(header)).length;
    if (score > best.score) {
      best = { headers, lastRowIndex: rowIndex + (hasSubheader ? 1 : 0), score };
    }
  });
  return best;
}

function createTable(filePath: string, sheet: Sheet, header: HeaderCandidate): Table {
  const { sheetName } = sheet;
  const { headers, lastRowIndex } = header;
  const isRepeatedHeader = (cells: string[]): boolean =>
    headers.every((text, index) => normalizeLabel(text) === normalizeLabel(cells[index] ?? ''));
  const rows = sheet.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(lastRowIndex + 1)
    .filter(({ cells }) => cells.some(Boolean) && !isRepeatedHeader(cells));
  const label = sheetName === undefined ? filePath : `${filePath}, sheet "${sheetName}"`;
  return { filePath, sheetName, label, headers, rows };
}

/** Returns the tables of a CSV or XLSX file. Title rows above a header are skipped. */
export async function readTables(
  filePath: string,
  options: TableOptions,
  report: Report,
): Promise<Table[]> {
  const sheets = await readSheets(filePath, {
    scoreRows: (rows) => findHeader(rows, options).score,
    maxRowCount: options.maxRowCount + MAX_NON_DATA_ROW_COUNT,
    createLimitError: () => createRowLimitError(filePath, options),
  });
  const tables: Table[] = [];

  for (const sheet of sheets) {
    const header = findHeader(sheet.rows, options);
    if (header.score >= MIN_KNOWN_HEADER_COUNT) {
      tables.push(createTable(filePath, sheet, header));
    } else if (sheets.length > 1 && sheet.rows.length > 0) {
      const location = `${filePath}, sheet "${sheet.sheetName}"`;
      report.warnings.push({ location, message: 'skipped, because it has no known headers.' });
    }
  }
  if (tables.length === 0) {
    throw new InputError(
      `${filePath}: no header row found. The table needs a row of column names, such as ` +
        `${options.exampleHeaders}, and must be saved as CSV or XLSX.`,
    );
  }
  return tables;
}

export function createRowLimitError(location: string, options: TableOptions): InputError {
  const limit = formatCount(options.maxRowCount, options.rowNoun);
  return new InputError(
    `${location}: over the limit of ${limit}. Remove the rows you do not need.`,
  );
}

/**
 * Returns the rows whose cells line up with the headers. Reports a row with one cell as a note,
 * and a row with surplus cells as an error, because an unquoted comma has shifted its values.
 */
export function selectDataRows(table: Table, report: Report): TableRow[] {
  const columnCount = table.headers.length;
  const hasExactRow = table.rows.some(({ cells }) => cells.length === columnCount);

  return table.rows.filter((row) => {
    const filledCells = row.cells.filter(Boolean);
    const surplusCells = row.cells.slice(columnCount);
    const counts = `${row.cells.length} cells under ${columnCount} headers`;
    if (filledCells.length === 1) {
      const message = `skipped, because it holds only "${filledCells[0]}".`;
      report.warnings.push(createRowProblem(table, row, message));
      return false;
    }
    if (surplusCells.some(Boolean) || (surplusCells.length > 0 && hasExactRow)) {
      const message = `${counts}. Put quotation marks around a cell that contains a comma.`;
      report.errors.push(createRowProblem(table, row, message));
      return false;
    }
    if (row.cells.length <= table.headers.findLastIndex(Boolean)) {
      const message = `only ${counts}. The last columns are read as blank.`;
      report.warnings.push(createRowProblem(table, row, message));
    }
    return true;
  });
}

/** Reports the columns that have a header or content and are not in `usedIndexes`. */
export function reportIgnoredColumns(table: Table, usedIndexes: number[], report: Report): void {
  const ignoredColumns = [...table.headers.keys()]
    .filter((index) => !usedIndexes.includes(index))
    .filter((index) => table.headers[index] || table.rows.some((row) => getCell(row, index)))
    .map((index) => describeColumn(table, index));
  if (ignoredColumns.length === 0) return;
  report.warnings.push({
    location: table.label,
    message: `ignored ${formatCount(ignoredColumns.length, 'column')}: ${ignoredColumns.join(', ')}.`,
  });
}
