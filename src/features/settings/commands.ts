import { commit } from '../../store/commit';
import type { Thunk } from '../../store/store';
import type { Settings } from '../../types/settings';
import { catchUp } from '../rollover/catchUp';

export function changeSettings(changes: Partial<Settings>): Thunk {
  return async (dispatch) => {
    await dispatch(
      commit(({ state }) => ({ settings: { save: [{ ...state.settings, ...changes }] } })),
    );
    if (changes.dayStartHour !== undefined) await dispatch(catchUp());
  };
}
