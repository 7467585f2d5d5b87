import { inBasket, titles } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import { aFamily, aReturnedTask, aTask, FRIDAY } from '../../../test/support/records';
import { breakDown } from './commands';
import { selectTasks } from './selectors';

it("gives new steps the parent's date, no time, and a share of its length", async () => {
  const report = aTask('Report', { date: FRIDAY, startTime: '10:00', durationMin: 60 });
  const planner = await aPlanner({ tasks: [report] });

  await planner.dispatch(breakDown(report, ['Outline', 'Draft', 'Send']));

  expect(planner.task('Draft')).toMatchObject({
    parentId: 'Report',
    date: FRIDAY,
    startTime: null,
    durationMin: 20,
  });
});

it('puts the parts of a step before it, under the same parent', async () => {
  const planner = await aPlanner({ tasks: aFamily('Report', ['Outline', 'Draft']) });

  await planner.dispatch(breakDown(planner.task('Draft'), ['Open the file', 'One line']));

  expect(titles(selectTasks(planner.getState()).stepsOf('Report'))).toEqual([
    'Outline',
    'Open the file',
    'One line',
    'Draft',
  ]);
});

it('keeps a returned task as one row when it is broken down', async () => {
  const planner = await aPlanner({ tasks: [aReturnedTask('Report')] });

  await planner.dispatch(breakDown(planner.task('Report'), ['Outline', 'Draft']));

  expect(inBasket(planner, 'cameBack')).toEqual(['Report']);
  expect(inBasket(planner, 'someday')).toEqual([]);
});
