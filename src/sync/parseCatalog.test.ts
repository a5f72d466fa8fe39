import { buildCatalogMeta, buildSampleCatalog } from '@/tests/factories/catalog';

import { parseCatalog } from './parseCatalog';

function parseEditedCatalog(editCatalog: (catalog: ReturnType<typeof JSON.parse>) => unknown) {
  const catalog = JSON.parse(JSON.stringify(buildSampleCatalog()));
  editCatalog(catalog);
  return parseCatalog(JSON.stringify(catalog), buildCatalogMeta());
}

test('attaches values, accuracies and percentiles to their bull', async () => {
  const { bulls } = await parseEditedCatalog(() => undefined);

  expect(bulls.find((bull) => bull.code === '99AN1482')).toMatchObject({
    values: { BW: -0.9 },
    accuracies: { BW: 0.91 },
    percentiles: { BW: 12 },
  });
});

test('maps an unknown breed to other', async () => {
  const { bulls } = await parseEditedCatalog((catalog) => (catalog.bulls[0].breed = 'nelore'));

  expect(bulls.find((bull) => bull.code === '99AN1482')?.breed).toBe('other');
});

test('ignores an unknown field', async () => {
  const { bulls } = await parseEditedCatalog((catalog) => (catalog.bulls[0].price = 25));

  expect(bulls.find((bull) => bull.code === '99AN1482')).not.toHaveProperty('price');
});

test('rejects an empty catalog', async () => {
  const json = JSON.stringify({ bulls: [], traitValues: [], traitDefs: [] });

  await expect(parseCatalog(json, buildCatalogMeta({ bullCount: 0 }))).rejects.toThrow('bulls');
});

test.each([
  ['a wrong bullCount', (catalog) => catalog.bulls.pop(), 'expected bullCount 5'],
  ['a duplicate bull', (catalog) => catalog.bulls.push(catalog.bulls[0]), 'duplicate bull id'],
  ['another version', (catalog) => (catalog.bulls[2].catalogVersion = '2027.2'), 'catalogVersion'],
  ['a value that is text', (catalog) => (catalog.traitValues[0].value = '13'), 'expected number'],
  ['a value of an unknown bull', (catalog) => (catalog.traitValues[0].bullId = 'x'), 'bullId x'],
  ['missing traitValues', (catalog) => delete catalog.traitValues, 'traitValues'],
])('rejects %s', async (_description, editCatalog, expectedMessage) => {
  await expect(parseEditedCatalog(editCatalog)).rejects.toThrow(expectedMessage);
});
