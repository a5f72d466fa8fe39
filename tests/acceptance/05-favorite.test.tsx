import { screen } from '@testing-library/react-native';

import { getListedBullNames, openTab, pressButton, renderApp } from '../support/renderApp';

test('check 5: a favorite is listed in Favorites after a restart', async () => {
  const { restartApp } = await renderApp();
  await pressButton(/Cedar Rim Landmark/);
  await pressButton('Add to favorites');
  await screen.findByRole('button', { name: 'Remove from favorites' });

  await restartApp();
  await openTab('favorites');

  await screen.findByText('1 bull');
  expect(getListedBullNames()).toEqual(['Cedar Rim Landmark']);
});
