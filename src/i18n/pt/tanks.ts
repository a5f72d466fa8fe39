import type { tanks as english } from '../en/tanks';
import type { Translation } from '../translation';

export const tanks: Translation<typeof english> = {};
