import type { breeding as english } from '../en/breeding';
import type { Translation } from '../translation';

export const breeding: Translation<typeof english> = {};
