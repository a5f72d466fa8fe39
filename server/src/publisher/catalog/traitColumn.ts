import type { Breed } from '@/contract/breeds';
import type { TraitValue } from '@/contract/catalog';
import { findUnitConversion, roundToDecimals, type UnitSystem } from '@/contract/units';

import { getAssociation } from '../../traits';
import type { Trait } from '../../traits/types';
import { type DecimalSeparator, parseNumber } from '../input/numbers';
import {
  createCellProblem,
  describeColumn,
  getCell,
  type Table,
  type TableRow,
} from '../input/tables';
import { isBlank } from '../input/text';
import type { Report } from '../report';
import type { TraitColumns } from './columns';
import { findHeaderUnit } from './headers';

export type RowTraitValue = Omit<TraitValue, 'bullId'>;

export interface TraitReading {
  traitValue: RowTraitValue;
  /** A zero with no accuracy or percentile, which may stand for a missing value. */
  isUnconfirmedZero: boolean;
  columnIndex: number;
}

export interface TableContext {
  table: Table;
  units: UnitSystem;
  separator: DecimalSeparator;
  report: Report;
}

/** `I` marks an interim EPD, `P` a pedigree estimate, and `*` a trait leader. */
const VALUE_MARK_PATTERN = /^[IP]\s*(?=[-+−–.,\d])|(?<=\d)\s*[IP*]$|(US|R)?\$\s*|\s*\$$/g;
const ACCURACY_MARK_PATTERN = /^(I|P|PE|P\+|PE\+|BK)$/i;
/** Extra decimals of a converted value, so that converting it back gives the source's value. */
const CONVERSION_DECIMAL_COUNT = 2;
const MILLIMETERS_PER_CENTIMETER = 10;
/** Most fat EPDs are within this many centimeters of zero, and beyond it in millimeters. */
const TYPICAL_FAT_CENTIMETERS = 0.25;

function parseValue(text: string, trait: Trait, separator: DecimalSeparator): number | undefined {
  const plainText = text.replace(VALUE_MARK_PATTERN, '');
  const isPercentTrait = trait.definition.unit === '%';
  return parseNumber(isPercentTrait ? plainText.replace(/\s*%$/, '') : plainText, separator);
}

/** Reads `5`, `5%`, `Top 5%` and `<1`. */
function parsePercent(text: string, separator: DecimalSeparator): number | undefined {
  return parseNumber(text.replace(/^(top|<)\s*|\s*%$/gi, ''), separator);
}

/** Returns the column's nonzero numbers that have no percent sign. */
function listPlainNumbers({ table, separator }: TableContext, index: number | undefined): number[] {
  if (index === undefined) return [];
  return table.rows.map((row) => parseNumber(getCell(row, index), separator) ?? 0).filter(Boolean);
}

/** Reports a contradictory or ambiguous unit, and percentiles stored as fractions. */
function checkColumns(columns: TraitColumns, context: TableContext): void {
  const { table, units, report } = context;
  const addError = (index: number, message: string): void => {
    report.errors.push({
      location: `${table.label}, column ${describeColumn(table, index)}`,
      message,
    });
  };

  const headerUnit = findHeaderUnit(table.headers[columns.value]!);
  const headerUnits = headerUnit === 'lb' || headerUnit === 'in' ? 'us' : 'metric';
  const isConvertible = findUnitConversion(columns.traits[0]!.definition.unit) !== undefined;
  if (headerUnit && isConvertible && headerUnits !== units) {
    const message = `the header says ${headerUnit}, but the table's units are set to ${units}.`;
    addError(columns.value, `${message} Use --units ${headerUnits}, or correct the header.`);
  }

  if (units === 'metric' && !headerUnit && columns.traits[0]!.definition.key === 'Fat') {
    const values = listPlainNumbers(context, columns.value);
    const largeValues = values.filter((value) => Math.abs(value) > TYPICAL_FAT_CENTIMETERS);
    if (largeValues.length > values.length / 2) {
      addError(columns.value, 'these values may be millimeters. Add (mm) or (cm) to the header.');
    }
  }

  const percentiles = listPlainNumbers(context, columns.percentile);
  if (percentiles.every((number) => number <= 1) && percentiles.some((number) => number < 1)) {
    addError(
      columns.percentile!,
      'every percentile is 1 or less, so 0.05 could mean the top 5% or the top 0.05%. ' +
        'Write numbers from 1 to 100, or save the table as CSV with the % signs showing.',
    );
  }
}

