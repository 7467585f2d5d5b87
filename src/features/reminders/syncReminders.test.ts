import { aPhone } from '../../../test/support/phone';
import { aPlanner, launchOn } from '../../../test/support/planner';
import { aFamily, aTask, FRIDAY, MONDAY, TUESDAY, WEDNESDAY } from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { loadFrom } from '../../store/load';
import { changeSettings } from '../settings/commands';
import {
  addTask,
  deleteTask,
  editTask,
  finishTask,
  planTasks,
  reopenTask,
} from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';

const atNoon = { date: MONDAY, startTime: '12:00', reminderOn: true };
const dentist = aTask('Dentist', atNoon);
const settings = { remindersSync: true, remindersListId: 'home' };

/** A planner that syncs to the Home list, and lets the sync finish after each step. */
async function aSyncedPlanner(options = {}) {
  const planner = await aPlanner({ settings, tasks: [dentist], ...options });
  await settle();
  return {
    ...planner,
    reminders: planner.phone.reminders,
    link: () => planner.task('Dentist').externalReminderId,
    run: (command) => planner.dispatch(command).finally(settle),
    returnAt: (wallClock) => planner.returnAt(wallClock).finally(settle),
  };
}

describe('a change in Soak', () => {
  it('writes a task with a reminder to the chosen list', async () => {
    const { run, reminders, link } = await aSyncedPlanner({ tasks: [] });

    await run(addTask({ title: 'Dentist', notes: 'Side door', ...atNoon }));

    const dueAt = Date.parse(`${MONDAY}T12:00Z`);
    expect(reminders.all()).toMatchObject([
      { id: link(), listId: 'home', title: 'Dentist', notes: 'Side door', dueAt },
    ]);
  });

  it('uses the default list until one is chosen', async () => {
    const { reminders } = await aSyncedPlanner({ settings: { remindersSync: true } });

    expect(reminders.all()).toMatchObject([{ listId: 'reminders' }]);
  });

  it('edits the same reminder', async () => {
    const { run, reminders, link } = await aSyncedPlanner();
    const id = link();

    await run(editTask(dentist, { title: 'Vet', plan: { date: FRIDAY, startTime: '15:00' } }));

    const dueAt = Date.parse(`${FRIDAY}T15:00Z`);
    expect(reminders.all()).toMatchObject([{ id, title: 'Vet', dueAt }]);
  });

  it.each([
    ['done', finishTask(dentist, 'done')],
    ['tried', finishTask(dentist, 'tried')],
    ['back in the basket', planTasks([dentist], SOMEDAY)],
    ['without its reminder', editTask(dentist, { reminderOn: false })],
  ])('removes the reminder and the link once the task is %s', async (_, command) => {
    const { run, reminders, link } = await aSyncedPlanner();

    await run(command);

    expect(reminders.all()).toEqual([]);
    expect(link()).toBeNull();
  });

  it('removes the reminder of a deleted task', async () => {
    const { run, reminders } = await aSyncedPlanner();

    await run(deleteTask(dentist));

    expect(reminders.all()).toEqual([]);
  });

  it.each([
    ['finishing', finishTask(dentist, 'done')],
    ['deleting', deleteTask(dentist)],
  ])('makes a new reminder when %s is undone', async (_, command) => {
    const { run, reminders, link } = await aSyncedPlanner();
    const { undo } = await run(command);

    await run(undo);

    expect(reminders.all()).toMatchObject([{ id: link(), completed: false }]);
  });

  it('leaves one reminder after a burst of changes', async () => {
    const { dispatch, run, reminders, link } = await aSyncedPlanner();

    const { undo } = await dispatch(finishTask(dentist, 'done'));
    await dispatch(undo);
    await dispatch(changeSettings({ remindersListId: 'work' }));
    await run(editTask(dentist, { notes: 'Side door' }));

    expect(reminders.all()).toMatchObject([{ id: link(), listId: 'work', notes: 'Side door' }]);
  });

  it('leaves nothing of a task that is deleted while its reminder is being made', async () => {
    const { dispatch, run, reminders } = await aSyncedPlanner({ settings: {} });
    const { upsert } = reminders;
    jest.spyOn(reminders, 'upsert').mockImplementationOnce(async (draft) => {
      await dispatch(deleteTask(dentist));
      return upsert(draft);
    });

    await run(changeSettings(settings));

    expect(reminders.upsert).toHaveBeenCalled();
    expect(reminders.all()).toEqual([]);
  });

  it('moves reminders to a newly chosen list', async () => {
    const { run, reminders, link } = await aSyncedPlanner();

    await run(changeSettings({ remindersListId: 'work' }));

    expect(reminders.all()).toMatchObject([{ id: link(), listId: 'work' }]);
  });

  it('takes reminders away when sync is turned off, and keeps the alerts', async () => {
    const { run, reminders, phone } = await aSyncedPlanner();

    await run(changeSettings({ remindersSync: false }));

    expect(reminders.all()).toEqual([]);
    expect(phone.notifications.scheduled()).toMatchObject([{ title: 'Dentist' }]);
  });

  it("removes only Soak's reminders when the database is emptied", async () => {
    const { run, reminders, phone } = await aSyncedPlanner();
    await reminders.upsert({ id: null, listId: 'home', title: 'Milk', notes: '', dueAt: 0 });
    await phone.sqlite.execAsync('DELETE FROM tasks; DELETE FROM settings');

    await run(loadFrom(phone.sqlite));

    expect(reminders.all()).toMatchObject([{ title: 'Milk' }]);
  });
});

