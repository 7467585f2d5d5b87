import type { Routine } from '../../types/routine';
import type { RoutineEntry } from '../../types/routineEntry';
import type { Day } from '../../types/time';
import { firstOfWeek, MONDAY, shiftDay, weekdayOf } from '../../utils/days';
import { MINUTES_PER_DAY, toMinutes } from '../../utils/times';

export function entryOn(
  routine: Routine,
  entries: RoutineEntry[],
  day: Day,
): RoutineEntry | undefined {
  return entries.find((entry) => entry.routineId === routine.id && entry.date === day);
}

/** The week is the ISO week, whichever day the phone's calendar starts on. */
function timesInWeekOf(routine: Routine, entries: RoutineEntry[], day: Day): number {
  const monday = firstOfWeek(day, MONDAY);
  const sunday = shiftDay(monday, 6);
  return entries.filter(
    ({ routineId, date }) => routineId === routine.id && date >= monday && date <= sunday,
  ).length;
}

/** Whether a routine falls on a day and has yet to be logged for it. */
export function isWaitingOn(routine: Routine, entries: RoutineEntry[], day: Day): boolean {
  if (!routine.active || routine.deletedAt !== null || entryOn(routine, entries, day)) return false;
  switch (routine.scheduleType) {
    case 'daily':
      return true;
    case 'weekdays':
      return routine.weekdays.includes(weekdayOf(day));
    case 'timesPerWeek':
      return timesInWeekOf(routine, entries, day) < (routine.timesPerWeek ?? 0);
  }
}

/** A logged routine stays for the day, whatever its schedule now says, so the tick can be undone. */
export function isShownOn(routine: Routine, entries: RoutineEntry[], day: Day): boolean {
  if (routine.deletedAt !== null) return false;
  return entryOn(routine, entries, day) !== undefined || isWaitingOn(routine, entries, day);
}

/** By time from the start of the planner's day, and then those with no time. */
export function inDayOrder(routines: Routine[], dayStartHour: number): Routine[] {
  function minutesIntoDay({ timeOfDay }: Routine): number {
    if (timeOfDay === null) return MINUTES_PER_DAY;
    return (toMinutes(timeOfDay) - dayStartHour * 60 + MINUTES_PER_DAY) % MINUTES_PER_DAY;
  }
  return [...routines].sort((a, b) => minutesIntoDay(a) - minutesIntoDay(b));
}
