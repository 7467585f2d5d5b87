import { aPlanner } from '../../../test/support/planner';
import { aFamily, aReturnedTask, aTask, FRIDAY, MONDAY } from '../../../test/support/records';
import { bringThemBack } from '../rollover/commands';
import {
  addTask,
  breakDown,
  deleteTask,
  finishTask,
  letTasksGo,
  makeGentle,
  moveToTop,
  planTasks,
} from './commands';
import { SOMEDAY } from './plan';

const family = aFamily('Studio', ['Bins', 'Floor']);
const call = aTask('Call', { date: MONDAY, startTime: '15:00', reminderOn: true });
const report = aReturnedTask('Report');
const tasks = [...family, call, report];

it.each([
  ['adding', addTask({ title: 'New' })],
  ['finishing a parent', finishTask(family[0], 'done')],
  ['moving several', planTasks([family[0], call, report], SOMEDAY)],
  ['moving to the top', moveToTop(report)],
  ['making gentle', makeGentle(report, { title: 'A line', durationMin: 5 })],
  ['breaking down', breakDown(report, ['Outline'])],
  ['letting several go', letTasksGo([call, report])],
  ['deleting a parent', deleteTask(family[0])],
  ['bringing back', bringThemBack()],
])('puts everything back as it was after %s', async (_, command) => {
  const { dispatch, getState } = await aPlanner({ tasks });
  const { undo } = await dispatch(command);

  await dispatch(undo);

  expect(getState().tasks).toEqual(
    tasks.map((task) => ({ ...task, updatedAt: expect.any(Number) })),
  );
});

it('does not reopen a task that was finished after the move it undoes', async () => {
  const planner = await aPlanner({ tasks });
  const { undo } = await planner.dispatch(planTasks([call], { date: FRIDAY, startTime: null }));
  await planner.dispatch(finishTask(call, 'done'));

  await planner.dispatch(undo);

  expect(planner.task('Call').status).toBe('done');
});
