import type { Day } from '../types/time';
import { readCheckIns } from './checkIns';
import { readReflections } from './reflections';
import { readRoutineEntries } from './routineEntries';
import { readRoutines } from './routines';
import type { Sql } from './sql';
import { tasksTable } from './tasks';

const FINISHED_AND_THEIR_PARENTS = `
  WHERE finishedOn BETWEEN ?1 AND ?2
  OR id IN (SELECT parentId FROM tasks WHERE finishedOn BETWEEN ?1 AND ?2)`;

/** Everything that was finished, logged or written on these days. */
export async function readHistory(sql: Sql, first: Day, last: Day) {
  return {
    tasks: await tasksTable.select(sql, FINISHED_AND_THEIR_PARENTS, [first, last]),
    routines: await readRoutines(sql),
    routineEntries: await readRoutineEntries(sql, first, last),
    checkIns: await readCheckIns(sql, first, last),
    reflections: await readReflections(sql, first, last),
  };
}

export type HistoryRecords = Awaited<ReturnType<typeof readHistory>>;
