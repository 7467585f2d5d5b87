import type { Task } from '../../types/task';
import { compareText } from '../../utils/lists';
import { isOpen, type TaskChange, type TaskIndex } from './taskIndex';

export const UNFINISHED = { status: 'open', finishedOn: null, completedAt: null } as const;

/** A step with no plan of its own is drawn under its parent and moves with it. */
export function followsParent(tasks: TaskIndex, task: Task): boolean {
  if (task.parentId === null || task.startTime !== null) return false;
  const parent = tasks.get(task.parentId);
  return task.date === parent?.date && task.returned === parent.returned;
}

export function followersOf(tasks: TaskIndex, parent: Task): Task[] {
  return tasks.stepsOf(parent.id).filter((step) => isOpen(step) && followsParent(tasks, step));
}

export function stepsListedUnder(tasks: TaskIndex, parent: Task): Task[] {
  return tasks.stepsOf(parent.id).filter((step) => !isOpen(step) || followsParent(tasks, step));
}

export function canBeParentOf(candidate: Task, taskId: string | undefined): boolean {
  return isOpen(candidate) && candidate.parentId === null && candidate.id !== taskId;
}

function settled(parent: Task, steps: Task[]): Task {
  const last = [...steps]
    .sort((a, b) => compareText(a.finishedOn ?? '', b.finishedOn ?? ''))
    .at(-1);
  if (!last) return { ...parent, ...UNFINISHED, isContainer: false };
  if (steps.some(isOpen)) return { ...parent, ...UNFINISHED, isContainer: true };
  const { finishedOn, completedAt } = last;
  return { ...parent, isContainer: true, status: 'done', finishedOn, completedAt };
}

/** Adds to a change what it means for parents: one is done exactly when none of its steps is open. */
export function settleParents(
  tasks: TaskIndex,
  { save = [], remove = [] }: TaskChange,
): Required<TaskChange> {
  const saved = new Map(save.map((task) => [task.id, task]));
  const removed = new Set(remove);
  const savedSteps = [...saved.values()].filter((task) => task.parentId !== null);
  const previous = [...saved.keys(), ...removed].flatMap((id) => tasks.get(id) ?? []);
  // An Undo can put a parent back as it was before one of its steps was ticked elsewhere.
  const parentIdOf = (task: Task) => task.parentId ?? (task.isContainer ? task.id : []);
  const parentIds = new Set([...saved.values(), ...previous].flatMap(parentIdOf));

  for (const id of parentIds) {
    const parent = saved.get(id) ?? tasks.get(id);
    if (!parent || removed.has(id)) continue;
    const untouched = tasks
      .stepsOf(id)
      .filter((step) => !saved.has(step.id) && !removed.has(step.id));
    const next = settled(parent, [
      ...untouched,
      ...savedSteps.filter((step) => step.parentId === id),
    ]);
    if (next.finishedOn !== parent.finishedOn || next.isContainer !== parent.isContainer)
      saved.set(id, next);
  }
  return { save: [...saved.values()], remove: [...removed] };
}
