import { aTick } from '../../../test/support/glance';
import { aPhone } from '../../../test/support/phone';
import { aPlanner, launchOn } from '../../../test/support/planner';
import { aTask, MONDAY, TUESDAY, WEDNESDAY } from '../../../test/support/records';
import { load } from '../../store/load';
import { fruitOn } from '../bath/fruit';
import { catchUp, comeToFront } from '../rollover/catchUp';
import { addTask, finishTask } from '../tasks/commands';

jest.useFakeTimers();

const gym = aTask('Gym', { date: MONDAY });
const synced = () => jest.runAllTimersAsync();
const titlesOn = (glance) =>
  glance.published().days.flatMap((day) => day.tasks.map((task) => task.title));

async function aSyncedPlanner() {
  const planner = await aPlanner({ tasks: [gym] });
  await synced();
  return { ...planner, glance: planner.phone.glance };
}

describe('the snapshot', () => {
  it('is published at launch', async () => {
    const { glance } = await aSyncedPlanner();

    expect(titlesOn(glance)).toEqual(['Gym']);
  });

  it('follows a tick in the app, but only after the screen has', async () => {
    const { dispatch, glance } = await aSyncedPlanner();

    await dispatch(finishTask(gym, 'done'));
    expect(titlesOn(glance)).toEqual(['Gym']);

    await synced();
    expect(titlesOn(glance)).toEqual([]);
  });

  it('is not published for a change that it does not show', async () => {
    const { dispatch, glance } = await aSyncedPlanner();
    jest.spyOn(glance, 'publish');

    await dispatch(addTask({ title: 'Someday' }));
    await synced();

    expect(glance.publish).not.toHaveBeenCalled();
  });

  it('is published again on each return to the app', async () => {
    const { dispatch, glance } = await aSyncedPlanner();
    jest.spyOn(glance, 'publish');

    await dispatch(comeToFront());
    await synced();

    expect(glance.publish).toHaveBeenCalledTimes(1);
  });

  it('ends the day at the local hour after travel', async () => {
    const { dispatch, glance, phone } = await aSyncedPlanner();

    phone.clock.travelTo('Asia/Tokyo');
    await dispatch(catchUp());
    await synced();

    expect(glance.published().days[0].endsAt).toBe(Date.parse(`${TUESDAY}T04:00+09:00`));
  });

  it('is tried again the next minute if it could not be published', async () => {
    const { dispatch, glance } = await aSyncedPlanner();
    jest.spyOn(glance, 'publish').mockRejectedValueOnce(new Error('disk full'));
    await dispatch(finishTask(gym, 'done'));
    await synced();

    await dispatch(catchUp());
    await synced();

    expect(titlesOn(glance)).toEqual([]);
  });
});

describe('a tick made elsewhere', () => {
  it("on Monday at 22:00 is Monday's fruit when the app opens on Wednesday", async () => {
    const phone = await aPhone({ tasks: [gym], now: `${WEDNESDAY}T09:00` });
    phone.glance.leaveTick(aTick('Gym', { madeAt: Date.parse(`${MONDAY}T22:00Z`) }));

    const planner = await launchOn(phone);
    await synced();

    expect(planner.task('Gym')).toMatchObject({ status: 'done', returned: false });
    expect(fruitOn(MONDAY, planner.getState())).toMatchObject([{ title: 'Gym' }]);
  });

  it('is counted and let go on return to the app', async () => {
    const { dispatch, glance, task } = await aSyncedPlanner();
    glance.leaveTick(aTick('Gym'));

    await dispatch(comeToFront());
    await synced();

    expect(task('Gym').status).toBe('done');
    expect(await glance.pendingTicks()).toEqual([]);
  });

  it('is counted as it arrives while the app runs', async () => {
    const { glance, task } = await aSyncedPlanner();

    glance.sendTick(aTick('Gym'));
    await synced();

    expect(task('Gym').status).toBe('done');
  });

  it('shows as fruit on a day that began while the app slept', async () => {
    const { glance, phone } = await aSyncedPlanner();
    phone.clock.set(`${TUESDAY}T09:00`);

    glance.sendTick(aTick('Gym', { day: TUESDAY }));
    await synced();

    expect(glance.published().days.find((day) => day.date === TUESDAY).fruit).toBe(1);
  });

  it('is not lost if it is made while others are being counted', async () => {
    const { glance } = await aSyncedPlanner();
    const latecomer = aTick('Tidy desk');
    jest.spyOn(glance, 'publish').mockImplementationOnce(async () => glance.leaveTick(latecomer));

    glance.sendTick(aTick('Gym'));
    await synced();

    expect(await glance.pendingTicks()).toEqual([latecomer]);
  });

  it('is counted the next minute if it could not be saved', async () => {
    const { dispatch, glance, phone, task } = await aSyncedPlanner();
    phone.sqlite.breakWrites();
    glance.sendTick(aTick('Gym'));
    await synced();

    phone.sqlite.mendWrites();
    await dispatch(catchUp());
    await synced();

    expect(task('Gym').status).toBe('done');
  });

  it('stays pending until a snapshot without its task is out', async () => {
    const { glance } = await aSyncedPlanner();
    jest.spyOn(glance, 'publish').mockRejectedValue(new Error('disk full'));

    glance.sendTick(aTick('Gym'));
    await synced();

    expect(await glance.pendingTicks()).toHaveLength(1);
  });
});

it('leaves no title and no pending tick once the planner is emptied', async () => {
  const { dispatch, glance, phone } = await aSyncedPlanner();
  glance.leaveTick(aTick('Gym'));

  await phone.sqlite.execAsync('DELETE FROM tasks');
  await dispatch(load());
  await synced();

  expect(titlesOn(glance)).toEqual([]);
  expect(await glance.pendingTicks()).toEqual([]);
});

it('still publishes when the ticks cannot be read', async () => {
  const phone = await aPhone({ tasks: [gym] });
  jest.spyOn(phone.glance, 'pendingTicks').mockRejectedValue(new Error('locked'));

  await launchOn(phone);
  await synced();

  expect(titlesOn(phone.glance)).toEqual(['Gym']);
});

it.each(['publish', 'pendingTicks'])(
  'still launches and saves when %s never answers',
  async (call) => {
    const phone = await aPhone({ tasks: [gym] });
    jest.spyOn(phone.glance, call).mockReturnValue(new Promise(() => {}));
    const planner = await launchOn(phone);
    await synced();

    await planner.dispatch(finishTask(gym, 'done'));

    expect(await phone.stored('tasks')).toMatchObject([{ status: 'done' }]);
  },
);
