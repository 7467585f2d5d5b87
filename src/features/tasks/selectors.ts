import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { indexTasks } from './taskIndex';

export const selectTasks = createSelector([(state: State) => state.tasks], indexTasks);

export const selectTask = (state: State, id: string | null) => selectTasks(state).get(id);
