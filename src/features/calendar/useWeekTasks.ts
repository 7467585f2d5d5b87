import { useCallback, useMemo } from 'react';
import { readFinishedPlans } from '../../db/calendar';
import type { Sql } from '../../db/sql';
import { useAppSelector } from '../../store/hooks';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
import type { Day } from '../../types/time';
import { shiftDay } from '../../utils/days';
import { selectTasks } from '../tasks/selectors';

/** The tasks dated in a week, and on the day before it, whose last ones may run past midnight. */
export function useWeekTasks(weekStart: Day) {
  const first = shiftDay(weekStart, -1);
  const last = shiftDay(weekStart, 6);
  const inStore = useAppSelector(selectTasks);
  const query = useCallback((sql: Sql) => readFinishedPlans(sql, first, last), [first, last]);
  const { data: finished, unreadable, retry } = useDatabaseQuery(query);

  // The store hears of a change before the query does, so its copy of a task wins.
  const tasks = useMemo(
    () => [
      ...inStore.all.filter(({ date }) => date !== null && date >= first && date <= last),
      ...(finished ?? []).filter(({ id }) => !inStore.get(id)),
    ],
    [inStore, finished, first, last],
  );

  return { tasks, unreadable, retry };
}
