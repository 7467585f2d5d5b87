import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { followsParent } from '../tasks/family';
import { indexTasks, isOpen } from '../tasks/taskIndex';

/** A day's tasks that have no time, open ones first. A parent stands for the steps that follow it. */
export function anyTimeOn(tasks: Task[], day: Day): Task[] {
  const dated = indexTasks(tasks.filter((task) => task.date === day));
  const untimed = dated.all.filter(
    (task) => task.startTime === null && !followsParent(dated, task),
  );
  return [...untimed.filter(isOpen), ...untimed.filter((task) => !isOpen(task))];
}
