import type { Snapshot, SnapshotDay } from '../../types/snapshot';
import type { Tick } from '../../types/tick';
import type { Instant } from '../../types/time';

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
  const tasks = day.tasks.filter((task) => !pending.some((tick) => tick.taskId === task.id));
  return { ...day, tasks, fruit: day.fruit + day.tasks.length - tasks.length };
}
