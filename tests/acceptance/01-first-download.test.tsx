import { screen } from '@testing-library/react-native';

import { getListedBullNames, openTab, pressButton, renderApp } from '../support/renderApp';

test('check 1: a fresh install downloads the catalog, lists every bull and shows the version', async () => {
  await renderApp({ state: 'fresh' });

  await pressButton('Download catalog');

  await screen.findByText('Basalt Creek Anvil');
  expect(getListedBullNames()).toEqual([
    'Basalt Creek Anvil',
    'Cedar Rim Landmark',
    'Cedar Rim Surveyor',
    'Río Seco Relámpago',
    'Sandhill Advance 40K',
  ]);
  await openTab('more');
  await pressButton('Settings');
  expect(await screen.findByText('2027.1')).toBeOnTheScreen();
});
