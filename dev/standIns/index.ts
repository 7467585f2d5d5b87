import type { ClockService } from '../../src/services/clock';
import { createFilesStandIn } from './files';
import { createGlanceStandIn } from './glance';
import { createNotificationsStandIn } from './notifications';
import { createRemindersStandIn } from './reminders';
import { createSpeechStandIn } from './speech';

type Options = { clock: ClockService; deny: string[] };

const nothing = () => undefined;

/** In-memory stand-ins for the services that only a phone has. */
export function createStandIns({ clock, deny }: Options) {
  return {
    files: createFilesStandIn(),
    glance: createGlanceStandIn(),
    haptics: { tick: nothing, lift: nothing, snap: nothing, timeUp: nothing },
    notifications: createNotificationsStandIn({ clock, allowed: !deny.includes('notifications') }),
    reminders: createRemindersStandIn({ clock, allowed: !deny.includes('reminders') }),
    speech: createSpeechStandIn({ allowed: !deny.includes('speech') }),
    reportError: nothing,
    applyTheme: nothing,
    isScreenReaderOn: async () => false,
  };
}
