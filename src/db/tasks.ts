import { taskSchema, type Task } from '../types/task';
import type { Day } from '../types/time';
import type { Sql } from './sql';
import { defineTable } from './table';

export const tasksTable = defineTable('tasks', taskSchema);

export function readOpenTasks(sql: Sql): Promise<Task[]> {
  return tasksTable.select(sql, `WHERE status = 'open'`);
}

/** Tasks finished in these days, and every finished relative of those or of an open task. */
export function readFinishedFamilies(sql: Sql, first: Day, last: Day): Promise<Task[]> {
  const heads = `
    SELECT coalesce(parentId, id) FROM tasks WHERE finishedOn BETWEEN ?1 AND ?2
    UNION ALL
    SELECT id FROM tasks WHERE status = 'open' AND isContainer = 1`;
  return tasksTable.select(
    sql,
    `WHERE status != 'open' AND (id IN (${heads}) OR parentId IN (${heads}))`,
    [first, last],
  );
}
