import type { State } from '../../store/store';

/** There is at most one session that is not finished. */
export const selectCurrentSession = (state: State) =>
  state.focusSessions.find((session) => session.state !== 'finished');
