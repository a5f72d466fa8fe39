import type { Page } from '@playwright/test';

/** Returns the last match, so an open sheet's button takes precedence over the screen's. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name }).last();
}

export function pressButton(page: Page, name: string | RegExp) {
  return getButton(page, name).click();
}

/** `name` must equal the button's whole accessible name. */
export function pressExactButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).last().click();
}
