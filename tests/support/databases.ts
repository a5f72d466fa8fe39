import { createNodeDatabaseService } from '@/dev/fakes/node/database';
import { openDatabases } from '@/src/db/openDatabases';

import { createTemporaryDirectory } from './temporaryDirectory';

/** Opens migrated, empty databases. Passing the same `directory` again simulates a restart. */
export function openTestDatabases(directory = createTemporaryDirectory()) {
  return openDatabases(createNodeDatabaseService(directory));
}
