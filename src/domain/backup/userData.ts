import { z } from 'zod';

import { breedingSchema, planSireSchema } from '../breeding';
import { favoriteSchema } from '../favorites';
import { planSchema } from '../plan';
import { protocolSchema } from '../protocol';
import { savedSearchSchema } from '../savedSearch';
import { settingsSchema } from '../settings';
import {
  historyEntrySchema,
  inventoryLineSchema,
  nitrogenFillSchema,
  tankSchema,
} from '../tanks/entities';

const preferencesSchema = settingsSchema.extend({ chosenRepId: z.string() });

const settingSchema = z
  .object({ id: preferencesSchema.keyof(), value: z.union([z.string(), z.boolean()]) })
  .refine(({ id, value }) => preferencesSchema.shape[id].safeParse(value).success, {
    error: 'value is not valid for this setting id',
  });

/** The schema of one record of each collection. Together they hold all personal data. */
export const RECORD_SCHEMAS = {
  settings: settingSchema,
  favorites: favoriteSchema,
  savedSearches: savedSearchSchema,
  protocols: protocolSchema,
  plans: planSchema,
  sires: planSireSchema,
  breedings: breedingSchema,
  tanks: tankSchema,
  lines: inventoryLineSchema,
  // Compiled, because history is by far the longest collection.
  history: z.compile(historyEntrySchema),
  fills: nitrogenFillSchema,
};

export type Collection = keyof typeof RECORD_SCHEMAS;
export type UserData = { [Name in Collection]: z.infer<(typeof RECORD_SCHEMAS)[Name]>[] };
export type UserRecord = UserData[Collection][number];

export const COLLECTIONS = Object.keys(RECORD_SCHEMAS) as Collection[];

/** The part of the personal data that a file holds and that importing it can change. */
export const dataScopeSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('all') }),
  z.object({ kind: z.enum(['plan', 'tank']), id: z.uuid() }),
]);
export type DataScope = z.infer<typeof dataScopeSchema>;

/** `getRecords` must return records of the collection that it receives. */
export function buildUserData(getRecords: (collection: Collection) => UserRecord[]): UserData {
  return Object.fromEntries(COLLECTIONS.map((name) => [name, getRecords(name)])) as UserData;
}

export const EMPTY_USER_DATA = buildUserData(() => []);

export function countRecords(data: UserData): number {
  return COLLECTIONS.reduce((total, collection) => total + data[collection].length, 0);
}

export function getRecordKey(record: UserRecord): string {
  return 'id' in record ? record.id : record.bullId;
}

export function indexByKey<Item extends UserRecord>(records: Item[]): Map<string, Item> {
  return new Map(records.map((record) => [getRecordKey(record), record]));
}

/** Returns the `records` whose key is not in `otherRecords`. */
export function subtractRecords<Item extends UserRecord>(
  records: Item[],
  otherRecords: UserRecord[],
): Item[] {
  const otherKeys = new Set(otherRecords.map(getRecordKey));
  return records.filter((record) => !otherKeys.has(getRecordKey(record)));
}

/** Returns the name of the plan or tank in `scope`, or '' when the scope is all data. */
export function getScopeName(scope: DataScope, data: UserData): string {
  return scope.kind === 'all' ? '' : ((data.plans[0] ?? data.tanks[0])?.name ?? '');
}
