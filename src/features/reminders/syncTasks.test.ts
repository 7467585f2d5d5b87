import { aSyncedPlanner, atNoon, dentist, syncToHome } from '../../../test/support/alerts';
import { launchOn } from '../../../test/support/planner';
import { FRIDAY, MONDAY, TUESDAY } from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { readAllRecords } from '../../db/allRecords';
import { eraseEverything, restoreBackup } from '../backup/commands';
import { changeSettings } from '../settings/commands';
import { addTask, deleteTask, editTask, finishTask, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';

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

    await run(changeSettings(syncToHome));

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

  it("removes only Soak's reminders on Erase", async () => {
    const { run, reminders } = await aSyncedPlanner();
    await reminders.upsert({ id: null, listId: 'home', title: 'Milk', notes: '', dueAt: 0 });

    await run(eraseEverything());

    expect(reminders.all()).toMatchObject([{ title: 'Milk' }]);
  });

  it('removes reminders on Restore, and the restored tasks still ring', async () => {
    const { run, reminders, phone } = await aSyncedPlanner();
    const tables = await readAllRecords(phone.sqlite);
    await run(addTask({ title: 'Gym', ...atNoon }));

    await run(restoreBackup({ exportedOn: MONDAY, tables }));

    expect(reminders.all()).toEqual([]);
    expect(phone.notifications.scheduled()).toMatchObject([{ title: 'Dentist' }]);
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
