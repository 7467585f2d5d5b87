import type { Thunk } from '../../store/store';
import { changeSettings } from '../settings/commands';

/** Tells whether the user agreed. A phone that cannot ask counts as a no. */
export function allowReminders(): Thunk<boolean> {
  return async (dispatch, _, { reminders }) => {
    const remindersSync = (await reminders?.requestPermission().catch(() => false)) ?? false;
    await dispatch(changeSettings({ remindersSync }));
    return remindersSync;
  };
}
