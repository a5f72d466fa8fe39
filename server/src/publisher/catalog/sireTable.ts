import type { Breed } from '@/contract/breeds';
import { UNIT_SYSTEMS } from '@/contract/units';

import { getAssociation } from '../../traits';
import { detectDecimalSeparator } from '../input/numbers';
import {
  createRowProblem,
  getCell,
  reportIgnoredColumns,
  selectDataRows,
  type Table,
} from '../input/tables';
import { InputError, type Report } from '../report';
import { findBreedByName } from './breeds';
import { type BullFields, readBullFields } from './bullFields';
import { type ColumnLayout, listTraitIndexes, resolveColumns, type TraitColumns } from './columns';
import type { HeaderParser } from './headers';
import type { TableSettings } from './mapping';
import { createTraitReader, type RowTraitValue, type TableContext } from './traitColumn';
import { resolveZeroRuns } from './zeroRuns';

export interface BullRow {
  /** The file and row, for messages. */
  location: string;
  fields: BullFields;
  traitValues: RowTraitValue[];
}

function checkRequiredColumns(
  table: Table,
  { fields }: ColumnLayout,
  breed: Breed | undefined,
  report: Report,
): void {
  const addError = (message: string): void => {
    report.errors.push({ location: table.label, message });
  };
  if (table.rows.length === 0) addError('there is no bull under the header row.');
  if (!fields.name) {
    addError(
      'no column holds the name. Add a "Name" column, or map one to "name" in a mapping file.',
    );
  }
  if (!fields.regNumber && !fields.code) {
    addError(
      'no column holds the registration number or the code. Add a "Reg Number" column, or map ' +
        'one to "regNumber" in a mapping file.',
    );
  }
  if (fields.breed) return;
  if (!breed) addError('no column holds the breed. Add a "Breed" column, or use --breed.');

  for (const row of table.rows) {
    const filledCells = row.cells.filter(Boolean);
    const headingBreed = filledCells.length === 1 && findBreedByName(filledCells[0]!);
    if (breed && headingBreed && headingBreed !== breed) {
      const message = `the heading "${filledCells[0]}" starts another breed. Add a "Breed" column.`;
      report.errors.push(createRowProblem(table, row, message));
    }
  }
}

/** Keeps an index only when its association evaluates one of the table's breeds. */
function selectTraitColumns(layout: ColumnLayout, breeds: Breed[]): TraitColumns[] {
  const associations = new Set(breeds.map(getAssociation));
  return layout.traits
    .map((columns) => ({
      ...columns,
      traits: columns.traits.filter(
        ({ association }) =>
          !association ||
          associations.size === 0 ||
          associations.has(association) ||
          (columns.isMapped && columns.traits.length === 1),
      ),
    }))
    .filter(({ traits }) => traits.length > 0);
}

export function readSireTable(
  sourceTable: Table,
  settings: TableSettings,
  parseHeader: HeaderParser,
  report: Report,
): BullRow[] {
  const { units, breed, zeroRuns } = settings;
  if (!units) {
    throw new InputError(
      `${sourceTable.label}: say which units the table uses with --units ` +
        `${UNIT_SYSTEMS.join(' or --units ')}, because kilograms look like plausible pounds.`,
    );
  }
  const layout = resolveColumns(sourceTable, settings.columns ?? {}, parseHeader, report);
  checkRequiredColumns(sourceTable, layout, breed, report);

  const table = { ...sourceTable, rows: selectDataRows(sourceTable, report) };
  const separator = detectDecimalSeparator(
    layout.traits.flatMap(({ value }) => table.rows.map((row) => getCell(row, value))),
  );
  const context: TableContext = { table, units, separator, report };
  const bulls = table.rows.flatMap((row) => {
    const fields = readBullFields(row, layout.fields, settings, context);
    return fields ? [{ row, fields }] : [];
  });

  const traitColumns = selectTraitColumns(
    layout,
    bulls.map(({ fields }) => fields.breed),
  );
  const usedIndexes = [...Object.values(layout.fields), ...traitColumns.map(listTraitIndexes)];
  reportIgnoredColumns(table, usedIndexes.flat(), report);

  const traitReaders = traitColumns.map((columns) => createTraitReader(columns, context));
  return bulls.map(({ row, fields }) => {
    const readings = traitReaders.flatMap((readTrait) => readTrait(row, fields.breed) ?? []);
    const traitValues = resolveZeroRuns(readings, row, zeroRuns, context).map(
      ({ traitValue }) => traitValue,
    );
    const traitKeys = traitValues.map(({ traitKey }) => traitKey);
    const repeatedKey = traitKeys.find((key, index) => traitKeys.indexOf(key) !== index);
    if (repeatedKey) {
      const message = `two columns hold ${repeatedKey}. In a mapping file, map one to "ignore".`;
      report.errors.push(createRowProblem(table, row, message));
    }
    return { location: `${table.label}, row ${row.rowNumber}`, fields, traitValues };
  });
}
