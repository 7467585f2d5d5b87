import { aPhone } from '../../../test/support/phone';
import { aFinishedTask, aRoutine, aRoutineEntry } from '../../../test/support/records';
import { readMonth } from './readMonth';

const FIRST = '2024-02-01';
const LEAP_DAY = '2024-02-29';

/** The titles of February's fruit, by day. */
async function februarysFruit(records) {
  const { sqlite } = await aPhone(records);
  const { days } = await readMonth(sqlite, FIRST);
  const fruitful = [...days.values()].filter(({ fruit }) => fruit.length > 0);
  return Object.fromEntries(
    fruitful.map(({ day, fruit }) => [day, fruit.map(({ title }) => title)]),
  );
}

it('reads from the first day of the month to the last', async () => {
  const days = ['2024-01-31', FIRST, LEAP_DAY, '2024-03-01'];

  const fruit = await februarysFruit({ tasks: days.map((day) => aFinishedTask(day, day)) });

  expect(Object.keys(fruit)).toEqual([FIRST, LEAP_DAY]);
});

it('puts a task on the day it was finished, whenever it was planned for', async () => {
  const tasks = [aFinishedTask('Call mum', FIRST, { date: '2024-03-05' })];

  expect(await februarysFruit({ tasks })).toEqual({ [FIRST]: ['Call mum'] });
});

it('counts the steps of a task and not their parent', async () => {
  const tasks = [
    aFinishedTask('Move house', FIRST, { isContainer: true }),
    aFinishedTask('Pack', FIRST, { parentId: 'Move house' }),
  ];

  expect(await februarysFruit({ tasks })).toEqual({ [FIRST]: ['Pack'] });
});

it('keeps the fruit of a routine that has been deleted', async () => {
  const fruit = await februarysFruit({
    routines: [aRoutine('Stretch', { deletedAt: 1 })],
    routineEntries: [aRoutineEntry('Stretch', FIRST)],
  });

  expect(fruit).toEqual({ [FIRST]: ['Stretch'] });
});
