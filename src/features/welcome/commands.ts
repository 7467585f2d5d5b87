import type { Thunk } from '../../store/store';
import { askForAlerts } from '../alerts/commands';
import { changeSettings } from '../settings/commands';

// Each tells whether the user agreed. A phone that cannot ask counts as a no.

export function allowAlerts(): Thunk<boolean> {
  return (dispatch) => dispatch(askForAlerts()).catch(() => false);
}

export function allowReminders(): Thunk<boolean> {
  return async (dispatch, _, { reminders }) => {
    const remindersSync = (await reminders?.requestPermission().catch(() => false)) ?? false;
    await dispatch(changeSettings({ remindersSync }));
    return remindersSync;
  };
}
