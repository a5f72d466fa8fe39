import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { toLocalDate } from '@/src/domain/localTime';
import {
  enterText,
  getListedBullNames,
  openTab,
  pickDate,
  pressButton,
  pressOption,
  renderApp,
} from '@/tests/support/renderApp';

function getRelativeDate(dayCount: number) {
  return toLocalDate(addDays(new Date(), dayCount));
}

beforeEach(async () => {
  await renderApp();
  await openTab('more');
  await pressButton('Gestation calculator');
});

test.each([
  [-283, 'Due today'],
  [-286, '3 days overdue'],
])('describes a breeding %i days from today as %p', async (dayCount, expectedText) => {
  await pickDate('Breeding date', getRelativeDate(dayCount));

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('shows the whole season for a second date', async () => {
  await pickDate('Breeding date', '2023-05-15');

  await pickDate('Second breeding date (optional)', '2023-07-14');

  expect(screen.getByText('Feb 8 to May 6')).toBeOnTheScreen();
});

test('shows a field error for a gestation length out of range', async () => {
  await enterText('Gestation days', '300');

  expect(screen.getByText('Enter 270 to 295 days.')).toBeOnTheScreen();
});

test('takes the gestation length of the chosen bull', async () => {
  await pressButton('Bull');

  await pressButton(/Cedar Rim Landmark/);

  expect(screen.getByLabelText('Gestation days')).toHaveDisplayValue('279');
});

test('offers a favorite first', async () => {
  await openTab('bulls');
  await pressButton(/Sandhill Advance/);
  await pressButton('Add to favorites');
  await screen.findByRole('button', { name: 'Remove from favorites' });
  await openTab('more');

  await pressButton('Bull');

  await waitFor(() => expect(getListedBullNames()[0]).toBe('Sandhill Advance 40K'));
});

test('says so when the chosen bull has no gestation length', async () => {
  await pressButton('Bull');

  await pressButton(/Basalt Creek Anvil/);

  expect(screen.getByText(/no gestation length for Basalt Creek Anvil, so 283/)).toBeOnTheScreen();
});

test('works backward from a target calving date', async () => {
  await pressOption('From calving');

  await pickDate('Target calving date', '2024-02-22');

  expect(screen.getByText('May 15, 2023')).toBeOnTheScreen();
});
