import { z } from 'zod';

import type { SqlExecutor, SqlValue } from '@/src/services/database';

export interface EntityTable<Entity> {
  /** `clauses` is the SQL after `FROM table`. */
  read(executor: SqlExecutor, clauses: string, parameters?: SqlValue[]): Promise<Entity[]>;
  /** Inserts any number of entities, in order, with one statement. */
  write(executor: SqlExecutor, entities: Entity[]): Promise<void>;
}

function toColumnName(field: string): string {
  return field.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/** Maps each field of `schema` to the column with the same name in snake case. */
export function defineTable<Schema extends z.ZodObject>(
  tableName: string,
  schema: Schema,
  onExistingId: 'update' | 'ignore',
): EntityTable<z.infer<Schema>> {
  const fields = Object.keys(schema.shape);
  const booleanFields = fields.filter((field) => schema.shape[field] instanceof z.ZodBoolean);
  const columns = fields.map(toColumnName);
  const selectList = fields.map((field) => `${toColumnName(field)} AS ${field}`).join(', ');
  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  const insertSql = `
    INSERT INTO ${tableName} (${columns.join(', ')})
    SELECT ${fields.map((field) => `value ->> '${field}'`).join(', ')} FROM json_each(?) ORDER BY key
    ON CONFLICT (id) DO ${onExistingId === 'update' ? `UPDATE SET ${assignments.join(', ')}` : 'NOTHING'}`;

  return {
    async read(executor, clauses, parameters) {
      const rows = await executor.getRows<Record<string, unknown>>(
        `SELECT ${selectList} FROM ${tableName} ${clauses}`,
        parameters,
      );
      for (const row of rows) {
        for (const field of booleanFields) row[field] = row[field] === 1;
      }
      return rows as z.infer<Schema>[];
    },
    async write(executor, entities) {
      await executor.run(insertSql, [JSON.stringify(entities)]);
    },
  };
}
