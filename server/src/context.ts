import type { Database } from './db/database';

/** The dependencies of the request handlers. */
export interface ServerContext {
  database: Database;
}
