import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/store';
import { selectTasks } from '../tasks/selectors';
import { isOpen } from '../tasks/taskIndex';
import { selectTodaysPlan } from '../today/selectors';

/** There is at most one session that is not finished. */
export const selectCurrentSession = (state: State) =>
  state.focusSessions.find((session) => session.state !== 'finished');

export const selectIsFocusing = (state: State) => selectCurrentSession(state) !== undefined;

/** Every open task, with today's and their steps first. */
export const selectTasksToFocusOn = createSelector(
  [selectTasks, selectTodaysPlan],
  (tasks, { timed, anyTime }) => {
    const todays = [...timed, ...anyTime].flatMap((task) => [task, ...tasks.stepsOf(task.id)]);
    return [...new Set([...todays, ...tasks.all])].filter(isOpen);
  },
);
