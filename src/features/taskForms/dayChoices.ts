import type { Day } from '../../types/time';
import { firstOfWeek, MONDAY, shiftDay, weekdayOf } from '../../utils/days';

const FRIDAY = 5;
const SATURDAY = 6;

type DayChoice = { name: 'today' | 'tomorrow' | 'weekend' | 'nextWeek'; day: Day };

function next(weekday: number, today: Day): Day {
  return shiftDay(firstOfWeek(today, weekday), 7);
}

/** The days that can be picked in one tap. Where Today or Tomorrow covers a name, it is left out. */
export function dayChoices(today: Day): DayChoice[] {
  const choices: DayChoice[] = [
    { name: 'today', day: today },
    { name: 'tomorrow', day: shiftDay(today, 1) },
  ];
  if (weekdayOf(today) < FRIDAY) choices.push({ name: 'weekend', day: next(SATURDAY, today) });
  if (weekdayOf(today) <= SATURDAY) choices.push({ name: 'nextWeek', day: next(MONDAY, today) });
  return choices;
}
