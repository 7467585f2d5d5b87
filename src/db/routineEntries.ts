import { routineEntrySchema, type RoutineEntry } from '../types/routineEntry';
import type { Day } from '../types/time';
import type { Sql } from './sql';
import { defineTable } from './table';

export const routineEntriesTable = defineTable('routineEntries', routineEntrySchema);

export function readRoutineEntries(sql: Sql, first: Day, last: Day): Promise<RoutineEntry[]> {
  return routineEntriesTable.select(sql, 'WHERE date BETWEEN ? AND ?', [first, last]);
}
