import { CATALOG_TABLES } from './catalog';
import { KEY_VALUE_TABLE } from './keyValues';
import { SETTINGS_TABLE } from './settings';

// A released migration never changes. Append a new one instead.
export const USER_MIGRATIONS = [[KEY_VALUE_TABLE, SETTINGS_TABLE].join('\n')];

export const CATALOG_MIGRATIONS = [[KEY_VALUE_TABLE, CATALOG_TABLES].join('\n')];
