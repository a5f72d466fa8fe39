import { sortByText } from './textOrder';

function sortNames(names: string[]) {
  return sortByText(names, (name) => name);
}

test('sorts names without regard to case or accents', () => {
  expect(sortNames(['Zephyr', 'Ávila', 'basalt'])).toEqual(['Ávila', 'basalt', 'Zephyr']);
});

test('sorts numbers inside names by value', () => {
  expect(sortNames(['Advance 40K', 'Advance 9K'])).toEqual(['Advance 9K', 'Advance 40K']);
});
