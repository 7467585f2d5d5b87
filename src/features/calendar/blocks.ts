import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { shiftDay } from '../../utils/days';
import { MINUTES_PER_DAY, toMinutes } from '../../utils/times';

/** A shorter task is drawn this many minutes tall, so that it can be read and held. */
export const SHORTEST_BLOCK = 30;

/** A stretch of a day's column, in minutes since midnight. */
export type Extent = { top: number; bottom: number };

/** A task on one day. `start` is below zero if it began the night before. */
export type Block = Extent & { task: Task; day: Day; start: number };

/** What is drawn of a task: the part within the day, and never less than the shortest block. */
export function extentOf(start: number, durationMin: number): Extent {
  'worklet';
  const top = Math.max(start, 0);
  const end = Math.min(start + durationMin, MINUTES_PER_DAY);
  return { top, bottom: Math.max(end, top + SHORTEST_BLOCK) };
}

/** A day's blocks from the top down. A task that runs past midnight has one on each day. */
export function blocksOn(tasks: Task[], day: Day): Block[] {
  const dayBefore = shiftDay(day, -1);
  return tasks
    .flatMap((task) => {
      if (task.startTime === null || (task.date !== day && task.date !== dayBefore)) return [];
      const start = toMinutes(task.startTime) - (task.date === day ? 0 : MINUTES_PER_DAY);
      if (start + task.durationMin <= 0) return [];
      return { task, day, start, ...extentOf(start, task.durationMin) };
    })
    .sort((a, b) => a.top - b.top || b.bottom - a.bottom);
}
