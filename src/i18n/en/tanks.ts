export const tanks = {
  strawCount_one: '{{count, number}} straw',
  strawCount_other: '{{count, number}} straws',
  strawsOnHand_one: '{{count, number}} straw on hand',
  strawsOnHand_other: '{{count, number}} straws on hand',
  location: { tankCanister: '{{tank}}, canister {{canister}}' },
} as const;
