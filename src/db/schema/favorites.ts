export const FAVORITE_TABLES = '';
