import { createAction } from '@reduxjs/toolkit';
import type { Thunk } from '../../store/store';

export const alertsAllowed = createAction('alertsAllowed');

/** Asks for permission unless Soak has it already, and tells whether alerts can now ring. */
export function askForAlerts(): Thunk<boolean> {
  return async (dispatch, _, { notifications }) => {
    if ((await notifications.access()) !== 'none') return true;
    const allowed = await notifications.requestPermission();
    if (allowed) dispatch(alertsAllowed());
    return allowed;
  };
}
