import { createI18n } from '.';
import { en } from './en';
import { es } from './es';
import { createFormatter } from './formatter';
import { pt } from './pt';

function flattenResource(resource: object, prefix = ''): [string, string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenResource(value, `${prefix}${key}.`),
  );
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    flattenResource(resource).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{\w+/g))].sort(),
    ]),
  );
}

describe.each([
  ['es', es],
  ['pt', pt],
])('%s', (_language, resource) => {
  test('has the keys and placeholders of the English resource', () => {
    expect(getPlaceholdersByKey(resource)).toEqual(getPlaceholdersByKey(en));
  });

  test('has no empty text', () => {
    expect(flattenResource(resource).filter(([, text]) => text.trim() === '')).toEqual([]);
  });
});

test('pairs every singular with a plural', () => {
  const keys = flattenResource(en).map(([key]) => key);
  const getStems = (suffix: string) =>
    keys
      .filter((key) => key.endsWith(suffix))
      .map((key) => key.slice(0, -suffix.length))
      .sort();
  expect(getStems('_one')).toEqual(getStems('_other'));
});

test.each([
  ['en', 1, '1 bull'],
  ['en', 5000, '5,000 bulls'],
  ['es', 0, '0 toros'],
  ['pt', 2, '2 touros'],
] as const)('selects the %s plural for count %i', (language, count, expected) => {
  expect(createI18n(language).t('catalog.bullCount', { count })).toBe(expected);
});

test("groups the digits of a count as the device's region does", () => {
  expect(
    createI18n('es', () => createFormatter('es', 'es-MX')).t('catalog.bullCount', { count: 1400 }),
  ).toBe('1,400 toros');
});
