import type { recovery as english } from '../en/recovery';
import type { Translation } from '../translation';

export const recovery: Translation<typeof english> = {};
