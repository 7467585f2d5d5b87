import { createContext, use, type ComponentType } from 'react';
import type { Sql } from '../db/sql';
import type { Settings } from '../types/settings';
import type { Time } from '../types/time';
import type { ClockService } from './clock';
import type { FilesService } from './files';
import type { GlanceService } from './glance/glance';
import type { HapticsService } from './haptics';
import type { NotificationsService } from './notifications';
import type { RemindersService } from './reminders';
import type { SpeechService } from './speech';

/** The picker is open for as long as it is mounted. */
export type TimePickerProps = {
  initial: Time;
  onPick: (time: Time) => void;
  onCancel: () => void;
};

/** Everything that Soak asks of the phone. An entry point hands these to the app. */
export type Services = {
  openDatabase: () => Promise<Sql>;
  newId: () => string;
  /** Puts an error in the device's log. It goes nowhere else. */
  reportError: (error: unknown) => void;
  clock: ClockService;
  files: FilesService;
  glance: GlanceService;
  haptics: HapticsService;
  notifications: NotificationsService;
  /** Only iOS has a reminders app. */
  reminders: RemindersService | null;
  speech: SpeechService;
  /** Makes the phone's own pickers and menus follow Soak's theme. */
  applyTheme: (theme: Settings['theme']) => void;
  isScreenReaderOn: () => Promise<boolean>;
  TimePicker: ComponentType<TimePickerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}
