import { getDefaultSettings } from './settings';

test.each([
  ['pt', 'pt'],
  ['fr', 'en'],
  [null, 'en'],
])('maps device languageCode %p to %p', (languageCode, lang) => {
  expect(getDefaultSettings({ languageCode, measurementSystem: 'us' }).lang).toBe(lang);
});

test.each([
  ['us', 'us'],
  ['metric', 'metric'],
  ['uk', 'metric'],
])('maps measurementSystem %p to %p', (measurementSystem, units) => {
  expect(getDefaultSettings({ languageCode: 'en', measurementSystem }).units).toBe(units);
});

test('takes the units from regionCode when the device reports no measurementSystem', () => {
  expect(
    getDefaultSettings({ languageCode: 'en', measurementSystem: null, regionCode: 'US' }).units,
  ).toBe('us');
});