describe('as time passes', () => {
  it('a restart makes no second reminder', async () => {
    const { phone, reminders, link } = await aSyncedPlanner();

    await launchOn(phone);
    await settle();

    expect(reminders.all()).toMatchObject([{ id: link() }]);
  });

  it('the reminder of a task that came back is removed', async () => {
    const { returnAt, reminders, task } = await aSyncedPlanner();

    await returnAt(`${TUESDAY}T09:00`);

    expect(reminders.all()).toEqual([]);
    expect(task('Dentist')).toMatchObject({ returned: true, externalReminderId: null });
  });

  it('a task that takes its old time gets its reminder back', async () => {
    const { returnAt, run, reminders } = await aSyncedPlanner();
    await returnAt(`${TUESDAY}T09:00`);

    await run(planTasks([dentist], { date: TUESDAY, startTime: '12:00' }));

    expect(reminders.all()).toMatchObject([{ dueAt: Date.parse(`${TUESDAY}T12:00Z`) }]);
  });

  it('reminders are back once a clock that jumped a year is corrected', async () => {
    const { returnAt, reminders } = await aSyncedPlanner();
    await returnAt('2028-01-11T09:00');

    await returnAt(`${MONDAY}T09:05`);

    expect(reminders.all()).toMatchObject([{ dueAt: Date.parse(`${MONDAY}T12:00Z`) }]);
  });

  it('a reminder stays at local noon after travel', async () => {
    const { phone, returnAt, reminders } = await aSyncedPlanner({ timeZone: 'America/Toronto' });
    phone.clock.travelTo('America/Winnipeg');

    await returnAt(`${MONDAY}T10:00`);

    expect(reminders.all()).toMatchObject([{ dueAt: Date.parse(`${MONDAY}T12:00-06:00`) }]);
  });
});

