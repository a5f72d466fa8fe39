import type { filters as english } from '../en/filters';
import type { Translation } from '../translation';

export const filters: Translation<typeof english> = {};
