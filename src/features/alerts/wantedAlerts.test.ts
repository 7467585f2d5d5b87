import {
  aSettledPlanner,
  atNoon,
  dentist,
  ringTimes,
  scheduled,
  stretch,
} from '../../../test/support/alerts';
import { aPlanner, launchOn } from '../../../test/support/planner';
import {
  aRoutineEntry,
  aTask,
  FRIDAY,
  MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { commit } from '../../store/commit';
import { daysFrom } from '../../utils/days';
import { catchUp } from '../rollover/catchUp';
import { addTask, deleteTask, editTask, finishTask, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';

const save = (table, record) => commit(() => ({ [table]: { save: [record] } }));

describe('a task', () => {
  it('rings at its start time, under its own title', async () => {
    const planner = await aPlanner();

    await planner.dispatch(addTask({ title: 'Dentist', ...atNoon }));

    expect(await scheduled(planner)).toMatchObject([
      { title: 'Dentist', at: Date.parse(`${MONDAY}T12:00Z`), subject: { kind: 'task' } },
    ]);
  });

  it.each([
    ['done', finishTask(dentist, 'done')],
    ['tried', finishTask(dentist, 'tried')],
    ['deleted', deleteTask(dentist)],
    ['back in the basket', planTasks([dentist], SOMEDAY)],
    ['without its reminder', editTask(dentist, { reminderOn: false })],
    ['moved to earlier today', planTasks([dentist], { date: MONDAY, startTime: '08:00' })],
  ])('stays quiet once it is %s', async (_, command) => {
    const planner = await aSettledPlanner({ tasks: [dentist] });

    await planner.dispatch(command);

    expect(await scheduled(planner)).toEqual([]);
  });

  it('rings again after an Undo', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });
    const { undo } = await planner.dispatch(finishTask(dentist, 'done'));
    await settle();

    await planner.dispatch(undo);

    expect(await ringTimes(planner)).toEqual([`${MONDAY}T12:00`]);
  });

  it('rings only at its new time after a move', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });

    await planner.dispatch(planTasks([dentist], { date: FRIDAY, startTime: '15:30' }));

    expect(await ringTimes(planner)).toEqual([`${FRIDAY}T15:30`]);
  });

  it('rings under its new title after an edit', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });

    await planner.dispatch(editTask(dentist, { title: 'Hygienist' }));

    expect(await scheduled(planner)).toMatchObject([{ title: 'Hygienist' }]);
  });

  it('set for Tuesday 03:00 rings on Tuesday at 03:00', async () => {
    const planner = await aPlanner({ tasks: [{ ...dentist, date: TUESDAY, startTime: '03:00' }] });

    expect(await ringTimes(planner)).toEqual([`${TUESDAY}T03:00`]);
  });

  it('planned for noon in Toronto rings at local noon when opened in Winnipeg', async () => {
    const { phone } = await aSettledPlanner({ timeZone: 'America/Toronto', tasks: [dentist] });
    phone.clock.travelTo('America/Winnipeg');

    expect(await ringTimes(await launchOn(phone))).toEqual([`${MONDAY}T12:00`]);
  });

  it('follows a change of zone while the app is open', async () => {
    const planner = await aSettledPlanner({ timeZone: 'America/Toronto', tasks: [dentist] });
    planner.phone.clock.travelTo('America/Winnipeg');

    await planner.dispatch(catchUp());

    expect(await ringTimes(planner)).toEqual([`${MONDAY}T12:00`]);
  });

  it('keeps an alert that is due, which Android may be holding back', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });

    await planner.returnAt(`${MONDAY}T12:02`);
    await settle();

    expect(await planner.phone.notifications.ids()).toHaveLength(1);
  });

  it('has its alert cleared by the rollover, which sends none of its own', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });

    await planner.returnAt(`${TUESDAY}T09:00`);
    await settle();

    expect(await planner.phone.notifications.ids()).toEqual([]);
    expect(planner.phone.notifications.fired()).toMatchObject([{ title: 'Dentist' }]);
  });

  it('that came back rings again when it takes its old time', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });
    await planner.returnAt(`${TUESDAY}T09:00`);

    await planner.dispatch(planTasks([dentist], { date: TUESDAY, startTime: '12:00' }));

    expect(await ringTimes(planner)).toEqual([`${TUESDAY}T12:00`]);
  });

  it('gets its alert back when a clock that jumped a year is corrected', async () => {
    const planner = await aSettledPlanner({ tasks: [{ ...dentist, date: FRIDAY }] });
    await planner.returnAt('2028-01-11T09:00');
    await settle();

    await planner.returnAt(`${MONDAY}T09:05`);

    expect(await ringTimes(planner)).toEqual([`${FRIDAY}T12:00`]);
  });
});

