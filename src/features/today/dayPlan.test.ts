import { onToday } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import {
  aFamily,
  aFinishedTask,
  aTask,
  MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../../test/support/records';
import { finishTask } from '../tasks/commands';

it("lists timed tasks in order, then tonight's, then those for any time", async () => {
  const planner = await aPlanner({
    tasks: [
      aTask('Any time', { date: MONDAY }),
      aTask('Tonight', { date: TUESDAY, startTime: '01:00' }),
      aTask('Evening', { date: MONDAY, startTime: '23:00' }),
      aTask('Passed', { date: MONDAY, startTime: '07:00' }),
      aTask('Tomorrow', { date: TUESDAY, startTime: '04:00' }),
    ],
  });

  expect(onToday(planner)).toEqual(['Passed', 'Evening', 'Tonight', 'Any time']);
});

it('leaves out a task for today that was finished on an earlier day', async () => {
  const planner = await aPlanner({ tasks: [aFinishedTask('Early', SUNDAY, { date: MONDAY })] });

  expect(onToday(planner)).toEqual([]);
});

it('shows a step that was ticked in the basket, without its parent', async () => {
  const planner = await aPlanner({ tasks: aFamily('Studio', ['Bins', 'Floor']) });

  await planner.dispatch(finishTask(planner.task('Bins'), 'done'));

  expect(onToday(planner)).toEqual(['Bins']);
});
