import { HttpError } from './errors';

/** Returns `values` as a set. Throws a 400 error that names `fieldName` and the first duplicate. */
export function assertUnique(fieldName: string, values: string[]): Set<string> {
  const uniqueValues = new Set<string>();
  for (const value of values) {
    if (uniqueValues.has(value)) throw new HttpError(400, `Duplicate ${fieldName}: ${value}`);
    uniqueValues.add(value);
  }
  return uniqueValues;
}
