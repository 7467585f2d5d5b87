import { aPlanner } from '../../../test/support/planner';
import { aTask } from '../../../test/support/records';
import { makeGentle } from './commands';
import { gentlePresets } from './gentle';

const report = aTask('Write report', { durationMin: 60 });

it('keeps the first title however often a task is made gentle', async () => {
  const { dispatch, getState } = await aPlanner({ tasks: [report] });
  await dispatch(makeGentle(report, gentlePresets(report)[0]));
  const [gentle] = getState().tasks;

  await dispatch(makeGentle(gentle, gentlePresets(gentle)[1]));

  expect(getState().tasks).toMatchObject([
    { title: 'Only open it: Write report', gentleFrom: 'Write report' },
  ]);
});

it('never lengthens a task', async () => {
  const planner = await aPlanner({ tasks: [report] });

  await planner.dispatch(makeGentle(report, { title: 'One page', durationMin: 90 }));

  expect(planner.task('One page').durationMin).toBe(60);
});

it('keeps within the title limit without cutting an emoji in half', () => {
  const [preset] = gentlePresets(aTask(`${'a'.repeat(101)}👩‍👩‍👧`));

  expect(preset.title).toBe(`Just 5 minutes: ${'a'.repeat(101)}`);
});
