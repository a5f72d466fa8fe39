import { randomBytes } from 'node:crypto';

import { startBackend } from '@/dev/launcher/backend';
import {
  createTemporaryDatabase,
  executeSql,
  type TemporaryDatabase,
} from '@/dev/launcher/database';
import { publishSampleData } from '@/dev/sample/publishSampleData';

/** Creates a database that holds the published sample catalog, news and reps. */
export async function createSampleDatabase(): Promise<TemporaryDatabase> {
  const database = await createTemporaryDatabase();
  try {
    const backend = await startBackend({ databaseUrl: database.url });
    await publishSampleData(backend.adminClient).finally(backend.stop);
    return database;
  } catch (error) {
    await database.drop();
    throw error;
  }
}

/** Copies the database at `templateUrl`, which must have no open connection. */
export async function cloneDatabase(templateUrl: string): Promise<TemporaryDatabase> {
  const templateName = new URL(templateUrl).pathname.slice(1);
  const cloneName = `${templateName}_${randomBytes(4).toString('hex')}`;
  const getUrl = (name: string) => Object.assign(new URL(templateUrl), { pathname: name }).href;

  await executeSql(getUrl('postgres'), `CREATE DATABASE ${cloneName} TEMPLATE ${templateName}`);
  return {
    url: getUrl(cloneName),
    async drop() {
      await executeSql(getUrl('postgres'), `DROP DATABASE ${cloneName} WITH (FORCE)`);
    },
  };
}
