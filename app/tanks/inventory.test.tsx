import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import type { LineContents } from '@/src/domain/tanks/entities';
import { buildPlan } from '@/tests/factories/plan';
import { buildChange, storeTank } from '@/tests/factories/tanks';
import { commitOperation, readTankTables } from '@/tests/support/inventory';
import {
  enterText,
  getListedTexts,
  openTab,
  pressButton,
  pressOption,
  renderApp,
} from '@/tests/support/renderApp';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const LANDMARK = { bullId: 'cedar-rim-landmark', bullLabel: 'Cedar Rim Landmark' };

async function openTank(
  lines: Partial<LineContents>[] = [{}],
  state: 'installed' | 'skipped' = 'skipped',
) {
  const app = await renderApp({
    state,
    prepare: ({ userDatabase }) => storeTank(userDatabase, {}, lines),
  });
  await openTab('tanks');
  await pressButton(/Barn tank/);
  await screen.findByTestId('tank-total');
  return app;
}

async function chooseLineAction(action: string) {
  fireEvent.press(await screen.findByTestId('line-count'));
  await pressButton(action);
}

function waitForCounts(expectedCounts: string[]) {
  return waitFor(() => expect(getListedTexts('line-count')).toEqual(expectedCounts));
}

test('the fourth tap after launch uses a straw, with a haptic', async () => {
  await openTank();
  jest.mocked(Haptics.notificationAsync).mockClear();
  await pressButton(/^Use straws:/);
  await pressButton('Use 1 straw');

  await waitForCounts(['9']);
  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('a double tap uses straws once', async () => {
  const { userDatabase } = await openTank();
  await pressButton(/^Use straws:/);
  const submitButton = await screen.findByRole('button', { name: 'Use 1 straw' });
  fireEvent.press(submitButton);
  fireEvent.press(submitButton);

  await waitForCounts(['9']);
  expect((await readTankTables(userDatabase)).history).toHaveLength(2);
});

test('the notice undoes a removal after its sheet has closed', async () => {
  await openTank();
  await chooseLineAction('Remove from tank');
  await pressButton('Remove');
  await waitForCounts([]);

  await pressButton('Undo');
  await waitForCounts(['10']);
});

/** Uses 1 of 10 straws with the note `Cow 214`. */
async function openHistoryAfterUse() {
  await openTank();
  await pressButton(/^Use straws:/);
  await enterText('Cow tags or a note (optional)', 'Cow 214');
  await pressButton('Use 1 straw');
  await waitForCounts(['9']);
  await pressButton('Close');
  await pressButton('History');
}

test('the history shows the note of a change', async () => {
  await openHistoryAfterUse();

  expect(await screen.findByText('“Cow 214”')).toBeOnTheScreen();
});

test('the history undoes the latest change', async () => {
  await openHistoryAfterUse();

  await pressButton('Undo latest change');
  fireEvent.press(within(await screen.findByTestId('confirmation')).getByText('Undo'));
  await screen.findByText(/^Used .* Undone$/);
  await pressButton('Back');
  await waitForCounts(['10']);
});

test('the history says that undoing a breeding’s entry undoes the whole breeding', async () => {
  const { userDatabase } = await openTank();
  const [line] = (await readTankTables(userDatabase)).lines;
  const change = buildChange({ planId: buildPlan().id });
  await commitOperation(userDatabase, { type: 'use', lineId: line!.id, count: 2 }, change);
  await pressButton('History');

  await pressButton('Undo latest change');

  expect(await screen.findByText(/The whole breeding is undone/)).toBeOnTheScreen();
});

test('moving straws to a higher canister adds canisters to the tank', async () => {
  await openTank();
  await chooseLineAction('Move straws');
  await enterText('Straws', '4');
  await pressOption('8');
  await pressButton('Move 4 straws here');

  expect(await screen.findByRole('button', { name: 'Canister 8 · 4 straws' })).toBeOnTheScreen();
});

test('editing a line changes its lot and count', async () => {
  await openTank();
  await chooseLineAction('Edit details');
  await enterText('Lot number (optional)', '2417');
  await enterText('Straws', '1,200');
  await pressButton('Save');

  await waitForCounts(['1,200']);
  expect(screen.getByText('Cane A · Lot 2417')).toBeOnTheScreen();
});

test('editing a line keeps a count that changed while the form was open', async () => {
  const { services, userDatabase } = await openTank();
  const line = (await readTankTables(userDatabase)).lines[0]!;
  await chooseLineAction('Edit details');
  await enterText('Lot number (optional)', '2417');
  act(() => services.reminders.openReminder({ kind: 'tank', id: line.tankId }));
  await commitOperation(userDatabase, { type: 'use', lineId: line.id, count: 3 });
  // Logging a fill refreshes the tank queries, as a use on another tab would.
  await pressButton('Log a fill');
  await pressButton('Save fill');
  await screen.findByText('Next fill');
  await pressButton('Back');

  await pressButton('Save');

  await screen.findByText('Cane A · Lot 2417');
  await waitForCounts(['7']);
});

test.each([
  ['database or disk is full', /out of storage/],
  ['disk I/O error', /That did not work/],
])('after "%s" the user is told and can retry', async (message, expectedNotice) => {
  const { userDatabase } = await openTank();
  await userDatabase.execute(`CREATE TRIGGER fault BEFORE INSERT ON inventory_history
    BEGIN SELECT RAISE(ABORT, '${message}'); END`);
  await pressButton(/^Use straws:/);
  await pressButton('Use 1 straw');
  await screen.findByText(expectedNotice);
  expect((await readTankTables(userDatabase)).lines).toMatchObject([{ straws: 10 }]);

  await userDatabase.execute('DROP TRIGGER fault');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Use 1 straw' })).toBeEnabled());
  await pressButton('Use 1 straw');
  await waitForCounts(['9']);
});

test('only a bull that left the catalog is labelled as such', async () => {
  await openTank(
    [LANDMARK, { bullLabel: 'Typed' }, { bullId: 'gone', bullLabel: 'Monarch' }],
    'installed',
  );

  const labelledRows = await screen.findAllByRole('button', { name: 'No longer in catalog' });
  expect(labelledRows).toHaveLength(1);
  expect(labelledRows[0]).toHaveTextContent(/^Monarch/);
});

test('without a catalog no bull is labelled as having left it', async () => {
  await openTank([LANDMARK]);
  await waitForCounts(['10']);
  expect(screen.queryByText('No longer in catalog')).toBeNull();
});

test('deleting a tank names its straws and returns to the empty list', async () => {
  await openTank([{ straws: 10 }, { cane: 'B', straws: 32 }]);
  await pressButton('More actions');
  await pressButton('Delete tank');
  await screen.findByText(/It holds 42 straws/);
  await pressButton('Delete');

  expect(await screen.findByText('Know what is in your tank')).toBeOnTheScreen();
});
