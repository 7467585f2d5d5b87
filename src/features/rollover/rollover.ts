import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { compareText } from '../../utils/lists';
import { byTimeOfDay } from '../tasks/order';
import { isOpen, topIndex, type TaskChange, type TaskInput } from '../tasks/taskIndex';

/** An open task whose day has passed, which the next rollover returns. */
export function isDueBack(task: Task, today: Day): boolean {
  return task.date !== null && task.date < today && isOpen(task);
}

/** A task that was returned from a day that has not passed after all: the clock was wrong. */
function cameBackEarly(task: Task, today: Day): boolean {
  return task.returned && task.lastDate !== null && task.lastDate >= today && isOpen(task);
}

/** From its third return a task may be too big, unless it has been made smaller already. */
export function keepsComingBack(task: Task): boolean {
  return task.returned && task.returnCount >= 3 && !task.isContainer && task.gentleFrom === null;
}

/** The latest day first, and each day in the order that it had. */
export function byReturnOrder(a: Task, b: Task): number {
  return compareText(b.date ?? '', a.date ?? '') || byTimeOfDay(a, b);
}

function withReturn(task: Task, today: Day): Task {
  return {
    ...task,
    date: null,
    startTime: null,
    reminderOn: false,
    returned: true,
    returnedOn: today,
    returnCount: task.returnCount + 1,
    lastDate: task.date,
    lastStartTime: task.startTime,
    lastReminderOn: task.reminderOn,
  };
}

/** The task as if its last return had never happened. */
export function withReturnUndone(task: Task): Task {
  return {
    ...task,
    date: task.lastDate,
    startTime: task.lastStartTime,
    reminderOn: task.lastReminderOn,
    returned: false,
    returnedOn: null,
    returnCount: Math.max(0, task.returnCount - 1),
    lastDate: null,
    lastStartTime: null,
    lastReminderOn: false,
  };
}

export function rolledOver({ tasks, now: { today } }: TaskInput): TaskChange {
  const dueBack = tasks.all.filter((task) => isDueBack(task, today)).sort(byReturnOrder);
  // A step that comes back to its parent keeps its place among the other steps.
  const joinsParent = (parent?: Task) => parent && (parent.returned || isDueBack(parent, today));
  const top = topIndex(tasks, dueBack.length);
  const returned = dueBack.map((task, offset) => ({
    ...withReturn(task, today),
    sortIndex: joinsParent(tasks.get(task.parentId)) ? task.sortIndex : top + offset,
  }));
  const restored = tasks.all.filter((task) => cameBackEarly(task, today)).map(withReturnUndone);
  return { save: [...returned, ...restored] };
}
