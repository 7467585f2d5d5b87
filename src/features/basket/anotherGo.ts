import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { shiftDay } from '../../utils/days';
import { compareText } from '../../utils/lists';
import { added, type NewTask } from '../tasks/create';
import { isOpen, type TaskChange, type TaskIndex, type TaskInput } from '../tasks/taskIndex';

const DAYS_ON_OFFER = 7;

/** Whether there may be more to do: it was tried, or only its gentle version was done. */
export function isWorthAnotherGo(task: Task): boolean {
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

/** A gentle version comes back as the task it was, which will take longer than its five minutes. */
export function freshCopyOf({ title, gentleFrom, notes, effort, durationMin }: Task): NewTask {
  return gentleFrom === null
    ? { title, notes, effort, durationMin }
    : { title: gentleFrom, notes, effort };
}

export function offerAnswered({ tasks }: TaskInput, id: string): TaskChange {
  const task = tasks.get(id);
  return task && !task.offerAnswered ? { save: [{ ...task, offerAnswered: true }] } : {};
}

/** Adds a fresh copy, unless one is waiting already. */
export function givenAnotherGo(input: TaskInput, task: Task): TaskChange {
  const copy = freshCopyOf(task);
  const isWaiting = input.tasks.all.some(
    (other) =>
      isOpen(other) &&
      other.date === null &&
      other.title === copy.title &&
      other.notes === copy.notes,
  );
  const changes = [offerAnswered(input, task.id), added(input, isWaiting ? [] : [copy])];
  return { save: changes.flatMap(({ save = [] }) => save) };
}
