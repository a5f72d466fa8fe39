import type { Breed } from '@/contract/breeds';
import { MAX_BULL_COUNT, MAX_TRAIT_COUNT } from '@/contract/catalog';
import type { UnitSystem } from '@/contract/units';

import type { CatalogDraft } from '../../admin/schemas';
import { createRowLimitError, readTables, type Table, type TableOptions } from '../input/tables';
import { normalizeLabel } from '../input/text';
import { InputError, type Report } from '../report';
import { findBreedByName } from './breeds';
import { createHeaderParser } from './headers';
import { createBullId, reportDuplicateBulls } from './identity';
import { assertEntriesMatch, EMPTY_MAPPING, getTableSettings, readMapping } from './mapping';
import { readSireTable } from './sireTable';

export interface CatalogSource {
  filePaths: string[];
  /** `units` and `breed` apply to the tables for which the mapping file sets none. */
  units?: UnitSystem;
  breed?: Breed;
  mappingPath?: string;
}

/** Reads sire tables into one catalog, which is valid only if `report` gains no errors. */
export async function readCatalog(source: CatalogSource, report: Report): Promise<CatalogDraft> {
  const mapping = source.mappingPath ? await readMapping(source.mappingPath) : EMPTY_MAPPING;
  const parseHeader = createHeaderParser(mapping.traits);
  const mappedHeaders = new Set(
    mapping.tables.flatMap(({ columns = {} }) => Object.keys(columns).map(normalizeLabel)),
  );
  const tableOptions: TableOptions = {
    isKnownHeader: (header) =>
      header !== '' && (mappedHeaders.has(normalizeLabel(header)) || Boolean(parseHeader(header))),
    exampleHeaders: 'Name, Reg Number, CED and BW',
    rowNoun: 'bull',
    maxRowCount: MAX_BULL_COUNT,
  };

  const tables: Table[] = [];
  for (const filePath of source.filePaths) {
    tables.push(...(await readTables(filePath, tableOptions, report)));
  }
  assertEntriesMatch(mapping, tables);

  const fileNames = source.filePaths.join(', ');
  let bullCount = 0;
  const rows = tables.flatMap((table) => {
    const settings = getTableSettings(mapping, table);
    if (settings.skip) return [];
    const breed = settings.breed ?? findBreedByName(table.sheetName ?? '') ?? source.breed;
    const units = settings.units ?? source.units;
    const tableRows = readSireTable(table, { ...settings, breed, units }, parseHeader, report);
    bullCount += tableRows.length;
    if (bullCount > MAX_BULL_COUNT) throw createRowLimitError(fileNames, tableOptions);
    return tableRows;
  });
  if (bullCount === 0 && report.errors.length === 0) {
    report.errors.push({ location: fileNames, message: 'there is no bull to publish.' });
  }
  reportDuplicateBulls(rows, report);

  const bulls = rows.map(({ fields }) => ({ id: createBullId(fields), ...fields }));
  const orders = new Map(
    mapping.traits.map(({ definition }) => [definition.key, definition.order]),
  );
  const traitValues = rows.flatMap((row, index) =>
    row.traitValues
      .sort((first, second) => orders.get(first.traitKey)! - orders.get(second.traitKey)!)
      .map((traitValue) => ({ bullId: bulls[index]!.id, ...traitValue })),
  );
  const usedKeys = new Set(traitValues.map(({ traitKey }) => traitKey));
  if (usedKeys.size > MAX_TRAIT_COUNT) {
    throw new InputError(
      `${fileNames}: ${usedKeys.size} traits are over the limit of ${MAX_TRAIT_COUNT} traits. ` +
        'In the mapping file, map some columns to "ignore".',
    );
  }
  const traitDefs = mapping.traits
    .map(({ definition }) => definition)
    .filter(({ key }) => usedKeys.has(key));
  return { bulls, traitValues, traitDefs };
}
