import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directories: string[] = [];

afterAll(() =>
  directories.forEach((directory) => rmSync(directory, { recursive: true, force: true })),
);

/** The directory is removed after the test file. */
export function createTemporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'sirebook-'));
  directories.push(directory);
  return directory;
}
