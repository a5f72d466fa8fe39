import type { Database } from './db/database';
import type { PushQueue } from './push/queue';

/** The dependencies of the request handlers. */
export interface ServerContext {
  database: Database;
  /** Undefined when no push gateway is configured. */
  pushQueue: PushQueue | undefined;
}
