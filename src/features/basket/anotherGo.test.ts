import { fruitOf, inBasket } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import { aFinishedTask, MONDAY, SUNDAY } from '../../../test/support/records';
import { callItEnough, haveAnotherGo } from './commands';

const tried = (title, day) => aFinishedTask(title, day, { status: 'tried' });
const gentle = aFinishedTask('Only open it', SUNDAY, {
  gentleFrom: 'Tax return',
  notes: 'Blue folder',
  effort: 'heavy',
});

it('offers what was tried, or done gently, in the seven days before today', async () => {
  const planner = await aPlanner({
    tasks: [
      tried('Today', MONDAY),
      tried('A week ago', '2027-01-04'),
      tried('Longer ago', '2027-01-03'),
      aFinishedTask('Done', SUNDAY),
      gentle,
    ],
  });

  expect(inBasket(planner, 'offers')).toEqual(['Only open it', 'A week ago']);
});

it('makes a fresh task with the first title, and leaves the old fruit', async () => {
  const planner = await aPlanner({ tasks: [gentle] });

  await planner.dispatch(haveAnotherGo(gentle));

  expect(planner.task('Tax return')).toMatchObject({
    status: 'open',
    notes: 'Blue folder',
    effort: 'heavy',
    gentleFrom: null,
  });
  expect(fruitOf(planner, SUNDAY)).toEqual(['Only open it']);
});

it('makes one task of a double tap', async () => {
  const planner = await aPlanner({ tasks: [gentle] });

  await Promise.all([
    planner.dispatch(haveAnotherGo(gentle)),
    planner.dispatch(haveAnotherGo(gentle)),
  ]);

  expect(inBasket(planner, 'someday')).toEqual(['Tax return']);
});

it.each([
  ['Another go', haveAnotherGo],
  ['That was enough', callItEnough],
])('removes the offer after %s', async (_, answer) => {
  const planner = await aPlanner({ tasks: [gentle] });

  await planner.dispatch(answer(gentle));

  expect(inBasket(planner, 'offers')).toEqual([]);
});

it("names a step's parent in its copy", async () => {
  const step = tried('Send', SUNDAY);
  const planner = await aPlanner({ tasks: [step] });

  await planner.dispatch(haveAnotherGo(step, 'Tax return'));

  expect(inBasket(planner, 'someday')).toEqual(['Send (Tax return)']);
});
