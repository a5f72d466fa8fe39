import { act, screen, waitFor } from '@testing-library/react-native';

import { readFavorites } from '@/src/db/favorites';

import { buildSampleCatalog } from '../factories/catalog';
import { buildFavorite, storeFavorites } from '../factories/favorite';
import { openTab, pressButton, renderApp, returnToForeground } from '../support/renderApp';

const BANNER_TEXT = 'New genetic data is available';

async function renderAppWithUnreachableServer() {
  return renderApp({ prepare: ({ server }) => server.setFault('*', { type: 'refuse' }) });
}

test('check 12: a data push shows the banner, and updating keeps the favorites', async () => {
  const favorite = buildFavorite({ bullId: 'cedar-rim-landmark' });
  const { services, server, userDatabase } = await renderApp({
    prepare: ({ userDatabase }) => storeFavorites(userDatabase, [favorite]),
  });
  await waitFor(() => expect(server.pushRegistrations).toHaveLength(1));
  server.setCatalog(buildSampleCatalog('2027.2'));

  act(() => services.push.receiveMessage({ type: 'data', id: '2027.2' }));

  await screen.findByText(BANNER_TEXT);
  expect(services.files.getDownloadedUrls()).not.toContain(`${server.url}/catalog/2027.2`);
  await pressButton('Update');
  await openTab('more');
  expect(await screen.findByText('Catalog 2027.2 · up to date')).toBeOnTheScreen();
  expect(await readFavorites(userDatabase)).toEqual([favorite]);
});

test.each(['2027.2', undefined])(
  'the banner of a data push with id %s survives a restart without the server',
  async (id) => {
    const { services, restartApp } = await renderAppWithUnreachableServer();
    act(() => services.push.receiveMessage({ type: 'data', id }));
    await screen.findByText(BANNER_TEXT);

    await restartApp();

    expect(await screen.findByText(BANNER_TEXT)).toBeOnTheScreen();
  },
);

test('the banner disappears when the server confirms the installed version', async () => {
  const { services, server } = await renderAppWithUnreachableServer();
  act(() => services.push.receiveMessage({ type: 'data', id: '2027.2' }));
  await screen.findByText(BANNER_TEXT);

  server.setFault('*', null);

  await waitFor(() => {
    returnToForeground();
    expect(screen.queryByText(BANNER_TEXT)).not.toBeOnTheScreen();
  });
});

test('tapping a data push returns to the Bulls list and its banner', async () => {
  const { services, server } = await renderApp();
  await pressButton(/Cedar Rim Landmark/);
  await openTab('more');
  server.setCatalog(buildSampleCatalog('2027.2'));

  act(() => services.push.openMessage({ type: 'data', id: '2027.2' }));

  expect(await screen.findByText(BANNER_TEXT)).toBeVisible();
});
