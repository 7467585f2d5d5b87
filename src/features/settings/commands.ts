import { t } from '../../i18n';
import { commit } from '../../store/commit';
import { selectFormats, selectNow } from '../../store/selectors';
import type { Outcome, Thunk } from '../../store/store';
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

/** In the small hours a new day start can change which day it is, and that needs saying. */
export function changeDayStart(dayStartHour: number): Thunk<Outcome | undefined> {
  return async (dispatch, getState) => {
    const before = selectNow(getState());
    await dispatch(changeSettings({ dayStartHour }));
    const { today } = selectNow(getState());
    if (today === before.today) return undefined;
    return {
      message: t('settings.dayChanged', { day: selectFormats(getState()).weekday(today) }),
      undo: changeSettings({ dayStartHour: before.dayStartHour }),
    };
  };
}
