import { readAppliedTicks } from '../../db/appliedTicks';
import { commit } from '../../store/commit';
import type { Thunk } from '../../store/store';
import type { AppliedTick } from '../../types/appliedTick';
import type { Task } from '../../types/task';
import type { Tick } from '../../types/tick';
import { applyTaskRule } from '../tasks/changeTasks';
import { finished } from '../tasks/finish';
import type { TaskChange, TaskInput } from '../tasks/taskIndex';

/** Finishes each task on the day of its earliest tick. */
function ticked(input: TaskInput, ticks: Tick[]): TaskChange {
  const done = new Map<string, Task>();
  for (const { taskId, day, madeAt } of [...ticks].sort((a, b) => a.madeAt - b.madeAt)) {
    // A clock that ran ahead must not put fruit on a day that is still to come.
    const credit = day > input.now.today ? undefined : { day, instant: madeAt };
    const { save = [] } = finished(input, [taskId], 'done', credit);
    for (const task of save) if (!done.has(task.id)) done.set(task.id, task);
  }
  return { save: [...done.values()] };
}

/** The watch cannot see a widget's tick, so the same effort can arrive twice, under two ids. */
function covers(counted: AppliedTick, tick: Tick): boolean {
  return (
    counted.id === tick.id || (counted.taskId === tick.taskId && tick.madeAt < counted.appliedAt)
  );
}

/** Counts the ticks that are new. Their ids go in the same commit, so a replay reverses no Undo. */
export function applyTicks(ticks: Tick[]): Thunk {
  return async (dispatch, _, { db }) => {
    const taskIds = ticks.map(({ taskId }) => taskId);
    const applied = await db.queue((sql) => readAppliedTicks(sql, taskIds));
    const fresh = ticks.filter((tick) => !applied.some((counted) => covers(counted, tick)));
    await dispatch(
      commit((input) => ({
        tasks: applyTaskRule(input, (taskInput) => ticked(taskInput, fresh)),
        appliedTicks: {
          save: fresh.map(({ id, taskId }) => ({ id, taskId, appliedAt: input.now.instant })),
        },
      })),
    );
  };
}
