import { aPlanner } from '../../../test/support/planner';
import { aTask, FRIDAY, MONDAY } from '../../../test/support/records';
import { moveToToday } from './commands';

it.each([
  ['keeps a time that is still ahead, and its reminder', FRIDAY, '15:00', '15:00'],
  ['drops a time that has passed', FRIDAY, '08:00', null],
  ['leaves the time of a task that is there already', MONDAY, '08:00', '08:00'],
])('moving to Today %s', async (_, date, startTime, expected) => {
  const call = aTask('Call', { date, startTime, reminderOn: true });
  const planner = await aPlanner({ tasks: [call] });

  await planner.dispatch(moveToToday([call]));

  expect(planner.task('Call')).toMatchObject({
    date: MONDAY,
    startTime: expected,
    reminderOn: expected !== null,
  });
});
