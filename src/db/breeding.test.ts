import { buildPlan } from '@/tests/factories/plan';
import { buildChange, storeTank } from '@/tests/factories/tanks';
import { advanceClock, openPhone } from '@/tests/support/phone';

import { readBreedings, recordBreeding, undoBreeding } from './breeding';
import { deletePlan, upsertPlan } from './plans';
import { deleteTank } from './tanks/tanks';

/** Stores a plan and two tanks with one line of 10 straws each. */
async function setUpPlan() {
  const phone = await openPhone();
  const plan = buildPlan();
  await upsertPlan(phone.database, plan);
  const tanks = [
    await storeTank(phone.database, {}, [{}]),
    await storeTank(phone.database, {}, [{}]),
  ];
  const change = { ...buildChange(), planId: plan.id };
  return {
    phone,
    tanks,
    change,
    recordUses: (...counts: number[]) =>
      phone.database.runTransaction((transaction) =>
        recordBreeding(
          transaction,
          change,
          counts.map((count, index) => ({ lineId: tanks[index]!.lineIds[0]!, count })),
        ),
      ),
    readCounts: async () => (await phone.readData()).lines.map((line) => line.straws),
    listBreedings: () => readBreedings(phone.database, plan.id),
  };
}

test('subtracts every line and links the history to the plan', async () => {
  const { phone, change, recordUses, readCounts } = await setUpPlan();

  await recordUses(10, 3);

  expect(await readCounts()).toEqual([0, 7]);
  const linkedEntries = (await phone.readData()).history.filter(
    ({ planId }) => planId === change.planId,
  );
  expect(linkedEntries.map(({ delta }) => delta)).toEqual([-10, -3]);
});

test('subtracts nothing when one line has too few straws', async () => {
  const { recordUses, readCounts, listBreedings } = await setUpPlan();

  await expect(recordUses(4, 11)).rejects.toMatchObject({ refusal: { reason: 'tooFewStraws' } });

  expect([await readCounts(), await listBreedings()]).toEqual([[10, 10], []]);
});

test('applies a repeated changeId once', async () => {
  const { recordUses, readCounts } = await setUpPlan();

  await Promise.all([recordUses(2, 3), recordUses(2, 3)]);

  expect(await readCounts()).toEqual([8, 7]);
});

test('undoBreeding returns the straws and clears the record', async () => {
  const { phone, change, recordUses, readCounts, listBreedings } = await setUpPlan();
  await recordUses(2, 3);

  await undoBreeding(phone.database, change.changeId, advanceClock());

  expect([await readCounts(), await listBreedings()]).toEqual([[10, 10], []]);
});

test('undoBreeding keeps the count of a line that was recounted since', async () => {
  const { phone, tanks, change, recordUses, readCounts } = await setUpPlan();
  await recordUses(2, 3);
  await phone.commitOperation({ type: 'recount', lineId: tanks[0]!.lineIds[0]!, count: 9 });

  await undoBreeding(phone.database, change.changeId, advanceClock());

  expect(await readCounts()).toEqual([9, 10]);
});

test('undoBreeding returns the straws after a recount that was undone', async () => {
  const { phone, tanks, change, recordUses, readCounts } = await setUpPlan();
  await recordUses(2, 3);
  const lineId = tanks[0]!.lineIds[0]!;
  await phone.undoOperation(await phone.commitOperation({ type: 'recount', lineId, count: 9 }));

  await undoBreeding(phone.database, change.changeId, advanceClock());

  expect(await readCounts()).toEqual([10, 10]);
});

test('an undo in the tank’s history clears the record', async () => {
  const { phone, change, recordUses, listBreedings } = await setUpPlan();
  await recordUses(2, 3);

  await phone.undoOperation(change.changeId);

  expect(await listBreedings()).toEqual([]);
});

test('the record outlives its tanks', async () => {
  const { phone, tanks, recordUses, listBreedings } = await setUpPlan();
  await recordUses(2, 3);

  for (const { tankId } of tanks) await deleteTank(phone.database, tankId);

  expect(await listBreedings()).toMatchObject([{ strawCount: 5, isInHistory: false }]);
});

test('a record undone in the tank’s history stays cleared after its tanks are deleted', async () => {
  const { phone, tanks, change, recordUses, listBreedings } = await setUpPlan();
  await recordUses(2, 3);
  await phone.undoOperation(change.changeId);

  for (const { tankId } of tanks) await deleteTank(phone.database, tankId);

  expect(await listBreedings()).toEqual([]);
});

test('deleting the plan leaves the straws subtracted', async () => {
  const { phone, change, recordUses, readCounts } = await setUpPlan();
  await recordUses(2, 3);

  await deletePlan(phone.database, change.planId);

  expect(await readCounts()).toEqual([8, 7]);
});
