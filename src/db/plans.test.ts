import { buildPlan, getProtocol } from '@/tests/factories/plan';
import { openTestDatabases } from '@/tests/support/databases';

import { deletePlan, readPlan, readPlans, upsertPlan } from './plans';
import { deleteUserProtocol, readUserProtocols, upsertUserProtocol } from './userProtocols';

test('reads a plan back exactly as it was stored', async () => {
  const { userDatabase } = await openTestDatabases();
  const plan = buildPlan({ name: `O'Brien's "vacas"; 🐄`, hasReminders: true });
  plan.steps[1] = { ...plan.steps[1]!, isEdited: true, note: '["a"]\nb', customAction: '12' };

  await upsertPlan(userDatabase, plan);

  expect(await readPlans(userDatabase)).toEqual([plan]);
});

test('keeps rows that refer to a plan when it is upserted', async () => {
  const { userDatabase } = await openTestDatabases();
  const plan = buildPlan();
  await upsertPlan(userDatabase, plan);
  await userDatabase.execute('CREATE TABLE links (id TEXT REFERENCES plans ON DELETE CASCADE)');
  await userDatabase.run('INSERT INTO links VALUES (?)', [plan.id]);

  await upsertPlan(userDatabase, { ...plan, name: 'Renamed' });

  expect(await userDatabase.getRows('SELECT id FROM links')).toEqual([{ id: plan.id }]);
  expect(await readPlan(userDatabase, plan.id)).toEqual({ ...plan, name: 'Renamed' });
});

test('deletes a plan with its steps', async () => {
  const { userDatabase } = await openTestDatabases();
  const plan = buildPlan();
  await upsertPlan(userDatabase, plan);

  await deletePlan(userDatabase, plan.id);

  expect(await readPlan(userDatabase, plan.id)).toBeNull();
  expect(await userDatabase.getRows('SELECT id FROM plan_steps')).toEqual([]);
});

test('keeps a plan whole after its user protocol is deleted', async () => {
  const { userDatabase } = await openTestDatabases();
  const protocol = { ...getProtocol('mga-pg-heifers'), id: 'own', source: 'user' as const };
  const plan = buildPlan({ protocol });
  await upsertUserProtocol(userDatabase, protocol);
  await upsertPlan(userDatabase, plan);

  await deleteUserProtocol(userDatabase, protocol.id);

  expect(await readUserProtocols(userDatabase)).toEqual([]);
  expect(await readPlans(userDatabase)).toEqual([plan]);
});
