import type { gestation as english } from '../en/gestation';
import type { Translation } from '../translation';

export const gestation: Translation<typeof english> = {};
