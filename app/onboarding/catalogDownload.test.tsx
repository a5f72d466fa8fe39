import { screen } from '@testing-library/react-native';

import { insertFavorite } from '@/src/db/favorites';
import { buildCatalog, buildSampleCatalog } from '@/tests/factories/catalog';
import { buildFavorite } from '@/tests/factories/favorite';
import {
  getListedBullNames,
  openTab,
  pressButton,
  renderApp,
  returnToForeground,
} from '@/tests/support/renderApp';

describe('first run', () => {
  test('shows the size of the catalog before the download', async () => {
    await renderApp({
      state: 'fresh',
      prepare: ({ server }) => server.setCatalog(buildSampleCatalog(), { compressedBytes: 98_000 }),
    });

    expect(await screen.findByText('5 bulls · 98 KB')).toBeOnTheScreen();
  });

  test('asks for a connection when offline', async () => {
    await renderApp({
      state: 'fresh',
      prepare: ({ services }) => services.network.setState('offline'),
    });

    expect(screen.getByText('Connect to download the bull catalog')).toBeOnTheScreen();
  });

  test('opens the planner when skipped', async () => {
    await renderApp({ state: 'fresh' });

    await pressButton('Use the planner and tanks first');

    expect(await screen.findByText('Plan your breeding season')).toBeOnTheScreen();
  });

  test('stays skipped after a restart', async () => {
    const { restartApp } = await renderApp({ state: 'fresh' });
    await pressButton('Use the planner and tanks first');
    await screen.findByTestId('tab-tanks');

    await restartApp();

    expect(screen.getByTestId('tab-tanks')).toBeOnTheScreen();
  });

  test('returns to the download button after Cancel', async () => {
    await renderApp({
      state: 'fresh',
      prepare: ({ server }) => server.setFault('/catalog/:version', { type: 'stall' }),
    });
    await pressButton('Download catalog');
    await screen.findByText('Downloading 5 bulls');

    await pressButton('Cancel');

    expect(await screen.findByRole('button', { name: 'Download catalog' })).toBeOnTheScreen();
  });

  test('downloads on retry after a refusal', async () => {
    const { server } = await renderApp({ state: 'fresh' });
    server.setFault('/catalog/:version', { type: 'refuse' });
    await pressButton('Download catalog');
    await screen.findByText(/The download did not finish/);
    server.setFault('/catalog/:version', null);

    await pressButton('Try again');

    expect(await screen.findByText('Cedar Rim Landmark')).toBeOnTheScreen();
  });
});

describe('update', () => {
  const newCatalog = buildCatalog([{ name: 'Lone Pine Surveyor' }], '2027.2');

  test('shows the banner on launch without downloading', async () => {
    const { server } = await renderApp({ prepare: ({ server }) => server.setCatalog(newCatalog) });

    await screen.findByText('New genetic data is available');

    expect(server.requests.map((request) => request.url)).not.toContain('/catalog/2027.2');
  });

  test('shows the banner on returning to the foreground', async () => {
    const { server } = await renderApp();
    await openTab('more');
    await pressButton('Settings');
    await screen.findByRole('button', { name: 'Check for updates', busy: false });
    await pressButton('Check for updates');
    await screen.findByText('Your catalog is up to date');
    await openTab('bulls');
    server.setCatalog(newCatalog);

    returnToForeground();

    expect(await screen.findByText('New genetic data is available')).toBeOnTheScreen();
  });

  test('treats an older version on the server as an update', async () => {
    await renderApp({ prepare: ({ server }) => server.setCatalog(buildSampleCatalog('2026.9')) });

    expect(await screen.findByText('New genetic data is available')).toBeOnTheScreen();
  });

  test('counts the favorites that the update removes', async () => {
    await renderApp({
      prepare: async ({ server, userDatabase }) => {
        server.setCatalog(newCatalog);
        await insertFavorite(userDatabase, buildFavorite());
        await insertFavorite(userDatabase, buildFavorite({ bullId: 'removed-earlier' }));
      },
    });

    await pressButton('Update');

    expect(await screen.findByText(/1 of your favorites is no longer in it/)).toBeOnTheScreen();
  });

  test('keeps the list when the update fails', async () => {
    const { server } = await renderApp({ prepare: ({ server }) => server.setCatalog(newCatalog) });
    await screen.findByText('New genetic data is available');
    server.setFault('/catalog/:version', { type: 'captive-portal' });

    await pressButton('Update');

    await screen.findByText(/The catalog arrived incomplete/);
    expect(getListedBullNames()).toHaveLength(5);
  });
});
