import type { Plan, Task } from '../../types/task';
import type { Moment } from '../../types/time';
import { isStillAhead, resolvePlan } from '../../utils/plannerDay';
import { finished } from '../tasks/finish';
import { followersOn, withPlan } from '../tasks/plan';
import { isOpen, type TaskChange, type TaskInput } from '../tasks/taskIndex';

/** The time that a returned task had, on today, if that is still to come. */
export function sameTimeToday(task: Task, now: Moment): Plan | null {
  const plan = resolvePlan({ date: now.today, startTime: task.lastStartTime }, now);
  return isStillAhead(plan, now) ? plan : null;
}

/** Puts the latest planned day's tasks on today. They still have that day's order. */
export function broughtBack({ tasks, now }: TaskInput): TaskChange {
  const returned = tasks.all.filter((task) => task.returned && isOpen(task));
  const latestDay = returned
    .map((task) => task.lastDate ?? '')
    .sort()
    .at(-1);
  const latest = returned.filter((task) => task.lastDate === latestDay);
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
