import { createSelector } from '@reduxjs/toolkit';
import { t } from '../../i18n';
import { selectDayStartHour, selectFormats, selectToday } from '../../store/selectors';
import type { State } from '../../store/store';
import type { Snapshot, SnapshotTask } from '../../types/snapshot';
import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { daysFrom, shiftDay } from '../../utils/days';
import { joinDetails, type Formats } from '../../utils/formats';
import { toTime } from '../../utils/times';
import { instantAt } from '../../utils/wallClock';
import { fruitOn } from '../bath/fruit';
import { followersOf, followsParent } from '../tasks/family';
import { selectTasks } from '../tasks/selectors';
import { isOpen, type TaskIndex } from '../tasks/taskIndex';
import { dayPlan } from '../today/dayPlan';

/** Today and a week more, so that a widget turns to each new day by itself. */
const DAYS_AHEAD = 7;
/** Five are shown. The rest move up as those are ticked. */
const TASKS_A_DAY = 12;

const selectDays = createSelector(
  [selectToday, selectDayStartHour, (state: State) => state.now.timeZone, selectFormats],
  (today, dayStartHour, timeZone, formats) => {
    const startOf = (date: Day) => instantAt({ date, time: toTime(dayStartHour * 60) }, timeZone);
    return daysFrom(today, DAYS_AHEAD + 1).map((date) => ({
      date,
      startsAt: startOf(date),
      endsAt: startOf(shiftDay(date, 1)),
      title: formats.dayTitle(date),
      weekday: formats.weekday(date),
    }));
  },
);

/** Leaves out the basket and the past in one pass, so that no day has to search them. */
const selectComingTasks = createSelector([selectTasks, selectToday], (tasks, today): TaskIndex => ({
  ...tasks,
  all: tasks.all.filter((task) => (task.finishedOn ?? task.date ?? '') >= today),
}));

/** What can be ticked on a day, in Today's order. A parent has no checkbox, so its steps stand in. */
function openOn(day: Day, tasks: TaskIndex, dayStartHour: number): Task[] {
  const { timed, anyTime } = dayPlan(tasks, day, dayStartHour);
  return [...timed, ...anyTime]
    .filter(isOpen)
    .flatMap((task) => (task.isContainer ? followersOf(tasks, task) : task));
}

function toRow(task: Task, tasks: TaskIndex, formats: Formats): SnapshotTask {
  const parent = tasks.get(task.parentId);
  const time = followsParent(tasks, task) ? parent?.startTime : task.startTime;
  const detail = joinDetails(time && formats.time(time), parent?.title);
  return { id: task.id, title: task.title, detail };
}

/** What a widget says once none of the day's rows is left. */
function closingWords(openCount: number, fruit: number): string {
  if (openCount > TASKS_A_DAY) return t('widgets.openForMore');
  return openCount + fruit > 0 ? t('widgets.nothingLeft') : t('widgets.nothingPlanned');
}

export const selectSnapshot = createSelector(
  [
    selectDays,
    selectComingTasks,
    (state: State) => state.routines,
    (state: State) => state.routineEntries,
    selectDayStartHour,
    selectFormats,
  ],
  (days, tasks, routines, routineEntries, dayStartHour, formats): Snapshot => ({
    version: 1,
    days: days.map((day) => {
      const open = openOn(day.date, tasks, dayStartHour);
      const fruit = fruitOn(day.date, { tasks: tasks.all, routines, routineEntries }).length;
      return {
        ...day,
        fruit,
        tasks: open.slice(0, TASKS_A_DAY).map((task) => toRow(task, tasks, formats)),
        whenEmpty: closingWords(open.length, fruit),
      };
    }),
  }),
);
