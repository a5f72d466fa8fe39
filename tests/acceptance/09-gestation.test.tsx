import { screen } from '@testing-library/react-native';

import { openTab, pickDate, pressButton, renderApp } from '../support/renderApp';

test('check 9: a breeding date and 283 days give the calving date and its window', async () => {
  await renderApp({ state: 'skipped' });
  await openTab('more');
  await pressButton('Gestation calculator');

  await pickDate('Breeding date', '2023-05-15');

  expect(screen.getByLabelText('Gestation days')).toHaveDisplayValue('283');
  expect(screen.getByText('Feb 22, 2024')).toBeOnTheScreen();
  expect(screen.getByText('Feb 8')).toBeOnTheScreen();
  expect(screen.getByText('Mar 7')).toBeOnTheScreen();
});
