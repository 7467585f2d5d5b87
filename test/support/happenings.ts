import fc from 'fast-check';
import { catchUp } from '../../src/features/rollover/catchUp';
import { bringThemBack, markDoneAlready } from '../../src/features/rollover/commands';
import { changeSettings } from '../../src/features/settings/commands';
import {
  addTask,
  breakDown,
  deleteTask,
  editTask,
  finishTask,
  letTasksGo,
  moveToTop,
  planTasks,
  reopenTask,
} from '../../src/features/tasks/commands';
import { shiftDay } from '../../src/utils/days';
import { resolvePlan } from '../../src/utils/plannerDay';
import { aPlanner, launchOn } from './planner';
import { aFamily, aTask, MONDAY, TUESDAY } from './records';

const HOUR_MS = 3_600_000;

function happening(kind, details = {}) {
  return fc.record({ kind: fc.constant(kind), ...details });
}

// `which` picks a task from however many there are by then.
const which = fc.nat(30);
const when = {
  daysAhead: fc.constantFrom(null, 0, 0, 1, 3),
  startTime: fc.constantFrom(null, null, '01:00', '15:00'),
};

const anyHappening = fc.oneof(
  happening('add', when),
  happening('plan', { which, ...when }),
  happening('split', { which }),
  happening('adopt', { which, other: which }),
  happening('tick', { which, status: fc.constantFrom('done', 'tried') }),
  happening('reopen', { which }),
  happening('toTop', { which }),
  happening('remove', { which, gently: fc.boolean() }),
  happening('bringBack'),
  happening('didAlready', { which }),
  happening('undo'),
  happening('restart', { hours: fc.constantFrom(0, 18, 48) }),
  happening('dayStart', { hour: fc.nat(6) }),
  happening('clock', { hours: fc.constantFrom(1, 6, 18, 24, 24 * 15) }),
  happening('clock', { hours: fc.constantFrom(24, -24, 24 * 365, -24 * 365) }),
  happening('zone', {
    zone: fc.constantFrom('Pacific/Auckland', 'America/Winnipeg', 'Asia/Kathmandu'),
  }),
);

const anyLife = fc.array(
  fc.tuple(
    anyHappening,
    fc.nat(7).map((roll) => roll === 7),
  ),
  { minLength: 10, maxLength: 40, size: 'max' },
);

/** The command that a user's action runs, if the happening is one. */
function commandFor(event, { tasks, now }) {
  const pick = (index) => tasks[index % tasks.length] ?? aTask('Gone');
  const task = pick(event.which);
  const plan = () =>
    resolvePlan(
      {
        date: event.daysAhead === null ? null : shiftDay(now.today, event.daysAhead),
        startTime: event.startTime,
      },
      now,
    );
  const commands = {
    add: () => addTask({ title: 'Added', ...plan() }),
    plan: () => planTasks([task], plan()),
    split: () => breakDown(task, ['First', 'Second']),
    adopt: () => editTask(task, { parentId: pick(event.other).id }),
    tick: () => finishTask(task, event.status),
    reopen: () =>
      reopenTask(
        tasks.find(({ finishedOn, isContainer }) => finishedOn === now.today && !isContainer) ??
          task,
      ),
    toTop: () => moveToTop(task),
    remove: () => (event.gently ? letTasksGo([task]) : deleteTask(task)),
    bringBack: bringThemBack,
    didAlready: () => markDoneAlready(task),
    dayStart: () => changeSettings({ dayStartHour: event.hour }),
  };
  return commands[event.kind]?.();
}

async function live(life, check) {
  let planner = await aPlanner({
    now: `${TUESDAY}T03:00`,
    tasks: [
      aTask('Call', { date: MONDAY, startTime: '15:00', reminderOn: true }),
      ...aFamily('Studio', ['Bins', 'Floor'], { date: MONDAY }),
    ],
  });
  const { phone } = planner;
  let undo;

  for (const [event, diskFull] of life) {
    const before = await phone.stored('tasks');
    if (diskFull) phone.sqlite.breakWrites();
    if (event.hours) phone.clock.advance(event.hours * HOUR_MS);
    if (event.kind === 'zone') phone.clock.travelTo(event.zone);
    if (event.kind === 'restart') planner = await launchOn(phone);

    // As on screen, an Undo ends with its day.
    if (event.hours || event.kind === 'restart') undo = undefined;

    const command = event.kind === 'undo' ? undo : commandFor(event, planner.getState());
    try {
      const outcome = await planner.dispatch(command ?? catchUp());
      if (outcome) undo = outcome.undo;
    } catch (error) {
      if (!error.message.includes('disk is full')) throw error;
    }

    phone.sqlite.mendWrites();
    await check({
      planner,
      kind: event.kind,
      diskFull,
      before,
      after: await phone.stored('tasks'),
    });
  }
  phone.sqlite.close();
}

/** Plays seeded runs of use, mishap and travel, and calls `check` after each thing that happens. */
export function afterEveryHappening(check) {
  return fc.assert(
    fc.asyncProperty(anyLife, (life) => live(life, check)),
    { seed: 2027, numRuns: 25 },
  );
}
