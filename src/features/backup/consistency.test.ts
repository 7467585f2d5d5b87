import fc from 'fast-check';
import { aBackup, aFocusSession } from '../../../test/support/backup';
import { aPlanner } from '../../../test/support/planner';
import {
  aCheckIn,
  aFamily,
  aFinishedTask,
  aReflection,
  aReturnedTask,
  aRoutine,
  aRoutineEntry,
  aTask,
  FRIDAY,
  MONDAY,
  SUNDAY,
  TUESDAY,
} from '../../../test/support/records';
import { readAllRecords } from '../../db/allRecords';
import { DEFAULT_SETTINGS } from '../../types/settings';
import { finishFocus, pauseFocus, startFocus } from '../focus/commands';
import {
  addTask,
  breakDown,
  deleteTask,
  editTask,
  finishTask,
  letTasksGo,
  moveToToday,
  reopenTask,
} from '../tasks/commands';
import { checkConsistency } from './consistency';

const [parent, step] = aFamily('Paint', ['Sand']);
const gym = (fields) => ({ tasks: [aTask('Gym', fields)] });
const stretch = (fields) => ({ routines: [aRoutine('Stretch', fields)] });
const entry = aRoutineEntry('Stretch', MONDAY);
const twice = (record) => [record, { ...record, id: 'second' }];

it.each([
  ['Two records of “tasks” have the id “Gym”', { tasks: [aTask('Gym'), aTask('Gym')] }],
  ['Two records of “settings”', { settings: [DEFAULT_SETTINGS, DEFAULT_SETTINGS] }],
  ['“Gym” has a start time but no day', gym({ startTime: '09:00' })],
  ['“Gym” has a reminder but no start time', gym({ date: MONDAY, reminderOn: true })],
  ['“Gym” came back to the basket but still has a day', gym({ returned: true, date: MONDAY })],
  ['“Swim” has a reminder but no', { tasks: [aReturnedTask('Swim', { lastReminderOn: true })] }],
  ['“Gym” is both open and finished', gym({ finishedOn: MONDAY })],
  ["“Gym” is finished but doesn't say when", gym({ status: 'tried' })],
  ["“Sand” is a step of a task that isn't there", { tasks: [step] }],
  [
    '“Dust” is a step of another step',
    { tasks: [aTask('Dust', { parentId: 'Sand' }), parent, step] },
  ],
  ['“Gym” is a step of another step', gym({ parentId: 'Gym', isContainer: true })],
  ["“Paint” was broken down, but its steps aren't there", { tasks: [parent] }],
  ["“Paint” has steps but isn't marked", { tasks: [aTask('Paint'), step] }],
  [
    '“Paint” and its steps disagree',
    { tasks: [aFinishedTask('Paint', MONDAY, { isContainer: true }), step] },
  ],
  [
    "disagree on whether it's done",
    { tasks: [parent, aFinishedTask('Sand', MONDAY, { parentId: 'Paint' })] },
  ],
  ["is for a routine that isn't there", { routineEntries: [entry] }],
  ["“Stretch” doesn't say which days", stretch({ scheduleType: 'weekdays' })],
  ['or how often', stretch({ scheduleType: 'timesPerWeek' })],
  ['“Stretch” is logged twice', { ...stretch({ showUpCount: 2 }), routineEntries: twice(entry) }],
  [
    'a total of 5, but its entries come to 1',
    { ...stretch({ showUpCount: 5 }), routineEntries: [entry] },
  ],
  [`two check-ins for ${MONDAY}`, { checkIns: twice(aCheckIn(MONDAY)) }],
  [`two reflections for ${MONDAY}`, { reflections: twice(aReflection(MONDAY)) }],
  ["is for a task that isn't there", { focusSessions: [aFocusSession('a', { taskId: 'gone' })] }],
  ['both running and stopped', { focusSessions: [aFocusSession('a', { state: 'running' })] }],
  [
    'More than one focus session',
    { focusSessions: twice(aFocusSession('a', { state: 'paused' })) },
  ],
])('refuses with “%s”', (cause, records) => {
  expect(() => checkConsistency(aBackup(records).tables)).toThrow(cause);
});

const MOVES = {
  add: ({ dispatch }, task) => dispatch(addTask({ title: 'New', parentId: task.id })),
  finish: ({ dispatch }, task) => dispatch(finishTask(task, 'tried')),
  reopen: ({ dispatch }, task) => dispatch(reopenTask(task)),
  breakDown: ({ dispatch }, task) => dispatch(breakDown(task, ['One', 'Two'])),
  toToday: ({ dispatch }, task) => dispatch(moveToToday([task])),
  remind: ({ dispatch }, task) =>
    dispatch(editTask(task, { plan: { date: TUESDAY, startTime: '12:00' }, reminderOn: true })),
  adopt: ({ dispatch }, task) => dispatch(editTask(task, { parentId: 'Gym' })),
  release: ({ dispatch }, task) => dispatch(editTask(task, { parentId: null })),
  delete: ({ dispatch }, task) => dispatch(deleteTask(task)),
  letGo: ({ dispatch }, task) => dispatch(letTasksGo([task])),
  focus: ({ dispatch }, task) => dispatch(startFocus(task.id, 25)),
  pause: ({ dispatch }) => dispatch(pauseFocus()),
  endFocus: ({ dispatch }) => dispatch(finishFocus('done')),
  clockOn: ({ returnAt }) => returnAt(`${FRIDAY}T09:00`),
  clockBack: ({ returnAt }) => returnAt(`${SUNDAY}T09:00`),
};

function taskAt({ getState }, place) {
  const { tasks } = getState();
  return tasks[place % tasks.length] ?? step;
}

it('accepts whatever using Soak leaves in the database', async () => {
  const turn = fc.record({
    move: fc.constantFrom(...Object.keys(MOVES)),
    place: fc.nat(20),
    undone: fc.boolean(),
    tickedElsewhere: fc.option(fc.nat(20), { freq: 2 }),
  });

  const property = fc.asyncProperty(
    fc.array(turn, { maxLength: 25, size: 'max' }),
    async (turns) => {
      const planner = await aPlanner({ tasks: [aTask('Gym', { date: MONDAY }), parent, step] });
      for (const { move, place, undone, tickedElsewhere } of turns) {
        const outcome = await MOVES[move](planner, taskAt(planner, place));
        // A tick on a widget or the watch can land between a change and its Undo.
        if (tickedElsewhere !== null) await MOVES.finish(planner, taskAt(planner, tickedElsewhere));
        if (undone && outcome?.undo) await planner.dispatch(outcome.undo);
      }

      const records = await readAllRecords(planner.phone.sqlite);
      expect(() => checkConsistency(records)).not.toThrow();
    },
  );

  await fc.assert(property, { numRuns: 50 });
});
