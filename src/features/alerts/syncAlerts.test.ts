import {
  aSettledPlanner,
  atNoon,
  dentist,
  ringTimes,
  scheduled,
  stretch,
} from '../../../test/support/alerts';
import { aPhone } from '../../../test/support/phone';
import { aPlanner, launchOn } from '../../../test/support/planner';
import { aReturnedTask, aRoutine, FRIDAY, MONDAY } from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { commit } from '../../store/commit';
import { eraseEverything } from '../backup/commands';
import { endFocusEarly, leaveFocus, pauseFocus, resumeFocus, startFocus } from '../focus/commands';
import { addTask, editTask } from '../tasks/commands';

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
    ['a routine is given a time', commit(() => ({ routines: { save: [stretch] } }))],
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
  it('holds nothing after Erase', async () => {
    const planner = await aSettledPlanner({ tasks: [dentist], routines: [stretch] });

    await planner.dispatch(eraseEverything());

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

it('looks over the alerts once at launch', async () => {
  const phone = await aPhone({ tasks: [dentist] });
  const ids = jest.spyOn(phone.notifications, 'ids');

  await launchOn(phone).finally(settle);

  expect(ids).toHaveBeenCalledTimes(1);
});