/** Returns a function that reads one trait from a row, and reports the cells it cannot read. */
export function createTraitReader(
  columns: TraitColumns,
  context: TableContext,
): (row: TableRow, breed: Breed) => TraitReading | undefined {
  const { table, units, separator, report } = context;
  checkColumns(columns, context);
  const isInMillimeters = findHeaderUnit(table.headers[columns.value]!) === 'mm';
  // Some evaluations print an accuracy of 0.83 as 83.
  const accuracies = listPlainNumbers(context, columns.accuracy);
  const hasPercentAccuracies =
    accuracies.filter((accuracy) => accuracy > 1).length > accuracies.length / 2;

  function readValue(row: TableRow, text: string, trait: Trait): number | undefined {
    const { abbreviation, unit, maxDecimals } = trait.definition;
    const addError = (message: string): undefined => {
      report.errors.push(createCellProblem(table, row, columns.value, `"${text}" ${message}`));
    };
    const number = parseValue(text, trait, separator);
    if (number === undefined) {
      return addError(`is not a plain number. Write it like -1${separator}2, or leave it blank.`);
    }

    const conversion = units === 'metric' ? findUnitConversion(unit) : undefined;
    const factor = conversion?.factor ?? 1;
    const scaledNumber = isInMillimeters ? number / MILLIMETERS_PER_CENTIMETER : number;
    const value = roundToDecimals(scaledNumber, maxDecimals) / factor;
    const [min, max] = trait.plausibleRange;
    if (value < min || value > max) {
      const range = [min, max].map((limit) => roundToDecimals(limit * factor, maxDecimals));
      const rangeText = `${range.join(' to ')} ${conversion?.metricUnit ?? unit}`.trim();
      return addError(
        `is outside the plausible range of ${abbreviation} (${rangeText}). Correct it. If the ` +
          'column holds actual measurements, map it to "ignore" in a mapping file.',
      );
    }
    return conversion ? roundToDecimals(value, maxDecimals + CONVERSION_DECIMAL_COUNT) : value;
  }

  /** A typo in an accuracy or percentile costs only that figure, so it is a warning. */
  function omitCell(row: TableRow, index: number, expectation: string): null {
    const message = `"${getCell(row, index)}" is not ${expectation}, so it is left out.`;
    report.warnings.push(createCellProblem(table, row, index, message));
    return null;
  }

  function readAccuracy(row: TableRow, text: string): number | null {
    if (isBlank(text) || ACCURACY_MARK_PATTERN.test(text)) return null;
    const scale = hasPercentAccuracies || text.endsWith('%') ? 100 : 1;
    const accuracy = (parsePercent(text, separator) ?? NaN) / scale;
    if (accuracy >= 0 && accuracy <= 1) return roundToDecimals(accuracy, 4);
    return omitCell(row, columns.accuracy!, `an accuracy from 0 to ${scale}`);
  }

  function readPercentile(row: TableRow, text: string): number | null {
    if (isBlank(text)) return null;
    const percentile = parsePercent(text, separator) ?? NaN;
    if (percentile >= 0 && percentile <= 100) return percentile;
    return omitCell(row, columns.percentile!, 'a percentile from 1 to 100');
  }

  function selectTrait(row: TableRow, breed: Breed): Trait | undefined {
    const { traits } = columns;
    if (traits.length === 1) return traits[0];
    const trait =
      traits.find(({ association }) => association === getAssociation(breed)) ??
      traits.find(({ association }) => association === undefined);
    if (!trait) {
      const keys = traits.map(({ definition }) => definition.key).join(' or ');
      const message = `this could be ${keys}, and the bull is ${breed}. Map the column to one of them in a mapping file.`;
      report.errors.push(createCellProblem(table, row, columns.value, message));
    }
    return trait;
  }

  return (row, breed) => {
    const text = getCell(row, columns.value);
    if (isBlank(text)) return undefined;
    const accuracyText = getCell(row, columns.accuracy);
    const accuracy = readAccuracy(row, accuracyText);
    const percentile = readPercentile(row, getCell(row, columns.percentile));
    const isZero = parseValue(text, columns.traits[0]!, separator) === 0;
    const isConfirmed = Boolean(accuracy || percentile) || ACCURACY_MARK_PATTERN.test(accuracyText);
    // Associations export a missing EPD as a zero whose accuracy and percentile are also zero.
    if (isZero && !isConfirmed && (accuracy === 0 || percentile === 0)) return undefined;

    const trait = selectTrait(row, breed);
    const value = trait && readValue(row, text, trait);
    if (!trait || value === undefined) return undefined;
    const { key: traitKey, kind } = trait.definition;
    return {
      traitValue: { traitKey, kind, value, accuracy, percentile: percentile || null },
      isUnconfirmedZero: isZero && !isConfirmed,
      columnIndex: columns.value,
    };
  };
}
