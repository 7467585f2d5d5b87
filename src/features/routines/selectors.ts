import { createSelector } from '@reduxjs/toolkit';
import { selectDayStartHour, selectRegion, selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import { daysFrom, firstOfWeek } from '../../utils/days';
import { inDayOrder, isShownOn } from './schedule';

export const selectRoutine = (state: State, id: string | undefined) =>
  state.routines.find((routine) => routine.id === id);

export const selectRoutines = createSelector(
  [(state: State) => state.routines, selectDayStartHour],
  (routines, dayStartHour) => {
    const kept = routines.filter((routine) => routine.deletedAt === null);
    return inDayOrder(kept, dayStartHour);
  },
);

export const selectTodaysRoutines = createSelector(
  [selectRoutines, (state: State) => state.routineEntries, selectToday],
  (routines, entries, today) => routines.filter((routine) => isShownOn(routine, entries, today)),
);

/** Seven dates from which to name the weekdays, in the order of the phone's calendar. */
export const selectThisWeek = createSelector([selectToday, selectRegion], (today, region) =>
  daysFrom(firstOfWeek(today, region.firstWeekday), 7),
);
