import { largeData } from '../../../dev/data/large';
import { aSyncedPlanner } from '../../../test/support/alerts';
import { aBackup, asFile, everyKindOfRecord, recordsOf } from '../../../test/support/backup';
import { aTick } from '../../../test/support/glance';
import { aPlanner, launchOn } from '../../../test/support/planner';
import { aTask, MONDAY, SUNDAY, TUESDAY } from '../../../test/support/records';
import { settle } from '../../../test/support/settle';
import { readAllRecords } from '../../db/allRecords';
import { DEFAULT_SETTINGS } from '../../types/settings';
import { finishTask } from '../tasks/commands';
import { eraseEverything, exportBackup, pickBackup, restoreBackup } from './commands';

const gym = aTask('Gym', { date: MONDAY, startTime: '18:00', reminderOn: true });
const stored = ({ phone }) => readAllRecords(phone.sqlite);

async function exportFrom({ dispatch, phone }) {
  await dispatch(exportBackup());
  return phone.files.shared.at(-1).bytes;
}

async function restoreTo({ dispatch, phone }, file) {
  phone.files.handIn(file);
  await dispatch(restoreBackup(await dispatch(pickBackup())));
  await settle();
}

async function erase({ dispatch }) {
  const outcome = await dispatch(eraseEverything());
  await settle();
  return outcome;
}

describe('export', () => {
  it('names the file by the date and time', async () => {
    const planner = await aPlanner();

    await exportFrom(planner);

    expect(planner.phone.files.shared).toMatchObject([{ name: 'soak-2027-01-11-0900.json' }]);
  });

  it("counts a backup made in the small hours as the planner's day", async () => {
    const planner = await aPlanner({ now: `${TUESDAY}T01:00` });

    await exportFrom(planner);

    expect(await planner.dispatch(pickBackup())).toMatchObject({ exportedOn: MONDAY });
  });

  it('still hands over a file that is too large to restore, and says so', async () => {
    const notes = '🍋'.repeat(2000);
    const tasks = Array.from({ length: 6000 }, (_, index) => aTask(`Task ${index}`, { notes }));
    const { dispatch, phone } = await aPlanner({ tasks });

    await expect(dispatch(exportBackup())).rejects.toThrow('over 50 MB');

    expect(phone.files.shared.length).toBe(1);
  });
});

describe('picking a backup', () => {
  it('gives nothing when the user backs out', async () => {
    const { dispatch } = await aPlanner();

    expect(await dispatch(pickBackup())).toBeNull();
  });

  it('refuses a file over 50 MB without reading it', async () => {
    const { dispatch, phone } = await aPlanner();
    const bytes = jest.fn();
    phone.files.pick = async () => ({ size: 50_000_001, bytes });

    await expect(dispatch(pickBackup())).rejects.toThrow('over 50 MB');

    expect(bytes).not.toHaveBeenCalled();
  });
});

