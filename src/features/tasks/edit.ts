import type { Plan, Task, TaskFields } from '../../types/task';
import { asStepOf } from './create';
import { canBeParentOf } from './family';
import { planned } from './plan';
import { isOpen, type TaskChange, type TaskIndex, type TaskInput } from './taskIndex';

/** Only what was changed, so that an edit cannot put back what a rollover took meanwhile. */
export type TaskEdits = Partial<Omit<TaskFields, 'date' | 'startTime'>> & {
  plan?: Plan;
};

function withParent(tasks: TaskIndex, task: Task, parentId: string | null): Task {
  if (parentId === task.parentId || task.isContainer || !isOpen(task)) return task;
  const parent = tasks.get(parentId);
  return parent && !canBeParentOf(parent, task.id) ? task : asStepOf(parent, task);
}

export function edited(
  input: TaskInput,
  id: string,
  { plan, parentId, ...fields }: TaskEdits,
): TaskChange {
  const { save: moved = [] } = plan ? planned(input, [id], plan) : {};
  const current = moved.find((task) => task.id === id) ?? input.tasks.get(id);
  if (!current) return {};

  const reminderOn = current.startTime !== null && (fields.reminderOn ?? current.reminderOn);
  const task = { ...current, ...fields, reminderOn };
  const followers = moved.filter((other) => other.id !== id);
  return {
    save: [...followers, parentId === undefined ? task : withParent(input.tasks, task, parentId)],
  };
}
