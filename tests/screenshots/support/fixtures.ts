import type { Page } from '@playwright/test';
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { en } from '@/src/i18n/en';
import { expect, test as appTest } from '@/tests/e2e/support/fixtures';

import { SCREENSHOT_ATTACHMENT_NAME } from './contactSheetReporter';
import { findScreenFaults } from './screenAudit';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../../screenshots');
const FRAME_INTERVAL_MS = 250;
const MAX_FRAME_COUNT = 8;

/** Returns the first repeated frame, or the last one when the screen animates continuously. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  let frame: Buffer = Buffer.alloc(0);
  for (let frameCount = 0; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const previousFrame = frame;
    await page.waitForTimeout(FRAME_INTERVAL_MS);
    frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
  }
  return frame;
}

interface ScreenshotFixtures {
  /** Writes `screenshots/<feature>-<variant>/<name>.png` and audits the screen. */
  capture: (name: string) => Promise<void>;
}

export const test = appTest.extend<ScreenshotFixtures>({
  capture: async ({ page }, provide, testInfo) => {
    const feature = path.basename(testInfo.file, '.screens.ts');
    const variant = testInfo.project.name.replace('screens-', '');
    const directory = path.join(OUTPUT_DIRECTORY, `${feature}-${variant}`);
    mkdirSync(directory, { recursive: true });

    await provide(async (name) => {
      const filePath = path.join(directory, `${name}.png`);
      writeFileSync(filePath, await captureStableFrame(page));
      testInfo.attachments.push({
        name: SCREENSHOT_ATTACHMENT_NAME,
        path: filePath,
        contentType: 'image/png',
      });
      const faults = await page.evaluate(findScreenFaults, Object.keys(en));
      expect.soft(faults, `faults on screen ${name}`).toEqual([]);
    });
  },
});

export { expect };
