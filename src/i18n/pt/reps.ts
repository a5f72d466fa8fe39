import type { reps as english } from '../en/reps';
import type { Translation } from '../translation';

export const reps: Translation<typeof english> = {};
