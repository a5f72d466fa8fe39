import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlExecutor } from '@/src/services/database';

/** One connection whose statements and transactions run one at a time, in call order. */
export interface Database extends SqlConnection {
  /** `work` must use the executor it receives; calling the database itself inside it deadlocks. */
  runTransaction<Result>(work: (transaction: SqlExecutor) => Promise<Result>): Promise<Result>;
}

export function createDatabase(connection: SqlConnection): Database {
  const mutex = new Mutex();
  return {
    execute: (sql) => mutex.runExclusive(() => connection.execute(sql)),
    run: (sql, parameters) => mutex.runExclusive(() => connection.run(sql, parameters)),
    getRows: (sql, parameters) => mutex.runExclusive(() => connection.getRows(sql, parameters)),
    close: () => mutex.runExclusive(() => connection.close()),
    runTransaction: (work) =>
      mutex.runExclusive(async () => {
        await connection.execute('BEGIN IMMEDIATE');
        try {
          const result = await work(connection);
          await connection.execute('COMMIT');
          return result;
        } catch (error) {
          // SQLite rolls back by itself on a full disk; the ROLLBACK error would hide that cause.
          await connection.execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
