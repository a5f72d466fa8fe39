import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { writeSettings } from '@/src/db/settings';
import { pressButton, renderApp } from '@/tests/support/renderApp';

const FOUR_BULLS = ['Landmark', 'Anvil', 'Surveyor', 'Sandhill'];

async function selectBulls(names) {
  await pressButton('Compare');
  for (const name of names) {
    fireEvent.press(await screen.findByRole('checkbox', { name: new RegExp(name) }));
  }
}

async function compareBulls(names) {
  await selectBulls(names);
  await pressButton(`Compare ${names.length}`);
}

test('marks the best value among bulls of one breed', async () => {
  await renderApp();

  await compareBulls(['Landmark', 'Anvil']);

  expect(await screen.findByLabelText(/^Birth weight:/)).toHaveAccessibleName(
    'Birth weight: Cedar Rim Landmark, −0.9 lb, Top 12%; Basalt Creek Anvil, −2.1 lb, Top 4%, best',
  );
});

test('explains why no value is marked across breeds', async () => {
  await renderApp();

  await compareBulls(['Landmark', 'Sandhill']);

  expect(await screen.findByText(/no best value is marked/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/, best/)).toBeNull();
});

test('refuses a fifth bull', async () => {
  await renderApp();

  await selectBulls([...FOUR_BULLS, 'Río Seco']);

  expect(await screen.findByText(/up to 4 bulls/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /Río Seco/ })).not.toBeChecked();
});

test('starts from Bull detail and adds a second bull from the picker', async () => {
  await renderApp();
  await pressButton(/Cedar Rim Landmark/);

  await pressButton('Compare');
  await pressButton('Add a bull');
  await pressButton(/Basalt Creek Anvil/);

  expect(await screen.findByText('2 Angus bulls')).toBeOnTheScreen();
});

test('Bull detail replaces a chosen bull of a full comparison', async () => {
  await renderApp();
  await selectBulls(FOUR_BULLS);
  await pressButton('Done');
  await pressButton(/Río Seco/);

  await pressButton('Compare');
  await pressButton(/Sandhill/);

  expect(await screen.findByLabelText('Remove Río Seco Relámpago')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Remove Sandhill Advance 40K')).toBeNull();
});

test('shares the comparison as text in the chosen units', async () => {
  const { services } = await renderApp({
    prepare: ({ userDatabase }) => writeSettings(userDatabase, { units: 'metric' }),
  });
  await compareBulls(['Landmark', 'Surveyor']);

  await pressButton('Share comparison');

  await waitFor(() => expect(services.sharing.getSharedTexts()).toHaveLength(1));
  expect(services.sharing.getSharedTexts()[0].message).toBe(
    `A: Cedar Rim Landmark, 99AN1482 · Angus
B: Cedar Rim Surveyor, 99AN1733 · Angus

CALVING
Calving ease direct (CED)
A: +13% (8%) | B: –
Birth weight (BW)
A: −0.4 kg (12%) ★ | B: 0 kg (25%)

GROWTH
Weaning weight (WW)
A: +42.6 kg (3%) ★ | B: +34.9 kg (25%)

MATERNAL
Milk (Milk)
A: +12.7 kg | B: –

INDEXES
Beef Value ($B)
A: +$204 (8%) | B: +$231 (2%) ★

In parentheses: breed percentile.
★ marks the best value.
Catalog 2027.1 · Sirebook`,
  );
});
