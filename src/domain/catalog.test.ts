import { buildCatalogBull } from '@/tests/factories/catalog';

import { sortBullsByName } from './catalog';

function sortNames(names: string[]) {
  return sortBullsByName(names.map((name) => buildCatalogBull({ name }))).map((bull) => bull.name);
}

it('sorts names without regard to case or accents', () => {
  expect(sortNames(['Zephyr', 'Ávila', 'basalt'])).toEqual(['Ávila', 'basalt', 'Zephyr']);
});

it('sorts numbers inside names by value', () => {
  expect(sortNames(['Advance 40K', 'Advance 9K'])).toEqual(['Advance 9K', 'Advance 40K']);
});
