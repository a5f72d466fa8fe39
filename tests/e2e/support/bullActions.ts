import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

export const FEATURED_BULL = 'Cedar Rim Landmark';

export function getBullRows(page: Page) {
  return page.getByTestId('bull-row').filter({ visible: true });
}

/** Searches the Bulls tab for `name` and taps its row. */
export async function pressBull(page: Page, t: TFunction, name: string) {
  await page.getByPlaceholder(t('bulls.searchPlaceholder')).fill(name);
  await getBullRows(page).filter({ hasText: name }).first().click();
}
