import { aTick } from '../../../test/support/glance';
import { aPlanner, launchOn } from '../../../test/support/planner';
import {
  aFamily,
  aFinishedTask,
  aTask,
  FRIDAY,
  MONDAY,
  TUESDAY,
  WEDNESDAY,
} from '../../../test/support/records';
import { reopenTask } from '../tasks/commands';
import { applyTicks } from './applyTicks';

const gym = aTask('Gym', { date: MONDAY });

it('finishes the task at the time of the tick', async () => {
  const planner = await aPlanner({ tasks: [gym], now: `${MONDAY}T18:00` });
  const tick = aTick('Gym');

  await planner.dispatch(applyTicks([tick]));

  expect(await planner.phone.stored('tasks')).toMatchObject([
    { status: 'done', finishedOn: MONDAY, completedAt: tick.madeAt },
  ]);
});

it('takes back a return that happened after the tick', async () => {
  const planner = await aPlanner({ tasks: [gym], now: `${WEDNESDAY}T09:00` });

  await planner.dispatch(applyTicks([aTick('Gym')]));

  expect(planner.task('Gym')).toMatchObject({
    date: MONDAY,
    finishedOn: MONDAY,
    returned: false,
    returnCount: 0,
  });
});

it('credits the earlier of two ticks on one task', async () => {
  const planner = await aPlanner({ tasks: [gym], now: `${WEDNESDAY}T09:00` });
  const later = aTick('Gym', { day: TUESDAY, madeAt: Date.parse(`${TUESDAY}T09:00Z`) });

  await planner.dispatch(applyTicks([later, aTick('Gym')]));

  expect(planner.getState().tasks).toMatchObject([{ finishedOn: MONDAY }]);
});

it('gives today the fruit of a tick from a clock that ran ahead', async () => {
  const planner = await aPlanner({ tasks: [gym] });

  await planner.dispatch(applyTicks([aTick('Gym', { day: FRIDAY })]));

  expect(planner.task('Gym').finishedOn).toBe(MONDAY);
});

it('reverses no Undo when a tick is replayed, even after a restart', async () => {
  const planner = await aPlanner({ tasks: [gym] });
  const tick = aTick('Gym');
  await planner.dispatch(applyTicks([tick]));
  await planner.dispatch(reopenTask(gym));
  const restarted = await launchOn(planner.phone);

  await restarted.dispatch(applyTicks([tick]));

  expect(restarted.task('Gym').status).toBe('open');
});

it('leaves a task that was already tried as it is', async () => {
  const tried = aFinishedTask('Gym', MONDAY, { status: 'tried' });
  const planner = await aPlanner({ tasks: [tried] });

  await planner.dispatch(applyTicks([aTick('Gym')]));

  expect(planner.task('Gym')).toEqual(tried);
});

it('passes over a tick for a deleted task', async () => {
  const planner = await aPlanner({ tasks: [gym] });

  await planner.dispatch(applyTicks([aTick('Deleted'), aTick('Gym')]));

  expect(await planner.phone.stored('tasks')).toMatchObject([{ id: 'Gym', status: 'done' }]);
});

it('finishes a parent whose steps were all ticked', async () => {
  const planner = await aPlanner({
    tasks: aFamily('Report', ['Outline', 'Draft'], { date: MONDAY }),
  });

  await planner.dispatch(applyTicks([aTick('Outline'), aTick('Draft')]));

  expect(planner.task('Report').status).toBe('done');
});

it('hands a tick to the steps of a task that has been broken down since', async () => {
  const planner = await aPlanner({ tasks: aFamily('Report', ['Outline'], { date: MONDAY }) });

  await planner.dispatch(applyTicks([aTick('Report')]));

  expect(planner.task('Outline').status).toBe('done');
});

it('stores neither the task nor the tick when the write fails between them', async () => {
  const { phone, dispatch } = await aPlanner({ tasks: [gym] });
  phone.sqlite.breakWrites({ after: 1 });

  await expect(dispatch(applyTicks([aTick('Gym')]))).rejects.toThrow('full');

  expect(await phone.stored('tasks')).toEqual([gym]);
  expect(await phone.stored('appliedTicks')).toEqual([]);
});

it('does not let a delayed second tick for the same effort reverse an Undo', async () => {
  const planner = await aPlanner({ tasks: [gym], now: `${MONDAY}T18:00` });
  await planner.dispatch(applyTicks([{ ...aTick('Gym'), id: 'on the widget' }]));
  await planner.dispatch(reopenTask(gym));

  await planner.dispatch(applyTicks([{ ...aTick('Gym'), id: 'on the watch' }]));

  expect(planner.task('Gym').status).toBe('open');
});
