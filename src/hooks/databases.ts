import { createContext, useContext, useEffect, useState } from 'react';

import {
  closeDatabases,
  type Databases,
  openDatabases,
  UserDataError,
  type UserDataFailure,
} from '@/src/db/openDatabases';
import { useServices } from '@/src/services';

export const DatabasesContext = createContext<Databases | null>(null);

export function useDatabases(): Databases {
  const databases = useContext(DatabasesContext);
  if (!databases) throw new Error('useDatabases requires a DatabasesContext provider');
  return databases;
}

/** Returns null while the files open, and throws to the nearest error boundary if they cannot. */
export function useOpenedDatabases(): Databases | null {
  const { database } = useServices();
  const [result, setResult] = useState<{ databases?: Databases; error?: unknown }>({});
  useEffect(() => {
    const opening = openDatabases(database);
    opening.then(
      (databases) => setResult({ databases }),
      (error: unknown) => setResult({ error }),
    );
    return () => void opening.then(closeDatabases).catch(() => undefined);
  }, [database]);
  if (result.error) throw result.error;
  return result.databases ?? null;
}

/** Returns why `user.db` could not be opened, or null for any other error. */
export function getUserDataFailure(error: unknown): UserDataFailure | null {
  return error instanceof UserDataError ? error.failure : null;
}
