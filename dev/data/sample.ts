import { fruitOn } from '../../src/features/bath/fruit';
import type { Change } from '../../src/types/change';
import type { CheckIn, Level } from '../../src/types/checkIn';
import type { Routine } from '../../src/types/routine';
import type { RoutineEntry } from '../../src/types/routineEntry';
import { DEFAULT_SETTINGS } from '../../src/types/settings';
import type { Day } from '../../src/types/time';
import { shiftDay } from '../../src/utils/days';
import { sampleTasks } from './sampleTasks';

const ROUTINES: [title: string, shownUpDaysAgo: number[], fields: Partial<Routine>][] = [
  ['Stretch', [1, 2, 4, 5, 6, 9, 10, 12, 13], { timeOfDay: '08:00' }],
  ['Walk round the park', [2, 6, 9, 13], { scheduleType: 'timesPerWeek', timesPerWeek: 3 }],
  ['Practise guitar', [5, 10, 12], { scheduleType: 'weekdays', weekdays: [1, 3, 6] }],
  ['Morning pages', [12, 13], { active: false }],
];

const CHECK_INS: [daysAgo: number, mood: Level, energy: Level, note?: string][] = [
  [0, 4, 3],
  [1, 3, 2, 'Slept badly. Going slowly.'],
  [2, 5, 4],
  [4, 4, 4],
  [5, 2, 2],
  [6, 3, 3],
  [9, 4, 5, 'Woke up with an idea for the zine.'],
  [10, 1, 1],
  [12, 3, 3],
  [13, 4, 3],
];

const GLAD_NOTES: [daysAgo: number, note: string][] = [
  [1, 'The bakery had cardamom buns'],
  [4, 'A long call with an old friend'],
  [9, 'Sun on the kitchen table'],
];

/** A believable fortnight that ends today. */
export function sampleData(today: Day) {
  function dated(name: string, daysAgo: number) {
    const date = shiftDay(today, -daysAgo);
    return { id: `${name} ${date}`, date, createdAt: Date.parse(`${date}T08:00Z`) };
  }

  const tasks = sampleTasks(today);
  const routines = ROUTINES.map(([title, days, fields]): Routine => ({
    id: title,
    title,
    scheduleType: 'daily',
    weekdays: [],
    timesPerWeek: null,
    timeOfDay: null,
    active: true,
    showUpCount: days.length,
    createdAt: dated(title, 14).createdAt,
    deletedAt: null,
    ...fields,
  }));
  const routineEntries = ROUTINES.flatMap(([title, days]) =>
    days.map((daysAgo): RoutineEntry => ({
      ...dated(title, daysAgo),
      routineId: title,
      status: daysAgo % 5 === 0 ? 'tried' : 'done',
    })),
  );
  const checkIns = CHECK_INS.map(([daysAgo, mood, energy, note = '']): CheckIn => ({
    ...dated('check-in', daysAgo),
    mood,
    energy,
    note,
  }));
  const reflections = GLAD_NOTES.map(([daysAgo, gladNote]) => {
    const reflection = dated('reflection', daysAgo);
    return {
      ...reflection,
      gladNote,
      fruitCount: fruitOn(reflection.date, { tasks, routines, routineEntries }).length,
    };
  });

  return {
    settings: { save: [{ ...DEFAULT_SETTINGS, welcomed: true }] },
    tasks: { save: tasks },
    routines: { save: routines },
    routineEntries: { save: routineEntries },
    checkIns: { save: checkIns },
    reflections: { save: reflections },
  } satisfies Change;
}
