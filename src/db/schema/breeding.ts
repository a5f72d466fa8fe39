export const BREEDING_TABLES = '';
