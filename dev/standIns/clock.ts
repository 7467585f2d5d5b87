import { phoneClock, type ClockService } from '../../src/services/clock';

/** The real clock, or one that runs on from a local time such as 2027-01-12T09:00. */
export function createRunningClock(start: string | null): ClockService {
  if (start === null) return phoneClock;
  const ahead = Date.parse(start) - Date.now();
  if (Number.isNaN(ahead)) throw new Error(`now=${start} is not a time like 2027-01-12T09:00.`);
  return { ...phoneClock, now: () => Date.now() + ahead };
}
