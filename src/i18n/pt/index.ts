import { bulls } from './bulls';
import { catalog } from './catalog';
import { common } from './common';
import { more } from './more';
import { settings } from './settings';

export const pt = {
  bulls,
  catalog,
  common,
  more,
  settings,
};
