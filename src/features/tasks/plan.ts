import type { Plan, Task } from '../../types/task';
import type { Day } from '../../types/time';
import { notBefore, stillToCome } from '../../utils/plannerDay';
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

type Reminding = Pick<Task, 'startTime' | 'reminderOn' | 'lastStartTime' | 'lastReminderOn'>;

/** Taking the time that it had before a rollover brings a task's reminder back. */
export function reminderAt(task: Reminding, startTime: Plan['startTime']): boolean {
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
export function landingIndex(tasks: TaskIndex, date: Plan['date'], count: number): number {
  return date === null ? topIndex(tasks, count) : bottomIndex(tasks);
}

function moved(
  tasks: TaskIndex,
  ids: string[],
  date: Plan['date'],
  planFor: (task: Task) => Plan,
): TaskChange {
  // A task keeps its place within its day, and a step its place among the other steps.
  function keepsPlace(task: Task): boolean {
    const parent = tasks.get(task.parentId);
    if (!parent) return date !== null && date === task.date;
    const parentIsInSomeday = parent.date === null && !parent.returned;
    return date !== null || parentIsInSomeday || ids.includes(parent.id);
  }

  const moving = openAmong(tasks, ids).sort(byDayAndTime);
  const landing = landingIndex(tasks, date, moving.length);
  const arrived = moving.map((task, offset) => ({
    ...withPlan(task, planFor(task)),
    sortIndex: keepsPlace(task) ? task.sortIndex : landing + offset,
  }));
  return { save: [...moving.flatMap((task) => followersOn(tasks, task, date)), ...arrived] };
}

export function planned({ tasks, now }: TaskInput, ids: string[], plan: Plan): TaskChange {
  const date = notBefore(now.today, plan.date);
  return moved(tasks, ids, date, () => ({ date, startTime: plan.startTime }));
}

/** Each task keeps its time, unless that has passed on its new day. */
export function movedToDay({ tasks, now }: TaskInput, ids: string[], day: Day): TaskChange {
  return moved(tasks, ids, day, (task) => {
    const kept = task.date === day ? task : stillToCome(day, task.startTime, now);
    return kept ?? { date: day, startTime: null };
  });
}

export function movedToTop({ tasks }: TaskInput, id: string): TaskChange {
  return { save: openAmong(tasks, [id]).map((task) => ({ ...task, sortIndex: topIndex(tasks) })) };
}
