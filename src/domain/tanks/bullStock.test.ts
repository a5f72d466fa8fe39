import { buildCatalogBull } from '@/tests/factories/catalog';
import { buildTankSummary } from '@/tests/factories/tanks';

import { createStockSearch, groupByBull } from './bullStock';
import { indexInventory, locateBull } from './inventory';

const BULL = buildCatalogBull({ name: 'Cedar Rim Landmark', code: '99AN1482' });
const LANDMARK = { bullId: BULL.id, bullLabel: BULL.name };
const TANKS = [
  buildTankSummary({ name: 'Barn' }, [
    { bullLabel: 'Relámpago', straws: 3, lotNumber: 'L-2417' },
    { ...LANDMARK, canister: 2, straws: 10 },
    { ...LANDMARK, canister: 3, straws: 0 },
    { bullId: 'anvil', bullLabel: 'Anvil', straws: 0 },
  ]),
  buildTankSummary({ name: 'Truck' }, [
    { ...LANDMARK, straws: 4, isSexed: true },
    { bullLabel: 'relampago', straws: 2 },
  ]),
];

test('totals each bull over all tanks, in order of name', () => {
  expect(groupByBull(TANKS)).toMatchObject([
    { bullLabel: 'Anvil', strawCount: 0 },
    { bullLabel: 'Cedar Rim Landmark', strawCount: 14, sexedCount: 4 },
    { bullLabel: 'Relámpago', strawCount: 5, sexedCount: 0 },
  ]);
});

test.each([
  ['landmark cedar', 'Cedar Rim Landmark'],
  ['099AN01482', 'Cedar Rim Landmark'],
  ['RELAMP', 'Relámpago'],
  ['2417', 'Relámpago'],
])('the query %s finds %s', (query, bullLabel) => {
  const searchStocks = createStockSearch(groupByBull(TANKS), new Map([[BULL.id, BULL]]));
  expect(searchStocks(query)).toMatchObject([{ bullLabel }]);
});

test('only a catalog bull with straws is on hand', () => {
  expect([...indexInventory(TANKS).strawsByBullId]).toEqual([[BULL.id, 14]]);
});

test('locates a bull in the canisters that still have his straws', () => {
  expect(locateBull(TANKS, BULL.id)).toMatchObject([
    { tank: { name: 'Barn' }, canister: 2, strawCount: 10 },
    { tank: { name: 'Truck' }, canister: 1, strawCount: 4 },
  ]);
});
