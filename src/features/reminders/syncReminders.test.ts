import fc from 'fast-check';
import { aSyncedPlanner, atNoon, dentist, syncToHome } from '../../../test/support/alerts';
import { aPhone } from '../../../test/support/phone';
import { launchOn } from '../../../test/support/planner';
import { aTask, MONDAY } from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { changeSettings } from '../settings/commands';
import { editTask, finishTask, reopenTask } from '../tasks/commands';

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

  it("when the phone's default list is lost, which silences no task", async () => {
    const { reminders, returnAt, getState } = await aSyncedPlanner({
      settings: { remindersSync: true },
    });
    reminders.deleteList('reminders');

    await returnAt(`${MONDAY}T10:00`);

    expect(getState()).toMatchObject({ syncStop: 'listGone', tasks: [{ reminderOn: true }] });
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

    await run(changeSettings(syncToHome));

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
    const phone = await aPhone({ settings: syncToHome, tasks: [dentist] });
    phone.sqlite.breakWrites();
    await launchOn(phone).finally(settle);
    phone.sqlite.mendWrites();

    await launchOn(phone).finally(settle);

    expect(phone.reminders.all()).toHaveLength(1);
  });

  it('never answering delays neither the launch nor a save', async () => {
    const phone = await aPhone({ settings: syncToHome, tasks: [dentist] });
    jest.spyOn(phone.reminders, 'upsert').mockReturnValue(new Promise(() => {}));
    const { dispatch } = await launchOn(phone).finally(settle);

    await dispatch(editTask(dentist, { title: 'Vet' }));

    expect(await phone.stored('tasks')).toMatchObject([{ title: 'Vet' }]);
  });
});

it('ends with one reminder for a task that wants one, and none otherwise, whatever the order', () => {
  const command = fc.constantFrom(
    finishTask(dentist, 'done'),
    reopenTask(dentist),
    editTask(dentist, { reminderOn: false }),
    editTask(dentist, { reminderOn: true, notes: 'Side door' }),
    changeSettings(syncToHome),
    changeSettings({ remindersListId: 'work' }),
    changeSettings({ remindersSync: false }),
  );
  const steps = fc.array(fc.record({ command, waits: fc.boolean() }));

  return fc.assert(
    fc.asyncProperty(steps, async (taken) => {
      const { dispatch, run, getState, reminders, task } = await aSyncedPlanner();

      for (const step of taken) await (step.waits ? run : dispatch)(step.command);
      await settle();

      const { remindersSync, remindersListId: listId } = getState().settings;
      const { status, reminderOn, notes, externalReminderId: id } = task('Dentist');
      const wanted = remindersSync && reminderOn && status === 'open';
      expect(reminders.all()).toMatchObject(wanted ? [{ id, listId, notes }] : []);
    }),
  );
});

it('reads each reminder once at launch', async () => {
  const { phone } = await aSyncedPlanner();
  const get = jest.spyOn(phone.reminders, 'get');

  await launchOn(phone).finally(settle);

  expect(get).toHaveBeenCalledTimes(1);
});
