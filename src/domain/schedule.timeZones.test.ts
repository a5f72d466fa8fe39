import { execFileSync } from 'node:child_process';

const SCRIPT_PATH = require.resolve('@/tests/support/checkScheduleProperties');

test.each(['America/Chicago', 'America/Sao_Paulo', 'America/Santiago', 'Pacific/Auckland'])(
  'keeps every protocol in order and inside its AI window in %s',
  (timeZone) => {
    const output = execFileSync(process.execPath, ['--import', 'tsx', SCRIPT_PATH], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    const report = JSON.parse(output);
    expect(report.timeZone).toBe(timeZone);
    // The number of cases with a daylight saving change between PGF and AI.
    expect(report.crossingCount).toBeGreaterThan(250);
  },
);
