import { aPlanner } from '../../../test/support/planner';
import {
  aFinishedTask,
  aReflection,
  aRoutine,
  aRoutineEntry,
  MONDAY,
  SUNDAY,
} from '../../../test/support/records';
import { saveReflection } from './commands';

it("saves the note with the day's fruit count", async () => {
  const { dispatch, phone } = await aPlanner({
    tasks: [aFinishedTask('Call mum', MONDAY), aFinishedTask('Tidy desk', SUNDAY)],
    routines: [aRoutine('Stretch')],
    routineEntries: [aRoutineEntry('Stretch', MONDAY)],
  });

  await dispatch(saveReflection(MONDAY, 'Tea'));

  expect(await phone.stored('reflections')).toMatchObject([
    { date: MONDAY, gladNote: 'Tea', fruitCount: 2 },
  ]);
});

it('edits the reflection when the same day is saved again', async () => {
  const { dispatch, phone } = await aPlanner();
  await dispatch(saveReflection(MONDAY, 'Tea'));
  const [first] = await phone.stored('reflections');
  phone.clock.advance(60_000);

  await dispatch(saveReflection(MONDAY, 'Toast'));

  expect(await phone.stored('reflections')).toEqual([{ ...first, gladNote: 'Toast' }]);
});

it('can still edit a day that was left open for a month', async () => {
  const { dispatch, phone, returnAt } = await aPlanner({
    tasks: [aFinishedTask('Call mum', MONDAY)],
    reflections: [aReflection(MONDAY, { gladNote: 'Tea' })],
  });
  await returnAt('2027-02-11T09:00');

  await dispatch(saveReflection(MONDAY, 'Toast'));

  expect(await phone.stored('reflections')).toEqual([
    aReflection(MONDAY, { gladNote: 'Toast', fruitCount: 1 }),
  ]);
});
