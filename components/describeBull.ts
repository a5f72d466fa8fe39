import type { TFunction } from 'i18next';

import type { Bull } from '@/contract/catalog';

/** `99AN1482 · Angus`, with the registration number in place of a missing stud code. */
export function describeBull(bull: Bull, t: TFunction): string {
  return [bull.code || bull.regNumber, t(`bulls.breeds.${bull.breed}`)].filter(Boolean).join(' · ');
}
