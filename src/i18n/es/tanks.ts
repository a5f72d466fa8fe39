import type { tanks as english } from '../en/tanks';
import type { Translation } from '../translation';

export const tanks: Translation<typeof english> = {
  strawCount_one: '{{count, number}} pajilla',
  strawCount_other: '{{count, number}} pajillas',
  strawsOnHand_one: '{{count, number}} pajilla en existencia',
  strawsOnHand_other: '{{count, number}} pajillas en existencia',
  location: { tankCanister: '{{tank}}, canastilla {{canister}}' },
};
