import { commit } from '../../store/commit';
import type { Thunk } from '../../store/store';
import type { Day } from '../../types/time';
import type { CheckInAnswers } from './answers';
import { selectIsCheckInWanted } from './selectors';

/** A day has one check-in. An edit names its day, since that may turn while the form is open. */
export function saveCheckIn(answers: CheckInAnswers, day?: Day): Thunk {
  return commit(({ state, now, newId }) => {
    const earlier = state.checkIns.find(({ date }) => date === (day ?? now.today));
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
