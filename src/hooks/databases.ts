import { createContext, useContext, useEffect, useState } from 'react';

import { type Databases, openDatabases } from '@/src/db/openDatabases';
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
    openDatabases(database).then(
      (databases) => setResult({ databases }),
      (error: unknown) => setResult({ error }),
    );
  }, [database]);
  if (result.error) throw result.error;
  return result.databases ?? null;
}
