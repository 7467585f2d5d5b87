import { aFocusSession, everyKindOfRecord } from '../../test/support/backup';
import { aPhone } from '../../test/support/phone';
import {
  aCheckIn,
  aFamily,
  aReflection,
  aRoutine,
  aRoutineEntry,
  aTask,
  MONDAY,
} from '../../test/support/records';
import { readOrphanIds } from './reminderLinks';
import { writeChange } from './tables';

const [parent, step] = aFamily('Paint', ['Sand']);
const write = ({ sqlite }, change) =>
  sqlite.withTransactionAsync(() => writeChange(sqlite, change));

it.each(Object.entries(everyKindOfRecord()))(
  'reads back the %s that it wrote',
  async (name, records) => {
    const phone = await aPhone(everyKindOfRecord());

    expect(await phone.stored(name)).toEqual(records);
  },
);

it.each([
  [{ title: '' }, 'length(title)'],
  [{ title: 'a'.repeat(121) }, 'length(title)'],
  [{ date: '11/01/2027' }, 'date(date)'],
  [{ date: MONDAY, startTime: '9am' }, 'strftime'],
  [{ durationMin: 481 }, 'durationMin'],
  [{ durationMin: 7.5 }, 'INTEGER'],
  [{ effort: 'huge' }, 'effort'],
  [{ startTime: '09:00' }, 'time_needs_date'],
  [{ date: MONDAY, reminderOn: true }, 'reminder_needs_time'],
  [{ date: MONDAY, returned: true }, 'returned_has_no_date'],
  [{ status: 'done' }, 'finished_has_a_day'],
  [{ isContainer: true, parentId: 'Gym' }, 'steps_are_one_level'],
  [{ parentId: 'gone' }, 'FOREIGN KEY'],
])('refuses a task with %j', async (fields, constraint) => {
  const phone = await aPhone();

  await expect(write(phone, { tasks: { save: [aTask('Gym', fields)] } })).rejects.toThrow(
    constraint,
  );
});

it.each([
  ['checkIns', 'mood', aCheckIn(MONDAY, { mood: 6 })],
  ['routines', 'weekdays_are_chosen', aRoutine('Walk', { scheduleType: 'weekdays' })],
  ['routines', 'times_are_chosen', aRoutine('Walk', { scheduleType: 'timesPerWeek' })],
  ['routineEntries', 'FOREIGN KEY', aRoutineEntry('gone', MONDAY)],
  ['focusSessions', 'FOREIGN KEY', aFocusSession('a', { taskId: 'gone' })],
  ['reflections', 'gladNote', aReflection(MONDAY, { gladNote: 'a'.repeat(281) })],
])('holds %s to the constraint on %s', async (name, constraint, record) => {
  const phone = await aPhone();

  await expect(write(phone, { [name]: { save: [record] } })).rejects.toThrow(constraint);
});

it.each([
  ['checkIns', aCheckIn(MONDAY)],
  ['reflections', aReflection(MONDAY)],
  ['routineEntries', aRoutineEntry('Walk', MONDAY)],
])('keeps one of %s a day', async (name, record) => {
  const phone = await aPhone({ routines: [aRoutine('Walk')], [name]: [record] });
  const second = { ...record, id: 'second' };

  await expect(write(phone, { [name]: { save: [second] } })).rejects.toThrow('UNIQUE');
});

it('takes a step before its parent in one change', async () => {
  const phone = await aPhone();

  await write(phone, { tasks: { save: [step, parent] } });

  expect(await phone.stored('tasks')).toEqual([step, parent]);
});

it('refuses to delete a parent without its steps', async () => {
  const phone = await aPhone({ tasks: [parent, step] });

  await expect(write(phone, { tasks: { remove: [parent.id] } })).rejects.toThrow('FOREIGN KEY');
});

it('keeps a focus session whose task is deleted', async () => {
  const focusSessions = [aFocusSession('a', { taskId: 'Gym' })];
  const phone = await aPhone({ tasks: [aTask('Gym')], focusSessions });

  await write(phone, { tasks: { remove: ['Gym'] } });

  expect(await phone.stored('focusSessions')).toMatchObject([{ id: 'a', taskId: null }]);
});

it("queues a deleted task's device reminder for removal", async () => {
  const phone = await aPhone({ tasks: [aTask('Gym', { externalReminderId: 'reminder' })] });

  await write(phone, { tasks: { remove: ['Gym'] } });

  expect(await readOrphanIds(phone.sqlite)).toEqual(['reminder']);
});
