import type { Plan, Task } from '../../types/task';
import type { Day, Moment } from '../../types/time';
import { stillToCome } from '../../utils/plannerDay';
import { finished } from '../tasks/finish';
import { followersOn, withPlan } from '../tasks/plan';
import { isOpen, type TaskChange, type TaskIndex, type TaskInput } from '../tasks/taskIndex';

/** The time that a returned task had, on today, if that is still to come. */
export function sameTimeToday(task: Task, now: Moment): Plan | null {
  return stillToCome(now.today, task.lastStartTime, now);
}

/** What came back today and is still waiting: all of it, and the latest planned day's part. */
export function todaysReturns(tasks: TaskIndex, today: Day): { all: Task[]; latest: Task[] } {
  const cameBack = tasks.all.filter((task) => task.returnedOn === today);
  const latestDay = cameBack
    .map((task) => task.lastDate ?? '')
    .sort()
    .at(-1);
  const all = cameBack.filter((task) => task.returned && isOpen(task));
  return { all, latest: all.filter((task) => task.lastDate === latestDay) };
}

/** Puts the latest planned day's tasks on today. They still have that day's order. */
export function broughtBack({ tasks, now }: TaskInput): TaskChange {
  const { latest } = todaysReturns(tasks, now.today);
  const anyTime = { date: now.today, startTime: null };
  return {
    save: [
      ...latest.flatMap((task) => followersOn(tasks, task, now.today)),
      ...latest.map((task) => withPlan(task, sameTimeToday(task, now) ?? anyTime)),
    ],
  };
}

/** Finishes a returned task on the day that it was planned for. */
export function doneAlready(input: TaskInput, id: string): TaskChange {
  const day = input.tasks.get(id)?.lastDate;
  return day ? finished(input, [id], 'done', { instant: input.now.instant, day }) : {};
}
