import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useServices } from '../../services/services';
import type { FocusSession } from '../../types/focusSession';
import type { Instant } from '../../types/time';

// Several times a second, so that a timer that drifts never skips one.
const GLANCE_MS = 200;

function watchClock(onGlance: () => void) {
  const interval = setInterval(onGlance, GLANCE_MS);
  const appState = AppState.addEventListener('change', onGlance);
  return () => {
    clearInterval(interval);
    appState.remove();
  };
}

/** Reads one value off the timer, and redraws its component only when that value changes. */
export function useTimerReading<Reading extends number | string>(
  session: FocusSession,
  read: (session: FocusSession, now: Instant) => Reading,
): Reading {
  const { clock } = useServices();
  return useSyncExternalStore(watchClock, () => read(session, clock.now()));
}
