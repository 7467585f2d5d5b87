import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import type { Snapshot } from '../../types/snapshot';
import { tickSchema, type Tick } from '../../types/tick';
import { parseJson } from './parseJson';

/** The link to the Apple Watch. Its library is not in the Android build. */
export function createWatchLink() {
  let snapshot: Snapshot | undefined;
  const settledTicks = new Set<string>();

  // Each context replaces the one before it, delivered or not, so each one says everything.
  function send() {
    if (!snapshot) return;
    updateApplicationContext({
      snapshot: JSON.stringify(snapshot),
      settledTicks: [...settledTicks],
    });
  }

  return {
    connect(receive: (ticks: Tick[]) => void) {
      watchEvents.on('user-info', (transfers) =>
        receive(
          transfers.flatMap(({ ticks }) => parseJson(tickSchema.array(), String(ticks)) ?? []),
        ),
      );
      // A context is refused until the session is active and the watch has the app.
      watchEvents.on('installed', send);
      watchEvents.on('reachability', send);
    },

    show(latest: Snapshot) {
      snapshot = latest;
      send();
    },

    acknowledge(ticks: Tick[]) {
      for (const { id } of ticks) settledTicks.add(id);
      send();
    },
  };
}
