// Clearing a task's link, or deleting the task, queues its reminder in orphanedReminders by trigger.
import type { Sql } from './sql';

async function readIds(sql: Sql, query: string): Promise<string[]> {
  const rows = await sql.getAllAsync<{ id: string }>(query, []);
  return rows.map((row) => row.id);
}

export function readLinkedTaskIds(sql: Sql): Promise<string[]> {
  return readIds(sql, 'SELECT id FROM tasks WHERE externalReminderId IS NOT NULL');
}

/** Only for a task that the store does not hold; any other change goes through `commit`. */
export async function clearLink(sql: Sql, taskId: string): Promise<void> {
  await sql.runAsync('UPDATE tasks SET externalReminderId = NULL WHERE id = ?', [taskId]);
}

export function readOrphanIds(sql: Sql): Promise<string[]> {
  return readIds(sql, 'SELECT id FROM orphanedReminders');
}

export async function forgetOrphan(sql: Sql, reminderId: string): Promise<void> {
  await sql.runAsync('DELETE FROM orphanedReminders WHERE id = ?', [reminderId]);
}
