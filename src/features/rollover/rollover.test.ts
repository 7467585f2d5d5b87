import { fruitOf, inBasket, onToday } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import {
  aFamily,
  aFinishedTask,
  aReturnedTask,
  aRoutine,
  aTask,
  FRIDAY,
  MONDAY,
  SUNDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/records';
import { changeSettings } from '../settings/commands';
import { finishTask, moveToToday, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';
import { catchUp } from './catchUp';

const dentist = aTask('Dentist', { date: MONDAY, startTime: '11:00', reminderOn: true });

describe('an open Monday task', () => {
  it('is still on Today on Tuesday at 03:59', async () => {
    const planner = await aPlanner({ tasks: [dentist] });

    await planner.returnAt(`${TUESDAY}T03:59`);

    expect(onToday(planner)).toEqual(['Dentist']);
  });

  it('is under Came back at 04:00', async () => {
    const planner = await aPlanner({ tasks: [dentist] });

    await planner.returnAt(`${TUESDAY}T04:00`);

    expect(onToday(planner)).toEqual([]);
    expect(inBasket(planner, 'cameBack')).toEqual(['Dentist']);
  });

  it('does not move on a cold start before the stored day-start hour', async () => {
    const planner = await aPlanner({
      now: `${TUESDAY}T05:00`,
      settings: { dayStartHour: 6 },
      tasks: [dentist],
    });

    expect(await planner.phone.stored('tasks')).toEqual([dentist]);
  });

  it('gives up its plan and remembers it', async () => {
    const planner = await aPlanner({ now: `${WEDNESDAY}T09:00`, tasks: [dentist] });

    expect(planner.task('Dentist')).toMatchObject({
      date: null,
      startTime: null,
      reminderOn: false,
      returned: true,
      returnedOn: WEDNESDAY,
      returnCount: 1,
      lastDate: MONDAY,
      lastStartTime: '11:00',
      lastReminderOn: true,
    });
  });

  it('comes back as soon as an earlier day start has ended Monday', async () => {
    const planner = await aPlanner({ now: `${TUESDAY}T02:00`, tasks: [dentist] });

    await planner.dispatch(changeSettings({ dayStartHour: 0 }));

    expect(inBasket(planner, 'cameBack')).toEqual(['Dentist']);
  });

  it('comes back when an Undo returns it to Monday on Tuesday', async () => {
    const planner = await aPlanner({ tasks: [dentist] });
    const { undo } = await planner.dispatch(planTasks([dentist], SOMEDAY));
    await planner.returnAt(`${TUESDAY}T04:00`);

    await planner.dispatch(undo);

    expect(planner.task('Dentist')).toMatchObject({ date: null, returned: true });
  });
});

describe('the rollover', () => {
  it('writes nothing when it runs again', async () => {
    const planner = await aPlanner({ now: `${TUESDAY}T09:00`, tasks: [dentist] });
    const { revision } = planner.getState();

    await planner.dispatch(catchUp());

    expect(planner.getState().revision).toBe(revision);
  });

  it('puts the latest day on top, and keeps the order of each day', async () => {
    const planner = await aPlanner({
      now: `${TUESDAY}T09:00`,
      tasks: [
        aReturnedTask('Came back before'),
        aTask('Sunday', { date: SUNDAY }),
        aTask('Any time', { date: MONDAY }),
        aTask('Evening', { date: MONDAY, startTime: '19:00' }),
        aTask('Morning', { date: MONDAY, startTime: '08:00' }),
      ],
    });

    expect(inBasket(planner, 'cameBack')).toEqual([
      'Morning',
      'Evening',
      'Any time',
      'Sunday',
      'Came back before',
    ]);
  });

  it('leaves finished, future and undated tasks alone, and takes no routine', async () => {
    const tasks = [
      aFinishedTask('Tried', MONDAY, { status: 'tried' }),
      aTask('Ahead', { date: FRIDAY }),
      aTask('Undated'),
    ];

    const planner = await aPlanner({
      now: `${TUESDAY}T09:00`,
      tasks,
      routines: [aRoutine('Stretch')],
    });

    expect(await planner.phone.stored('tasks')).toEqual(tasks);
  });
});

describe('a rollover that cannot be saved', () => {
  async function withUnsavedRollover() {
    const planner = await aPlanner({ tasks: [dentist] });
    planner.phone.sqlite.breakWrites();
    await planner.returnAt(`${TUESDAY}T09:00`);
    return planner;
  }

  it('changes nothing', async () => {
    const planner = await withUnsavedRollover();

    expect(await planner.phone.stored('tasks')).toEqual([dentist]);
  });

  it('hides no task meanwhile', async () => {
    const planner = await withUnsavedRollover();

    expect(inBasket(planner, 'cameBack')).toEqual(['Dentist']);
  });

  it('is tried again', async () => {
    const planner = await withUnsavedRollover();
    planner.phone.sqlite.mendWrites();

    await planner.dispatch(catchUp());

    expect(await planner.phone.stored('tasks')).toMatchObject([{ returned: true }]);
  });
});

describe('after the clock has jumped a year and been corrected', () => {
  const haircut = aTask('Haircut', { date: '2027-01-19', startTime: '10:00', reminderOn: true });

  async function afterWrongClock() {
    const planner = await aPlanner({ tasks: [dentist, haircut] });
    await planner.returnAt('2028-01-11T09:00');
    await planner.returnAt(`${MONDAY}T09:05`);
    return planner;
  }

  it("next week's date, time and reminder are back, and no return is counted", async () => {
    const planner = await afterWrongClock();

    expect(planner.task('Haircut')).toMatchObject({
      date: '2027-01-19',
      startTime: '10:00',
      reminderOn: true,
      returned: false,
      returnCount: 0,
    });
  });

  it("tomorrow's rollover still runs", async () => {
    const planner = await afterWrongClock();

    await planner.returnAt(`${TUESDAY}T09:00`);

    expect(inBasket(planner, 'cameBack')).toEqual(['Dentist']);
  });
});

describe('a returned task', () => {
  const returned = aReturnedTask('Dentist', { lastStartTime: '11:00', lastReminderOn: true });

  it.each([
    ['gets a date', { date: FRIDAY, startTime: null }],
    ['goes to Someday', SOMEDAY],
  ])('stops being one when it %s', async (_, plan) => {
    const planner = await aPlanner({ tasks: [returned] });

    await planner.dispatch(planTasks([returned], plan));

    expect(planner.task('Dentist').returned).toBe(false);
  });

  it.each([
    ['gets its reminder back with its old time', '11:00', true],
    ['has no reminder at a new time', '12:00', false],
  ])('%s', async (_, startTime, reminderOn) => {
    const planner = await aPlanner({ tasks: [returned] });

    await planner.dispatch(planTasks([returned], { date: FRIDAY, startTime }));

    expect(planner.task('Dentist').reminderOn).toBe(reminderOn);
  });
});

describe('a parent that comes back', () => {
  const family = aFamily('Studio', ['Bins', 'Shelf', 'Floor'], { date: MONDAY });
  const [, bins, shelf] = family;

  it('is one row, and its finished step keeps its day', async () => {
    const planner = await aPlanner({ tasks: family });
    await planner.dispatch(finishTask(bins, 'done'));

    await planner.returnAt(`${TUESDAY}T09:00`);

    expect(inBasket(planner, 'cameBack')).toEqual(['Studio']);
    expect(fruitOf(planner, MONDAY)).toEqual(['Bins']);
  });

  it('stays in the basket when one step is moved to Today', async () => {
    const planner = await aPlanner({ now: `${TUESDAY}T09:00`, tasks: family });

    await planner.dispatch(moveToToday([shelf]));

    expect(onToday(planner)).toEqual(['Shelf']);
    expect(inBasket(planner, 'cameBack')).toEqual(['Studio']);
  });

  it('leaves a step on the Friday it was planned for', async () => {
    const planner = await aPlanner({ tasks: family });
    await planner.dispatch(planTasks([shelf], { date: FRIDAY, startTime: null }));

    await planner.returnAt(`${TUESDAY}T09:00`);

    expect(planner.task('Shelf').date).toBe(FRIDAY);
  });
});
