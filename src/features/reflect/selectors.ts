import { createSelector } from '@reduxjs/toolkit';
import { selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import { partOfDay } from '../../utils/plannerDay';
import { selectTodaysFruit } from '../bath/fruit';
import { selectTodaysCheckIn } from '../checkIn/selectors';
import type { DaySummary } from '../history/daySummary';

export const selectIsEvening = (state: State) => partOfDay(state.now) === 'evening';

export const selectTodaysReflection = (state: State) =>
  state.reflections.find((reflection) => reflection.date === state.now.today);

export const selectTodaysSummary = createSelector(
  [selectToday, selectTodaysFruit, selectTodaysCheckIn, selectTodaysReflection],
  (day, fruit, checkIn, reflection): DaySummary => ({ day, fruit, checkIn, reflection }),
);
