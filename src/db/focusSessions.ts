import { focusSessionSchema, type FocusSession } from '../types/focusSession';
import type { Sql } from './sql';
import { defineTable } from './table';

export const focusSessionsTable = defineTable('focusSessions', focusSessionSchema);

export function readUnfinishedSessions(sql: Sql): Promise<FocusSession[]> {
  return focusSessionsTable.select(sql, `WHERE state != 'finished'`);
}