describe('Restore', () => {
  it('gives back every row, link and order after an Erase', async () => {
    const settings = { theme: 'dark', dayStartHour: 2 };
    const planner = await aPlanner({ ...everyKindOfRecord(), settings });
    const before = await stored(planner);
    const file = await exportFrom(planner);
    await erase(planner);

    await restoreTo(planner, file);

    expect(await stored(planner)).toEqual(before);
  });

  it('shows on a new phone what the old one showed, and nothing else', async () => {
    const old = await aPlanner(everyKindOfRecord());
    const fresh = await aPlanner({ tasks: [gym] });

    await restoreTo(fresh, await exportFrom(old));

    expect(fresh.getState()).toEqual({ ...old.getState(), revision: expect.any(Number) });
  });

  it('takes thousands of tasks to a new phone', async () => {
    const records = recordsOf(largeData(MONDAY, { open: 1000, finished: 4000 }));
    const fresh = await aPlanner();

    await restoreTo(fresh, await exportFrom(await aPlanner(records)));

    const restored = await fresh.phone.sqlite.getAllAsync('SELECT id FROM tasks ORDER BY rowid');
    expect(restored.map(({ id }) => id)).toEqual(records.tasks.map(({ id }) => id));
  });

  it('returns tasks whose day has passed since the export', async () => {
    const planner = await aPlanner();

    await restoreTo(planner, asFile(aBackup({ tasks: [aTask('Swim', { date: SUNDAY })] })));

    expect(planner.task('Swim')).toMatchObject({ returned: true, lastDate: SUNDAY });
  });

  it('does not send the user back to Welcome', async () => {
    const planner = await aPlanner();

    await restoreTo(planner, asFile(aBackup()));

    expect(planner.getState().settings.welcomed).toBe(true);
  });

  it("drops the other phone's reminder ids and turns sync off", async () => {
    const fresh = await aPlanner();

    await restoreTo(fresh, await exportFrom(await aSyncedPlanner()));

    expect(await stored(fresh)).toMatchObject({
      settings: [{ remindersSync: false, remindersListId: null }],
      tasks: [{ reminderOn: true, externalReminderId: null }],
    });
  });

  it('removes the device reminders of the tasks that it replaces', async () => {
    const planner = await aSyncedPlanner();

    await restoreTo(planner, asFile(aBackup()));

    expect(planner.phone.reminders.all()).toEqual([]);
  });

  it("swaps the alerts for the backup's", async () => {
    const planner = await aPlanner({ tasks: [{ ...gym, id: 'old', title: 'Old' }] });

    await restoreTo(planner, asFile(aBackup({ tasks: [gym] })));

    expect(planner.phone.notifications.scheduled()).toMatchObject([{ title: 'Gym' }]);
  });

  it('does not count a tick that the watch sends again', async () => {
    const planner = await aPlanner({ tasks: [gym] });
    const file = await exportFrom(planner);
    const tick = aTick(gym.id);
    planner.phone.glance.sendTick(tick);
    await settle();
    await restoreTo(planner, file);

    planner.phone.glance.sendTick(tick);
    await settle();

    expect(planner.task('Gym').status).toBe('open');
  });

  it.each([0, 3, 8, 14])('changes nothing if the disk fills after %i writes', async (after) => {
    const planner = await aPlanner({ tasks: [gym] });
    const before = await stored(planner);
    planner.phone.sqlite.breakWrites({ after });

    await expect(restoreTo(planner, asFile(aBackup(everyKindOfRecord())))).rejects.toThrow('full');

    expect(await stored(planner)).toEqual(before);
    expect(planner.getState().tasks).toEqual([gym]);
  });
});

describe('Erase', () => {
  it('empties every table', async () => {
    const planner = await aPlanner(everyKindOfRecord());

    await erase(planner);

    expect(Object.values(await stored(planner)).flat()).toEqual([]);
  });

  it('starts like a fresh install the next time too', async () => {
    const planner = await aPlanner({ settings: { theme: 'dark' } });
    await erase(planner);

    const restarted = await launchOn(planner.phone);

    expect(restarted.getState().settings).toEqual(DEFAULT_SETTINGS);
  });

  it('is not undone by a change that was waiting its turn', async () => {
    const planner = await aPlanner({ tasks: [gym] });

    await Promise.all([erase(planner), planner.dispatch(finishTask(gym, 'done'))]);

    expect(await planner.phone.stored('tasks')).toEqual([]);
  });

  it('leaves no text in the database file', async () => {
    const planner = await aPlanner(everyKindOfRecord());
    const fileHasNote = () => Buffer.from(planner.phone.sqlite.file()).includes('cardamom buns');
    expect(fileHasNote()).toBe(true);

    await erase(planner);

    expect(fileHasNote()).toBe(false);
  });

  it('clears the cached export', async () => {
    const planner = await aPlanner();
    await exportFrom(planner);

    await erase(planner);

    expect(planner.phone.files.hasCopies()).toBe(false);
  });

  it('cancels the alerts', async () => {
    const planner = await aPlanner({ tasks: [gym] });
    await settle();

    await erase(planner);

    expect(planner.phone.notifications.scheduled()).toEqual([]);
  });

  it('removes the device reminders', async () => {
    const planner = await aSyncedPlanner();

    await erase(planner);

    expect(planner.phone.reminders.all()).toEqual([]);
  });

  it('takes the tasks off the widgets', async () => {
    const planner = await aPlanner({ tasks: [gym] });
    const nextSnapshot = () => new Promise((resolve) => (planner.phone.glance.publish = resolve));
    await nextSnapshot();

    const [snapshot] = await Promise.all([nextSnapshot(), erase(planner)]);

    expect(snapshot.days.flatMap((day) => day.tasks)).toEqual([]);
  });

  it('goes ahead if the cache will not clear, and says that traces may be left', async () => {
    const planner = await aPlanner({ tasks: [gym] });
    planner.phone.files.clearCopies = () => Promise.reject(new Error('busy'));

    const { message } = await erase(planner);

    expect(message).toContain('traces may be left');
    expect(await planner.phone.stored('tasks')).toEqual([]);
  });

  it('changes nothing if a write fails halfway', async () => {
    const planner = await aPlanner(everyKindOfRecord());
    const before = await stored(planner);
    planner.phone.sqlite.breakWrites({ after: 3 });

    await expect(erase(planner)).rejects.toThrow('full');

    expect(await stored(planner)).toEqual(before);
  });
});
