import type { FastifyBaseLogger } from 'fastify';
import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';

export interface Queryable {
  query<Row extends QueryResultRow>(sql: string, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** PostgreSQL is unreachable, restarting or overloaded, so the same request can succeed later. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    // A failed connection to a host with several addresses has a `code` and an empty `message`.
    const { message, code } = cause as NodeJS.ErrnoException;
    super(`PostgreSQL is unavailable: ${message || code}`, { cause });
  }
}

const CONNECTION_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 60_000;
// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_CODE_PATTERN = /^(08|53|57)/;

function createQueryable(connection: Pool | PoolClient): Queryable {
  return {
    async query<Row extends QueryResultRow>(sql: string, values?: unknown[]) {
      try {
        return (await connection.query<Row>(sql, values)).rows;
      } catch (error) {
        const isStatementError =
          error instanceof DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(error.code ?? '');
        throw isStatementError ? error : new DatabaseUnavailableError(error);
      }
    },
  };
}

export function createDatabase(databaseUrl: string, logger: FastifyBaseLogger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. The pool discards the connection itself.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'PostgreSQL connection lost');
  pool.on('error', logConnectionError);

  return {
    ...createQueryable(pool),

    async runTransaction(operation) {
      const client = await pool.connect().catch((error: unknown) => {
        throw new DatabaseUnavailableError(error);
      });
      client.on('error', logConnectionError);
      const transaction = createQueryable(client);
      try {
        await transaction.query('BEGIN');
        const result = await operation(transaction);
        await transaction.query('COMMIT');
        client.off('error', logConnectionError).release();
        return result;
      } catch (error) {
        // Destroying the connection rolls back, and works when the connection itself has failed.
        client.release(true);
        throw error;
      }
    },

    close: () => pool.end(),
  };
}
