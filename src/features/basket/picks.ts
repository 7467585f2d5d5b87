import type { Level } from '../../types/checkIn';
import type { Task } from '../../types/task';
import { isLowEnergy } from '../checkIn/selectors';
import { keepsComingBack } from '../rollover/rollover';
import { followersOf } from '../tasks/family';
import type { TaskIndex } from '../tasks/taskIndex';
import { QUICK_MINUTES } from './filter';
import type { BasketGroups } from './groups';

type Reason =
  | 'lowEnergy'
  | 'gentle'
  | 'step'
  | 'lightAndQuick'
  | 'quick'
  | 'light'
  | 'cameBack'
  | 'tryingCounts';

/** How hard a task is to start, in minutes of plain work. Effort weighs more as energy falls. */
function hurdle(task: Task, energy: Level): number {
  const effort = { light: 0, medium: 1, heavy: 3 }[task.effort];
  const minutesPerEffort = { 1: 90, 2: 60, 3: 15, 4: 10, 5: 5 }[energy];
  const stuck = keepsComingBack(task) ? 30 : 0;
  return task.durationMin + effort * minutesPerEffort + stuck;
}

/** Waiting tasks, the easiest to start first. A parent is stood for by its next step. */
export function easiestFirst(
  { cameBack, someday }: BasketGroups,
  tasks: TaskIndex,
  energy: Level,
): Task[] {
  return [...cameBack, ...someday]
    .flatMap((task) => (task.isContainer ? followersOf(tasks, task).slice(0, 1) : task))
    .map((task) => ({ task, height: hurdle(task, energy) }))
    .sort((a, b) => a.height - b.height)
    .map(({ task }) => task);
}

export function reasonToPick(task: Task, energy: Level): Reason {
  const light = task.effort === 'light';
  const quick = task.durationMin <= QUICK_MINUTES;
  if (light && isLowEnergy(energy)) return 'lowEnergy';
  if (task.gentleFrom !== null) return 'gentle';
  if (task.parentId !== null) return 'step';
  if (quick) return light ? 'lightAndQuick' : 'quick';
  if (light) return 'light';
  return task.returned ? 'cameBack' : 'tryingCounts';
}
