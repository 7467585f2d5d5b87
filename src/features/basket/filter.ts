import type { Task } from '../../types/task';
import { followersOf } from '../tasks/family';
import { matches, searchWords } from '../tasks/search';
import type { TaskIndex } from '../tasks/taskIndex';
import type { Basket } from './selectors';

export const QUICK_MINUTES = 15;

export type BasketFilter = { query: string; light: boolean; quick: boolean };

export const NO_FILTER: BasketFilter = { query: '', light: false, quick: false };

export function isFiltering({ query, light, quick }: BasketFilter): boolean {
  return light || quick || query.trim() !== '';
}

/** What the basket shows. A search finds timed tasks too, so that nothing is entered twice. */
export function filterBasket(basket: Basket, tasks: TaskIndex, filter: BasketFilter): Basket {
  if (!isFiltering(filter)) return { ...basket, timed: [] };

  const words = searchWords(filter.query);
  const fits = (task: Task) =>
    (!filter.light || task.effort === 'light') &&
    (!filter.quick || task.durationMin <= QUICK_MINUTES);
  const isWanted = (task: Task) =>
    task.isContainer
      ? (fits(task) || followersOf(tasks, task).some(fits)) &&
        matches(words, task, tasks.stepsOf(task.id))
      : fits(task) && matches(words, task);

  return {
    cameBack: basket.cameBack.filter(isWanted),
    someday: basket.someday.filter(isWanted),
    pencilled: basket.pencilled.filter(isWanted),
    timed: words.length > 0 ? basket.timed.filter(isWanted) : [],
    offers: basket.offers.filter(isWanted),
  };
}
