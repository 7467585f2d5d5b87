import { aPlanner, launchOn } from '../../../test/support/planner';
import { aFamily, aTask, MONDAY, TUESDAY } from '../../../test/support/records';
import { selectTodaysFruit } from '../bath/fruit';
import { deleteTask, finishTask } from '../tasks/commands';
import {
  endFocusEarly,
  finishFocus,
  leaveFocus,
  pauseFocus,
  resumeFocus,
  startFocus,
} from './commands';
import { selectCurrentSession } from './selectors';
import { phaseOf, secondsLeft } from './timer';

const SECOND = 1000;
const MINUTE = 60 * SECOND;

/** A planner that has just begun 25 minutes on the task "Sketch". */
async function aRun(options = {}) {
  const planner = await aPlanner({ tasks: [aTask('Sketch', { date: MONDAY })], ...options });
  await planner.dispatch(startFocus('Sketch', 25));
  return planner;
}

function timerOf({ getState, phone }) {
  const session = selectCurrentSession(getState());
  const now = phone.clock.now();
  return { phase: phaseOf(session, now), minutesLeft: secondsLeft(session, now) / 60 };
}

describe('starting', () => {
  it.each([5, 120])('runs for %i minutes without a task', async (minutes) => {
    const planner = await aPlanner();

    await planner.dispatch(startFocus(null, minutes));

    expect(timerOf(planner)).toEqual({ phase: 'running', minutesLeft: minutes });
  });

  it.each([4, 121])('refuses %i minutes', async (minutes) => {
    const { dispatch } = await aPlanner();

    await expect(dispatch(startFocus(null, minutes))).rejects.toThrow('from 5 to 120 minutes');
  });

  it('leaves a run that is under way as it is', async () => {
    const run = await aRun();

    await run.dispatch(startFocus(null, 10));

    expect(await run.phone.stored('focusSessions')).toMatchObject([{ plannedMin: 25 }]);
  });
});

describe('the timer', () => {
  it('has 15 minutes left when the app is killed and reopened at minute 10', async () => {
    const { phone } = await aRun();
    phone.clock.advance(10 * MINUTE);

    expect(timerOf(await launchOn(phone))).toEqual({ phase: 'running', minutesLeft: 15 });
  });

  it('is up when the app is killed and reopened at minute 26', async () => {
    const { phone } = await aRun();
    phone.clock.advance(26 * MINUTE);

    expect(timerOf(await launchOn(phone))).toEqual({ phase: 'timeUp', minutesLeft: 0 });
  });

  it('stands still while paused, even if the app is killed', async () => {
    const { phone, dispatch } = await aRun();
    phone.clock.advance(5 * MINUTE);

    await dispatch(pauseFocus());
    phone.clock.advance(90 * MINUTE);

    expect(timerOf(await launchOn(phone))).toEqual({ phase: 'paused', minutesLeft: 20 });
  });

  it('resumes from where it was paused', async () => {
    const run = await aRun();
    run.phone.clock.advance(5 * MINUTE);
    await run.dispatch(pauseFocus());
    run.phone.clock.advance(90 * MINUTE);

    await run.dispatch(resumeFocus());
    run.phone.clock.advance(2 * MINUTE);

    expect(timerOf(run)).toEqual({ phase: 'running', minutesLeft: 18 });
  });

  it('never grows when the clock is set back', async () => {
    const run = await aRun();

    await run.returnAt(`${MONDAY}T08:00`);

    expect(timerOf(run).minutesLeft).toBe(25);
  });

  it('runs on across the rollover', async () => {
    const run = await aRun({ now: `${TUESDAY}T03:50` });

    await run.returnAt(`${TUESDAY}T04:05`);

    expect(timerOf(run)).toEqual({ phase: 'running', minutesLeft: 10 });
  });
});

