import { t } from '../../i18n';
import { commit } from '../../store/commit';
import type { Outcome, Thunk } from '../../store/store';
import type { Routine, RoutineFields } from '../../types/routine';
import type { RoutineEntry } from '../../types/routineEntry';
import type { Finish } from '../../types/task';
import { entryAdded, entryRemoved } from './entries';
import { fromFields } from './fields';
import { selectRoutine } from './selectors';

function withOutcome(change: Thunk, outcome: Outcome): Thunk<Outcome> {
  return async (dispatch) => {
    await dispatch(change);
    return outcome;
  };
}

function asUndo(change: Thunk): Thunk<Outcome> {
  return withOutcome(change, { message: t('common.undone') });
}

/** Starts from the routine as it is now, so an editor that was left open cannot put back an old total. */
function changeRoutine(id: string, changes: Partial<Routine>): Thunk {
  return commit(({ state }) => {
    const routine = selectRoutine(state, id);
    return routine ? { routines: { save: [{ ...routine, ...changes }] } } : {};
  });
}

export function addRoutine(fields: RoutineFields): Thunk<Outcome> {
  const add = commit(({ now, newId }) => {
    const fresh = { id: newId(), showUpCount: 0, createdAt: now.instant, deletedAt: null };
    return { routines: { save: [{ ...fresh, ...fromFields(fields) }] } };
  });
  return withOutcome(add, { message: t('routines.added', { title: fields.title }) });
}

export function editRoutine({ id }: Routine, fields: RoutineFields): Thunk<Outcome> {
  return withOutcome(changeRoutine(id, fromFields(fields)), {
    message: t('tasks.saved', { title: fields.title }),
  });
}

/** A routine that has earned fruit keeps its row, for History to name. */
export function deleteRoutine(routine: Routine): Thunk<Outcome> {
  const remove = commit(({ state, now }) => {
    const current = selectRoutine(state, routine.id) ?? routine;
    const kept = { save: [{ ...current, deletedAt: now.instant }] };
    return { routines: current.showUpCount > 0 ? kept : { remove: [routine.id] } };
  });
  return withOutcome(remove, {
    message: t('routines.deleted', { title: routine.title }),
    undo: asUndo(commit(() => ({ routines: { save: [routine] } }))),
  });
}

/** It has no outcome if the routine was already logged today. */
export function logRoutine(routine: Routine, status: Finish): Thunk<Outcome | undefined> {
  return async (dispatch, getState, { haptics, newId }) => {
    const entry = { id: newId(), routineId: routine.id, status };
    await dispatch(
      commit(({ state, now }) =>
        entryAdded(state, { ...entry, date: now.today, createdAt: now.instant }),
      ),
    );
    if (!getState().routineEntries.some(({ id }) => id === entry.id)) return undefined;
    haptics.tick();
    return {
      message: t(`tasks.finished.${status}`, { title: routine.title }),
      undo: asUndo(commit(({ state }) => entryRemoved(state, entry.id))),
    };
  };
}

export function reopenRoutine({ title }: Routine, entry: RoutineEntry): Thunk<Outcome> {
  const remove = commit(({ state }) => entryRemoved(state, entry.id));
  const putBack = commit(({ state }) => entryAdded(state, entry));
  return withOutcome(remove, { message: t('tasks.reopened', { title }), undo: asUndo(putBack) });
}
