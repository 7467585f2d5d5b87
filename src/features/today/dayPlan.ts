import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { isPlannedFor } from '../../utils/plannerDay';
import { followsParent } from '../tasks/family';
import { byDayAndTime } from '../tasks/order';
import { isOpen, type TaskIndex } from '../tasks/taskIndex';

/** The rows of one planner day. Steps that follow one of them are drawn under it instead. */
export type DayPlan = { timed: Task[]; anyTime: Task[] };

/** What is planned for the day and its night, and whatever else was finished on it. */
export function dayPlan(tasks: TaskIndex, day: Day, dayStartHour: number): DayPlan {
  const isPlanned = isPlannedFor(day, dayStartHour);
  const belongs = (task?: Task) =>
    task !== undefined && (isOpen(task) ? isPlanned(task) : task.finishedOn === day);
  const isTimed = (task: Task) => task.startTime !== null && isPlanned(task);
  const isUnderParent = (task: Task) =>
    belongs(tasks.get(task.parentId)) && (!isOpen(task) || followsParent(tasks, task));

  const rows = tasks.all.filter((task) => belongs(task) && !isUnderParent(task));
  return {
    timed: rows.filter(isTimed).sort(byDayAndTime),
    anyTime: rows.filter((task) => !isTimed(task)),
  };
}
