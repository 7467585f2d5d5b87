import { inBasket } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import { aReturnedTask, aTask, FRIDAY, MONDAY, TUESDAY } from '../../../test/support/records';
import { addTask, planTasks } from '../tasks/commands';
import { SOMEDAY } from '../tasks/plan';

describe('Someday', () => {
  it('takes a new task on top', async () => {
    const planner = await aPlanner({ tasks: [aTask('Old')] });

    await planner.dispatch(addTask({ title: 'New' }));

    expect(inBasket(planner, 'someday')).toEqual(['New', 'Old']);
  });

  it('takes a task back on top, without its date, time or reminder', async () => {
    const planner = await aPlanner({
      tasks: [aTask('Old'), aTask('Call', { date: MONDAY, startTime: '15:00', reminderOn: true })],
    });

    await planner.dispatch(planTasks([planner.task('Call')], SOMEDAY));

    expect(inBasket(planner, 'someday')).toEqual(['Call', 'Old']);
    expect(planner.task('Call')).toMatchObject({ date: null, startTime: null, reminderOn: false });
  });
});

it('pencils in tasks that have a day but no time, in date order', async () => {
  const planner = await aPlanner({
    tasks: [
      aTask('Friday', { date: FRIDAY }),
      aTask('Timed', { date: TUESDAY, startTime: '10:00' }),
      aTask('Today', { date: MONDAY }),
    ],
  });

  expect(inBasket(planner, 'pencilled')).toEqual(['Today', 'Friday']);
});

describe('a task that came back on 11 January', () => {
  const report = aReturnedTask('Report');

  it('is still under Came back on the 24th', async () => {
    const planner = await aPlanner({ now: '2027-01-24T09:00', tasks: [report] });

    expect(inBasket(planner, 'cameBack')).toEqual(['Report']);
  });

  it('is under Someday from the 25th, with nothing written', async () => {
    const planner = await aPlanner({ now: '2027-01-25T09:00', tasks: [report] });

    expect(inBasket(planner, 'someday')).toEqual(['Report']);
    expect(await planner.phone.stored('tasks')).toEqual([report]);
  });

  it('is under Came back again when one of its steps comes back later', async () => {
    const step = aTask('Outline', { parentId: 'Report', date: '2027-02-01' });

    const planner = await aPlanner({
      now: '2027-02-02T09:00',
      tasks: [{ ...report, isContainer: true }, step],
    });

    expect(inBasket(planner, 'cameBack')).toEqual(['Report']);
  });
});

it('keeps the order of tasks that move together, whichever was chosen first', async () => {
  const [a, b, c] = ['A', 'B', 'C'].map((title) => aTask(title));
  const planner = await aPlanner({ tasks: [a, b, c] });

  await planner.dispatch(planTasks([c, a], { date: FRIDAY, startTime: null }));

  expect(inBasket(planner, 'pencilled')).toEqual(['A', 'C']);
});
