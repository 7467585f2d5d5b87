import { randomUUID } from 'node:crypto';
import { shiftDay } from '../../src/utils/days';
import { MONDAY } from './records';

/** A tick made on Monday at 09:00. */
export function aTick(taskId, fields = {}) {
  return {
    id: randomUUID(),
    taskId,
    day: MONDAY,
    madeAt: Date.parse(`${MONDAY}T09:00Z`),
    ...fields,
  };
}

/** Takes each day's task titles, which are also their ids. */
export function aSnapshot(titlesByDay = {}) {
  const days = Object.entries(titlesByDay).map(([date, titles]) => ({
    date,
    startsAt: Date.parse(`${date}T04:00Z`),
    endsAt: Date.parse(`${shiftDay(date, 1)}T04:00Z`),
    title: date,
    weekday: date,
    fruit: 0,
    tasks: titles.map((title) => ({ id: title, title, detail: '' })),
    whenEmpty: 'Nothing left.',
  }));
  return { version: 1, days };
}
