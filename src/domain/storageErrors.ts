// Android garbles SQLite's numeric result codes, so errors are classified by their message.
export function isDiskFullError(error: unknown): boolean {
  return /disk is full|no space left|ENOSPC|enough space/i.test(String(error));
}

export function isCorruptionError(error: unknown): boolean {
  return /malformed|not a database|quick_check/i.test(String(error));
}
