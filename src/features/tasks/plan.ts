import type { Plan, Task } from '../../types/task';
import { notBefore } from '../../utils/plannerDay';
import { followersOf } from './family';
import { byDayAndTime } from './order';
import {
  bottomIndex,
  openAmong,
  topIndex,
  type TaskChange,
  type TaskIndex,
  type TaskInput,
} from './taskIndex';

export const SOMEDAY: Plan = { date: null, startTime: null };

/** Taking the time that it had before a rollover brings a task's reminder back. */
export function reminderAt(
  task: Pick<Task, 'startTime' | 'reminderOn' | 'lastStartTime' | 'lastReminderOn'>,
  startTime: Plan['startTime'],
): boolean {
  if (startTime === null) return false;
  const takesOldTime = task.startTime === null && startTime === task.lastStartTime;
  return takesOldTime ? task.lastReminderOn : task.reminderOn;
}

export function withPlan(task: Task, { date, startTime }: Plan): Task {
  return { ...task, date, startTime, returned: false, reminderOn: reminderAt(task, startTime) };
}

/** The task's following steps, moved to the day that it is going to. */
export function followersOn(tasks: TaskIndex, task: Task, date: Plan['date']): Task[] {
  return followersOf(tasks, task).map((step) => withPlan(step, { date, startTime: null }));
}

/** Tasks land at the end of a day, or on top of Someday. */
export function landingIndex(tasks: TaskIndex, date: Plan['date'], count = 1): number {
  return date === null ? topIndex(tasks, count) : bottomIndex(tasks);
}

/** A task keeps its place within its day, and a step its place among the other steps. */
function keepsPlace(tasks: TaskIndex, task: Task, date: Plan['date']): boolean {
  const parent = tasks.get(task.parentId);
  if (date !== null) return parent !== undefined || date === task.date;
  return parent?.date === null && !parent.returned;
}

export function planned({ tasks, now }: TaskInput, ids: string[], chosen: Plan): TaskChange {
  const plan = { ...chosen, date: notBefore(now.today, chosen.date) };
  const moving = openAmong(tasks, ids).sort(byDayAndTime);
  const landing = landingIndex(tasks, plan.date, moving.length);
  const moved = moving.map((task, offset) => ({
    ...withPlan(task, plan),
    sortIndex: keepsPlace(tasks, task, plan.date) ? task.sortIndex : landing + offset,
  }));
  return { save: [...moving.flatMap((task) => followersOn(tasks, task, plan.date)), ...moved] };
}

export function movedToTop({ tasks }: TaskInput, id: string): TaskChange {
  return { save: openAmong(tasks, [id]).map((task) => ({ ...task, sortIndex: topIndex(tasks) })) };
}
