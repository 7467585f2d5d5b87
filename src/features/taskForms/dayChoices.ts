import type { Day } from '../../types/time';
import { firstOfWeek, MONDAY, shiftDay } from '../../utils/days';

const SATURDAY = 6;

type DayChoice = { name: 'today' | 'tomorrow' | 'weekend' | 'nextWeek'; day: Day };

function next(weekday: number, today: Day): Day {
  return shiftDay(firstOfWeek(today, weekday), 7);
}

/** The days that can be picked in one tap. A name for tomorrow other than Tomorrow is left out. */
export function dayChoices(today: Day): DayChoice[] {
  const tomorrow = shiftDay(today, 1);
  const further: DayChoice[] = [
    { name: 'weekend', day: next(SATURDAY, today) },
    { name: 'nextWeek', day: next(MONDAY, today) },
  ];
  return [
    { name: 'today', day: today },
    { name: 'tomorrow', day: tomorrow },
    ...further.filter(({ day }) => day !== tomorrow),
  ];
}