describe('a tick in the Reminders app', () => {
  async function tickedAt(wallClock, options = {}) {
    const planner = await aSyncedPlanner(options);
    planner.phone.clock.set(wallClock);
    planner.reminders.tick(planner.link());
    return planner;
  }

  it('makes the task done on the next foreground', async () => {
    const { returnAt, task, reminders } = await tickedAt(`${MONDAY}T10:00`);

    await returnAt(`${MONDAY}T11:00`);

    const completedAt = Date.parse(`${MONDAY}T10:00Z`);
    expect(task('Dentist')).toMatchObject({ status: 'done', completedAt });
    expect(reminders.all()).toEqual([]);
  });

  it.each([`${MONDAY}T22:00`, `${TUESDAY}T01:00`])(
    "at %s is Monday's fruit when Soak opens on Wednesday, and has not come back",
    async (wallClock) => {
      const { phone } = await tickedAt(wallClock);
      phone.clock.set(`${WEDNESDAY}T09:00`);

      const { task } = await launchOn(phone);
      await settle();

      expect(task('Dentist')).toMatchObject({
        finishedOn: MONDAY,
        returned: false,
        returnCount: 0,
      });
    },
  );

  it('from a clock that is ahead counts for today', async () => {
    const { returnAt, task } = await tickedAt(`${FRIDAY}T10:00`);

    await returnAt(`${MONDAY}T11:00`);

    expect(task('Dentist').finishedOn).toBe(MONDAY);
  });

  it('on a parent goes to its open steps', async () => {
    const [parent, ...steps] = aFamily('Dentist', ['Find card', 'Go'], { date: MONDAY });
    const tasks = [{ ...parent, ...atNoon }, ...steps];
    const { returnAt, getState } = await tickedAt(`${MONDAY}T10:00`, { tasks });

    await returnAt(`${MONDAY}T11:00`);

    expect(getState().tasks.map((task) => task.status)).toEqual(['done', 'done', 'done']);
  });

  it('wins over an edit that is saved before it has been read', async () => {
    const { run, task } = await tickedAt(`${MONDAY}T10:00`);

    await run(editTask(dentist, { notes: 'Side door' }));

    expect(task('Dentist')).toMatchObject({ status: 'done', notes: 'Side door' });
  });

  it('reverses no Undo, even while the ticked reminder cannot be removed', async () => {
    const { returnAt, run, task, reminders } = await tickedAt(`${MONDAY}T10:00`);
    jest.spyOn(reminders, 'remove').mockRejectedValue(new Error('busy'));
    await returnAt(`${MONDAY}T10:30`);
    await run(reopenTask(dentist));

    await returnAt(`${MONDAY}T11:00`);

    expect(task('Dentist').status).toBe('open');
  });

  it('is not lost when its write fails', async () => {
    const { returnAt, task, phone } = await tickedAt(`${MONDAY}T10:00`);
    phone.sqlite.breakWrites();
    await returnAt(`${MONDAY}T10:30`);
    phone.sqlite.mendWrites();

    await returnAt(`${MONDAY}T11:00`);

    expect(task('Dentist').status).toBe('done');
  });

  it('is not lost when the reminder cannot be read as the task comes back', async () => {
    const { returnAt, task, reminders } = await tickedAt(`${MONDAY}T22:00`);
    const get = jest.spyOn(reminders, 'get').mockRejectedValue(new Error('busy'));
    await returnAt(`${TUESDAY}T09:00`);
    get.mockRestore();

    await returnAt(`${TUESDAY}T10:00`);

    expect(task('Dentist').finishedOn).toBe(MONDAY);
  });
});

describe('a reminder deleted in the Reminders app', () => {
  it('leaves the task as planned, without its link or its reminder', async () => {
    const { reminders, link, returnAt, task } = await aSyncedPlanner();
    reminders.delete(link());

    await returnAt(`${MONDAY}T10:00`);

    expect(task('Dentist')).toMatchObject({
      status: 'open',
      startTime: '12:00',
      reminderOn: false,
      externalReminderId: null,
    });
  });

  it('is not made again when the task comes back and takes its old time', async () => {
    const { reminders, link, returnAt, run } = await aSyncedPlanner();
    reminders.delete(link());
    await returnAt(`${TUESDAY}T09:00`);

    await run(planTasks([dentist], { date: TUESDAY, startTime: '12:00' }));

    expect(reminders.all()).toEqual([]);
  });
});

