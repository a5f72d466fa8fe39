import { randomUUID } from 'node:crypto';

import { storeEveryKindOfData } from '@/tests/factories/userData';
import { openPhone } from '@/tests/support/phone';

import {
  assertFileSize,
  type BackupFile,
  MAX_FILE_BYTE_COUNT,
  parseBackupFile,
  serializeBackupFile,
} from './file';

let text: string;

beforeAll(async () => {
  const phone = await openPhone();
  await storeEveryKindOfData(phone.database);
  text = await phone.exportFile();
});

function getProblem(fileText: string) {
  return parseBackupFile(fileText).then(
    () => null,
    (error) => error.problem,
  );
}

function editFile(edit: (file: BackupFile) => unknown) {
  const document = JSON.parse(text);
  edit(document);
  return JSON.stringify(document);
}

test.each([
  ['a byte order mark', () => `\ufeff${text}`],
  [
    'indentation and CRLF',
    () => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n'),
  ],
  [
    'an unknown field',
    () => editFile((file) => Object.assign(file.data.tanks[0]!, { color: 'red' })),
  ],
])('reads a file with %s as the original', async (_title, getText) => {
  expect(await parseBackupFile(getText())).toEqual(await parseBackupFile(text));
});

test('reports a file cut at any offset as truncated', async () => {
  const offsets = Array.from({ length: 300 }, (_, index) =>
    index < 40 ? index + 1 : Math.floor((text.length * index) / 300),
  );
  const problems = await Promise.all(
    [...offsets, -1].map((offset) => getProblem(text.slice(0, offset))),
  );
  expect(new Set(problems)).toEqual(new Set(['truncated']));
});

test.each([
  ['', 'empty'],
  ['Tank,Bull\nBarn,Old Red', 'foreign'],
  ['<html>Sign in</html>', 'foreign'],
  ['null', 'foreign'],
  ['{"format":"other","version":1}', 'foreign'],
  ['{"format":"sirebook","version":2,"contents":[]}', 'newerFormat'],
  ['{"format":"sirebook","version":1}', 'damaged'],
])('reports %j as %s', async (fileText, expectedProblem) => {
  expect(await getProblem(fileText)).toBe(expectedProblem);
});

test.each<[string, (file: BackupFile) => unknown]>([
  ['a missing collection', ({ data }) => Reflect.deleteProperty(data, 'favorites')],
  ['an invalid field', ({ data }) => (data.plans[0]!.headCount = 0)],
  ['an invalid history entry', ({ data }) => (data.history[0]!.occurredAt = 'yesterday')],
  ['an invalid setting', ({ data }) => data.settings.splice(0, 9, { id: 'lang', value: 'xx' })],
  ['a duplicate id', ({ data }) => data.plans.push(data.plans[0]!)],
  ['a sire without its plan', ({ data }) => (data.sires[0]!.planId = randomUUID())],
  ['a line without its tank', ({ data }) => data.tanks.pop()],
  ['a count that differs from its history', ({ data }) => (data.lines[0]!.straws += 1)],
  ['a removed line with straws', ({ data, createdAt }) => (data.lines[0]!.removedAt = createdAt)],
  ['a line beyond the last canister', ({ data }) => (data.lines[0]!.canister = 10)],
  ['data outside its scope', (file) => (file.scope = { kind: 'plan', id: file.data.plans[0]!.id })],
])('reports %s as damaged', async (_title, edit) => {
  expect(await getProblem(editFile(edit))).toBe('damaged');
});

test('reports a file saved again as Latin-1 as damaged', async () => {
  const latin1Text = Buffer.from(text.replace(/[^\0-\xff]/g, '?'), 'latin1').toString('utf8');
  expect(await getProblem(latin1Text)).toBe('damaged');
});

test('keeps a replacement character that is part of the data', async () => {
  const file = await parseBackupFile(text);
  file.data.favorites[0]!.note = 'R\ufffdo';
  expect(await parseBackupFile(serializeBackupFile(file))).toEqual(file);
});

test('accepts sizes up to the limit only', () => {
  expect(() => assertFileSize(MAX_FILE_BYTE_COUNT)).not.toThrow();
  expect(() => assertFileSize(MAX_FILE_BYTE_COUNT + 1)).toThrow('exceeds');
});
