import { aPlanner } from '../../../test/support/planner';
import {
  aFamily,
  aFinishedTask,
  aRoutine,
  aRoutineEntry,
  aTask,
  FRIDAY,
  MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../../test/support/records';
import { snapshotSchema } from '../../types/snapshot';
import { selectSnapshot } from './snapshot';

const HOUR_MS = 3_600_000;

async function daysOf(options) {
  const planner = await aPlanner(options);
  return selectSnapshot(planner.getState()).days;
}

const titlesOf = (day) => day.tasks.map((task) => task.title);
const manyTasks = (count) =>
  Array.from({ length: count }, (_, at) => aTask(`Task ${at}`, { date: MONDAY }));

describe('the days', () => {
  it('are today and a week more', async () => {
    const days = await daysOf();

    expect(days).toHaveLength(8);
    expect([days[0].date, days[7].date]).toEqual([MONDAY, '2027-01-18']);
  });

  it("run from one day start to the next in the phone's zone", async () => {
    const [today] = await daysOf({ timeZone: 'America/Toronto', settings: { dayStartHour: 6 } });

    expect(today).toMatchObject({
      startsAt: Date.parse(`${MONDAY}T06:00-05:00`),
      endsAt: Date.parse(`${TUESDAY}T06:00-05:00`),
    });
  });

  it.each([
    ['2027-03-13', 23],
    ['2027-11-06', 25],
  ])('give %s in New York its %i hours', async (date, hours) => {
    const [today] = await daysOf({ timeZone: 'America/New_York', now: `${date}T12:00` });

    expect(today.endsAt - today.startsAt).toBe(hours * HOUR_MS);
  });

  it('still start with Monday in the small hours of Tuesday', async () => {
    const [today] = await daysOf({ now: `${TUESDAY}T03:59` });

    expect(today).toMatchObject({ date: MONDAY, weekday: 'Monday' });
  });
});

describe("a day's tasks", () => {
  it('come in the order of Today: timed, then tonight, then any time', async () => {
    const [today] = await daysOf({
      tasks: [
        aTask('Tidy desk', { date: MONDAY }),
        aTask('Lights out', { date: TUESDAY, startTime: '01:00' }),
        aTask('Call mum', { date: MONDAY, startTime: '15:00' }),
        aTask('Dentist', { date: MONDAY, startTime: '08:00' }),
      ],
    });

    expect(titlesOf(today)).toEqual(['Dentist', 'Call mum', 'Lights out', 'Tidy desk']);
  });

  it('leave out what is finished, in the basket or on another day', async () => {
    const [today] = await daysOf({
      tasks: [
        aFinishedTask('Done', MONDAY),
        aFinishedTask('Tried', MONDAY, { status: 'tried' }),
        aTask('Someday'),
        aTask('Came back', { date: SUNDAY }),
        aTask('Later', { date: FRIDAY }),
      ],
    });

    expect(today.tasks).toEqual([]);
  });

  it('are not carried into the next day', async () => {
    const [, tomorrow] = await daysOf({
      tasks: [aTask('Tidy desk', { date: MONDAY }), aTask('Gym', { date: TUESDAY })],
    });

    expect(titlesOf(tomorrow)).toEqual(['Gym']);
  });

  it('carry a title and a time, and never the notes', async () => {
    const [today] = await daysOf({
      tasks: [aTask('Call mum', { date: MONDAY, startTime: '15:00', notes: 'About the results' })],
    });

    expect(today.tasks).toEqual([{ id: 'Call mum', title: 'Call mum', detail: '15:00' }]);
  });

  it("show a parent's steps in its place, with its time and title", async () => {
    const [parent, ...steps] = aFamily('Report', ['Outline', 'Draft'], { date: MONDAY });

    const [today] = await daysOf({ tasks: [{ ...parent, startTime: '10:00' }, ...steps] });

    expect(today.tasks).toMatchObject([
      { title: 'Outline', detail: '10:00 · Report' },
      { title: 'Draft', detail: '10:00 · Report' },
    ]);
  });

  it('show a step with a day of its own only on that day', async () => {
    const [parent, outline, draft] = aFamily('Report', ['Outline', 'Draft'], { date: MONDAY });

    const days = await daysOf({ tasks: [parent, outline, { ...draft, date: TUESDAY }] });

    expect(days.slice(0, 2).map(titlesOf)).toEqual([['Outline'], ['Draft']]);
  });

  it('stop at twelve', async () => {
    const [today] = await daysOf({ tasks: manyTasks(200) });

    expect(today.tasks).toHaveLength(12);
  });
});

it('counts the fruit of tasks and routines on the day that earned it', async () => {
  const days = await daysOf({
    tasks: [
      aFinishedTask('Yesterday', SUNDAY),
      aFinishedTask('From the basket', MONDAY, { date: null }),
    ],
    routines: [aRoutine('Stretch')],
    routineEntries: [aRoutineEntry('Stretch', MONDAY)],
  });

  expect(days.slice(0, 2).map((day) => day.fruit)).toEqual([2, 0]);
});

it.each([
  ['had no plans', [], "Nothing planned. That's allowed."],
  ['is finished', [aFinishedTask('Gym', MONDAY)], "That's everything. Time for a soak."],
  ['fits in the snapshot', manyTasks(12), "That's everything. Time for a soak."],
  ['has more than the snapshot holds', manyTasks(13), "Open Soak to see what's next."],
])('has true closing words for a day that %s', async (_, tasks, words) => {
  const [today] = await daysOf({ tasks });

  expect(today.whenEmpty).toBe(words);
});

it('is in the format that the widgets accept', async () => {
  const planner = await aPlanner({ tasks: manyTasks(2) });
  const snapshot = selectSnapshot(planner.getState());

  expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
});
