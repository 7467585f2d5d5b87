import { isAnyOf, type UnknownAction } from '@reduxjs/toolkit';
import { Mutex } from 'async-mutex';
import { cameToFront, committed, isFirstLoad, loaded } from '../../store/events';
import type { Environment, Listener, State } from '../../store/store';
import type { Alert } from '../../types/alert';
import { asksForAlert } from './asksForAlert';
import { alertsAllowed, askForAlerts } from './commands';
import { wantedAlerts } from './wantedAlerts';

const isDataOrAccessChange = isAnyOf(loaded, committed, cameToFront, alertsAllowed);

function mayChangeAlerts(action: UnknownAction, state: State, before: State): boolean {
  if (isFirstLoad(action, before)) return false;
  return isDataOrAccessChange(action) || state.now.timeZone !== before.now.timeZone;
}

function readsTheSame(alert: Alert, other: Alert | undefined): boolean {
  return alert.title === other?.title && alert.body === other.body;
}

/** `sent` is what the phone has been given, so that an alert which is unchanged costs no call. */
async function bringIntoLine(
  state: State,
  { notifications, clock }: Environment,
  sent: Map<string, Alert>,
): Promise<void> {
  const wanted = (await notifications.access()) === 'none' ? [] : wantedAlerts(state);
  const unwanted = new Set([...(await notifications.ids()), ...sent.keys()]);
  for (const alert of wanted) unwanted.delete(alert.id);

  // Cancelling comes first, to make room under the platform's cap.
  for (const id of unwanted) sent.delete(id);
  await Promise.allSettled([...unwanted].map((id) => notifications.cancel(id)));

  const unsent = wanted.filter(
    (alert) => alert.at > clock.now() && !readsTheSame(alert, sent.get(alert.id)),
  );
  await Promise.allSettled(
    unsent.map(async (alert) => {
      await notifications.schedule(alert);
      sent.set(alert.id, alert);
    }),
  );
}

/** Keeps the phone's alerts in line with `wantedAlerts`. What fails is tried again next time. */
export const syncAlerts: Listener = (startListening) => {
  const turns = new Mutex();
  const sent = new Map<string, Alert>();

  startListening({
    predicate: mayChangeAlerts,
    effect: (action, { getState, extra, signal, cancelActiveListeners }) => {
      cancelActiveListeners();
      return turns.runExclusive(async () => {
        // While Soak was away, Android may have dropped its alarms or allowed exact ones.
        if (cameToFront.match(action)) sent.clear();
        if (signal.aborted) return;
        await bringIntoLine(getState(), extra, sent).catch(() => undefined);
      });
    },
  });

  startListening({
    predicate: (action, _, before) =>
      committed.match(action) && asksForAlert(before, action.payload),
    effect: async (_, { dispatch }) => {
      await dispatch(askForAlerts());
    },
  });
};
