import { screen } from '@testing-library/react-native';

import { enterMinCalvingEase } from '../support/filterSheet';
import { enterText, getListedBullNames, pressButton, renderApp } from '../support/renderApp';

test('check 4: a filter saved as "Heifer bulls" returns the same results after clearing', async () => {
  await renderApp();
  await enterMinCalvingEase('13');
  await pressButton('Save search');
  await enterText('Name', 'Heifer bulls');
  await pressButton('Save');
  await pressButton('Clear filters');
  expect(getListedBullNames()).toHaveLength(5);

  await pressButton('Saved searches');
  await pressButton(/^Heifer bulls/);

  await screen.findByText('2 of 5 bulls');
  expect(getListedBullNames()).toEqual(['Basalt Creek Anvil', 'Cedar Rim Landmark']);
});
