import { combineReducers, createReducer, isAnyOf, type Reducer } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import type { Records, TableChange } from '../types/change';
import { DEFAULT_SETTINGS } from '../types/settings';
import type { Task } from '../types/task';
import type { Region } from '../types/time';
import { MONDAY } from '../utils/days';
import { compareText, mergeSorted } from '../utils/lists';
import { momentAt } from '../utils/plannerDay';
import { committed, loaded, regionRead, timePassed, type MirroredTable } from './events';
import { syncStop } from './syncStop';

function applyChange<T extends { id: string }>(
  records: T[],
  { save = [], remove = [] }: TableChange<T>,
): T[] {
  const byId = new Map([...records, ...save].map((record) => [record.id, record]));
  for (const id of remove) byId.delete(id);
  return [...byId.values()];
}

/** The loaded records of a table, kept in step with what is committed to it. */
function mirror<Name extends MirroredTable>(name: Name): Reducer<Records[Name][]> {
  return (records = [], action) => {
    if (loaded.match(action)) return action.payload.records[name];
    const change = committed.match(action) && action.payload[name];
    return change ? applyChange<Records[Name]>(records, change) : records;
  };
}

function bySortIndex(a: Task, b: Task): number {
  return a.sortIndex - b.sortIndex || compareText(a.id, b.id);
}

/** Tasks stay in their sort order, so no list has to sort thousands of them after a tick. */
const tasks: Reducer<Task[]> = (records = [], action) => {
  if (loaded.match(action)) return [...action.payload.records.tasks].sort(bySortIndex);
  if (!committed.match(action) || !action.payload.tasks) return records;
  const { save = [], remove = [] } = action.payload.tasks;
  const touched = new Set([...save.map((task) => task.id), ...remove]);
  const untouched = records.filter((task) => !touched.has(task.id));
  return mergeSorted(untouched, [...save].sort(bySortIndex), bySortIndex);
};

const settings = createReducer(DEFAULT_SETTINGS, (builder) =>
  builder
    .addCase(loaded, (_, { payload }) => payload.settings)
    .addCase(committed, (current, { payload }) => payload.settings?.save?.[0] ?? current),
);

const now = createReducer(momentAt(0, 'UTC', DEFAULT_SETTINGS.dayStartHour), (builder) =>
  builder
    .addCase(loaded, (_, { payload }) => payload.now)
    .addCase(timePassed, (_, { payload }) => payload),
);

const region = createReducer<Region>(
  { locale: 'en-GB', uses24HourClock: true, firstWeekday: MONDAY },
  (builder) =>
    builder.addCase(regionRead, (current, { payload }) =>
      shallowEqual(current, payload) ? current : payload,
    ),
);

/** Grows whenever the database may have changed, so that direct queries run again. */
const revision = createReducer(0, (builder) =>
  builder.addMatcher(isAnyOf(loaded, committed), (count) => count + 1),
);

export const reducer = combineReducers({
  now,
  region,
  revision,
  settings,
  syncStop,
  tasks,
  checkIns: mirror('checkIns'),
  routines: mirror('routines'),
  routineEntries: mirror('routineEntries'),
  focusSessions: mirror('focusSessions'),
  reflections: mirror('reflections'),
});
