import type { AppliedTick } from './appliedTick';
import type { CheckIn } from './checkIn';
import type { FocusSession } from './focusSession';
import type { Reflection } from './reflection';
import type { Routine } from './routine';
import type { RoutineEntry } from './routineEntry';
import type { Settings } from './settings';
import type { Task } from './task';

/** The record that each table holds. */
export type Records = {
  settings: Settings;
  tasks: Task;
  checkIns: CheckIn;
  routines: Routine;
  routineEntries: RoutineEntry;
  focusSessions: FocusSession;
  reflections: Reflection;
  appliedTicks: AppliedTick;
};

export type TableName = keyof Records;

/** Whole records to insert or replace, and ids to delete. */
export type TableChange<T> = { save?: T[]; remove?: string[] };

/** What one transaction writes. */
export type Change = { [Name in TableName]?: TableChange<Records[Name]> };
