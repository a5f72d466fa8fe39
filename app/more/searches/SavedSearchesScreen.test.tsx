import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { readSavedSearches, writeSavedSearch } from '@/src/db/savedSearches';
import { buildRange, buildSavedSearch } from '@/tests/factories/savedSearch';
import { enterMinCalvingEase } from '@/tests/support/filterSheet';
import {
  enterText,
  getListedBullNames,
  openTab,
  pressButton,
  pressOption,
  renderApp,
} from '@/tests/support/renderApp';

const SEARCH = buildSavedSearch({
  query: 'cedar',
  breeds: ['angus'],
  ranges: [buildRange('WW', { min: 76.95 })],
  sortKey: 'angus.B',
  sortDir: 'desc',
});
const SEARCH_WITH_MISSING_TRAIT = buildSavedSearch({
  ranges: [buildRange('WW', { min: 90 }), buildRange('limousin.MTI', { min: 50 })],
  traitLabels: { 'limousin.MTI': { en: 'Mainstream Terminal Index' } },
});

const renderWithSearch = (search) =>
  renderApp({ prepare: ({ userDatabase }) => writeSavedSearch(userDatabase, search) });

async function openSavedSearches(search) {
  const app = await renderWithSearch(search);
  await pressButton('Saved searches');
  await screen.findByText(search.name);
  return app;
}

test('a row shows the criteria, the date and the current match count', async () => {
  await openSavedSearches(SEARCH);

  expect(screen.getByRole('button', { name: /^Heifer bulls/ })).toHaveTextContent(
    /“cedar” · Angus · WW ≥ 77 lb.*Saved Jan \d, 2027.*2.*bulls/,
  );
});

test('applying from More restores the text, breeds, ranges and sort on the Bulls tab', async () => {
  await renderWithSearch(SEARCH);
  await openTab('more');
  await pressButton(/Saved searches/);

  await pressButton(/^Heifer bulls/);

  expect(await screen.findByDisplayValue('cedar')).toBeOnTheScreen();
  expect(screen.getByText('Angus · WW ≥ 77 lb')).toBeOnTheScreen();
  expect(getListedBullNames()).toEqual(['Cedar Rim Surveyor', 'Cedar Rim Landmark']);
});

test('switching to metric relabels a search and keeps its results', async () => {
  await renderWithSearch(SEARCH);
  await openTab('more');
  await pressButton(/Settings/);
  await pressOption('Metric');
  await openTab('bulls');
  await pressButton('Saved searches');

  await pressButton(/^Heifer bulls/);

  expect(await screen.findByText('Angus · WW ≥ 34.9 kg')).toBeOnTheScreen();
  expect(getListedBullNames()).toEqual(['Cedar Rim Surveyor', 'Cedar Rim Landmark']);
});

test('a search with a missing trait names it and applies the rest after confirmation', async () => {
  await openSavedSearches(SEARCH_WITH_MISSING_TRAIT);
  await pressButton(/^Heifer bulls/);
  await screen.findByText(/The catalog no longer has Mainstream Terminal Index/);

  await pressButton('Apply the rest');

  await waitFor(() => expect(getListedBullNames()).toEqual(['Cedar Rim Landmark']));
});

test('a search with a missing trait is not applied after cancelling', async () => {
  await openSavedSearches(SEARCH_WITH_MISSING_TRAIT);
  await pressButton(/^Heifer bulls/);

  await pressButton('Cancel');
  await pressButton('Back');

  await waitFor(() => expect(getListedBullNames()).toHaveLength(5));
});

test('renaming changes only the name', async () => {
  const { userDatabase } = await openSavedSearches(SEARCH);
  await pressButton('Rename or delete Heifer bulls');
  await pressButton('Rename');

  await enterText('Name', ' Spring heifers ');
  await pressButton('Save');

  await screen.findByText('Spring heifers');
  expect(await readSavedSearches(userDatabase)).toEqual([{ ...SEARCH, name: 'Spring heifers' }]);
});

test('a name of 41 characters gets a field error', async () => {
  await openSavedSearches(SEARCH);
  await pressButton('Rename or delete Heifer bulls');
  await pressButton('Rename');

  await enterText('Name', 'a'.repeat(41));
  await pressButton('Save');

  expect(await screen.findByText('Enter a name of 1 to 40 characters.')).toBeOnTheScreen();
});

test('undo restores a deleted search', async () => {
  const { userDatabase } = await openSavedSearches(SEARCH);
  await pressButton('Rename or delete Heifer bulls');
  await pressButton('Delete');
  await screen.findByText('No saved searches yet');

  await pressButton('Undo');

  await screen.findByText('Heifer bulls');
  expect(await readSavedSearches(userDatabase)).toEqual([SEARCH]);
});

test('a double tap on Save stores one search', async () => {
  const { userDatabase } = await renderApp();
  await enterMinCalvingEase('13');
  await pressButton('Save search');
  await enterText('Name', 'Heifer bulls');

  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);

  await screen.findByRole('button', { name: 'Clear filters' });
  expect(await readSavedSearches(userDatabase)).toHaveLength(1);
});
