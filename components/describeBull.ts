import type { TFunction } from 'i18next';

import type { Bull } from '@/contract/catalog';
import { joinDetails } from '@/src/i18n/joinDetails';

/** `99AN1482 · Angus`, with the registration number in place of a missing stud code. */
export function describeBull(bull: Bull, t: TFunction): string {
  return joinDetails([bull.code || bull.regNumber, t(`bulls.breeds.${bull.breed}`)]);
}
