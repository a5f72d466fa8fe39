import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

import { getDatabaseUrl } from './settings';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_CODE = '3D000';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs one statement on a connection of its own. */
export async function executeSql(databaseUrl: string, sql: string): Promise<unknown[]> {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

async function createMissingDatabase(databaseUrl: string): Promise<void> {
  try {
    await executeSql(databaseUrl, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE)) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
    await executeSql(maintenanceUrl, `CREATE DATABASE ${escapeIdentifier(databaseName)}`);
  }
}

/** Creates the database unless it exists. Rejects with one line that says what to set. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  try {
    await createMissingDatabase(databaseUrl);
  } catch (cause) {
    const { message, code } = cause as NodeJS.ErrnoException;
    throw new Error(
      `Cannot use PostgreSQL (${message || code}): start it, or set ` +
        'DATABASE_URL=postgres://USER:PASSWORD@HOST:5432/sirebook_dev',
      { cause },
    );
  }
}

/** Creates an empty database on the PostgreSQL server that `DATABASE_URL` names. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const databaseName = `sirebook_test_${randomBytes(6).toString('hex')}`;
  const url = replaceDatabaseName(getDatabaseUrl(), databaseName);
  await ensureDatabase(url);
  return {
    url,
    async drop() {
      const maintenanceUrl = replaceDatabaseName(url, 'postgres');
      await executeSql(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
