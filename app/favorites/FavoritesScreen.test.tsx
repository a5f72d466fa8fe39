import { screen, waitFor } from '@testing-library/react-native';

import * as rowLayout from '@/components/BullRowLayout';
import { readFavorites } from '@/src/db/favorites';
import * as tankHooks from '@/src/hooks/tanks';
import { buildFavorite, storeFavorites } from '@/tests/factories/favorite';
import {
  enterText,
  getListedBullNames,
  openTab,
  pressButton,
  pressOption,
  renderApp,
} from '@/tests/support/renderApp';

const LANDMARK = buildFavorite();
const ANVIL = buildFavorite({ bullId: 'basalt-creek-anvil', bullLabel: 'Basalt Creek Anvil' });
const RETIRED = buildFavorite({ bullId: 'retired', bullLabel: 'Old Timer', bullCode: '99AN7' });

async function openFavorites(favorites, state = 'installed') {
  const app = await renderApp({
    state,
    prepare: ({ userDatabase }) => storeFavorites(userDatabase, favorites),
  });
  await openTab('favorites');
  return app;
}

test('sorts favorites like the Bulls list', async () => {
  await openFavorites([ANVIL, LANDMARK]);

  await pressButton('Sort by Name');
  await pressOption(/Weaning weight/);

  expect(getListedBullNames()).toEqual(['Cedar Rim Landmark', 'Basalt Creek Anvil']);
});

test('lists a bull that left the catalog by its stored label', async () => {
  await openFavorites([RETIRED, LANDMARK]);

  expect(await screen.findByRole('button', { name: /Old Timer/ })).toHaveTextContent(
    /99AN7 · No longer in catalog/,
  );
});

test('does not say that a bull left when no catalog is installed', async () => {
  await openFavorites([LANDMARK], 'skipped');

  expect(await screen.findByRole('button', { name: /Cedar Rim Landmark/ })).not.toHaveTextContent(
    /No longer in catalog/,
  );
});

test('removes a favorite that left the catalog', async () => {
  await openFavorites([RETIRED]);

  await pressButton(/Old Timer/);
  await pressButton('Remove from favorites');
  await pressButton('Remove');

  expect(await screen.findByText('No favorites yet')).toBeOnTheScreen();
});

test('saves a note', async () => {
  const { userDatabase } = await openFavorites([LANDMARK]);

  await pressButton(/Cedar Rim Landmark/);
  await pressButton(/Add a private note/);
  await enterText('Note', ' For heifers ');
  await pressButton('Save');

  await screen.findByRole('button', { name: /For heifers/ });
  expect(await readFavorites(userDatabase)).toEqual([{ ...LANDMARK, note: 'For heifers' }]);
});

test('keeps a favorite with a note when its removal is cancelled', async () => {
  const favorite = { ...LANDMARK, note: 'For heifers' };
  const { userDatabase } = await openFavorites([favorite]);

  await pressButton(/Cedar Rim Landmark/);
  await pressButton('Remove from favorites');
  await pressButton('Cancel');

  expect(await readFavorites(userDatabase)).toEqual([favorite]);
});

test('toggling a favorite re-renders one row of the Bulls list', async () => {
  const renderRow = jest.spyOn(rowLayout, 'BullRowLayout');
  // The marks of a row call this hook once per render.
  const renderMarks = jest.spyOn(tankHooks, 'useStrawsOnHand');
  await renderApp();
  await pressButton(/Cedar Rim Landmark/);
  await screen.findByText('Basalt Creek Summit');
  expect(new Set(renderMarks.mock.calls.flat()).size).toBe(5);
  renderRow.mockClear();
  renderMarks.mockClear();

  await pressButton('Add to favorites');

  await waitFor(() => expect(renderMarks.mock.calls).toEqual([['cedar-rim-landmark']]));
  expect(renderRow).not.toHaveBeenCalled();
});
