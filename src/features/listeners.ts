import type { Listener } from '../store/store';
import { syncAlerts } from './alerts/syncAlerts';
import { syncGlance } from './glance/syncGlance';
import { syncReminders } from './reminders/syncReminders';

/** Everything outside the app that follows the store. */
export const listeners: Listener[] = [syncAlerts, syncReminders, syncGlance];
