import { InputError, type Report } from '../report';
import {
  createCellProblem,
  createRowLimitError,
  createRowProblem,
  describeColumn,
  getCell,
  readTables,
  reportIgnoredColumns,
  selectDataRows,
  type Table,
} from './tables';
import { createLabelLookup, isBlank } from './text';

/** One row of a table whose columns are fixed fields. */
export interface TableRecord<Field extends string> {
  rowNumber: number;
  /** Returns an empty string for a blank cell or an absent column. */
  getText(field: Field): string;
  addError(field: Field, message: string): void;
  addWarning(field: Field, message: string): void;
}

export interface RecordOptions<Field extends string> {
  /** Header spellings of each field. */
  spellings: Record<Field, string[]>;
  requiredFields: NoInfer<Field>[];
  rowNoun: string;
  maxRowCount: number;
}

function findFieldColumns<Field extends string>(
  table: Table,
  options: RecordOptions<Field>,
): Map<Field, number> {
  const findField = createLabelLookup(options.spellings);
  const columns = new Map<Field, number>();
  table.headers.forEach((header, index) => {
    const field = findField(header);
    if (!field) return;
    const earlierIndex = columns.get(field);
    if (earlierIndex !== undefined) {
      const both = `${describeColumn(table, earlierIndex)} and ${describeColumn(table, index)}`;
      throw new InputError(`${table.label}: columns ${both} both hold the ${field}. Keep one.`);
    }
    columns.set(field, index);
  });
  const missingField = options.requiredFields.find((field) => !columns.has(field));
  if (missingField) throw new InputError(`${table.label}: add a column named "${missingField}".`);
  return columns;
}

export async function readRecords<Field extends string>(
  filePath: string,
  options: RecordOptions<Field>,
  report: Report,
): Promise<TableRecord<Field>[]> {
  const findField = createLabelLookup(options.spellings);
  const tableOptions = {
    ...options,
    isKnownHeader: (header: string) => findField(header) !== undefined,
    exampleHeaders: options.requiredFields.join(', '),
  };
  const tables = await readTables(filePath, tableOptions, report);

  const records = tables.flatMap((table) => {
    const columns = findFieldColumns(table, options);
    reportIgnoredColumns(table, [...columns.values()], report);
    return selectDataRows(table, report).map((row): TableRecord<Field> => {
      const addProblem = (severity: keyof Report, field: Field, message: string): void => {
        const index = columns.get(field);
        report[severity].push(
          index === undefined
            ? createRowProblem(table, row, message)
            : createCellProblem(table, row, index, message),
        );
      };
      return {
        rowNumber: row.rowNumber,
        getText(field) {
          const text = getCell(row, columns.get(field));
          return isBlank(text) ? '' : text;
        },
        addError: (field, message) => addProblem('errors', field, message),
        addWarning: (field, message) => addProblem('warnings', field, message),
      };
    });
  });

  if (records.length > options.maxRowCount) throw createRowLimitError(filePath, tableOptions);
  if (records.length === 0 && report.errors.length === 0) {
    throw new InputError(`${filePath}: there is no ${options.rowNoun} under the header row.`);
  }
  return records;
}
