import { ExtensionStorage } from '@bacons/apple-targets';
import { Paths } from 'expo-file-system';
import type { GlanceService } from './glance';
import { createGlanceFiles } from './glanceFiles';
import { createWatchLink } from './watch';

const APP_GROUP = 'group.app.soak.planner';

const watch = createWatchLink();
const files = createGlanceFiles(() => {
  const container = Paths.appleSharedContainers[APP_GROUP];
  if (!container) throw new Error(`This build is not signed for ${APP_GROUP}.`);
  return container;
});

export const phoneGlance: GlanceService = {
  async publish(snapshot) {
    watch.show(snapshot);
    await files.writeSnapshot(snapshot);
    ExtensionStorage.reloadWidget();
  },
  pendingTicks: async () => files.readTicks(),
  async settle(ticks) {
    watch.acknowledge(ticks);
    files.removeTicks(ticks);
    ExtensionStorage.reloadWidget();
  },
  onTick: files.onTick,
};

/** Files the watch's ticks beside the widget's. The entry file calls it once. */
export function registerGlance(): void {
  watch.connect(async (ticks) => {
    // The watch keeps a tick that could not be written here, and sends it again.
    for (const tick of ticks) await files.addTick(tick).catch(() => undefined);
  });
}
