import { normalizeSearchText } from './searchText';

const MAX_BASE_NAME_LENGTH = 60;

/** Turns a user's text into a name that is safe in a path: `Vacas / Otoño` becomes `vacas-otono`. */
export function toFileName(title: string, extension: string): string {
  const words = normalizeSearchText(title).match(/[a-z0-9]+/g) ?? ['sirebook'];
  return `${words.join('-').slice(0, MAX_BASE_NAME_LENGTH)}.${extension}`;
}
