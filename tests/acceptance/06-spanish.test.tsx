import { screen } from '@testing-library/react-native';

import { openTab, pressButton, pressOption, renderApp } from '../support/renderApp';

test('check 6: switching to Spanish translates the menus and the trait labels', async () => {
  await renderApp();
  await openTab('more');
  await pressButton('Settings');

  await pressOption('Español');

  expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
  expect(screen.getByText('Termos')).toBeOnTheScreen();
  await openTab('bulls');
  await pressButton(/Cedar Rim Landmark/);
  expect(await screen.findByText('Peso al destete')).toBeOnTheScreen();
});
