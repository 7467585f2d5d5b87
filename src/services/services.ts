import { createContext, use, type ComponentType } from 'react';
import type { Sql } from '../db/sql';
import type { Time } from '../types/time';
import type { ClockService } from './clock';
import type { HapticsService } from './haptics';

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
  clock: ClockService;
  haptics: HapticsService;
  TimePicker: ComponentType<TimePickerProps>;
};

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices needs a ServicesContext above it.');
  return services;
}
