export const SAVED_SEARCH_TABLES = '';
