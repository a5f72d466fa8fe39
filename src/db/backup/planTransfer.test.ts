import { isEmptyDiff } from '@/src/domain/backup/diff';
import type { Plan } from '@/src/domain/plan';
import { buildSire } from '@/tests/factories/breeding';
import { storeEveryKindOfData } from '@/tests/factories/userData';
import { advanceClock, openPhone, type Phone } from '@/tests/support/phone';

import { readBreedings, readSires, saveSire } from '../breeding';
import { readPlan, upsertPlan } from '../plans';

async function sharePlan() {
  const owner = await openPhone();
  const technician = await openPhone();
  const ids = await storeEveryKindOfData(owner.database);
  const planId = ids.springPlanId;
  const scope = { kind: 'plan', id: planId } as const;
  await technician.importFile(await owner.exportFile(scope));
  const editPlan = async ({ database }: Phone, changes: Partial<Plan>) =>
    upsertPlan(database, {
      ...(await readPlan(database, planId))!,
      ...changes,
      updatedAt: advanceClock(),
    });
  return { owner, technician, planId, scope, editPlan, ...ids };
}

test('a plan arrives with its clock times and sires, and nothing else', async () => {
  const { owner, technician, scope } = await sharePlan();
  const sentData = await owner.readData(scope);

  expect(await technician.readData()).toEqual({
    ...sentData,
    plans: [{ ...sentData.plans[0], status: 'draft' }],
  });
  expect(sentData.plans[0]!.steps.map((step) => step.at)).toEqual([
    '2027-05-05T17:00',
    '2027-05-12T17:00',
    '2027-05-15T08:00',
  ]);
});

test('a plan sent back unchanged has no differences', async () => {
  const { owner, technician, scope } = await sharePlan();
  expect(isEmptyDiff((await owner.previewFile(await technician.exportFile(scope))).diff)).toBe(
    true,
  );
});

test('an import replaces the plan but keeps its calendar status and reminder choice', async () => {
  const { owner, technician, scope, editPlan } = await sharePlan();
  await editPlan(technician, { headCount: 75, hasReminders: false });

  await owner.importFile(await technician.exportFile(scope));

  expect((await owner.readData()).plans).toMatchObject([
    { name: 'Vacas de otoño' },
    { headCount: 75, status: 'scheduled', hasReminders: true },
  ]);
});

test('a newer file needs no confirmation', async () => {
  const { owner, technician, scope, editPlan } = await sharePlan();
  await editPlan(technician, { headCount: 75 });

  expect((await owner.previewFile(await technician.exportFile(scope))).discardsLocalChanges).toBe(
    false,
  );
});

test('a local copy that changed later needs a confirmation', async () => {
  const { owner, technician, scope, editPlan } = await sharePlan();
  await editPlan(technician, { headCount: 75 });
  await editPlan(owner, { headCount: 70 });

  expect((await owner.previewFile(await technician.exportFile(scope))).discardsLocalChanges).toBe(
    true,
  );
});

test('a sire added later counts as a later change', async () => {
  const { owner, technician, planId, scope } = await sharePlan();
  await saveSire(owner.database, buildSire({ planId }), advanceClock());

  expect((await owner.previewFile(await technician.exportFile(scope))).discardsLocalChanges).toBe(
    true,
  );
});

test('an undo brings back the replaced sires', async () => {
  const { owner, technician, planId, scope } = await sharePlan();
  await saveSire(owner.database, buildSire({ planId }), advanceClock());
  const sires = await readSires(owner.database, planId);
  await owner.importFile(await technician.exportFile(scope));

  await owner.undoImport();

  expect(await readSires(owner.database, planId)).toEqual(sires);
});

describe('a recorded breeding', () => {
  test('is exported with its plan', async () => {
    const { owner, technician, fallPlanId } = await sharePlan();

    await technician.importFile(await owner.exportFile({ kind: 'plan', id: fallPlanId }));

    expect(await readBreedings(technician.database, fallPlanId)).toMatchObject([
      { strawCount: 6, isInHistory: false },
    ]);
  });

  test('is listed once after both its plan and its tank arrive', async () => {
    const { owner, technician, fallPlanId, barnTankId } = await sharePlan();

    await technician.importFile(await owner.exportFile({ kind: 'tank', id: barnTankId }));
    await technician.importFile(await owner.exportFile({ kind: 'plan', id: fallPlanId }));

    expect(await readBreedings(technician.database, fallPlanId)).toMatchObject([
      { strawCount: 6, isInHistory: true },
    ]);
  });

  test('stays when a file from before it replaces the plan', async () => {
    const { owner, technician, fallPlanId } = await sharePlan();
    const text = await owner.exportFile({ kind: 'plan', id: fallPlanId });
    await technician.importFile(text);
    const earlierFile = JSON.parse(text);
    earlierFile.data.breedings = [];

    await technician.importFile(JSON.stringify(earlierFile));

    expect(await readBreedings(technician.database, fallPlanId)).toHaveLength(1);
  });

  test('is not exported once it is undone in the tank’s history', async () => {
    const { owner, technician, fallPlanId } = await sharePlan();
    await owner.undoOperation((await readBreedings(owner.database, fallPlanId))[0]!.id);

    await technician.importFile(await owner.exportFile({ kind: 'plan', id: fallPlanId }));

    expect(await readBreedings(technician.database, fallPlanId)).toEqual([]);
  });
});
