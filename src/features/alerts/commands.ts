import { createAction } from '@reduxjs/toolkit';
import type { Thunk } from '../../store/store';

export const alertsAllowed = createAction('alertsAllowed');

/** Asks unless Soak is allowed already, and tells whether alerts can ring. An error counts as a no. */
export function askForAlerts(): Thunk<boolean> {
  return async (dispatch, _, { notifications }) => {
    try {
      if ((await notifications.access()) !== 'none') return true;
      const allowed = await notifications.requestPermission();
      if (allowed) dispatch(alertsAllowed());
      return allowed;
    } catch {
      return false;
    }
  };
}
