import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import type { Day } from '../types/time';

export const MONDAY = 1;

function toDay(date: Date): Day {
  return formatISO(date, { representation: 'date' });
}

export function shiftDay(day: Day, days: number): Day {
  return toDay(addDays(parseISO(day), days));
}

export function shiftMonth(day: Day, months: number): Day {
  return toDay(addMonths(parseISO(day), months));
}

export function firstOfMonth(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function dayOfMonth(day: Day): number {
  return Number(day.slice(8));
}

/** 1 is Monday and 7 is Sunday. */
export function weekdayOf(day: Day): number {
  return getISODay(parseISO(day));
}

export function firstOfWeek(day: Day, firstWeekday: number): Day {
  return shiftDay(day, -((weekdayOf(day) - firstWeekday + 7) % 7));
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, offset) => shiftDay(first, offset));
}
