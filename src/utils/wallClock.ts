// Hermes's Date can keep the old zone after travel, so every conversion names its zone.
import type { Instant, WallClock } from '../types/time';
import { MINUTE_MS, MINUTES_PER_DAY, toTime } from './times';

const DAY_MS = MINUTES_PER_DAY * MINUTE_MS;
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatterFor(timeZone: string): Intl.DateTimeFormat {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
      hour12: false,
    });
  formatters.set(timeZone, formatter);
  return formatter;
}

export function wallClockAt(instant: Instant, timeZone: string): WallClock {
  const parts = formatterFor(timeZone).formatToParts(instant);
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map((part) => [part.type, part.value]),
  );
  return { date: `${year}-${month}-${day}`, time: toTime(Number(hour) * 60 + Number(minute)) };
}

function asUtc({ date, time }: WallClock): Instant {
  return Date.parse(`${date}T${time}:00Z`);
}

/** A time that the clocks repeat means its first turn; one that they skip moves on with them. */
export function instantAt(wallClock: WallClock, timeZone: string): Instant {
  const wanted = asUtc(wallClock);
  const readingAt = (instant: Instant) => asUtc(wallClockAt(instant, timeZone));
  const usingOffsetAt = (instant: Instant) => wanted - (readingAt(instant) - instant);
  const before = usingOffsetAt(wanted - DAY_MS);
  if (readingAt(before) === wanted) return before;
  const after = usingOffsetAt(wanted + DAY_MS);
  return readingAt(after) === wanted ? after : before;
}
