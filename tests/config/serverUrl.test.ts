import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './runExpo';

const EXPECTED_ERROR = 'EXPO_PUBLIC_SERVER_URL must be an https:// URL in a release build';
const OUTPUT_PATH = path.join(tmpdir(), 'sirebook-rejected-bundle');
const HTTP_SETTINGS = { EXPO_PUBLIC_SERVER_URL: 'http://catalog.example' };

test('the release bundling step of Gradle and Xcode rejects an HTTP server URL', () => {
  const commandArguments = ['export:embed', '--platform', 'android', '--dev', 'false'];

  expect(() =>
    runExpo([...commandArguments, '--bundle-output', OUTPUT_PATH], HTTP_SETTINGS),
  ).toThrow(EXPECTED_ERROR);
});

test('expo export rejects a missing server URL', () => {
  expect(() => runExpo(['export', '--platform', 'ios'])).toThrow(EXPECTED_ERROR);
});

test('a debug configuration accepts an HTTP server URL', () => {
  expect(JSON.parse(runExpo(['config', '--json'], HTTP_SETTINGS)).name).toBe('Sirebook');
});
