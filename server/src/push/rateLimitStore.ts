import type { FastifyRateLimitStore, FastifyRateLimitStoreCtor } from '@fastify/rate-limit';

import type { Queryable } from '../db/database';

interface Counter {
  current: number;
  /** Milliseconds until the window ends. */
  ttl: number;
}

const INCREMENT_SQL = `
  INSERT INTO rate_limits AS counter (key, request_count, expires_at)
  VALUES ($1, 1, now() + $2 * interval '1 millisecond')
  ON CONFLICT (key) DO UPDATE SET
    request_count = CASE WHEN counter.expires_at > now() THEN counter.request_count + 1 ELSE 1 END,
    expires_at =
      CASE WHEN counter.expires_at > now() THEN counter.expires_at ELSE excluded.expires_at END
  RETURNING request_count AS current,
    (extract(epoch FROM expires_at - now()) * 1000)::integer AS ttl`;

/** Keeps fixed-window counters in PostgreSQL, so that every instance enforces the same limit. */
export function createRateLimitStoreClass(database: Queryable): FastifyRateLimitStoreCtor {
  return class PostgresStore implements FastifyRateLimitStore {
    incr(
      key: string,
      callback: (error: Error | null, counter?: Counter) => void,
      windowMs: number,
    ): void {
      database
        .query<Counter>(INCREMENT_SQL, [key, windowMs])
        .then(([counter]) => callback(null, counter), callback);
    }

    child(): FastifyRateLimitStore {
      return this;
    }
  };
}

export async function deleteExpiredCounters(database: Queryable): Promise<void> {
  await database.query('DELETE FROM rate_limits WHERE expires_at < now()');
}
