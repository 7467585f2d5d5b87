import type { Task } from '../../types/task';
import type { Day, Time } from '../../types/time';
import { isOpen } from '../tasks/taskIndex';

/** The database allows a reminder only on a task with a date and a time. */
export function hasReminder(task: Task): task is Task & { date: Day; startTime: Time } {
  return task.reminderOn && isOpen(task);
}
