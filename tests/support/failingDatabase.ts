import type { DatabaseService, SqlConnection } from '@/src/services/database';

export const DISK_FULL_ERROR = new Error('database or disk is full');

/** Calls `beforeStatement` ahead of every statement of `service`; a throw there fails the statement. */
export function interceptStatements(
  service: DatabaseService,
  beforeStatement: (sql: string) => void,
): DatabaseService {
  return {
    ...service,
    async open(name) {
      const connection = await service.open(name);
      const wrapMethod =
        (method: 'execute' | 'run' | 'getRows') =>
        async (sql: string, ...parameters: unknown[]) => {
          beforeStatement(sql);
          return Reflect.apply(connection[method], connection, [sql, ...parameters]);
        };
      return {
        ...connection,
        execute: wrapMethod('execute'),
        run: wrapMethod('run'),
        getRows: wrapMethod('getRows'),
      } as SqlConnection;
    },
  };
}
