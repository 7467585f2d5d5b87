import type { State } from '../../store/store';
import type { Change } from '../../types/change';
import type { RoutineEntry } from '../../types/routineEntry';
import { entryOn } from './schedule';

type Log = Pick<State, 'routines' | 'routineEntries'>;

/** A routine is logged once a day, so a second entry changes nothing. */
export function entryAdded({ routines, routineEntries }: Log, entry: RoutineEntry): Change {
  const routine = routines.find(({ id }) => id === entry.routineId);
  if (!routine || entryOn(routine, routineEntries, entry.date)) return {};
  return {
    routines: { save: [{ ...routine, showUpCount: routine.showUpCount + 1 }] },
    routineEntries: { save: [entry] },
  };
}

export function entryRemoved({ routines, routineEntries }: Log, entryId: string): Change {
  const entry = routineEntries.find(({ id }) => id === entryId);
  const routine = routines.find(({ id }) => id === entry?.routineId);
  if (!routine) return {};
  return {
    routines: { save: [{ ...routine, showUpCount: routine.showUpCount - 1 }] },
    routineEntries: { remove: [entryId] },
  };
}
