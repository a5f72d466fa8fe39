import type { DatabaseName } from '@/src/services/database';

import { expect, test } from './support/fixtures';
import type { AppDriver } from '../e2e/support/appDriver';

const CORRUPT_SCHEMA_SQL = `
  PRAGMA writable_schema = ON;
  UPDATE sqlite_schema SET sql = 'CREATE TABLE key_values (' WHERE name = 'key_values'`;

async function restartAfterSql(app: AppDriver, name: DatabaseName, sql: string) {
  await app.callFakes(
    async (fakes, change) => (await fakes.database.open(change.name)).execute(change.sql),
    { name, sql },
  );
  await app.restart();
}

const CASES = [
  ['catalogReset', 'catalog.db', CORRUPT_SCHEMA_SQL],
  ['corrupt', 'user.db', CORRUPT_SCHEMA_SQL],
  ['newerVersion', 'user.db', 'PRAGMA user_version = 99'],
  ['crash', 'user.db', 'DROP TABLE settings'],
] as const;

for (const [cause, name, sql] of CASES) {
  test(`recovery from ${cause}`, async ({ app, page, t, capture }) => {
    await app.openWithCatalog();
    await restartAfterSql(app, name, sql);
    await expect(page.getByText(t(`recovery.${cause}.title`))).toBeVisible();
    await capture(cause);
  });
}
