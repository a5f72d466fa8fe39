import { screen } from '@testing-library/react-native';

import { enterMinCalvingEase } from '../support/filterSheet';
import { getListedBullNames, pressButton, renderApp } from '../support/renderApp';

test('check 3: a minimum on an EPD that some bulls lack lists only values at or above it', async () => {
  await renderApp();

  await enterMinCalvingEase('13');
  await pressButton('Apply · 2 bulls');

  expect(getListedBullNames()).toEqual(['Basalt Creek Anvil', 'Cedar Rim Landmark']);
  expect(screen.getByText('2 bulls left out for lacking a value')).toBeOnTheScreen();
});
