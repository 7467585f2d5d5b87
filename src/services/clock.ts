import { getCalendars, getLocales } from 'expo-localization';
import type { Instant, Region } from '../types/time';

export type ClockService = {
  now(): Instant;
  timeZone(): string;
  region(): Region;
};

// expo-localization counts weekdays from Sunday, which is 1.
const SUNDAY = 1;
const MONDAY = 2;

export const phoneClock: ClockService = {
  now: () => Date.now(),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  region() {
    const [calendar] = getCalendars();
    const firstWeekday: number = calendar.firstWeekday ?? MONDAY;
    return {
      locale: getLocales()[0].languageTag,
      uses24HourClock: calendar.uses24hourClock ?? true,
      firstWeekday: firstWeekday === SUNDAY ? 7 : firstWeekday - 1,
    };
  },
};
