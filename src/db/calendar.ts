import type { Task } from '../types/task';
import type { Day } from '../types/time';
import type { Sql } from './sql';
import { tasksTable } from './tasks';

/** Done and tried tasks that were planned for these days, whenever they were finished. */
export function readFinishedPlans(sql: Sql, first: Day, last: Day): Promise<Task[]> {
  return tasksTable.select(
    sql,
    `WHERE date BETWEEN ? AND ? AND status != 'open' ORDER BY sortIndex`,
    [first, last],
  );
}
