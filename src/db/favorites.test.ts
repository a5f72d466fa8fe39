import { MAX_FAVORITE_NOTE_LENGTH } from '@/src/domain/favorites';
import { buildFavorite, storeFavorites } from '@/tests/factories/favorite';
import { openTestDatabases } from '@/tests/support/databases';

import { deleteFavorite, insertFavorite, readFavorites, updateFavoriteNote } from './favorites';

async function openDatabaseWith(...favorites) {
  const { userDatabase } = await openTestDatabases();
  await storeFavorites(userDatabase, favorites);
  return userDatabase;
}

test('reads a note back unchanged', async () => {
  const database = await openDatabaseWith(buildFavorite());
  const note = `Para vaquillas; "50%" de O'Neil\n🐂`;

  await updateFavoriteNote(database, 'cedar-rim-landmark', note);

  expect(await readFavorites(database)).toEqual([buildFavorite({ note })]);
});

test('keeps the note when the same bullId is inserted again', async () => {
  const database = await openDatabaseWith(buildFavorite({ note: 'For heifers' }));

  await insertFavorite(database, buildFavorite());

  expect(await readFavorites(database)).toEqual([buildFavorite({ note: 'For heifers' })]);
});

test('rejects a note for a bullId that has no favorite', async () => {
  const database = await openDatabaseWith();

  await expect(updateFavoriteNote(database, 'b7', 'Note')).rejects.toThrow('bullId b7');
});

test('rejects a note that the backup schema would refuse', async () => {
  const database = await openDatabaseWith(buildFavorite());
  const note = 'x'.repeat(MAX_FAVORITE_NOTE_LENGTH + 1);

  await expect(updateFavoriteNote(database, 'cedar-rim-landmark', note)).rejects.toThrow('too_big');
});

test('deletes only the given bullId', async () => {
  const database = await openDatabaseWith(buildFavorite(), buildFavorite({ bullId: 'b7' }));

  await deleteFavorite(database, 'b7');

  expect(await readFavorites(database)).toEqual([buildFavorite()]);
});
