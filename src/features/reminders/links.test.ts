import { aSyncedPlanner, atNoon, dentist } from '../../../test/support/alerts';
import { launchOn } from '../../../test/support/planner';
import { aFamily, FRIDAY, MONDAY, TUESDAY, WEDNESDAY } from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { editTask, planTasks, reopenTask } from '../tasks/commands';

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
