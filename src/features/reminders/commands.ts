import type { RemindersService } from '../../services/reminders';
import type { Thunk } from '../../store/store';
import { syncStopped } from '../../store/syncStop';
import { changeSettings } from '../settings/commands';

/** Turns sync off, and says why, if permission is refused or the chosen list has gone. */
export function stopSyncIfBlocked(reminders: RemindersService): Thunk {
  return async (dispatch, getState) => {
    const listId = getState().settings.remindersListId;
    if (!(await reminders.requestPermission())) {
      await dispatch(changeSettings({ remindersSync: false }));
      dispatch(syncStopped('refused'));
    } else if (listId !== null && !(await reminders.list()).some(({ id }) => id === listId)) {
      await dispatch(changeSettings({ remindersSync: false, remindersListId: null }));
      dispatch(syncStopped('listGone'));
    }
  };
}
