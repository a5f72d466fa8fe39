import { createI18n } from '@/src/i18n';
import { createFormatter } from '@/src/i18n/formatter';
import { createPlanText } from '@/src/i18n/planText';
import { buildLine, storeTank } from '@/tests/factories/tanks';
import { storeEveryKindOfData } from '@/tests/factories/userData';
import { openPhone, type Phone } from '@/tests/support/phone';

import { listChangeGroups } from './changeGroups';

const planText = createPlanText(createI18n('en').t, createFormatter('en', 'en-US'));

async function describeChanges(phone: Phone, fileText: string) {
  return listChangeGroups(await phone.previewFile(fileText), planText).flatMap((group) =>
    group.changes.map(({ type, title, earlierText }) => [group.title, type, title, earlierText]),
  );
}

test('lists only what a restore changes, removals first', async () => {
  const phone = await openPhone();
  const { landmarkLineId } = await storeEveryKindOfData(phone.database);
  const fileText = await phone.exportFile();
  await phone.commitOperation({ type: 'use', lineId: landmarkLineId, count: 4 });
  await storeTank(phone.database, { name: 'New tank' });

  expect(await describeChanges(phone, fileText)).toEqual([
    ['Tanks', 'removed', 'New tank', ''],
    ['Tanks', 'changed', 'Barn tank', '35 straws'],
  ]);
});

test('lists the lines and history that a tank import changes', async () => {
  const [phone, sender] = [await openPhone(), await openPhone()];
  const { tankId, lineIds } = await storeTank(phone.database, {}, [{}, { cane: 'B' }]);
  await sender.importFile(await phone.exportFile());
  await sender.commitOperation({ type: 'use', lineId: lineIds[0]!, count: 3 });
  await sender.commitOperation({ type: 'add', contents: buildLine({ tankId, bullLabel: 'Blue' }) });

  expect(
    await describeChanges(phone, await sender.exportFile({ kind: 'tank', id: tankId })),
  ).toEqual([
    ['Straws', 'changed', 'Old Red', '10 straws'],
    ['Straws', 'added', 'Blue', ''],
    ['Tank', 'changed', 'History', '2 entries'],
  ]);
});
