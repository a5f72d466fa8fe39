import type { NewsItem } from '@/contract/news';
import type { SqlExecutor } from '@/src/services/database';

import { defineCachedResponse } from './cachedResponse';
import { defineKeyValue } from './keyValues';

/** In `catalog.db`: the last feeds fetched, with one element per item and language. */
export const newsEntry = defineCachedResponse<NewsItem[]>('news');

/** In `user.db`. */
const readNewsIdsEntry = defineKeyValue<string[]>('readNewsIds');

export async function listReadNewsIds(executor: SqlExecutor): Promise<string[]> {
  return (await readNewsIdsEntry.read(executor)) ?? [];
}

export async function addReadNewsIds(transaction: SqlExecutor, newsIds: string[]): Promise<void> {
  const storedIds = await listReadNewsIds(transaction);
  await readNewsIdsEntry.write(transaction, [...new Set([...storedIds, ...newsIds])]);
}
