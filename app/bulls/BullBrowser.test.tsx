import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { writeSettings } from '@/src/db/settings';
import { storeTank } from '@/tests/factories/tanks';
import { enterMinCalvingEase, openFilterTrait } from '@/tests/support/filterSheet';
import {
  enterText,
  getListedBullNames,
  pressButton,
  pressOption,
  renderApp,
} from '@/tests/support/renderApp';

const SEARCH_LABEL = 'Name, code or reg. no.';
const MIXED_BREEDS_NOTE = 'EPDs compare best within one breed';

/** The sheet's chips follow the list's in the tree. */
const pressChip = (name) => fireEvent.press(screen.getAllByRole('checkbox', { name }).at(-1));

async function sortByBirthWeight() {
  await pressButton('Sort by Name');
  await pressOption(/Birth weight/);
}

describe('list', () => {
  test('chip counts follow the search text but not the selected breed', async () => {
    await renderApp();

    pressChip('Hereford 1');
    await enterText(SEARCH_LABEL, 'cedar');

    for (const name of ['All 2', 'Angus 2', 'Hereford 0']) {
      expect(screen.getByRole('checkbox', { name })).toBeOnTheScreen();
    }
  });

  test('a sort starts in the better direction, with missing values last', async () => {
    await renderApp();

    await sortByBirthWeight();

    expect(getListedBullNames()).toEqual([
      'Basalt Creek Anvil',
      'Cedar Rim Landmark',
      'Cedar Rim Surveyor',
      'Sandhill Advance 40K',
      'Río Seco Relámpago',
    ]);
  });

  test('a reversed sort keeps missing values last', async () => {
    await renderApp();
    await sortByBirthWeight();

    await pressButton('Sort by Birth weight');
    await pressOption('Highest first');

    const names = getListedBullNames();
    expect([names[0], names.at(-1)]).toEqual(['Sandhill Advance 40K', 'Río Seco Relámpago']);
  });

  test('an EPD sort has a note only while breeds are mixed', async () => {
    await renderApp();
    await sortByBirthWeight();
    expect(screen.getByText(MIXED_BREEDS_NOTE)).toBeOnTheScreen();

    pressChip('Angus 3');

    expect(screen.queryByText(MIXED_BREEDS_NOTE)).toBeNull();
  });

  test('rows sorted by name show the filtered trait', async () => {
    await renderApp();
    await enterMinCalvingEase('15');

    await pressButton(/^Apply/);

    expect(screen.getByTestId('bull-row')).toHaveTextContent(/CED\+16%/);
  });

  test('an empty result removes the filter that excludes the most', async () => {
    await renderApp();
    await enterMinCalvingEase('10');
    await pressButton(/^Apply/);
    pressChip('Hereford 0');
    expect(screen.getByText('This filter rules out the most: Hereford')).toBeOnTheScreen();

    await pressButton('Remove it · 2 bulls');

    expect(getListedBullNames()).toEqual(['Basalt Creek Anvil', 'Cedar Rim Landmark']);
  });
});

describe('filter sheet', () => {
  test('offers only the traits of the chosen breeds', async () => {
    await renderApp();
    await pressButton('Filter');
    expect(screen.getByText('Indexes')).toBeOnTheScreen();

    pressChip('Hereford 1');

    expect(screen.queryByText('Indexes')).toBeNull();
  });

  test('does not apply a minimum above the maximum', async () => {
    await renderApp();
    await enterMinCalvingEase('10');
    await enterText('Maximum Calving ease direct', '5');

    await pressButton('Apply');

    expect(screen.getByText('Minimum must not exceed maximum')).toBeOnTheScreen();
    expect(getListedBullNames()).toHaveLength(5);
  });

  test('reports a lone minus sign only after the field loses focus', async () => {
    await renderApp();
    await enterMinCalvingEase('-');
    const field = screen.getByLabelText('Minimum Calving ease direct');
    fireEvent(field, 'focus');
    expect(screen.queryByText('Enter a number, like -1.2')).toBeNull();

    fireEvent(field, 'blur');

    expect(screen.getByText('Enter a number, like -1.2')).toBeOnTheScreen();
  });

  test('uses a keyboard that has a minus sign', async () => {
    await renderApp();
    await enterMinCalvingEase('');

    expect(screen.getByLabelText('Minimum Calving ease direct')).toHaveProp(
      'keyboardType',
      { ios: 'numbers-and-punctuation', android: 'numeric' }[Platform.OS],
    );
  });

  test('limits a trait to the top of its breed', async () => {
    await renderApp();
    await openFilterTrait('Growth', 'Weaning weight');

    pressChip(/^5%/);
    await pressButton('Apply · 2 bulls');

    expect(screen.getByText('WW top 5%')).toBeOnTheScreen();
    expect(getListedBullNames()).toEqual(['Cedar Rim Landmark', 'Sandhill Advance 40K']);
  });

  test('reads a bound in kilograms under metric units', async () => {
    await renderApp({
      prepare: ({ userDatabase }) => writeSettings(userDatabase, { units: 'metric' }),
    });
    await openFilterTrait('Growth', 'Weaning weight');

    // 82 lb is 37.19 kg, which is displayed as 37.2.
    await enterText('Minimum Weaning weight', '37,2');
    await pressButton(/^Apply/);

    expect(screen.getByText('WW ≥ 37.2 kg')).toBeOnTheScreen();
    expect(getListedBullNames()).toEqual(['Basalt Creek Anvil', 'Cedar Rim Landmark']);
  });

  test('limits the list to bulls with straws on hand', async () => {
    await renderApp({
      prepare: ({ userDatabase }) =>
        storeTank(userDatabase, { name: 'Barn tank' }, [
          { bullId: 'cedar-rim-surveyor', bullLabel: 'Cedar Rim Surveyor', straws: 10 },
        ]),
    });
    await pressButton('Filter');

    fireEvent.press(screen.getByRole('switch', { name: /Only bulls on hand/ }));
    await pressButton('Apply · 1 bull');

    expect(getListedBullNames()).toEqual(['Cedar Rim Surveyor']);
  });

  test('asks before discarding an edit', async () => {
    await renderApp();
    await enterMinCalvingEase('10');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});
