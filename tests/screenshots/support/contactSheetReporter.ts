import type { Reporter, TestCase, TestResult } from '@playwright/test/reporter';
import path from 'node:path';
import sharp, { type OverlayOptions } from 'sharp';

/** The leading underscore keeps Playwright from printing the attachment after a failure. */
export const SCREENSHOT_ATTACHMENT_NAME = '_capture';

const SCREENS_PER_SHEET = 8;
const COLUMN_COUNT = 4;
const SCREEN_WIDTH = 390;
const GAP = 16;
const LABEL_HEIGHT = 28;

async function writeSheet(screenPaths: string[], sheetPath: string): Promise<void> {
  const screens = await Promise.all(
    screenPaths.map((screenPath) =>
      sharp(screenPath).resize(SCREEN_WIDTH).toBuffer({ resolveWithObject: true }),
    ),
  );
  const cellWidth = SCREEN_WIDTH + GAP;
  const cellHeight = LABEL_HEIGHT + Math.max(...screens.map(({ info }) => info.height)) + GAP;

  const overlays = screens.flatMap(({ data }, index): OverlayOptions[] => {
    const left = GAP + (index % COLUMN_COUNT) * cellWidth;
    const top = GAP + Math.floor(index / COLUMN_COUNT) * cellHeight;
    const label = path.basename(screenPaths[index]!, '.png');
    return [
      { input: { text: { text: label, font: 'sans 16', rgba: true } }, left, top },
      { input: data, left, top: top + LABEL_HEIGHT },
    ];
  });

  const width = GAP + Math.min(screens.length, COLUMN_COUNT) * cellWidth;
  const height = GAP + Math.ceil(screens.length / COLUMN_COUNT) * cellHeight;
  await sharp({ create: { width, height, channels: 3, background: '#BDBDBD' } })
    .composite(overlays)
    .toFile(sheetPath);
}

/** Writes `<directory>-<number>.png` sheets from the screens that this run captured. */
export default class ContactSheetReporter implements Reporter {
  private readonly screenPaths: string[] = [];

  onTestEnd(_test: TestCase, { attachments }: TestResult): void {
    const captures = attachments.filter(({ name }) => name === SCREENSHOT_ATTACHMENT_NAME);
    this.screenPaths.push(...captures.map((capture) => capture.path!));
  }

  async onEnd(): Promise<void> {
    for (const directory of new Set(this.screenPaths.map(path.dirname))) {
      const screenPaths = this.screenPaths.filter((name) => path.dirname(name) === directory);
      for (let sheetNumber = 1; screenPaths.length > 0; sheetNumber += 1) {
        const sheetPath = `${directory}-${sheetNumber}.png`;
        await writeSheet(screenPaths.splice(0, SCREENS_PER_SHEET), sheetPath);
        console.log(`Contact sheet: ${sheetPath}`);
      }
    }
  }
}
