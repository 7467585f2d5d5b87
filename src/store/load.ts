import { readCheckIns } from '../db/checkIns';
import { readUnfinishedSessions } from '../db/focusSessions';
import { readReflections } from '../db/reflections';
import { readRoutineEntries } from '../db/routineEntries';
import { readRoutines } from '../db/routines';
import { readSettings } from '../db/settings';
import type { Sql } from '../db/sql';
import { readFinishedFamilies, readOpenTasks } from '../db/tasks';
import type { ClockService } from '../services/clock';
import type { Settings } from '../types/settings';
import type { Task } from '../types/task';
import type { Day, Moment } from '../types/time';
import { shiftDay } from '../utils/days';
import { momentAt } from '../utils/plannerDay';
import { loaded, timePassed } from './events';
import type { Thunk } from './store';

/** The store holds this many days either side of today; the rest stays in SQLite. */
const NEARBY_DAYS = 7;

export function readMoment(clock: ClockService, { dayStartHour }: Settings): Moment {
  return momentAt(clock.now(), clock.timeZone(), dayStartHour);
}

async function readRecords(sql: Sql, today: Day, openTasks: Task[]) {
  const first = shiftDay(today, -NEARBY_DAYS);
  const last = shiftDay(today, NEARBY_DAYS);
  return {
    tasks: openTasks.concat(await readFinishedFamilies(sql, first, last)),
    checkIns: await readCheckIns(sql, first, last),
    routines: await readRoutines(sql),
    routineEntries: await readRoutineEntries(sql, first, last),
    focusSessions: await readUnfinishedSessions(sql),
    reflections: await readReflections(sql, first, last),
  };
}

/** All that the store starts from, ready for the `loaded` event. */
export async function readForStore(sql: Sql, clock: ClockService) {
  const settings = await readSettings(sql);
  const now = readMoment(clock, settings);
  return { now, settings, records: await readRecords(sql, now.today, await readOpenTasks(sql)) };
}

export function load(): Thunk {
  return (dispatch, _, { db, clock }) =>
    db.queue(async (sql) => {
      dispatch(loaded(await readForStore(sql, clock)));
    });
}

/** Reads the clock, and on a new planner day loads the days around it. */
export function followClock(): Thunk {
  return (dispatch, getState, { db, clock }) =>
    db.queue(async (sql) => {
      const { settings, tasks, now: before } = getState();
      const now = readMoment(clock, settings);
      if (now.today === before.today) {
        dispatch(timePassed(now));
        return;
      }
      const openTasks = tasks.filter((task) => task.status === 'open');
      dispatch(loaded({ now, settings, records: await readRecords(sql, now.today, openTasks) }));
    });
}
