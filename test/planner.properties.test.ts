import { selectBasket } from '../src/features/basket/selectors';
import { blocksOn } from '../src/features/calendar/blocks';
import { rollOver } from '../src/features/tasks/changeTasks';
import { stepsListedUnder } from '../src/features/tasks/family';
import { selectTasks } from '../src/features/tasks/selectors';
import { isOpen } from '../src/features/tasks/taskIndex';
import { afterEveryHappening } from './support/happenings';
import { launchOn } from './support/planner';

const ids = (tasks) => tasks.map((task) => task.id).sort();

/** The tasks that start a block on the calendar, from today on. */
function onCalendar(tasks, today) {
  const days = new Set(tasks.map((task) => task.date).filter((date) => date >= today));
  const blocks = [...days].flatMap((day) => blocksOn(tasks, day));
  return blocks.filter((block) => block.start >= 0).map((block) => block.task);
}

it('loses no task unless the user removes it', () =>
  afterEveryHappening(({ kind, before, after }) => {
    if (kind === 'remove' || kind === 'undo') return;
    expect(ids(after)).toEqual(expect.arrayContaining(ids(before)));
  }));

it('lists every open task exactly once, in the basket or on the calendar', () =>
  afterEveryHappening(({ planner, after }) => {
    const { cameBack, someday, pencilled } = selectBasket(planner.getState());
    const tasks = selectTasks(planner.getState());
    const timed = onCalendar(tasks.all.filter(isOpen), planner.getState().now.today);
    const listed = [...cameBack, ...someday, ...pencilled, ...timed].flatMap((row) => [
      row,
      ...stepsListedUnder(tasks, row),
    ]);
    expect(ids(listed.filter(isOpen))).toEqual(ids(after.filter(isOpen)));
  }));

it('leaves no open task dated in the past, unless it cannot write', () =>
  afterEveryHappening(({ planner, diskFull, after }) => {
    if (diskFull) return;
    const { today } = planner.getState().now;
    expect(after.filter((task) => isOpen(task) && task.date !== null && task.date < today)).toEqual(
      [],
    );
  }));

it('changes nothing in a second rollover', () =>
  afterEveryHappening(async ({ planner: { dispatch, getState } }) => {
    await dispatch(rollOver());
    const { tasks } = getState();
    await dispatch(rollOver());
    expect(getState().tasks).toBe(tasks);
  }));

it('never moves fruit through time, travel or a restart alone', () =>
  afterEveryHappening(({ kind, before, after }) => {
    if (!['clock', 'zone', 'dayStart', 'restart'].includes(kind)) return;
    const finishedAmong = (tasks) => tasks.filter((task) => !isOpen(task));
    expect(finishedAmong(after)).toEqual(finishedAmong(before));
  }));

it('changes nothing when a write fails', () =>
  afterEveryHappening(({ diskFull, before, after }) => {
    if (diskFull) expect(after).toEqual(before);
  }));

it('keeps a parent open exactly while one of its steps is', () =>
  afterEveryHappening(({ after }) => {
    const openParents = after.filter((task) => task.isContainer && isOpen(task));
    const withOpenSteps = after.filter((task) =>
      after.some((step) => step.parentId === task.id && isOpen(step)),
    );
    expect(openParents).toEqual(withOpenSteps);
  }));

it('holds in the store only what the database holds, and all that a restart would load', () =>
  afterEveryHappening(async ({ planner, after }) => {
    const { tasks } = planner.getState();
    planner.phone.sqlite.breakWrites();
    const readOnlyTwin = await launchOn(planner.phone);
    planner.phone.sqlite.mendWrites();

    expect(after).toEqual(expect.arrayContaining(tasks));
    expect(tasks).toEqual(expect.arrayContaining(readOnlyTwin.getState().tasks));
  }));
