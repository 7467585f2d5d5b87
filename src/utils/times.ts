import type { Time } from '../types/time';

export const MINUTE_MS = 60_000;
export const MINUTES_PER_DAY = 24 * 60;

/** Minutes since midnight. */
export function toMinutes(time: Time): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

/** The time that many minutes after midnight, going round the clock if need be. */
export function toTime(minutes: number): Time {
  const parts = [Math.floor(minutes / 60) % 24, minutes % 60];
  return parts.map((part) => String(part).padStart(2, '0')).join(':');
}
