import type { Snapshot, SnapshotDay } from '../../types/snapshot';
import type { Tick } from '../../types/tick';
import type { Instant } from '../../types/time';

const TASKS_SHOWN = 5;

/** The day that holds the instant, as it will be once the pending ticks are counted. */
export function dayToShow(
  snapshot: Snapshot | undefined,
  pending: Tick[],
  instant: Instant,
): SnapshotDay | undefined {
  const day = snapshot?.days.find(
    ({ startsAt, endsAt }) => startsAt <= instant && instant < endsAt,
  );
  if (!day) return undefined;
  const remaining = day.tasks.filter((task) => !pending.some((tick) => tick.taskId === task.id));
  const fruit = day.fruit + day.tasks.length - remaining.length;
  return { ...day, fruit, tasks: remaining.slice(0, TASKS_SHOWN) };
}
