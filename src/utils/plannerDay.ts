import type { Plan } from '../types/task';
import type { Day, Instant, Moment, Time, WallClock } from '../types/time';
import { shiftDay } from './days';
import { toMinutes } from './times';
import { wallClockAt } from './wallClock';

/** Whether a time is in the hours after midnight that still belong to the day before. */
export function isSmallHours(time: Time, dayStartHour: number): boolean {
  return toMinutes(time) < dayStartHour * 60;
}

export function plannerDayOf({ date, time }: WallClock, dayStartHour: number): Day {
  return isSmallHours(time, dayStartHour) ? shiftDay(date, -1) : date;
}

export function momentAt(instant: Instant, timeZone: string, dayStartHour: number): Moment {
  const wallClock = wallClockAt(instant, timeZone);
  const today = plannerDayOf(wallClock, dayStartHour);
  return { ...wallClock, instant, timeZone, dayStartHour, today };
}

/**
 * Dates a time that was chosen for Today or for no day. The small hours mean tonight, and after
 * midnight a daytime hour means the one to come.
 */
export function resolvePlan({ date, startTime }: Plan, now: Moment): Plan {
  if (startTime === null || (date ?? now.today) !== now.today) return { date, startTime };
  return {
    date: isSmallHours(startTime, now.dayStartHour) ? shiftDay(now.today, 1) : now.date,
    startTime,
  };
}

/** A test for whether a plan is on a day's date, or in the night that follows it. */
export function isPlannedFor(day: Day, dayStartHour: number): (plan: Plan) => boolean {
  const nextDay = shiftDay(day, 1);
  return ({ date, startTime }) =>
    date === day ||
    (date === nextDay && startTime !== null && isSmallHours(startTime, dayStartHour));
}

/** The day that a person would say a plan is for: its date, except that tonight is still today. */
export function dayOfPlan(plan: Plan, now: Moment): Day | null {
  return isPlannedFor(now.today, now.dayStartHour)(plan)
    ? now.today
    : notBefore(now.today, plan.date);
}

export function isStillAhead({ date, startTime }: Plan, now: WallClock): boolean {
  if (date === null || startTime === null) return false;
  return date === now.date ? startTime > now.time : date > now.date;
}

/** The plan for that time in a planner day, unless it has passed. */
export function stillToCome(day: Day, startTime: Time | null, now: Moment): Plan | null {
  const plan = resolvePlan({ date: day, startTime }, now);
  return isStillAhead(plan, now) && isPlannedFor(day, now.dayStartHour)(plan) ? plan : null;
}

/** The evening runs from 18:00 until the day turns. */
export function partOfDay({ date, time, today }: Moment): 'morning' | 'afternoon' | 'evening' {
  if (time >= '18:00' || date !== today) return 'evening';
  return time < '12:00' ? 'morning' : 'afternoon';
}

/** A form can stay open while the day turns. The day that it had as Today is then today. */
export function notBefore(today: Day, date: Day | null): Day | null {
  return date !== null && date < today ? today : date;
}
