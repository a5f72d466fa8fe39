import type { searches as english } from '../en/searches';
import type { Translation } from '../translation';

export const searches: Translation<typeof english> = {};
