import { routineSchema, type Routine } from '../types/routine';
import type { Sql } from './sql';
import { defineTable } from './table';

export const routinesTable = defineTable('routines', routineSchema);

export function readRoutines(sql: Sql): Promise<Routine[]> {
  return routinesTable.select(sql, 'ORDER BY rowid');
}
