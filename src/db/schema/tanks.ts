export const TANK_TABLES = '';
