import { execFileSync } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

/** Runs the Expo CLI with only the given settings, ignoring the developer's `.env` and shell. */
export function runExpo(commandArguments: string[], settings = {}): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments], {
    cwd: PROJECT_DIRECTORY,
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      PATH: process.env.PATH,
      HOME: process.env.HOME,
      CI: '1',
      EXPO_NO_DOTENV: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      ...settings,
    },
  });
}
