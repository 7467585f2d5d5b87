import { aPlanner } from '../../../test/support/planner';
import { TUESDAY } from '../../../test/support/records';
import { keepDrafts } from './commands';
import { makePlan } from './makePlan';

async function aRamble(said) {
  const planner = await aPlanner();
  const { drafts } = makePlan(said, planner.getState().now);
  return { ...planner, keep: () => planner.dispatch(keepDrafts(drafts)) };
}

test.each([
  ['tidy desk', 'Kept 1 task in your basket.'],
  ['gym at 5. bins at midnight', 'Kept 2 tasks for today.'],
  ['gym tomorrow. dust. hoover', 'Kept 3 tasks: 1 for tomorrow, 2 in your basket.'],
  [
    'gym today. vet tomorrow. swim Friday. dust',
    'Kept 4 tasks: 3 on your calendar, 1 in your basket.',
  ],
])('keeping "%s" says: %s', async (said, message) => {
  const { keep } = await aRamble(said);
  expect(await keep()).toMatchObject({ message });
});

test('a write that breaks halfway keeps no task', async () => {
  const { keep, phone } = await aRamble('dust. hoover. mop');
  phone.sqlite.breakWrites();
  await expect(keep()).rejects.toThrow();
  expect(await phone.stored('tasks')).toEqual([]);
});

test('one Undo takes back the whole plan', async () => {
  const { keep, dispatch, phone } = await aRamble('dust. hoover. mop');
  await dispatch((await keep()).undo);
  expect(await phone.stored('tasks')).toEqual([]);
});

test('a long piece is saved whole in the notes', async () => {
  const said = `Write to the council about ${'the lamp and '.repeat(10)}the bins`;
  const { keep, phone } = await aRamble(said);
  await keep();
  expect(await phone.stored('tasks')).toMatchObject([{ notes: said }]);
});

test('a draft whose day has ended meanwhile goes to Someday', async () => {
  const { keep, returnAt, task } = await aRamble('gym today at 5');
  await returnAt(`${TUESDAY}T09:00`);
  await keep();
  expect(task('Gym')).toMatchObject({ date: null, startTime: null, returned: false });
});
