import { readHistory } from '../../db/history';
import type { Sql } from '../../db/sql';
import type { Task } from '../../types/task';
import type { Day } from '../../types/time';
import { dayOfMonth, daysFrom, shiftDay, shiftMonth } from '../../utils/days';
import { isWorthAnotherGo } from '../basket/anotherGo';
import { summaryOf, type DaySummary } from './daySummary';

type MonthHistory = { days: Map<Day, DaySummary>; worthAnotherGo: Task[] };

/** Reads the month that starts on `first`. */
export async function readMonth(sql: Sql, first: Day): Promise<MonthHistory> {
  const last = shiftDay(shiftMonth(first, 1), -1);
  const records = await readHistory(sql, first, last);
  return {
    days: new Map(daysFrom(first, dayOfMonth(last)).map((day) => [day, summaryOf(day, records)])),
    worthAnotherGo: records.tasks.filter(isWorthAnotherGo),
  };
}