describe('sync turns itself off', () => {
  it('when permission is refused, and the task still saves', async () => {
    const tasks = [{ ...dentist, reminderOn: false }];
    const { run, getState, phone } = await aSyncedPlanner({ deny: ['reminders'], tasks });

    await run(editTask(dentist, { reminderOn: true }));

    expect(getState()).toMatchObject({ syncStop: 'refused', settings: { remindersSync: false } });
    expect(await phone.stored('tasks')).toMatchObject([{ reminderOn: true }]);
  });

  it('when permission is taken away later', async () => {
    const { reminders, returnAt, getState } = await aSyncedPlanner();
    reminders.setAllowed(false);

    await returnAt(`${MONDAY}T10:00`);

    expect(getState()).toMatchObject({ syncStop: 'refused', settings: { remindersSync: false } });
  });

  it('and makes no duplicate when it is allowed and turned on again', async () => {
    const { reminders, returnAt, run, link } = await aSyncedPlanner();
    reminders.setAllowed(false);
    await returnAt(`${MONDAY}T10:00`);
    reminders.setAllowed(true);

    await run(changeSettings({ remindersSync: true }));

    expect(reminders.all()).toMatchObject([{ id: link() }]);
  });

  it('when its list is deleted, which silences no task', async () => {
    const { reminders, returnAt, getState } = await aSyncedPlanner();
    reminders.deleteList('home');

    await returnAt(`${MONDAY}T10:00`);

    expect(getState()).toMatchObject({
      syncStop: 'listGone',
      settings: { remindersSync: false, remindersListId: null },
      tasks: [{ reminderOn: true, externalReminderId: null }],
    });
  });
});

describe('when Reminders has trouble', () => {
  it.each(['requestPermission', 'list', 'get'])('an error in %s changes nothing', async (call) => {
    const { reminders, returnAt, getState } = await aSyncedPlanner();
    const before = getState();
    jest.spyOn(reminders, call).mockRejectedValue(new Error('busy'));

    await returnAt(`${MONDAY}T10:00`);

    expect(getState()).toMatchObject({ tasks: before.tasks, settings: before.settings });
  });

  it('one reminder that cannot be written does not hold up the next', async () => {
    const tasks = [dentist, aTask('Gym', atNoon)];
    const { reminders, run } = await aSyncedPlanner({ tasks, settings: {} });
    jest.spyOn(reminders, 'upsert').mockRejectedValueOnce(new Error('busy'));

    await run(changeSettings(settings));

    expect(reminders.all()).toMatchObject([{ title: 'Gym' }]);
  });

  it('an edit that did not arrive is sent on the next foreground', async () => {
    const { reminders, run, returnAt } = await aSyncedPlanner();
    jest.spyOn(reminders, 'upsert').mockRejectedValueOnce(new Error('busy'));
    await run(editTask(dentist, { title: 'Vet' }));

    await returnAt(`${MONDAY}T10:00`);

    expect(reminders.all()).toMatchObject([{ title: 'Vet' }]);
  });

  it.each(['get', 'remove'])(
    "a finished task's reminder goes weeks after an error in %s",
    async (call) => {
      const { reminders, run, returnAt } = await aSyncedPlanner();
      const broken = jest.spyOn(reminders, call).mockRejectedValue(new Error('busy'));
      await run(finishTask(dentist, 'done'));
      broken.mockRestore();

      await returnAt('2027-02-11T09:00');

      expect(reminders.all()).toEqual([]);
    },
  );

  it('a link that could not be saved leaves no duplicate', async () => {
    const phone = await aPhone({ settings, tasks: [dentist] });
    phone.sqlite.breakWrites();
    await launchOn(phone).finally(settle);
    phone.sqlite.mendWrites();

    await launchOn(phone).finally(settle);

    expect(phone.reminders.all()).toHaveLength(1);
  });

  it('never answering delays neither the launch nor a save', async () => {
    const phone = await aPhone({ settings, tasks: [dentist] });
    jest.spyOn(phone.reminders, 'upsert').mockReturnValue(new Promise(() => {}));
    const { dispatch } = await launchOn(phone).finally(settle);

    await dispatch(editTask(dentist, { title: 'Vet' }));

    expect(await phone.stored('tasks')).toMatchObject([{ title: 'Vet' }]);
  });
});
