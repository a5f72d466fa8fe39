import type { TableSettings } from './mapping';
import type { TableContext, TraitReading } from './traitColumn';
import { createRowProblem, describeColumn, type TableRow } from '../input/tables';

const MIN_ZERO_RUN_LENGTH = 4;

function findZeroRuns(readings: TraitReading[]): TraitReading[][] {
  const runs: TraitReading[][] = [[]];
  for (const reading of readings) {
    if (reading.isUnconfirmedZero) runs.at(-1)!.push(reading);
    else if (runs.at(-1)!.length > 0) runs.push([]);
  }
  return runs.filter((run) => run.length >= MIN_ZERO_RUN_LENGTH);
}

/** Applies the `zeroRuns` setting to a row. Without that setting, a run of zeros is an error. */
export function resolveZeroRuns(
  readings: TraitReading[],
  row: TableRow,
  zeroRuns: TableSettings['zeroRuns'],
  { table, report }: TableContext,
): TraitReading[] {
  if (zeroRuns === 'zero') return readings;
  const runs = findZeroRuns(readings);
  if (zeroRuns === undefined) {
    for (const run of runs) {
      const [first, last] = [run[0]!, run.at(-1)!].map(({ columnIndex }) =>
        describeColumn(table, columnIndex),
      );
      const message =
        `${run.length} values in a row are exactly 0, from column ${first} to ${last}. ` +
        'In a mapping file, set "zeroRuns: blank" if they are missing values, or ' +
        '"zeroRuns: zero" if they are real.';
      report.errors.push(createRowProblem(table, row, message));
    }
  }
  const blankReadings = runs.flat();
  return readings.filter((reading) => !blankReadings.includes(reading));
}
