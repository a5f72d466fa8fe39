import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import sharp from 'sharp';
import writeExcelFile from 'write-excel-file/universal';

import { runPublisher } from '../../src/publisher/program';

let directory;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'sirebook-publisher-'));
});

afterEach(() => rmSync(directory, { recursive: true }));

export function getTestPath(name) {
  return path.join(directory, name);
}

export function getTemplatePath(name) {
  return path.join(__dirname, '../../../templates', name);
}

/** `content` is bytes, text or an array of lines. */
export function writeTestFile(name, content) {
  const filePath = getTestPath(name);
  mkdirSync(path.dirname(filePath), { recursive: true });
  writeFileSync(filePath, Array.isArray(content) ? content.join('\n') : content);
  return filePath;
}

export async function writeWorkbook(name, rowsBySheet) {
  const sheets = Object.entries(rowsBySheet).map(([sheet, data]) => ({ sheet, data }));
  const workbook = await writeExcelFile(sheets).toBlob();
  return writeTestFile(name, Buffer.from(await workbook.arrayBuffer()));
}

export function createPicture({ width = 400, height = 300, background = 'brown' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } }).jpeg();
}

export async function runCommand(args, { client, isConfirmed = false } = {}) {
  const resultLines = [];
  const statusLines = [];
  const exitCode = await runPublisher(args, {
    printResult: (line) => resultLines.push(line),
    printStatus: (line) => statusLines.push(line.replaceAll(directory + path.sep, '')),
    showProgress: () => {},
    askConfirmation: async () => isConfirmed,
    createClient: () => client,
  });
  return { exitCode, stdout: resultLines.join('\n'), stderr: statusLines.join('\n') };
}

/** Runs `catalog validate --json`. `values` holds the first bull's trait values by key. */
export async function validateFiles(...args) {
  const result = await runCommand(['catalog', 'validate', '--json', ...args]);
  const catalog = result.exitCode === 0 ? JSON.parse(result.stdout) : undefined;
  const values = Object.fromEntries(
    (catalog?.traitValues ?? [])
      .filter(({ bullId }) => bullId === catalog.bulls[0].id)
      .map((traitValue) => [traitValue.traitKey, traitValue]),
  );
  return { ...result, catalog, values };
}

export function validateTable(content, { units = 'us', breed = 'angus', mapping, media } = {}) {
  return validateFiles(
    writeTestFile('sires.csv', content),
    ...['--units', units, '--breed', breed],
    ...(mapping ? ['--mapping', writeTestFile('mapping.yaml', mapping)] : []),
    ...(media ? ['--media', getTestPath(media)] : []),
  );
}

/** Validates one bull with the given further columns. */
export function validateColumns(headers, cells, options) {
  return validateTable([`Name,Reg,${headers}`, `Anvil,9001,${cells}`], options);
}
