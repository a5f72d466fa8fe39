import type { tanks as english } from '../en/tanks';
import type { Translation } from '../translation';

export const tanks: Translation<typeof english> = {
  strawCount_one: '{{count, number}} palheta',
  strawCount_other: '{{count, number}} palhetas',
  strawsOnHand_one: '{{count, number}} palheta em estoque',
  strawsOnHand_other: '{{count, number}} palhetas em estoque',
  location: { tankCanister: '{{tank}}, caneca {{canister}}' },
};
