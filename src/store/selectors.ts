import { createSelector } from '@reduxjs/toolkit';
import { createFormats } from '../utils/formats';
import type { State } from './store';

export const selectNow = (state: State) => state.now;
export const selectToday = (state: State) => state.now.today;
export const selectDayStartHour = (state: State) => state.now.dayStartHour;
export const selectRegion = (state: State) => state.region;
export const selectFormats = createSelector([selectRegion, selectToday], createFormats);
