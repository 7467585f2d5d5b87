import type { Task } from '../../types/task';
import { compareText } from '../../utils/lists';

const AFTER_EVERY_TIME = '24:00';

/** Timed tasks in start order, then the others in their own order. */
export function byTimeOfDay(a: Task, b: Task): number {
  return (
    compareText(a.startTime ?? AFTER_EVERY_TIME, b.startTime ?? AFTER_EVERY_TIME) ||
    a.sortIndex - b.sortIndex
  );
}

export function byDayAndTime(a: Task, b: Task): number {
  return compareText(a.date ?? '', b.date ?? '') || byTimeOfDay(a, b);
}
