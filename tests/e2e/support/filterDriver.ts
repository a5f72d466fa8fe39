import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { TraitGroup } from '@/contract/catalog';

import type { CatalogServer } from './catalogServer';

const SWIPE_DISTANCE = 180;

/** The steps of the filter sheet and of Saved searches. */
export function createFilterDriver(page: Page, t: TFunction) {
  const getApplyButton = () => page.getByRole('button', { name: t('filters.apply') });
  const submitName = async (name: string) => {
    const field = page.getByRole('textbox', { name: t('searches.name'), exact: true });
    await field.fill(name);
    await field.press('Enter');
    await expect(field).toBeHidden();
  };
  return {
    getApplyButton,
    submitName,
    apply: () => getApplyButton().click(),
    openSheet: () =>
      page.getByRole('button', { name: new RegExp(`^${t('filters.title')}`) }).click(),
    openSavedSearches: () => page.getByRole('button', { name: t('searches.title') }).click(),
    /** `index` counts the open traits and defaults to the last. */
    getBoundField: (boundName: 'min' | 'max', index = -1) =>
      page.getByLabel(t(`filters.boundLabels.${boundName}`, { trait: '' })).nth(index),
    async addTrait(group: TraitGroup, abbreviation: string) {
      await page
        .getByRole('button', {
          name: new RegExp(`^${t(`bulls.groups.${group}`)}`),
          expanded: false,
        })
        .click();
      await page.getByText(abbreviation, { exact: true }).click();
    },
    async saveSearch(name: string) {
      await page.getByRole('button', { name: t('searches.save') }).click();
      await submitName(name);
    },
    async swipeRow(name: string) {
      const { x, y } = (await page.getByText(name, { exact: true }).boundingBox())!;
      await page.mouse.move(x + SWIPE_DISTANCE, y);
      await page.mouse.down();
      await page.mouse.move(x, y, { steps: 12 });
      await page.mouse.up();
    },
    async removeTraitFromCatalog({ adminClient }: CatalogServer, traitKey: string) {
      const { version, catalog } = (await adminClient.getCurrentCatalog())!;
      const traitDefs = catalog.traitDefs.filter(({ key }) => key !== traitKey);
      const traitValues = catalog.traitValues.filter((value) => value.traitKey !== traitKey);
      await adminClient.publishCatalog({ ...catalog, traitDefs, traitValues }, version);
    },
  };
}
