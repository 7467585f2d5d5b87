import type { GlanceService } from '../../src/services/glance/glance';
import type { Snapshot } from '../../src/types/snapshot';
import type { Tick } from '../../src/types/tick';

/** Widgets and a watch in memory. */
export function createGlanceStandIn() {
  let published: Snapshot | undefined;
  let tickListener: (() => void) | undefined;
  const pending = new Map<string, Tick>();

  const service: GlanceService = {
    async publish(snapshot) {
      published = snapshot;
    },
    pendingTicks: async () => [...pending.values()],
    async settle(ticks) {
      for (const { id } of ticks) pending.delete(id);
    },
    onTick(listener) {
      tickListener = listener;
    },
  };

  return {
    ...service,
    published: () => published,
    /** Leaves a tick for the app to find, as the iOS widget does. */
    leaveTick(tick: Tick) {
      pending.set(tick.id, tick);
    },
    /** Hands a tick to the running app, as the watch and the Android widget do. */
    sendTick(tick: Tick) {
      pending.set(tick.id, tick);
      tickListener?.();
    },
  };
}