describe('a routine', () => {
  const nextTwo = async (planner) => (await ringTimes(planner)).slice(0, 2);

  it('rings every day at its time', async () => {
    const planner = await aPlanner({ routines: [stretch] });

    expect(await nextTwo(planner)).toEqual([`${MONDAY}T18:00`, `${TUESDAY}T18:00`]);
  });

  it('rings only on its chosen weekdays', async () => {
    const routine = { ...stretch, scheduleType: 'weekdays', weekdays: [3, 5] };
    const planner = await aPlanner({ routines: [routine] });

    expect(await nextTwo(planner)).toEqual([`${WEDNESDAY}T18:00`, `${FRIDAY}T18:00`]);
  });

  it.each([
    ['has no time', { timeOfDay: null }],
    ['is resting', { active: false }],
    ['was deleted', { deletedAt: 1 }],
  ])('stays quiet if it %s', async (_, fields) => {
    const planner = await aSettledPlanner({ routines: [stretch] });

    await planner.dispatch(save('routines', { ...stretch, ...fields }));

    expect(await scheduled(planner)).toEqual([]);
  });

  it('stays quiet on a day when it has been logged', async () => {
    const planner = await aSettledPlanner({ routines: [stretch] });

    await planner.dispatch(save('routineEntries', aRoutineEntry('Stretch', MONDAY)));

    expect(await nextTwo(planner)).toEqual([`${TUESDAY}T18:00`, `${WEDNESDAY}T18:00`]);
  });

  it('in the small hours is quiet tonight once it has been logged today', async () => {
    const planner = await aPlanner({
      routines: [{ ...stretch, timeOfDay: '01:00' }],
      routineEntries: [aRoutineEntry('Stretch', MONDAY)],
    });

    expect((await ringTimes(planner))[0]).toBe(`${WEDNESDAY}T01:00`);
  });

  describe('done twice a week', () => {
    const loggedOn = (...days) =>
      aPlanner({
        now: `${WEDNESDAY}T09:00`,
        routines: [{ ...stretch, scheduleType: 'timesPerWeek', timesPerWeek: 2 }],
        routineEntries: days.map((day) => aRoutineEntry('Stretch', day)),
      });

    it('stays quiet until next Monday once it has reached its target', async () => {
      expect((await ringTimes(await loggedOn(MONDAY, TUESDAY)))[0]).toBe('2027-01-18T18:00');
    });

    it('does not count last week towards its target', async () => {
      expect((await ringTimes(await loggedOn(SUNDAY, MONDAY)))[0]).toBe(`${WEDNESDAY}T18:00`);
    });
  });
});

describe('with more alerts than a phone can hold', () => {
  const days = daysFrom(MONDAY, 60);
  const tasks = days.toReversed().map((date) => aTask(date, { ...atNoon, date }));
  const titles = async (planner) => (await scheduled(planner)).map((alert) => alert.title);

  it('the nearest 45 are scheduled', async () => {
    expect(await titles(await aPlanner({ tasks }))).toEqual(days.slice(0, 45));
  });

  it('those that have rung make room on the next foreground', async () => {
    const planner = await aSettledPlanner({ tasks });

    await planner.returnAt(`${MONDAY}T13:00`);

    expect(await titles(planner)).toEqual(days.slice(1, 46));
  });
});

it('keeps a place for a far-off task among many daily routines', async () => {
  const routines = [...'ABCDE'].map((id) => ({ ...stretch, id }));

  const planner = await aPlanner({ routines, tasks: [{ ...dentist, date: '2027-01-30' }] });

  expect((await scheduled(planner)).at(-1).title).toBe('Dentist');
});
