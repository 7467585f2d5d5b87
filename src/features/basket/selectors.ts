import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/selectors';
import { selectTasks } from '../tasks/selectors';
import { anotherGoOffers } from './anotherGo';
import { basketGroups } from './groups';

export const selectBasket = createSelector([selectTasks, selectToday], (tasks, today) => ({
  ...basketGroups(tasks, today),
  offers: anotherGoOffers(tasks, today),
}));

export type Basket = ReturnType<typeof selectBasket>;
export type GroupName = keyof Basket;
