import { fruitOf, titles } from '../../../test/support/lists';
import { aPlanner } from '../../../test/support/planner';
import { aFamily, aFinishedTask, SUNDAY } from '../../../test/support/records';
import { deleteTask, letTasksGo } from './commands';

const [studio, floor] = aFamily('Studio', ['Floor']);
const bins = aFinishedTask('Bins', SUNDAY, { parentId: 'Studio' });

it('lets a parent go with its steps when none is finished', async () => {
  const planner = await aPlanner({ tasks: [studio, floor] });

  await planner.dispatch(letTasksGo([studio]));

  expect(await planner.phone.stored('tasks')).toEqual([]);
});

it('keeps earned fruit when a parent is let go', async () => {
  const planner = await aPlanner({ tasks: [studio, floor, bins] });

  await planner.dispatch(letTasksGo([studio]));

  expect(titles(planner.getState().tasks)).toEqual(['Studio', 'Bins']);
  expect(fruitOf(planner, SUNDAY)).toEqual(['Bins']);
});

it('deletes finished steps with their parent, however old they are', async () => {
  const longAgo = aFinishedTask('Shelf', '2025-03-01', { parentId: 'Studio' });
  const planner = await aPlanner({ tasks: [studio, floor, longAgo] });

  await planner.dispatch(deleteTask(studio));

  expect(await planner.phone.stored('tasks')).toEqual([]);
});
