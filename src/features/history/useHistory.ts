import { useCallback, useState } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/selectors';
import { useDatabaseQuery } from '../../store/useDatabaseQuery';
import type { Day } from '../../types/time';
import { firstOfMonth } from '../../utils/days';
import { readMonth } from './readMonth';

/** The month on show, what it holds, and the day that is open. */
export function useHistory() {
  const today = useAppSelector(selectToday);
  const [month, setMonth] = useState(firstOfMonth(today));
  const [selected, setSelected] = useState<Day | null>(today);
  const answer = useDatabaseQuery(useCallback((sql) => readMonth(sql, month), [month]));

  function showMonth(first: Day) {
    setMonth(first);
    setSelected(null);
  }

  return { ...answer, today, month, showMonth, selected, select: (day: Day) => setSelected(day) };
}

export type History = ReturnType<typeof useHistory>;
