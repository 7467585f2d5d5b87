import { ExtensionStorage } from '@bacons/apple-targets';
import { Directory, File, Paths } from 'expo-file-system';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';
import { aSnapshot, aTick } from '../../../test/support/glance';
import { MONDAY } from '../../../test/support/records';
import { phoneGlance, registerGlance } from './phoneGlance.ios';

jest.mock('@bacons/apple-targets', () => ({ ExtensionStorage: { reloadWidget: jest.fn() } }));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: new (jest.requireActual('node:events').EventEmitter)(),
}));

const snapshot = aSnapshot({ [MONDAY]: ['Gym'] });
const appGroup = new Directory(Paths.cache, 'group');
const containers = jest.spyOn(Paths, 'appleSharedContainers', 'get');

beforeAll(registerGlance);

beforeEach(() => {
  jest.clearAllMocks();
  appGroup.create();
  containers.mockReturnValue({ 'group.app.soak.planner': appGroup });
});

afterEach(() => appGroup.delete());

const watchContext = () => updateApplicationContext.mock.lastCall[0];
const transferOf = (...ticks) => ({ ticks: JSON.stringify(ticks) });

/** Resolves when the app has been told of a tick. */
function receiveFromWatch(...transfers) {
  return new Promise((resolve) => {
    phoneGlance.onTick(resolve);
    watchEvents.emit('user-info', transfers);
  });
}

it('puts the snapshot in the app group and reloads the widget', async () => {
  await phoneGlance.publish(snapshot);

  expect(JSON.parse(new File(appGroup, 'snapshot.json').textSync())).toEqual(snapshot);
  expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
});

it('sends the watch the same snapshot', async () => {
  await phoneGlance.publish(snapshot);

  expect(JSON.parse(watchContext().snapshot)).toEqual(snapshot);
});

it.each(['installed', 'reachability'])('sends it again on the event "%s"', async (event) => {
  await phoneGlance.publish(snapshot);
  updateApplicationContext.mockClear();

  watchEvents.emit(event, true);

  expect(JSON.parse(watchContext().snapshot)).toEqual(snapshot);
});

it('says so when the build lacks the app group', async () => {
  containers.mockReturnValue({});

  await expect(phoneGlance.publish(snapshot)).rejects.toThrow('group.app.soak.planner');
});

it("keeps the watch's tick as a pending one", async () => {
  const tick = aTick('Gym');

  await receiveFromWatch(transferOf(tick));

  expect(await phoneGlance.pendingTicks()).toEqual([tick]);
});

it('passes over transfers that hold no ticks', async () => {
  const tick = aTick('Gym');

  await receiveFromWatch({}, { ticks: '[{' }, { ticks: '[{"id":1}]' }, transferOf(tick));

  expect(await phoneGlance.pendingTicks()).toEqual([tick]);
});

it('lets the watch keep a tick that has only been received', async () => {
  const tick = aTick('Gym');
  await receiveFromWatch(transferOf(tick));

  await phoneGlance.publish(snapshot);

  expect(watchContext().settledTicks).not.toContain(tick.id);
});

it('lets go of a settled tick, here and on the watch', async () => {
  const tick = aTick('Gym');
  await phoneGlance.publish(snapshot);
  await receiveFromWatch(transferOf(tick));

  await phoneGlance.settle([tick]);

  expect(await phoneGlance.pendingTicks()).toEqual([]);
  expect(watchContext().settledTicks).toContain(tick.id);
});

it('names a settled tick in later contexts too, since the watch may see only the last', async () => {
  const tick = aTick('Gym');
  await phoneGlance.settle([tick]);

  await phoneGlance.publish(aSnapshot());

  expect(watchContext().settledTicks).toContain(tick.id);
});
