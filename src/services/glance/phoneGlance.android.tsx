import { randomUUID } from 'expo-crypto';
import { Paths } from 'expo-file-system';
import { PixelRatio } from 'react-native';
import {
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  type WidgetInfo,
} from 'react-native-android-widget';
import { schemes } from '../../theme';
import { tickSchema } from '../../types/tick';
import { phoneClock } from '../clock';
import { phoneNotifications } from '../notifications';
import { AndroidWidget, TICK_ACTION } from './AndroidWidget';
import { dayToShow } from './dayToShow';
import type { GlanceService } from './glance';
import { createGlanceFiles } from './glanceFiles';

const files = createGlanceFiles(() => Paths.document);
const tapSchema = tickSchema.pick({ taskId: true, day: true });

function currentDay() {
  return dayToShow(files.readSnapshot(), files.readTicks(), phoneClock.now());
}

function draw({ height }: WidgetInfo) {
  const props = { day: currentDay(), height, fontScale: PixelRatio.getFontScale() };
  return {
    light: <AndroidWidget {...props} colours={schemes.light} />,
    dark: <AndroidWidget {...props} colours={schemes.dark} />,
  };
}

function redraw(): Promise<void> {
  return requestWidgetUpdate({ widgetName: 'Today', renderWidget: draw });
}

async function recordTap(data: unknown): Promise<void> {
  const { taskId, day: drawnDay } = tapSchema.parse(data);
  // Android can leave yesterday's picture up, and a tick counts for the day on which it is made.
  const day = currentDay()?.date ?? drawnDay;
  await files.addTick({ id: randomUUID(), taskId, day, madeAt: phoneClock.now() });
  await redraw();
  // The app may stay closed until after the task's alert is due.
  const alertIds = (await phoneNotifications.ids()).filter((id) =>
    id.startsWith(`task/${taskId}/`),
  );
  await Promise.all(alertIds.map((id) => phoneNotifications.cancel(id)));
}

export const phoneGlance: GlanceService = {
  async publish(snapshot) {
    await files.writeSnapshot(snapshot);
    await redraw();
  },
  pendingTicks: async () => files.readTicks(),
  async settle(ticks) {
    files.removeTicks(ticks);
    await redraw();
  },
  onTick: files.onTick,
};

/** Lets Android draw and tick the widget while the app is closed. The entry file calls it once. */
export function registerGlance(): void {
  registerWidgetTaskHandler(async ({ widgetInfo, clickAction, clickActionData, renderWidget }) => {
    if (clickAction === TICK_ACTION) await recordTap(clickActionData);
    else renderWidget(draw(widgetInfo));
  });
}
