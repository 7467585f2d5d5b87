import { aPhone } from '../../../test/support/phone';
import { aPlanner, launchOn } from '../../../test/support/planner';
import {
  aReturnedTask,
  aRoutine,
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
import { loadFrom } from '../../store/load';
import { daysFrom } from '../../utils/days';
import { wallClockAt } from '../../utils/wallClock';
import { endFocusEarly, leaveFocus, pauseFocus, resumeFocus, startFocus } from '../focus/commands';
import { catchUp } from '../rollover/catchUp';
import { addTask, deleteTask, editTask, finishTask, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';

const atNoon = { date: MONDAY, startTime: '12:00', reminderOn: true };
const dentist = aTask('Dentist', atNoon);
const stretch = aRoutine('Stretch', { timeOfDay: '18:00' });

const save = (table, record) => commit(() => ({ [table]: { save: [record] } }));

async function scheduled({ phone }) {
  await settle();
  return phone.notifications.scheduled();
}

/** When the waiting alerts will ring, on the phone's wall clock. */
async function ringTimes(planner) {
  return (await scheduled(planner))
    .map(({ at }) => wallClockAt(at, planner.phone.clock.timeZone()))
    .map(({ date, time }) => `${date}T${time}`);
}

async function aSettledPlanner(options) {
  const planner = await aPlanner(options);
  await settle();
  return planner;
}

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

describe('a focus run', () => {
  async function aRunAt(time, options = {}) {
    const planner = await aPlanner(options);
    await planner.dispatch(startFocus(null, 25)).finally(settle);
    await planner.returnAt(`${MONDAY}T${time}`).finally(settle);
    return planner;
  }

  it('of 25 minutes has rung after 26 in the background', async () => {
    const { phone } = await aRunAt('09:26');

    expect(phone.notifications.fired()).toMatchObject([
      { at: Date.parse(`${MONDAY}T09:25Z`), subject: { kind: 'focus' } },
    ]);
  });

  it.each([
    ['paused', pauseFocus()],
    ['ended early', endFocusEarly()],
    ['left', leaveFocus()],
  ])('that is %s stays quiet', async (_, command) => {
    const planner = await aRunAt('09:05');

    await planner.dispatch(command);

    expect(await scheduled(planner)).toEqual([]);
  });

  it('that is resumed rings when the time left is up', async () => {
    const planner = await aRunAt('09:05');
    await planner.dispatch(pauseFocus()).finally(settle);
    planner.phone.clock.set(`${MONDAY}T09:10`);

    await planner.dispatch(resumeFocus());

    expect(await ringTimes(planner)).toEqual([`${MONDAY}T09:30`]);
  });

  it('that keeps going rings again five minutes later', async () => {
    const planner = await aRunAt('09:27');

    await planner.dispatch(resumeFocus());

    expect(await ringTimes(planner)).toEqual([`${MONDAY}T09:32`]);
  });

  it('has a place beyond the 45 of tasks and routines', async () => {
    const routines = [stretch, aRoutine('Water', { timeOfDay: '09:10' })];

    expect(await scheduled(await aRunAt('09:05', { routines }))).toHaveLength(46);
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

describe('permission', () => {
  it('is not asked at launch, even when a corrected clock gives a reminder back', async () => {
    const plan = { lastDate: FRIDAY, lastStartTime: '12:00', lastReminderOn: true };
    const phone = await aPhone({
      tasks: [dentist, aReturnedTask('Gym', plan)],
      routines: [stretch],
    });
    phone.notifications.resetPermission();

    await launchOn(phone);
    await settle();

    expect(await phone.notifications.access()).toBe('none');
  });

  it.each([
    ['a reminder is turned on', addTask({ title: 'Dentist', ...atNoon })],
    ['a routine is given a time', save('routines', stretch)],
    ['a focus run starts', startFocus(null, 25)],
  ])('is asked when %s', async (_, command) => {
    const planner = await aSettledPlanner();
    planner.phone.notifications.resetPermission();

    await planner.dispatch(command);

    expect(await scheduled(planner)).not.toEqual([]);
  });

  it('is not asked again for an edit that leaves the reminder as it was', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });
    planner.phone.notifications.resetPermission();

    await planner.dispatch(editTask(dentist, { title: 'Hygienist' }));
    await settle();

    expect(await planner.phone.notifications.access()).toBe('none');
  });

  it('that is refused schedules nothing and still saves the task', async () => {
    const planner = await aPlanner({ deny: ['notifications'] });

    await planner.dispatch(addTask({ title: 'Dentist', ...atNoon }));

    expect(await scheduled(planner)).toEqual([]);
    expect(await planner.phone.stored('tasks')).toMatchObject([atNoon]);
  });

  it("that is given in the phone's settings takes effect on return", async () => {
    const planner = await aSettledPlanner({ deny: ['notifications'], tasks: [dentist] });
    planner.phone.notifications.setAccess('exact');

    await planner.returnAt(`${MONDAY}T09:01`);

    expect(await ringTimes(planner)).toEqual([`${MONDAY}T12:00`]);
  });
});

describe('the phone', () => {
  it('holds nothing once the store is loaded from an emptied database', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist], routines: [stretch] });
    await planner.phone.sqlite.execAsync('DELETE FROM tasks; DELETE FROM routines');

    await planner.dispatch(loadFrom(planner.phone.sqlite));

    expect(await scheduled(planner)).toEqual([]);
  });

  it('is not sent an alert again after an unrelated change', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });
    const schedule = jest.spyOn(planner.phone.notifications, 'schedule');

    await planner.dispatch(addTask({ title: 'Tidy desk' }));
    await settle();

    expect(schedule).not.toHaveBeenCalled();
  });

  it('gets back on the next foreground an alarm that it dropped', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist] });
    const [alert] = await scheduled(planner);
    await planner.phone.notifications.cancel(alert.id);

    await planner.returnAt(`${MONDAY}T09:01`);

    expect(await scheduled(planner)).toEqual([alert]);
  });

  it('is offered an alert that it rejected again with the next change', async () => {
    const planner = await aSettledPlanner();
    jest.spyOn(planner.phone.notifications, 'schedule').mockRejectedValueOnce(new Error('busy'));
    await planner.dispatch(addTask({ title: 'Dentist', ...atNoon }));
    await settle();

    await planner.dispatch(addTask({ title: 'Tidy desk' }));

    expect(await scheduled(planner)).toMatchObject([{ title: 'Dentist' }]);
  });

  it('delays neither the launch nor a save by never answering', async () => {
    const phone = await aPhone();
    jest.spyOn(phone.notifications, 'access').mockReturnValue(new Promise(() => {}));

    await (await launchOn(phone)).dispatch(addTask({ title: 'Dentist', ...atNoon }));

    expect(await phone.stored('tasks')).toHaveLength(1);
  });
});
