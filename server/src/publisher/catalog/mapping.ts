import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseDocument } from 'yaml';
import { z } from 'zod';

import { BREEDS } from '@/contract/breeds';
import { MAX_TRAIT_COUNT, TRAIT_GROUPS } from '@/contract/catalog';
import { localizedTextSchema } from '@/contract/languages';
import { UNIT_SYSTEMS } from '@/contract/units';

import { TRAITS } from '../../traits';
import type { Trait } from '../../traits/types';
import { decodeText, readInputFile } from '../input/files';
import type { Table } from '../input/tables';
import { InputError } from '../report';
import { findBreedByName } from './breeds';

// The file is parsed with YAML's failsafe schema, so every scalar arrives as a string.
const keywordSchema = z.string().trim().toLowerCase();
const numberSchema = z.string().min(1).pipe(z.coerce.number());
const breedSchema = z
  .string()
  .transform((text) => findBreedByName(text) ?? text)
  .pipe(z.enum(BREEDS));

const translationsSchema = localizedTextSchema.extend({ en: z.string().min(1) }).strict();

const tableSettingsSchema = z.strictObject({
  file: z.string().optional(),
  sheet: z.string().optional(),
  skip: z.stringbool().optional(),
  breed: breedSchema.optional(),
  units: keywordSchema.pipe(z.enum(UNIT_SYSTEMS)).optional(),
  zeroRuns: keywordSchema.pipe(z.enum(['blank', 'zero'])).optional(),
  columns: z.record(z.string(), z.string()).optional(),
  breeds: z.record(z.string(), breedSchema).optional(),
});
export type TableSettings = z.infer<typeof tableSettingsSchema>;

const customTraitSchema = z
  .strictObject({
    key: z.string().regex(/^[A-Za-z][\w.-]*$/, 'use letters and digits, without spaces'),
    abbreviation: z.string().min(1).optional(),
    kind: keywordSchema.pipe(z.enum(['epd', 'index', 'trait'])).default('epd'),
    group: keywordSchema.pipe(z.enum(TRAIT_GROUPS)).optional(),
    labels: translationsSchema,
    descriptions: translationsSchema.optional(),
    unit: z.string().default(''),
    higherIsBetter: z.stringbool(),
    maxDecimals: numberSchema.pipe(z.int().min(0).max(6)).default(2),
    min: numberSchema,
    max: numberSchema,
  })
  .refine(({ min, max }) => min < max, { path: ['min'], error: 'must be less than max' });

const mappingSchema = z.strictObject({
  tables: z.array(tableSettingsSchema).default([]),
  traits: z
    .array(customTraitSchema)
    .max(MAX_TRAIT_COUNT, `over the limit of ${MAX_TRAIT_COUNT} traits`)
    .default([]),
});

export interface Mapping {
  filePath: string;
  tables: TableSettings[];
  /** The built-in traits, then the file's own. */
  traits: Trait[];
}

export const EMPTY_MAPPING: Mapping = { filePath: '', tables: [], traits: TRAITS };

function createCustomTrait(source: z.infer<typeof customTraitSchema>, index: number): Trait {
  const { min, max, ...fields } = source;
  return {
    definition: {
      ...fields,
      abbreviation: source.abbreviation ?? source.key,
      group: source.group ?? (source.kind === 'index' ? 'index' : 'other'),
      order: TRAITS.length + index,
    },
    plausibleRange: [min, max],
    headerAliases: [],
  };
}

function describeIssue({ path: keys, message }: z.core.$ZodIssue): string {
  const location = keys.map((key) => (typeof key === 'number' ? `entry ${key + 1}` : String(key)));
  return [...location, message].join(': ');
}

export async function readMapping(filePath: string): Promise<Mapping> {
  const text = decodeText(filePath, await readInputFile(filePath));
  const document = parseDocument(text, { schema: 'failsafe' });
  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new InputError(
      `${filePath}: ${syntaxError.message.trimEnd()}\n` +
        'Indent with spaces, and put quotation marks around each column header.',
    );
  }
  const result = mappingSchema.safeParse(document.toJS());
  if (!result.success) {
    const issues = result.error.issues.map(describeIssue).join('; ');
    throw new InputError(`${filePath}: ${issues}. Compare it with templates/mapping.yaml.`);
  }

  const traits = [...TRAITS, ...result.data.traits.map(createCustomTrait)];
  const keys = traits.map(({ definition }) => definition.key.toLowerCase());
  const duplicate = traits.find((_, index) => keys.indexOf(keys[index]!) !== index);
  if (duplicate) {
    const { key } = duplicate.definition;
    throw new InputError(`${filePath}: a trait with the key "${key}" exists. Choose another key.`);
  }
  return { filePath, tables: result.data.tables, traits };
}

function matchesFile({ file }: TableSettings, filePath: string): boolean {
  if (file === undefined) return true;
  const normalizePath = (text: string): string =>
    path.posix.join('/', text.replaceAll('\\', '/')).normalize().toLowerCase();
  return normalizePath(path.resolve(filePath)).endsWith(normalizePath(file));
}

function matchesTable(entry: TableSettings, table: Table): boolean {
  const isSheetMatch =
    entry.sheet === undefined || entry.sheet.toLowerCase() === table.sheetName?.toLowerCase();
  return isSheetMatch && matchesFile(entry, table.filePath);
}

/** Merges the entries that match `table`. A later entry overrides an earlier one. */
export function getTableSettings(mapping: Mapping, table: Table): TableSettings {
  return mapping.tables
    .filter((entry) => matchesTable(entry, table))
    .reduce(
      (settings, entry) => ({
        ...settings,
        ...entry,
        columns: { ...settings.columns, ...entry.columns },
        breeds: { ...settings.breeds, ...entry.breeds },
      }),
      {},
    );
}

/**
 * Rejects an entry with a misspelled file or sheet, whose units would otherwise go unused. An entry
 * for a neighboring file is accepted, so that one file of a catalog can be validated alone.
 */
export function assertEntriesMatch(mapping: Mapping, tables: Table[]): void {
  const filePaths = tables.map(({ filePath }) => filePath);
  const directories = ['.', ...[mapping.filePath, ...filePaths].map(path.dirname)];
  for (const entry of mapping.tables) {
    if (tables.some((table) => matchesTable(entry, table))) continue;
    const isFileGiven = filePaths.some((filePath) => matchesFile(entry, filePath));
    const isNeighbor = directories.some((directory) =>
      existsSync(path.resolve(directory, entry.file ?? '')),
    );
    if (isFileGiven || !isNeighbor) {
      const subject = isFileGiven ? `sheet "${entry.sheet}"` : `file "${entry.file}"`;
      throw new InputError(`${mapping.filePath}: there is no ${subject}. Check its spelling.`);
    }
  }
}
