import { createSelector } from '@reduxjs/toolkit';
import { selectDayStartHour, selectNow, selectToday } from '../../store/selectors';
import type { Task } from '../../types/task';
import type { Moment } from '../../types/time';
import { isStillAhead } from '../../utils/plannerDay';
import { MINUTE_MS } from '../../utils/times';
import { instantAt } from '../../utils/wallClock';
import { selectTasks } from '../tasks/selectors';
import { isOpen } from '../tasks/taskIndex';
import { dayPlan } from './dayPlan';

export const selectTodaysPlan = createSelector(
  [selectTasks, selectToday, selectDayStartHour],
  dayPlan,
);

export const selectOpenToday = createSelector([selectTodaysPlan], ({ timed, anyTime }) =>
  [...timed, ...anyTime].filter(isOpen),
);

function minutesUntil({ date, startTime }: Task, now: Moment): number {
  const start = instantAt({ date: date ?? now.date, time: startTime ?? now.time }, now.timeZone);
  return Math.ceil((start - now.instant) / MINUTE_MS);
}

/** The next timed task that is still open, and how far off it is. */
export const selectUpNext = createSelector([selectTodaysPlan, selectNow], ({ timed }, now) => {
  const task = timed.find((candidate) => isOpen(candidate) && isStillAhead(candidate, now));
  return task && { id: task.id, minutes: minutesUntil(task, now) };
});
