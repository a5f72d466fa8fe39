import { fireEvent, screen } from '@testing-library/react-native';

import { saveSire } from '@/src/db/breeding';
import { upsertPlan } from '@/src/db/plans';
import { buildSire } from '@/tests/factories/breeding';
import { buildPlan } from '@/tests/factories/plan';
import { storeTank } from '@/tests/factories/tanks';
import { createPhone } from '@/tests/support/phone';
import { enterText, openTab, pressButton, pressOption, renderApp } from '@/tests/support/renderApp';

/** Opens a plan of 80 cows. The tank has 20 + 4 conventional and 5 sexed straws of Old Red. */
async function openPlan(sireHeadCount?: number, plan = buildPlan()) {
  const { userDatabase } = await renderApp({
    state: 'skipped',
    prepare: async ({ userDatabase: database }) => {
      await upsertPlan(database, plan);
      await storeTank(database, {}, [
        { straws: 20 },
        { cane: 'B', straws: 4 },
        { cane: 'C', straws: 5, isSexed: true },
      ]);
      if (sireHeadCount)
        await saveSire(
          database,
          buildSire({ planId: plan.id, headCount: sireHeadCount }),
          plan.updatedAt,
        );
    },
  });
  await openTab('planner');
  fireEvent.press((await screen.findAllByRole('button', { name: /Spring cows/ }))[0]!);
  return {
    readCounts: async () =>
      (await createPhone(userDatabase).readData()).lines.map((line) => line.straws),
  };
}

test('shows the shortage of a new sire, with sexed straws apart', async () => {
  await openPlan();

  await pressButton('Add sire');
  await pressOption('Old Red');
  await pressButton('Save');

  expect(await screen.findByText('80 needed · 24 on hand')).toBeOnTheScreen();
  expect(screen.getByText('56 short')).toBeOnTheScreen();
  expect(screen.getByText('5 sexed, counted apart')).toBeOnTheScreen();
});

test('refuses the same sire twice', async () => {
  await openPlan(6);

  await pressButton('Add sire');
  await pressOption('Old Red');
  await pressButton('Save');

  expect(await screen.findByText(/^This bull is already in the plan/)).toBeOnTheScreen();
});

test('removes a sire', async () => {
  await openPlan(6);

  await pressButton(/Old Red/);
  await pressButton('Remove from plan');

  expect(await screen.findByText(/^Add the bulls you will use/)).toBeOnTheScreen();
});

test('records a breeding once on a double tap', async () => {
  const { readCounts } = await openPlan(6);
  await pressButton('Record breeding');

  const button = await screen.findByRole('button', { name: 'Use 6 straws' });
  fireEvent.press(button);
  fireEvent.press(button);
  await screen.findByRole('button', { name: 'Record more' });

  expect(await readCounts()).toEqual([18, 0, 5]);
});

test('asks before recording a second breeding', async () => {
  await openPlan(6);
  await pressButton('Record breeding');
  await pressButton('Use 6 straws');

  await pressButton('Record more');

  expect(await screen.findByText('Breeding is already recorded')).toBeOnTheScreen();
});

test('refuses more straws than a line has', async () => {
  await openPlan(6);
  await pressButton('Record breeding');

  await enterText('Canister 1, cane B', '5');

  expect(await screen.findByText('Enter a whole number from 0 to 4.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Use \d/ })).toBeDisabled();
});

test('records a past breeding from the footer, which then drops the button', async () => {
  await openPlan(6, buildPlan({ breedingAt: '2020-05-15T08:00' }));
  await screen.findByText(/^6 head/);

  await pressButton('Record breeding');
  await pressButton('Use 6 straws');

  await screen.findByRole('button', { name: 'Record more' });
  expect(screen.queryByRole('button', { name: 'Record breeding' })).toBeNull();
});

test('carries a typed sire into the form that adds his straws', async () => {
  await openPlan();
  await pressButton('Add sire');
  await enterText('Bull', 'Big Blue');
  await pressButton('Save');
  await pressButton('Record breeding');

  await pressButton('Add straws');
  await pressButton('Add to tank');

  expect(await screen.findByRole('button', { name: 'Use 10 straws' })).toBeOnTheScreen();
});
