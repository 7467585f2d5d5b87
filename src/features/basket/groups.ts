import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { shiftDay } from '../../utils/days';
import { byReturnOrder, isDueBack } from '../rollover/rollover';
import { followersOf, followsParent } from '../tasks/family';
import { byDayAndTime } from '../tasks/order';
import { isOpen, type TaskIndex } from '../tasks/taskIndex';

/** After this long a returned task is shown under Someday, so Came back never becomes a backlog. */
const DAYS_IN_CAME_BACK = 14;

/** Every open task is in one of these, or follows a parent that is. Timed ones show only in a search. */
export type BasketGroups = Record<'cameBack' | 'someday' | 'pencilled' | 'timed', Task[]>;

export function basketGroups(tasks: TaskIndex, today: Day): BasketGroups {
  const longAgo = shiftDay(today, -DAYS_IN_CAME_BACK);
  const cameBackLately = (task: Task) => task.returnedOn !== null && task.returnedOn > longAgo;
  const isCameBack = (task: Task) =>
    task.returned && (cameBackLately(task) || followersOf(tasks, task).some(cameBackLately));

  const dueBack: Task[] = [];
  const groups: BasketGroups = { cameBack: [], someday: [], pencilled: [], timed: [] };
  for (const task of tasks.all) {
    if (!isOpen(task) || followsParent(tasks, task)) continue;
    if (isDueBack(task, today)) dueBack.push(task);
    else if (task.startTime !== null) groups.timed.push(task);
    else if (task.date !== null) groups.pencilled.push(task);
    else if (isCameBack(task)) groups.cameBack.push(task);
    else groups.someday.push(task);
  }

  return {
    cameBack: [...dueBack.sort(byReturnOrder), ...groups.cameBack],
    someday: groups.someday,
    pencilled: groups.pencilled.sort(byDayAndTime),
    timed: groups.timed.sort(byDayAndTime),
  };
}
