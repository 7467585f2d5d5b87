import type { Finish, Task } from '../../types/task';
import type { Day, Instant } from '../../types/time';
import { withReturnUndone } from '../rollover/rollover';
import { asStepOf } from './create';
import { UNFINISHED } from './family';
import { isOpen, openAmong, type TaskChange, type TaskInput } from './taskIndex';

/** When a tick was made, and the planner day that gets its fruit. */
type Credit = { instant: Instant; day: Day };

/** Finishes tasks; for a parent, its open steps. Pass `credit` for a tick made on another day. */
export function finished(
  { tasks, now }: TaskInput,
  ids: string[],
  status: Finish,
  credit: Credit = { instant: now.instant, day: now.today },
): TaskChange {
  const cameBackSince = (task: Task) => task.returned && (task.returnedOn ?? '') > credit.day;
  const named = openAmong(tasks, ids);
  const parents = named
    .filter((task) => task.isContainer && cameBackSince(task))
    .map(withReturnUndone);
  const ticked = named
    .flatMap((task) => (task.isContainer ? tasks.stepsOf(task.id).filter(isOpen) : task))
    .map((task) => (cameBackSince(task) ? withReturnUndone(task) : task))
    .map((task) => ({ ...task, status, finishedOn: credit.day, completedAt: credit.instant }));
  return { save: [...parents, ...ticked] };
}

/** Done and Tried can be taken back until the day turns. */
export function canReopen(task: Task, today: Day): boolean {
  return !task.isContainer && task.finishedOn === today;
}

export function reopened({ tasks, now }: TaskInput, id: string): TaskChange {
  const task = tasks.get(id);
  if (!task || !canReopen(task, now.today)) return {};
  // A step that was ticked in the basket stayed there when its parent moved to Today.
  const parent = tasks.get(task.parentId);
  return {
    save: [{ ...(parent?.date === now.today ? asStepOf(parent, task) : task), ...UNFINISHED }],
  };
}
