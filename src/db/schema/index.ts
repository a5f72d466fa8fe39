import { BREEDING_TABLES } from './breeding';
import { CATALOG_TABLES } from './catalog';
import { FAVORITE_TABLES } from './favorites';
import { KEY_VALUE_TABLE } from './keyValues';
import { PLAN_TABLES } from './plans';
import { SAVED_SEARCH_TABLES } from './savedSearches';
import { SETTINGS_TABLE } from './settings';
import { TANK_TABLES } from './tanks';

// A released migration never changes. Append a new one instead.
export const USER_MIGRATIONS = [
  [
    KEY_VALUE_TABLE,
    SETTINGS_TABLE,
    FAVORITE_TABLES,
    SAVED_SEARCH_TABLES,
    PLAN_TABLES,
    TANK_TABLES,
    BREEDING_TABLES,
  ].join('\n'),
];

export const CATALOG_MIGRATIONS = [[KEY_VALUE_TABLE, CATALOG_TABLES].join('\n')];