describe('Keep going', () => {
  it('gives five minutes from now, however long the question waited', async () => {
    const run = await aRun();
    run.phone.clock.advance(60 * MINUTE);

    await run.dispatch(resumeFocus());

    expect(timerOf(run)).toEqual({ phase: 'running', minutesLeft: 5 });
  });

  it('counts a double tap once', async () => {
    const run = await aRun();
    run.phone.clock.advance(25 * MINUTE);

    await Promise.all([run.dispatch(resumeFocus()), run.dispatch(resumeFocus())]);

    expect(timerOf(run).minutesLeft).toBe(5);
  });

  it('gives back the time that was left after an early end', async () => {
    const run = await aRun();
    run.phone.clock.advance(10 * MINUTE);
    await run.dispatch(endFocusEarly());
    run.phone.clock.advance(3 * MINUTE);

    await run.dispatch(resumeFocus());

    expect(timerOf(run)).toEqual({ phase: 'running', minutesLeft: 15 });
  });
});

describe('finishing', () => {
  it.each(['done', 'tried'])('gives the task its fruit as %s', async (status) => {
    const run = await aRun();

    await run.dispatch(finishFocus(status));

    expect(selectTodaysFruit(run.getState())).toMatchObject([{ title: 'Sketch', status }]);
  });

  it('stores the outcome and no more time than was planned', async () => {
    const run = await aRun();
    run.phone.clock.advance(40 * MINUTE);

    await run.dispatch(finishFocus('tried'));

    expect(await run.phone.stored('focusSessions')).toMatchObject([
      { taskId: 'Sketch', state: 'finished', outcome: 'tried', actualSec: 25 * 60 },
    ]);
  });

  it.each([
    [59, 0],
    [60, 1],
  ])('after %i seconds keeps %i sessions', async (seconds, kept) => {
    const run = await aRun();
    run.phone.clock.advance(seconds * SECOND);

    await run.dispatch(finishFocus('done'));

    expect(await run.phone.stored('focusSessions')).toHaveLength(kept);
  });

  it('offers an Undo that opens the task again', async () => {
    const run = await aRun();
    const { undo } = await run.dispatch(finishFocus('done'));

    await run.dispatch(undo);

    expect(run.task('Sketch').status).toBe('open');
  });

  it('leaves the task open when the run is left without an answer', async () => {
    const run = await aRun();

    await run.dispatch(leaveFocus());

    expect(selectCurrentSession(run.getState())).toBeUndefined();
    expect(run.task('Sketch').status).toBe('open');
  });

  it('ticks the open steps of a parent', async () => {
    const run = await aRun({ tasks: aFamily('Sketch', ['Pencil', 'Ink']) });

    await run.dispatch(finishFocus('tried'));

    expect(selectTodaysFruit(run.getState())).toMatchObject([
      { title: 'Pencil' },
      { title: 'Ink' },
    ]);
  });

  it('keeps a tick that was made elsewhere during the run', async () => {
    const run = await aRun();
    await run.dispatch(finishTask(run.task('Sketch'), 'done'));

    await run.dispatch(finishFocus('tried'));

    expect(run.task('Sketch').status).toBe('done');
  });

  it('gives the new day the fruit of a task that came back during the run', async () => {
    const run = await aRun({ now: `${TUESDAY}T03:50` });
    await run.returnAt(`${TUESDAY}T04:15`);

    await run.dispatch(finishFocus('done'));

    expect(run.task('Sketch').finishedOn).toBe(TUESDAY);
  });

  it('keeps the session when its task was deleted during the run', async () => {
    const run = await aRun();
    await run.dispatch(deleteTask(run.task('Sketch')));
    run.phone.clock.advance(25 * MINUTE);

    await run.dispatch(finishFocus('done'));

    expect(await run.phone.stored('focusSessions')).toMatchObject([
      { taskId: null, outcome: 'done' },
    ]);
  });

  it.each([0, 1])('can be answered again when saving breaks after %i writes', async (after) => {
    const run = await aRun();
    run.phone.clock.advance(25 * MINUTE);
    run.phone.sqlite.breakWrites({ after });
    await expect(run.dispatch(finishFocus('done'))).rejects.toThrow('full');
    run.phone.sqlite.mendWrites();

    await run.dispatch(finishFocus('done'));

    expect(selectTodaysFruit(run.getState())).toHaveLength(1);
    expect(await run.phone.stored('focusSessions')).toMatchObject([{ outcome: 'done' }]);
  });
});
