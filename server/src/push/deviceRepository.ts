import type { Language } from '@/contract/languages';
import type { PushMessage, PushRegistration } from '@/contract/push';

import { MAX_BATCH_SIZE, type Platform } from './sender';
import type { Queryable } from '../db/database';

export interface RecipientGroup {
  platform: Platform;
  lang: Language;
  tokens: string[];
}

const OPT_IN_COLUMNS = { news: 'notify_news', data: 'notify_data' } as const;

export async function upsertDevice(
  database: Queryable,
  { token, platform, lang, notifyNews, notifyData }: Required<PushRegistration>,
): Promise<void> {
  await database.query(
    `INSERT INTO devices (token, platform, lang, notify_news, notify_data)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (token) DO UPDATE
     SET platform = $2, lang = $3, notify_news = $4, notify_data = $5, registered_at = now()`,
    [token, platform, lang, notifyNews, notifyData],
  );
}

export async function findDeviceIds(database: Queryable, tokens: string[]): Promise<string[]> {
  const rows = await database.query<{ id: string }>(
    'SELECT id FROM devices WHERE token = ANY($1)',
    [tokens],
  );
  return rows.map((row) => row.id);
}

export async function deleteDevices(database: Queryable, tokens: string[]): Promise<void> {
  await database.query('DELETE FROM devices WHERE token = ANY($1)', [tokens]);
}

/** Splits the ids of the devices that opted in to `type` into batches of `MAX_BATCH_SIZE`. */
export async function listDeviceIdBatches(
  database: Queryable,
  type: PushMessage['type'],
): Promise<string[][]> {
  const rows = await database.query<{ ids: string[] }>(
    `SELECT array_agg(id) AS ids
     FROM (
       SELECT id, (row_number() OVER (ORDER BY id) - 1) / $1 AS batch_index
       FROM devices WHERE ${OPT_IN_COLUMNS[type]}
     ) AS recipients
     GROUP BY batch_index`,
    [MAX_BATCH_SIZE],
  );
  return rows.map((row) => row.ids);
}

/** Groups the devices among `deviceIds` that are still opted in to `type`. */
export function listRecipientGroups(
  database: Queryable,
  type: PushMessage['type'],
  deviceIds: string[],
): Promise<RecipientGroup[]> {
  return database.query<RecipientGroup>(
    `SELECT platform, lang, array_agg(token) AS tokens
     FROM devices WHERE id = ANY($1) AND ${OPT_IN_COLUMNS[type]}
     GROUP BY platform, lang`,
    [deviceIds],
  );
}
