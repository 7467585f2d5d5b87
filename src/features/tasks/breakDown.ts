import { DURATION, type Task } from '../../types/task';
import { asStepOf, blankTask } from './create';
import { bottomIndex, isOpen, type TaskChange, type TaskIndex, type TaskInput } from './taskIndex';

export const MOST_STEPS_AT_ONCE = 10;

/** Each step's share of the time, in the five-minute units that lengths are picked in. */
function shareOf(minutes: number, steps: number): number {
  return Math.max(1, Math.round(minutes / steps / DURATION.min)) * DURATION.min;
}

/** New steps go after a parent's others, or just before the step that they break down. */
function roomForSteps(tasks: TaskIndex, task: Task): { after: number; before: number } {
  if (task.parentId === null) return { after: bottomIndex(tasks), before: bottomIndex(tasks) + 1 };
  const previous = tasks.all.findLast((other) => other.sortIndex < task.sortIndex);
  return { after: previous?.sortIndex ?? task.sortIndex - 1, before: task.sortIndex };
}

export function brokenDown(
  { tasks, now, newId }: TaskInput,
  id: string,
  titles: string[],
): TaskChange {
  const task = tasks.get(id);
  // A finished task would lose its fruit by becoming a parent.
  if (!task || !(isOpen(task) || task.isContainer)) return {};

  const parent = tasks.get(task.parentId) ?? task;
  const { after, before } = roomForSteps(tasks, task);
  const save = titles.map((title, index) =>
    asStepOf(parent, {
      ...blankTask(newId(), now.instant),
      title,
      durationMin: shareOf(task.durationMin, titles.length),
      effort: task.effort === 'heavy' ? 'medium' : 'light',
      sortIndex: after + ((before - after) * (index + 1)) / (titles.length + 1),
    }),
  );
  return { save };
}
