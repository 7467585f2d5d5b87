import type { TableChange } from '../../types/change';
import type { Task } from '../../types/task';
import type { Moment } from '../../types/time';

/** The tasks in the store, in sort order. A task's parent and steps are always among them. */
export type TaskIndex = {
  all: Task[];
  get(id: string | null): Task | undefined;
  stepsOf(id: string): Task[];
};

/** What a task rule is given, and what it gives back. */
export type TaskInput = { tasks: TaskIndex; now: Moment; newId: () => string };
export type TaskChange = TableChange<Task>;

const NO_STEPS: Task[] = [];

export function indexTasks(all: Task[]): TaskIndex {
  const byId = new Map<string | null, Task>();
  const steps = new Map<string, Task[]>();
  for (const task of all) {
    byId.set(task.id, task);
    if (task.parentId) steps.set(task.parentId, [...(steps.get(task.parentId) ?? []), task]);
  }
  return { all, get: (id) => byId.get(id), stepsOf: (id) => steps.get(id) ?? NO_STEPS };
}

export function isOpen(task: Task): boolean {
  return task.status === 'open';
}

/** Those of the ids that still name an open task, so that a repeated or stale request is harmless. */
export function openAmong(tasks: TaskIndex, ids: string[]): Task[] {
  return ids.flatMap((id) => tasks.get(id) ?? []).filter(isOpen);
}

/** The first of `count` free places above every task. */
export function topIndex(tasks: TaskIndex, count = 1): number {
  return Math.floor(tasks.all[0]?.sortIndex ?? 0) - count;
}

/** The first free place below every task. */
export function bottomIndex(tasks: TaskIndex): number {
  return Math.ceil(tasks.all.at(-1)?.sortIndex ?? 0) + 1;
}
