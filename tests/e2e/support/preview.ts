import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import sirv from 'sirv';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/dist');
const SOURCE_PATHS = [
  ...['app', 'assets', 'components', 'constants', 'contract', 'src', 'package-lock.json'],
  ...['babel.config.js', 'metro.config.js', 'dev/babel.config.js'],
  ...['dev/app.json', 'dev/fakes', 'dev/index.tsx', 'dev/metro.config.js', 'dev/preview'],
];

function listFiles(entryPath: string): string[] {
  if (!statSync(entryPath).isDirectory()) return [entryPath];
  return readdirSync(entryPath).flatMap((name) => listFiles(path.join(entryPath, name)));
}

function calculateSourceHash(): string {
  const fileVersions = SOURCE_PATHS.flatMap((name) => listFiles(path.join(PROJECT_DIRECTORY, name)))
    .filter((filePath) => !/\.test\.tsx?$/.test(filePath))
    .map((filePath) => [filePath, statSync(filePath).mtimeMs]);
  return createHash('sha256').update(JSON.stringify(fileVersions)).digest('hex');
}

/** Exports the minified preview, unless the last export has the same source files. */
async function exportPreview(): Promise<void> {
  const markerPath = path.join(OUTPUT_DIRECTORY, calculateSourceHash());
  if (existsSync(markerPath)) return;
  console.log('Exporting the browser preview');
  await promisify(execFile)(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', './dev', '--platform', 'web'],
    { cwd: PROJECT_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  writeFileSync(markerPath, '');
}

export async function servePreview(): Promise<{ url: string; stop(): void }> {
  await exportPreview();
  const server = createServer(sirv(OUTPUT_DIRECTORY, { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}
