import { fruitOf, inBasket, onToday } from '../../../test/support/lists';
import { aPlanner, launchOn } from '../../../test/support/planner';
import { aFamily, aTask, MONDAY, SUNDAY, TUESDAY } from '../../../test/support/records';
import { moveToTop } from '../tasks/commands';
import { bringThemBack, markDoneAlready } from './commands';

const now = `${TUESDAY}T09:00`;

describe('Bring them back', () => {
  it('keeps C, A, B through a rollover and a restart', async () => {
    const monday = await aPlanner({
      tasks: ['A', 'B', 'C'].map((title) => aTask(title, { date: MONDAY })),
    });
    await monday.dispatch(moveToTop(monday.task('C')));
    await monday.returnAt(now);
    const tuesday = await launchOn(monday.phone);
    expect(inBasket(tuesday, 'cameBack')).toEqual(['C', 'A', 'B']);

    await tuesday.dispatch(bringThemBack());

    expect(onToday(tuesday)).toEqual(['C', 'A', 'B']);
  });

  it('brings only the latest planned day', async () => {
    const planner = await aPlanner({
      now,
      tasks: [aTask('Older', { date: SUNDAY }), aTask('Latest', { date: MONDAY })],
    });

    await planner.dispatch(bringThemBack());

    expect(onToday(planner)).toEqual(['Latest']);
  });

  it.each([
    [
      'restores a time that is still ahead, with its reminder',
      '15:00',
      { startTime: '15:00', reminderOn: true },
    ],
    ['drops a time that has passed', '08:00', { startTime: null, reminderOn: false }],
  ])('%s', async (_, startTime, expected) => {
    const planner = await aPlanner({
      now,
      tasks: [aTask('Call', { date: MONDAY, startTime, reminderOn: true })],
    });

    await planner.dispatch(bringThemBack());

    expect(planner.task('Call')).toMatchObject({ date: TUESDAY, ...expected });
  });

  it('brings steps with their parent, and gives a timed step its time', async () => {
    const timedStep = aTask('Van', { parentId: 'Move', date: MONDAY, startTime: '14:00' });
    const planner = await aPlanner({
      now,
      tasks: [...aFamily('Move', ['Boxes'], { date: MONDAY }), timedStep],
    });

    await planner.dispatch(bringThemBack());

    expect(planner.task('Boxes')).toMatchObject({ date: TUESDAY, startTime: null });
    expect(planner.task('Van')).toMatchObject({ date: TUESDAY, startTime: '14:00' });
  });
});

it('gives the fruit of a task that was done already to the day it was planned for', async () => {
  const planner = await aPlanner({ now, tasks: [aTask('Bins', { date: SUNDAY })] });

  await planner.dispatch(markDoneAlready(planner.task('Bins')));

  expect(fruitOf(planner, SUNDAY)).toEqual(['Bins']);
  expect(fruitOf(planner, TUESDAY)).toEqual([]);
});

it('does not dig into an older day when Bring them back is used twice', async () => {
  const planner = await aPlanner({
    now,
    tasks: [aTask('Older', { date: SUNDAY }), aTask('Latest', { date: MONDAY })],
  });
  await planner.dispatch(bringThemBack());

  await planner.dispatch(bringThemBack());

  expect(inBasket(planner, 'cameBack')).toEqual(['Older']);
});
