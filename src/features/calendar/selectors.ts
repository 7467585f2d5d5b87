import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { toMinutes } from '../../utils/times';
import { selectBasket } from '../basket/selectors';

/** Columns run from midnight, so in the small hours this is a day after the planner's today. */
export const selectDate = (state: State) => state.now.date;
export const selectMinute = (state: State) => toMinutes(state.now.time);

export const selectDrawerTasks = createSelector(
  [selectBasket],
  ({ cameBack, someday, pencilled }) => cameBack.concat(someday, pencilled),
);
