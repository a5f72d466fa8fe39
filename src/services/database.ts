export type SqlValue = string | number | null;
export type DatabaseName = 'user.db' | 'catalog.db';

export interface SqlExecutor {
  /** Runs one or more statements that have no parameters. */
  execute(sql: string): Promise<void>;
  /** Runs one statement and resolves to the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  getRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  close(): Promise<void>;
}

export interface DatabaseService {
  /** Opens or creates the file. The caller enables foreign keys and runs migrations. */
  open(name: DatabaseName): Promise<SqlConnection>;
  /** Deletes `catalog.db`. Its connection must be closed. */
  deleteCatalogFile(): Promise<void>;
  /** Renames `user.db` to a timestamped name, so the next `open` creates an empty file. Its connection must be closed. */
  archiveUserFile(): Promise<void>;
}
