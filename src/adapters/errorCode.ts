/** Returns the `code` that an Expo native module attaches to its errors. */
export function getErrorCode(error: unknown): unknown {
  return error instanceof Object && 'code' in error ? error.code : undefined;
}
