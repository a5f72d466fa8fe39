import { isEmptyDiff } from '@/src/domain/backup/diff';
import { COLLECTIONS, EMPTY_USER_DATA } from '@/src/domain/backup/userData';
import { getCalendarState } from '@/src/domain/calendarExport';
import { buildPlan } from '@/tests/factories/plan';
import { openPhoneWithData, openPhone } from '@/tests/support/phone';

import { COLLECTION_TABLES } from './userData';
import { readCalendarExport, readOrphanedExports, writeCalendarExport } from '../calendarExports';
import { updateFavoriteNote } from '../favorites';
import { defineKeyValue } from '../keyValues';
import { readPlan, upsertPlan } from '../plans';

const DEVICE_ONLY_TABLES = ['key_values', 'plan_calendar_exports'];
/** Their rows are exported inside the records of another table. */
const NESTED_TABLES = ['plan_steps'];

test('every user.db table is in the backup or listed as device-only', async () => {
  const { database } = await openPhone();
  const rows = await database.getRows<{ name: string }>(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const backupTables = Object.values(COLLECTION_TABLES).map(({ table }) => table);

  expect(rows.map(({ name }) => name).sort()).toEqual(
    [...backupTables, ...NESTED_TABLES, ...DEVICE_ONLY_TABLES].sort(),
  );
});

test('the sample data has a record in every collection', async () => {
  const data = await (await openPhoneWithData()).phone.readData();
  expect(COLLECTIONS.filter((name) => data[name].length === 0)).toEqual([]);
});

test('a backup restored on an empty install equals the original, row for row', async () => {
  const { phone } = await openPhoneWithData();
  const newPhone = await openPhone();

  await newPhone.importFile(await phone.exportFile());

  expect(await newPhone.readData()).toEqual(await phone.readData());
  for (const table of [
    ...Object.values(COLLECTION_TABLES).map(({ table }) => table),
    ...NESTED_TABLES,
  ]) {
    const sql = `SELECT * FROM ${table} ORDER BY 1, 2`;
    const readRows = async ({ database }: typeof phone) =>
      JSON.parse(JSON.stringify(await database.getRows(sql)), (key, value) =>
        ['protocol', 'ranges'].includes(key) ? JSON.parse(value) : value,
      );
    expect(await readRows(newPhone)).toEqual(await readRows(phone));
  }
});

test('a backup has no push token and no calendar event id', async () => {
  const { phone } = await openPhoneWithData();
  await defineKeyValue('pushRegistration').write(phone.database, { token: 'device-token' });

  expect(await phone.exportFile()).not.toMatch(/device-token|event-1/);
});

test('a restore replaces all data of a phone in use', async () => {
  const { phone } = await openPhoneWithData();
  const { phone: otherPhone } = await openPhoneWithData();
  await updateFavoriteNote(otherPhone.database, '99AN1482', 'Another note');

  await otherPhone.importFile(await phone.exportFile());

  expect(await otherPhone.readData()).toEqual(await phone.readData());
});

test('a preview writes nothing', async () => {
  const text = await (await openPhoneWithData()).phone.exportFile();
  const newPhone = await openPhone();

  expect((await newPhone.previewFile(text)).diff.added.tanks).toHaveLength(2);
  expect(await newPhone.readData()).toEqual(EMPTY_USER_DATA);
});

test('a preview of the phone’s own fresh backup has no differences', async () => {
  const { phone } = await openPhoneWithData();
  expect(isEmptyDiff((await phone.previewFile(await phone.exportFile())).diff)).toBe(true);
});

test('a preview reports work done after the backup', async () => {
  const { phone, landmarkLineId } = await openPhoneWithData();
  const text = await phone.exportFile();
  await phone.commitOperation({ type: 'use', lineId: landmarkLineId, count: 1 });

  expect((await phone.previewFile(text)).discardsLocalChanges).toBe(true);
});

test('a preview reports earlier work that another phone’s backup lacks', async () => {
  const { phone, landmarkLineId } = await openPhoneWithData();
  const otherPhone = await openPhone();
  await otherPhone.importFile(await phone.exportFile());
  await phone.commitOperation({ type: 'use', lineId: landmarkLineId, count: 1 });

  const preview = await phone.previewFile(await otherPhone.exportFile());

  expect(preview.discardsLocalChanges).toBe(true);
});

test('a preview reports a favorite’s note that was written after the backup', async () => {
  const { phone } = await openPhoneWithData();
  const text = await phone.exportFile();
  await updateFavoriteNote(phone.database, (await phone.readData()).favorites[0]!.bullId, 'Lame');

  expect((await phone.previewFile(text)).discardsLocalChanges).toBe(true);
});

test('a restored plan keeps its local event ids and has an outdated calendar', async () => {
  const { phone, springPlanId } = await openPhoneWithData();
  const otherPhone = await openPhone();
  await otherPhone.importFile(await phone.exportFile());
  await upsertPlan(otherPhone.database, {
    ...(await readPlan(otherPhone.database, springPlanId))!,
    headCount: 60,
  });

  await phone.importFile(await otherPhone.exportFile());

  const calendarExport = await readCalendarExport(phone.database, springPlanId);
  expect(calendarExport?.eventIds).toEqual(['event-1', 'event-2', 'event-3']);
  expect(getCalendarState((await readPlan(phone.database, springPlanId))!, calendarExport)).toBe(
    'outOfDate',
  );
});

test('the events of a plan that a restore removes are queued for deletion', async () => {
  const phone = await openPhone();
  const text = await phone.exportFile();
  const plan = buildPlan();
  await upsertPlan(phone.database, plan);
  await writeCalendarExport(phone.database, {
    planId: plan.id,
    eventIds: ['event-9'],
    fingerprint: null,
  });

  await phone.importFile(text);

  expect(await readOrphanedExports(phone.database)).toMatchObject([{ eventIds: ['event-9'] }]);
});
