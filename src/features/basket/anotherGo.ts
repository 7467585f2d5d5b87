import { DURATION, type Task } from '../../types/task';
import { TITLE_LIMIT } from '../../types/text';
import type { Day } from '../../types/time';
import { shiftDay } from '../../utils/days';
import { compareText } from '../../utils/lists';
import { cutToFit } from '../../utils/text';
import { added, type NewTask } from '../tasks/create';
import { isOpen, type TaskChange, type TaskIndex, type TaskInput } from '../tasks/taskIndex';

const DAYS_ON_OFFER = 7;

/** Whether there may be more to do: it was tried, or only its gentle version was done. */
export function isWorthAnotherGo(task: Task): boolean {
  if (task.isContainer) return false;
  return task.status === 'tried' || (task.status === 'done' && task.gentleFrom !== null);
}

/** The unanswered offers from the week before today, the latest first. */
export function anotherGoOffers(tasks: TaskIndex, today: Day): Task[] {
  const first = shiftDay(today, -DAYS_ON_OFFER);
  const isRecent = ({ finishedOn }: Task) =>
    finishedOn !== null && finishedOn >= first && finishedOn < today;
  return tasks.all
    .filter((task) => isRecent(task) && isWorthAnotherGo(task) && !task.offerAnswered)
    .sort((a, b) => compareText(b.finishedOn ?? '', a.finishedOn ?? ''));
}

/** The task as it was before any softening. A step's copy stands alone, so it names its parent. */
export function freshCopyOf(task: Task, parentTitle?: string): NewTask {
  const { gentleFrom, notes, effort } = task;
  const ownTitle = gentleFrom ?? task.title;
  const title = parentTitle ? cutToFit(`${ownTitle} (${parentTitle})`, TITLE_LIMIT) : ownTitle;
  return { title, notes, effort, durationMin: gentleFrom ? DURATION.usual : task.durationMin };
}

export function isOpenAgain(tasks: TaskIndex, { title, notes }: NewTask): boolean {
  return tasks.all.some((task) => isOpen(task) && task.title === title && task.notes === notes);
}

export function offerAnswered({ tasks }: TaskInput, id: string): TaskChange {
  const task = tasks.get(id);
  return task && !task.offerAnswered ? { save: [{ ...task, offerAnswered: true }] } : {};
}

/** Answers the offer and adds the copy, unless one is open already. */
export function givenAnotherGo(input: TaskInput, id: string, copy: NewTask): TaskChange {
  const changes = [
    offerAnswered(input, id),
    added(input, isOpenAgain(input.tasks, copy) ? [] : [copy]),
  ];
  return { save: changes.flatMap(({ save = [] }) => save) };
}
