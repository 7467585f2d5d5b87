import { fruitOf, inBasket, onToday } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import {
  aFinishedTask,
  aReturnedTask,
  aTask,
  MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../../test/support/records';
import { changeSettings } from '../settings/commands';
import { finishTask, reopenTask } from './commands';

describe('a task ticked on Tuesday at 01:00', () => {
  async function tickedAfterMidnight() {
    const planner = await aPlanner({
      now: `${TUESDAY}T01:00`,
      tasks: [aTask('Desk', { date: MONDAY })],
    });
    await planner.dispatch(finishTask(planner.task('Desk'), 'done'));
    return planner;
  }

  it('gives Monday the fruit', async () => {
    expect(fruitOf(await tickedAfterMidnight(), MONDAY)).toEqual(['Desk']);
  });

  it("stays Monday's when the day start changes", async () => {
    const planner = await tickedAfterMidnight();

    await planner.dispatch(changeSettings({ dayStartHour: 0 }));

    expect(fruitOf(planner, MONDAY)).toEqual(['Desk']);
  });
});

describe('a task tried in the basket', () => {
  async function triedInBasket() {
    const planner = await aPlanner({ tasks: ['A', 'B', 'C'].map((title) => aReturnedTask(title)) });
    await planner.dispatch(finishTask(planner.task('B'), 'tried'));
    return planner;
  }

  it("gives today's fruit and shows on Today", async () => {
    const planner = await triedInBasket();

    expect(fruitOf(planner, MONDAY)).toEqual(['B']);
    expect(onToday(planner)).toEqual(['B']);
  });

  it('returns to its group and place when it is opened again', async () => {
    const planner = await triedInBasket();

    await planner.dispatch(reopenTask(planner.task('B')));

    expect(inBasket(planner, 'cameBack')).toEqual(['A', 'B', 'C']);
  });
});

it('cannot reopen a task once its day has turned', async () => {
  const planner = await aPlanner({ tasks: [aFinishedTask('Desk', SUNDAY)] });

  await planner.dispatch(reopenTask(planner.task('Desk')));

  expect(fruitOf(planner, SUNDAY)).toEqual(['Desk']);
});
