import { buildRange, buildSavedSearch } from '@/tests/factories/savedSearch';
import { openTestDatabases } from '@/tests/support/databases';

import { deleteSavedSearch, readSavedSearches, writeSavedSearch } from './savedSearches';

let database;

beforeEach(async () => {
  database = (await openTestDatabases()).userDatabase;
});

test('reads back every field exactly', async () => {
  const search = buildSavedSearch({
    name: `O'Dell's "best"; --`,
    query: '100% río',
    breeds: ['angus', 'red-angus'],
    ranges: [buildRange('BW', { max: 1.0499999999999996, maxPercentile: 25 })],
    isOnHandOnly: true,
    sortKey: 'angus.B',
    sortDir: 'desc',
    traitLabels: { BW: { en: 'Birth weight', es: 'Peso al nacer' } },
  });

  await writeSavedSearch(database, search);

  expect(await readSavedSearches(database)).toEqual([search]);
});

test('lists the newest search first', async () => {
  await writeSavedSearch(database, buildSavedSearch({ name: 'Old' }));
  await writeSavedSearch(
    database,
    buildSavedSearch({ name: 'New', createdAt: '2027-02-01T00:00:00.000Z' }),
  );

  expect(await readSavedSearches(database)).toMatchObject([{ name: 'New' }, { name: 'Old' }]);
});

test('keeps the stored search when its replacement has an invalid name', async () => {
  const search = buildSavedSearch();
  await writeSavedSearch(database, search);

  await expect(writeSavedSearch(database, { ...search, name: '' })).rejects.toMatchObject({
    message: expect.stringContaining('CHECK'),
  });

  expect(await readSavedSearches(database)).toEqual([search]);
});

test('deletes only the search with the id', async () => {
  const searches = [buildSavedSearch(), buildSavedSearch()];
  for (const search of searches) await writeSavedSearch(database, search);

  await deleteSavedSearch(database, searches[0].id);

  expect(await readSavedSearches(database)).toEqual([searches[1]]);
});
