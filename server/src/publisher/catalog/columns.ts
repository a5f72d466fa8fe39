import type { Trait } from '../../traits/types';
import { describeColumn, getColumnLetter, type Table } from '../input/tables';
import { collapseWhitespace, normalizeLabel } from '../input/text';
import { InputError, type Report } from '../report';
import {
  BULL_FIELDS,
  type BullField,
  type HeaderMeaning,
  type HeaderParser,
  isMediaField,
  type TraitHeader,
} from './headers';
import { groupBy } from '../groupBy';

/** The column indexes of one trait. */
export interface TraitColumns {
  /** The traits that the header can mean. */
  traits: Trait[];
  /** True when the mapping file named the trait. */
  isMapped: boolean;
  value: number;
  accuracy?: number;
  percentile?: number;
}

export interface ColumnLayout {
  fields: Partial<Record<BullField, number[]>>;
  traits: TraitColumns[];
}

type Column<Meaning = HeaderMeaning> = Meaning & { index: number; isMapped: boolean };

/** A mapping names a column by its header, or as `column F` when the header repeats. */
function findColumnIndexes(table: Table, name: string): number[] {
  const normalizers = [collapseWhitespace, normalizeLabel];
  for (const normalize of normalizers) {
    const indexes = [...table.headers.keys()].filter(
      (index) =>
        normalize(name) === normalize(table.headers[index]!) ||
        normalize(name) === normalize(`column ${getColumnLetter(index)}`),
    );
    if (indexes.length > 0) return indexes;
  }
  return [];
}

/** Returns the meaning of each column that is not ignored. */
function identifyColumns(
  table: Table,
  mappedColumns: Record<string, string>,
  parseHeader: HeaderParser,
  report: Report,
): Column[] {
  const targets = new Map<number, string>();
  for (const [name, target] of Object.entries(mappedColumns)) {
    const indexes = findColumnIndexes(table, name);
    for (const index of indexes) targets.set(index, target);
    if (indexes.length === 0) {
      const message = `the mapping file names a column "${name}", which this table does not have.`;
      report.warnings.push({ location: table.label, message });
    }
  }

  return table.headers.flatMap((header, index) => {
    const target = targets.get(index);
    if (target?.toLowerCase() === 'ignore') return [];
    const meaning = parseHeader(target ?? header);
    if (meaning) return [{ ...meaning, index, isMapped: target !== undefined }];
    if (target === undefined) return [];
    throw new InputError(
      `${table.label}: the mapping file maps column ${describeColumn(table, index)} to ` +
        `"${target}". Use ignore, a field (${BULL_FIELDS.join(', ')}), or a trait such as ` +
        '"BW", "BW accuracy" or "BW percentile".',
    );
  });
}

function getTraitId({ traits }: Pick<TraitHeader, 'traits'>): string {
  return traits.map(({ definition }) => definition.key).join(' or ');
}

/** Reads `CED %` as the value when the table has no other CED column. */
function resolvePercentSigns(columns: Column<TraitHeader>[]): Column<TraitHeader>[] {
  const valueIds = new Set(columns.filter(({ part }) => part === 'value').map(getTraitId));
  return columns.map((column) => {
    const isUnit =
      column.part === 'percentile' &&
      column.hasBarePercentSign &&
      column.traits[0]?.definition.unit === '%' &&
      !valueIds.has(getTraitId(column));
    return isUnit ? { ...column, part: 'value' } : column;
  });
}

/** Drops the plain `BW` of a table that also has `BW EPD`, or a column mapped to BW. */
function removeMeasurements(columns: Column<TraitHeader>[]): Column<TraitHeader>[] {
  const isExplicit = (column: Column<TraitHeader>): boolean =>
    column.part === 'value' && (column.isMapped || column.hasEpdMarker);
  const explicitIds = new Set(columns.filter(isExplicit).map(getTraitId));
  return columns.filter(
    (column) =>
      column.part !== 'value' || isExplicit(column) || !explicitIds.has(getTraitId(column)),
  );
}

/** Gives a bare `Acc` or `Rank` the trait on its left, unless an ignored column lies between. */
function attachBareParts(columns: Column<TraitHeader>[]): Column<TraitHeader>[] {
  const attachedColumns: Column<TraitHeader>[] = [];
  for (const column of columns) {
    const previous = attachedColumns.at(-1);
    if (column.traits.length > 0) {
      attachedColumns.push(column);
    } else if (previous?.index === column.index - 1) {
      attachedColumns.push({ ...column, traits: previous.traits });
    }
  }
  return attachedColumns;
}

/** True for `Rank | BW | Rank | WW`, where each rank precedes its trait instead of following it. */
function hasLeadingBareParts(columns: Column<TraitHeader>[]): boolean {
  const isBare = (column?: Column<TraitHeader>): boolean => column?.traits.length === 0;
  const [first, second] = columns;
  return isBare(first) && second?.index === first!.index + 1 && !isBare(columns.at(-1));
}

export function resolveColumns(
  table: Table,
  mappedColumns: Record<string, string>,
  parseHeader: HeaderParser,
  report: Report,
): ColumnLayout {
  function selectColumn(candidates: Column[], subject: string): Column | undefined {
    const mappedCandidates = candidates.filter(({ isMapped }) => isMapped);
    const preferredCandidates = mappedCandidates.length > 0 ? mappedCandidates : candidates;
    if (preferredCandidates.length > 1) {
      const names = preferredCandidates
        .map(({ index }) => describeColumn(table, index))
        .join(' and ');
      report.errors.push({
        location: table.label,
        message: `columns ${names} each read as ${subject}. In a mapping file, map the wrong one to "ignore".`,
      });
    }
    return preferredCandidates[0];
  }

  const columns = identifyColumns(table, mappedColumns, parseHeader, report);
  const layout: ColumnLayout = { fields: {}, traits: [] };

  const fieldColumns = columns.filter((column) => 'field' in column);
  for (const [field, candidates] of groupBy(fieldColumns, (column) => column.field)) {
    const selected = isMediaField(field) ? candidates : [selectColumn(candidates, `the ${field}`)!];
    layout.fields[field] = selected.map(({ index }) => index);
  }

  const partColumns = columns.filter((column) => 'part' in column);
  if (hasLeadingBareParts(partColumns)) {
    report.errors.push({
      location: `${table.label}, column ${describeColumn(table, partColumns[0]!.index)}`,
      message:
        'this column stands before its trait. Put each accuracy and rank after its trait, or name the trait in the header, as in "BW Rank".',
    });
  }
  const traitColumns = attachBareParts(removeMeasurements(resolvePercentSigns(partColumns)));
  for (const [traitId, group] of groupBy(traitColumns, getTraitId)) {
    const [value, accuracy, percentile] = ['value', 'accuracy', 'percentile'].map((part) =>
      selectColumn(
        group.filter((column) => column.part === part),
        `the ${traitId} ${part}`,
      ),
    );
    if (!value) continue;
    layout.traits.push({
      traits: group[0]!.traits,
      isMapped: value.isMapped,
      value: value.index,
      accuracy: accuracy?.index,
      percentile: percentile?.index,
    });
  }
  layout.traits.sort((first, second) => first.value - second.value);
  return layout;
}

export function listTraitIndexes({ value, accuracy, percentile }: TraitColumns): number[] {
  return [value, accuracy, percentile].filter((index) => index !== undefined);
}
