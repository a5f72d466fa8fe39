import type { Queryable } from '../db/database';
import { HttpError } from '../http/errors';

const MEDIA_PATH_PREFIX = '/media/';

export interface MediaSlice {
  content: Buffer;
  /** Size of the whole file. */
  totalBytes: number;
}

export async function insertMedia(
  database: Queryable,
  name: string,
  content: Buffer,
): Promise<void> {
  await database.query('INSERT INTO media (name, content) VALUES ($1, $2) ON CONFLICT DO NOTHING', [
    name,
    content,
  ]);
}

export async function findMediaSlice(
  database: Queryable,
  name: string,
  byteOffset: number,
  byteCount: number,
): Promise<MediaSlice | undefined> {
  const [slice] = await database.query<MediaSlice>(
    `SELECT substring(content FROM $2::integer + 1 FOR $3::integer) AS content,
       octet_length(content) AS "totalBytes"
     FROM media WHERE name = $1`,
    [name, byteOffset, byteCount],
  );
  return slice;
}

export async function findMissingName(
  database: Queryable,
  names: string[],
): Promise<string | undefined> {
  const [row] = await database.query<{ name: string }>(
    'SELECT unnest($1::text[]) AS name EXCEPT SELECT name FROM media LIMIT 1',
    [names],
  );
  return row?.name;
}

/** Throws a 400 error when one of `urls` is a `/media/` path that this server cannot serve. */
export async function assertMediaUploaded(database: Queryable, urls: string[]): Promise<void> {
  const names = urls
    .filter((url) => url.startsWith(MEDIA_PATH_PREFIX))
    .map((url) => url.slice(MEDIA_PATH_PREFIX.length));
  const missingName = await findMissingName(database, names);
  if (missingName !== undefined) {
    throw new HttpError(400, `${MEDIA_PATH_PREFIX}${missingName} has not been uploaded`);
  }
}
