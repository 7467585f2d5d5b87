import { appliedTickSchema, type AppliedTick } from '../types/appliedTick';
import type { Sql } from './sql';
import { defineTable } from './table';

export const appliedTicksTable = defineTable('appliedTicks', appliedTickSchema);

export function readAppliedTicks(sql: Sql, taskIds: string[]): Promise<AppliedTick[]> {
  return appliedTicksTable.select(sql, 'WHERE taskId IN (SELECT value FROM json_each(?))', [
    JSON.stringify(taskIds),
  ]);
}
