import { fruitOf, titles } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import {
  aFamily,
  aFinishedTask,
  aTask,
  FRIDAY,
  MONDAY,
  TUESDAY,
} from '../../../test/support/records';
import { breakDown, deleteTask, editTask, finishTask, planTasks, reopenTask } from './commands';

const family = aFamily('Studio', ['Bins', 'Floor'], { date: MONDAY });
const [studio, bins, floor] = family;

describe('a parent', () => {
  it('passes Tried on to its open steps, and gives no fruit itself', async () => {
    const planner = await aPlanner({ tasks: family });
    await planner.dispatch(finishTask(bins, 'done'));

    await planner.dispatch(finishTask(studio, 'tried'));

    expect(planner.getState().tasks.map((task) => task.status)).toEqual(['done', 'done', 'tried']);
    expect(fruitOf(planner, MONDAY)).toEqual(['Bins', 'Floor']);
  });

  it.each([
    ['undone', reopenTask(bins)],
    ['added', breakDown(studio, ['Shelf'])],
  ])('reopens when a step is %s', async (_, command) => {
    const planner = await aPlanner({ tasks: family });
    await planner.dispatch(finishTask(studio, 'done'));

    await planner.dispatch(command);

    expect(planner.task('Studio').status).toBe('open');
  });

  it('is an ordinary task again when its last step is deleted', async () => {
    const planner = await aPlanner({ tasks: family });

    await planner.dispatch(deleteTask(bins));
    await planner.dispatch(deleteTask(floor));

    expect(planner.task('Studio')).toMatchObject({ isContainer: false, status: 'open' });
  });

  it('takes along the steps that follow it, and no others', async () => {
    const planner = await aPlanner({ tasks: family });
    await planner.dispatch(planTasks([floor], { date: FRIDAY, startTime: null }));

    await planner.dispatch(planTasks([studio], { date: TUESDAY, startTime: '10:00' }));

    expect(planner.task('Bins')).toMatchObject({ date: TUESDAY, startTime: null });
    expect(planner.task('Floor').date).toBe(FRIDAY);
  });
});

describe('choosing a parent', () => {
  const porch = aFinishedTask('Porch', MONDAY);
  const shelf = aTask('Shelf');
  const tasks = [...family, shelf, aTask('Hall', { date: FRIDAY }), porch];

  it("makes a waiting task follow the parent's day", async () => {
    const planner = await aPlanner({ tasks });

    await planner.dispatch(editTask(shelf, { parentId: 'Hall' }));

    expect(planner.task('Hall').isContainer).toBe(true);
    expect(planner.task('Shelf')).toMatchObject({ parentId: 'Hall', date: FRIDAY });
  });

  it.each([
    ['a step', shelf, 'Bins'],
    ['a finished task', shelf, 'Porch'],
    ['the task itself', shelf, 'Shelf'],
    ['anything, for a task that has steps', studio, 'Hall'],
    ['anything, for a finished task', porch, 'Hall'],
  ])('refuses %s', async (_, task, parentId) => {
    const planner = await aPlanner({ tasks });

    await planner.dispatch(editTask(task, { parentId }));

    expect(planner.task(task.title).parentId).toBeNull();
  });
});

it('keeps the order of its steps when a timed one comes back with it', async () => {
  const planner = await aPlanner({
    now: `${TUESDAY}T09:00`,
    tasks: [studio, bins, { ...floor, startTime: '10:00' }],
  });

  expect(titles(planner.getState().tasks)).toEqual(['Studio', 'Bins', 'Floor']);
});

it('takes back a step that is reopened after the parent has moved to Today', async () => {
  const planner = await aPlanner({ now: `${TUESDAY}T09:00`, tasks: family });
  await planner.dispatch(finishTask(bins, 'done'));
  await planner.dispatch(planTasks([studio], { date: TUESDAY, startTime: null }));

  await planner.dispatch(reopenTask(bins));

  expect(planner.task('Bins')).toMatchObject({ date: TUESDAY, returned: false });
});
