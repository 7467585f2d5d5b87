import { t } from '../../i18n';
import { commit } from '../../store/commit';
import type { Outcome, State, Thunk } from '../../store/store';
import { focusLengthSchema, type FocusSession } from '../../types/focusSession';
import type { Finish } from '../../types/task';
import type { Instant } from '../../types/time';
import { finishTask } from '../tasks/commands';
import { selectTask } from '../tasks/selectors';
import { selectCurrentSession } from './selectors';
import { paused, resumed, started, stopped } from './timer';

const SHORTEST_KEPT_SEC = 60;

/** SQLite unlinks a deleted task by itself, but the store's copy of a session still names it. */
function withoutDeletedTask(state: State, session: FocusSession): FocusSession {
  return selectTask(state, session.taskId) ? session : { ...session, taskId: null };
}

function changeSession(rule: (session: FocusSession, now: Instant) => FocusSession): Thunk {
  return commit(({ state, now }) => {
    const current = selectCurrentSession(state);
    if (!current) return {};
    const session = withoutDeletedTask(state, rule(current, now.instant));
    const tooShort = session.state === 'finished' && session.actualSec < SHORTEST_KEPT_SEC;
    return { focusSessions: tooShort ? { remove: [session.id] } : { save: [session] } };
  });
}

/** A session that is already under way is left as it is. */
export function startFocus(taskId: string | null, minutes: number): Thunk {
  return commit(({ state, now, newId }) => {
    if (selectCurrentSession(state)) return {};
    const plan = { id: newId(), taskId, plannedMin: focusLengthSchema.parse(minutes) };
    return { focusSessions: { save: [withoutDeletedTask(state, started(plan, now.instant))] } };
  });
}

export function pauseFocus(): Thunk {
  return changeSession(paused);
}

/** Both Resume and Keep going. */
export function resumeFocus(): Thunk {
  return changeSession(resumed);
}

export function endFocusEarly(): Thunk {
  return changeSession(stopped);
}

function closeSession(outcome: FocusSession['outcome']): Thunk {
  return changeSession((session, now) => ({
    ...stopped(session, now),
    state: 'finished',
    outcome,
  }));
}

/** Closes the session and leaves its task as it is. */
export function leaveFocus(): Thunk {
  return closeSession('none');
}

export function finishFocus(status: Finish): Thunk<Outcome | undefined> {
  return async (dispatch, getState) => {
    const session = selectCurrentSession(getState());
    if (!session) return undefined;
    // The task goes first, so the question stays open until its fruit is safe.
    const task = selectTask(getState(), session.taskId);
    const ticked = task && (await dispatch(finishTask(task, status)));
    await dispatch(closeSession(status));
    return ticked ?? { message: t('focus.thanks') };
  };
}
