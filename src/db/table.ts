import { z } from 'zod';
import type { TableChange, TableName } from '../types/change';
import type { Sql, SqlValue } from './sql';

export type Table<T> = {
  /** `clauses` is fixed SQL such as `WHERE date = ?`. Values go in `params`. */
  select(sql: Sql, clauses?: string, params?: SqlValue[]): Promise<T[]>;
  write(sql: Sql, change: TableChange<T>): Promise<void>;
};

/** SQLite keeps a boolean as 0 or 1, and a list as JSON text. */
function readAsJson(column: string, type: z.ZodTypeAny): string {
  if (type instanceof z.ZodBoolean) return `json(iif(${column}, 'true', 'false'))`;
  return type instanceof z.ZodArray ? `json(${column})` : column;
}

/**
 * A table whose columns are the schema's fields. Records travel to and from SQLite as JSON,
 * which costs one native call for a batch or a row where plain values cost one for each column.
 */
export function defineTable<Shape extends z.ZodRawShape>(
  name: TableName,
  schema: z.ZodObject<Shape>,
): Table<z.infer<typeof schema>> {
  const columns = Object.keys(schema.shape);
  const fields = Object.entries(schema.shape).map(
    ([column, type]) => `'${column}', ${readAsJson(column, type)}`,
  );
  const select = `SELECT json_object(${fields.join()}) AS record FROM ${name}`;
  const upsert = `
    INSERT INTO ${name} (${columns.join()})
    SELECT ${columns.map((column) => `value ->> '${column}'`).join()} FROM json_each(?) WHERE true
    ON CONFLICT (id) DO UPDATE
    SET ${columns.map((column) => `${column} = excluded.${column}`).join()}`;
  const deleteByIds = `DELETE FROM ${name} WHERE id IN (SELECT value FROM json_each(?))`;

  return {
    async select(sql, clauses = '', params = []) {
      const rows = await sql.getAllAsync<{ record: string }>(`${select} ${clauses}`, params);
      return rows.map((row) => JSON.parse(row.record) as z.infer<typeof schema>);
    },
    async write(sql, { save = [], remove = [] }) {
      if (remove.length > 0) await sql.runAsync(deleteByIds, [JSON.stringify(remove)]);
      if (save.length > 0) await sql.runAsync(upsert, [JSON.stringify(save)]);
    },
  };
}
