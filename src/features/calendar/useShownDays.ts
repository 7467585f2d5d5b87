import { useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectRegion, selectToday } from '../../store/selectors';
import type { Day } from '../../types/time';
import { boardFor, type CalendarView } from './board';
import { selectDate } from './selectors';

/** Which days the calendar shows. A new date brings it back to the present. */
export function useShownDays() {
  const date = useAppSelector(selectDate);
  const today = useAppSelector(selectToday);
  const { firstWeekday } = useAppSelector(selectRegion);
  const { width, fontScale } = useWindowDimensions();
  const [view, showView] = useState<CalendarView>('day');
  const [choice, setChoice] = useState({ day: date, madeOn: date });
  const day = choice.madeOn === date ? choice.day : date;

  const board = useMemo(
    () => boardFor({ view, day, today, firstWeekday }, { width, fontScale }),
    [view, day, today, firstWeekday, width, fontScale],
  );

  return {
    board,
    showView,
    showDay: (chosen: Day) => setChoice({ day: chosen, madeOn: date }),
    showPresent: () => setChoice({ day: date, madeOn: date }),
  };
}
