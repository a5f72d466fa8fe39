import pLimit from 'p-limit';

const MEDIA_CONCURRENCY = 4;

/** Runs a few calls at a time, and starts no more after one rejects. */
export function mapConcurrently<Item, Result>(
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const limit = pLimit(MEDIA_CONCURRENCY);
  return Promise.all(items.map((item) => limit(mapItem, item))).finally(limit.clearQueue);
}
