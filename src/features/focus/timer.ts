import { FOCUS_MINUTES, type FocusSession } from '../../types/focusSession';
import type { Instant } from '../../types/time';

/** The timer is only ever read off the wall clock, so it needs nothing to keep running. */
function secondsFocused({ plannedMin, actualSec, resumedAt }: FocusSession, now: Instant): number {
  const sinceResumed = resumedAt === null ? 0 : Math.floor((now - resumedAt) / 1000);
  // The phone's clock can be set back to before the run.
  return Math.min(plannedMin * 60, actualSec + Math.max(0, sinceResumed));
}

export function secondsLeft(session: FocusSession, now: Instant): number {
  return session.plannedMin * 60 - secondsFocused(session, now);
}

/** When the time will be up, if the timer is running. */
export function endOf(session: FocusSession): Instant | null {
  const { state, resumedAt } = session;
  if (state !== 'running' || resumedAt === null) return null;
  return resumedAt + secondsLeft(session, resumedAt) * 1000;
}

/** A run that is `endedEarly` or `timeUp` waits for Done, Tried or Keep going. */
type Phase = 'running' | 'paused' | 'endedEarly' | 'timeUp';

export function phaseOf(session: FocusSession, now: Instant): Phase {
  if (secondsLeft(session, now) === 0) return 'timeUp';
  return session.state === 'running' || session.state === 'paused' ? session.state : 'endedEarly';
}

export function started(
  plan: Pick<FocusSession, 'id' | 'taskId' | 'plannedMin'>,
  now: Instant,
): FocusSession {
  return {
    ...plan,
    actualSec: 0,
    state: 'running',
    outcome: 'none',
    startedAt: now,
    resumedAt: now,
  };
}

export function stopped(session: FocusSession, now: Instant): FocusSession {
  return { ...session, state: 'idle', actualSec: secondsFocused(session, now), resumedAt: null };
}

export function paused(session: FocusSession, now: Instant): FocusSession {
  return { ...stopped(session, now), state: 'paused' };
}

/** Runs on with the time that was left, or with a few more minutes if there was none. */
export function resumed(session: FocusSession, now: Instant): FocusSession {
  const extraMin = secondsLeft(session, now) === 0 ? FOCUS_MINUTES.extra : 0;
  return {
    ...stopped(session, now),
    plannedMin: session.plannedMin + extraMin,
    state: 'running',
    resumedAt: now,
  };
}
