import { aPlanner, launchOn } from '../../test/support/planner';
import { aTask, MONDAY } from '../../test/support/records';
import { addTask, finishTask } from '../features/tasks/commands';

it('keeps a change across a restart', async () => {
  const planner = await aPlanner();
  await planner.dispatch(addTask({ title: 'Post the parcel' }));

  const restarted = await launchOn(planner.phone);

  expect(restarted.getState().tasks).toEqual([planner.task('Post the parcel')]);
});

it('neither shows nor stores a change whose write fails', async () => {
  const planner = await aPlanner();
  planner.phone.sqlite.breakWrites();

  await expect(planner.dispatch(addTask({ title: 'Post the parcel' }))).rejects.toThrow('full');

  expect(planner.getState().tasks).toEqual([]);
  expect(await planner.phone.stored('tasks')).toEqual([]);
});

it('counts a double tap once', async () => {
  const task = aTask('Tidy desk', { date: MONDAY });
  const { dispatch } = await aPlanner({ tasks: [task] });

  const outcomes = await Promise.all([
    dispatch(finishTask(task, 'done')),
    dispatch(finishTask(task, 'done')),
  ]);

  expect(outcomes.filter(Boolean)).toHaveLength(1);
});

it.each([`'); DROP TABLE tasks; --`, '{"id": 1}', '007', 'null', '100% "sure" \\ ?1', '👩‍👩‍👧 שלום'])(
  'stores the title %s as plain text',
  async (title) => {
    const planner = await aPlanner();

    await planner.dispatch(addTask({ title }));

    expect(await planner.phone.stored('tasks')).toMatchObject([{ title }]);
  },
);
