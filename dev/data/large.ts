import { blankTask } from '../../src/features/tasks/create';
import type { Change } from '../../src/types/change';
import { EFFORTS, type Task } from '../../src/types/task';
import type { Day } from '../../src/types/time';
import { daysFrom, shiftDay } from '../../src/utils/days';
import { toTime } from '../../src/utils/times';
import { sampleData } from './sample';

const VERBS = 'Sort Mend Sketch Order Return Photograph Clean Label Price Measure Wrap'.split(' ');
const KINDS =
  'blue old spare borrowed heavy tiny striped wobbly favourite forgotten café winter naïve'.split(
    ' ',
  );
const THINGS =
  'chair posters letters bike kettle canvas boots lamp records seeds curtains frames shelf quilt maps jars tent'.split(
    ' ',
  );
const ROOMS = 'attic studio kitchen hall shed cellar porch'.split(' ');
const LENGTHS = [5, 10, 15, 30, 30, 45, 60, 120];
const YEARS_OF_HISTORY = 10;

function cycle<T>(choices: readonly T[], index: number): T {
  return choices[index % choices.length] as T;
}

function madeUpTask(index: number, createdAt: number): Task {
  return {
    ...blankTask(`00000000-0000-4000-8000-${String(index).padStart(12, '0')}`, createdAt),
    title: `${cycle(VERBS, index)} the ${cycle(KINDS, index)} ${cycle(THINGS, index)} in the ${cycle(ROOMS, index)}`,
    notes:
      index % 4 === 0
        ? `Look for the ${cycle(THINGS, index + 5)} first, and keep the receipt somewhere safe.`
        : '',
    durationMin: cycle(LENGTHS, index),
    effort: cycle(EFFORTS, index),
    sortIndex: 100 + index,
  };
}

/** The sample fortnight, with a very full basket and years of history around it. */
export function largeData(today: Day, { open = 10_000, finished = 50_000 } = {}) {
  const sample = sampleData(today);
  const daysAhead = daysFrom(shiftDay(today, 1), 181);
  const daysPast = daysFrom(shiftDay(today, -365 * YEARS_OF_HISTORY), 365 * YEARS_OF_HISTORY - 1);
  const [lastDate, returnedOn] = [shiftDay(today, -4), shiftDay(today, -3)];

  // Of every twenty, one has a time, one is pencilled in, one came back and one has two steps.
  const openTasks = Array.from({ length: open }, (_, index): Task => {
    const task = madeUpTask(index, Date.parse(lastDate));
    const place = index % 20;
    if (place === 0)
      return { ...task, date: cycle(daysAhead, index), startTime: toTime(480 + (index % 23) * 30) };
    if (place === 1) return { ...task, date: cycle(daysAhead, index) };
    if (place === 2) return { ...task, returned: true, returnedOn, returnCount: 1, lastDate };
    if (place === 3) return { ...task, isContainer: true };
    if (place <= 5) return { ...task, parentId: madeUpTask(index - place + 3, 0).id };
    return task;
  });

  const finishedTasks = Array.from({ length: finished }, (_, index): Task => {
    const date = cycle(daysPast, Math.floor((index / finished) * daysPast.length));
    const completedAt = Date.parse(`${date}T12:00Z`);
    const status = index % 9 === 0 ? 'tried' : 'done';
    return {
      ...madeUpTask(open + index, completedAt),
      status,
      date,
      finishedOn: date,
      completedAt,
    };
  });

  return {
    ...sample,
    tasks: { save: sample.tasks.save.concat(openTasks, finishedTasks) },
  } satisfies Change;
}
