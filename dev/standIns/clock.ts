import { phoneClock, type ClockService } from '../../src/services/clock';

/** The real clock, or one that runs on from a local time such as 2027-01-12T09:00. */
export function createRunningClock(start?: string): ClockService {
  const ahead = start ? Date.parse(start) - Date.now() : 0;
  return { ...phoneClock, now: () => Date.now() + ahead };
}
