import { commit } from '../../store/commit';
import type { Thunk } from '../../store/store';
import type { CheckInAnswers } from './answers';
import { selectIsCheckInWanted } from './selectors';

/** A day has one check-in, so saving again edits it. */
export function saveCheckIn(answers: CheckInAnswers): Thunk {
  return commit(({ state, now, newId }) => {
    const earlier = state.checkIns.find(({ date }) => date === now.today);
    const checkIn = earlier ?? { id: newId(), date: now.today, createdAt: now.instant };
    return { checkIns: { save: [{ ...checkIn, ...answers }] } };
  });
}

export function skipCheckIn(): Thunk {
  return commit(({ state, now }) =>
    selectIsCheckInWanted(state)
      ? { settings: { save: [{ ...state.settings, checkInSkippedOn: now.today }] } }
      : {},
  );
}
