/** Breed keys in display order. */
export const BREEDS = [
  'angus',
  'red-angus',
  'simmental',
  'simangus',
  'hereford',
  'charolais',
  'brahman',
  'brangus',
  'gelbvieh',
  'limousin',
  'other',
] as const;
export type Breed = (typeof BREEDS)[number];
