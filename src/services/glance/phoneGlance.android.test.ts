import { Paths } from 'expo-file-system';
import { AppRegistry, NativeModules, PixelRatio } from 'react-native';
import { aSnapshot } from '../../../test/support/glance';
import { MONDAY, TUESDAY, WEDNESDAY } from '../../../test/support/records';
import { schemes } from '../../theme';
import { phoneClock } from '../clock';
import { phoneNotifications } from '../notifications';
import { phoneGlance, registerGlance } from './phoneGlance.android';

jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('../notifications', () => ({
  phoneNotifications: { ids: async () => ['task/A/1', 'task/B/1'], cancel: jest.fn() },
}));
// Only the library's native module is replaced, so its own rules for a widget's tree still apply.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.Platform.OS = 'android';
  reactNative.NativeModules.AndroidWidget = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };
  return jest.requireActual('react-native-android-widget');
});

const launcher = NativeModules.AndroidWidget;
const SEVEN = ['A', 'B', 'C', 'D', 'E', 'F', 'G'];
const widget = { widgetName: 'Today', widgetId: 1, width: 300, height: 400 };
let runHeadlessTask;

beforeAll(() => {
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((_, provideTask) => {
    runHeadlessTask = provideTask();
  });
  registerGlance();
});

beforeEach(() => {
  for (const entry of Paths.document.list()) entry.delete();
  launcher.drawWidgetById.mockClear();
  launcher.getWidgetInfo.mockResolvedValue([widget]);
  setFontScale(1);
  setClock(`${MONDAY}T09:00`);
});

const setClock = (time) => jest.spyOn(phoneClock, 'now').mockReturnValue(Date.parse(`${time}Z`));
const setFontScale = (scale) => jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(scale);
const wake = (widgetAction, extras = {}) => runHeadlessTask({ ...widget, widgetAction, ...extras });

const picture = () => launcher.drawWidgetById.mock.lastCall[0];
const partsOf = ({ props, children }) => [props, ...children.flatMap(partsOf)];
const buttons = () => partsOf(picture().light).filter((part) => part.clickAction);
const labels = () => buttons().map((button) => button.accessibilityLabel);
const rows = () => buttons().flatMap((button) => button.clickActionData.taskId ?? []);

function tick(title) {
  const { clickAction, clickActionData } = buttons().find(
    (button) => button.accessibilityLabel === `Mark done: ${title}`,
  );
  return wake('WIDGET_CLICK', { clickAction, clickActionData: JSON.stringify(clickActionData) });
}

describe('the picture', () => {
  it('labels the day and each task for a screen reader', async () => {
    await phoneGlance.publish(aSnapshot({ [MONDAY]: ['Gym'] }));

    expect(labels()).toEqual([`${MONDAY}, 0 fruit. Open Soak`, 'Mark done: Gym']);
  });

  it("writes a task's detail under its title", async () => {
    const snapshot = aSnapshot({ [MONDAY]: ['Gym'] });
    snapshot.days[0].tasks[0].detail = '15:00';

    await phoneGlance.publish(snapshot);

    expect(partsOf(picture().light).flatMap((part) => part.text ?? [])).toEqual([
      MONDAY,
      '0',
      'Gym',
      '15:00',
    ]);
  });

  it('comes in light and dark', async () => {
    await phoneGlance.publish(aSnapshot({ [MONDAY]: ['Gym'] }));

    expect(picture()).toMatchObject({
      light: { props: { backgroundColor: schemes.light.card } },
      dark: { props: { backgroundColor: schemes.dark.card } },
    });
  });

  it.each([
    { height: 400, fontScale: 1, count: 5 },
    { height: 200, fontScale: 1, count: 3 },
    { height: 300, fontScale: 2, count: 3 },
    { height: 90, fontScale: 1, count: 1 },
  ])(
    'shows $count at height $height and font scale $fontScale',
    async ({ height, fontScale, count }) => {
      await phoneGlance.publish(aSnapshot({ [MONDAY]: SEVEN }));
      setFontScale(fontScale);

      await wake('WIDGET_RESIZED', { height });

      expect(rows()).toEqual(SEVEN.slice(0, count));
    },
  );

  it("shows the day's closing words when it has no tasks", async () => {
    await phoneGlance.publish(aSnapshot({ [MONDAY]: [] }));

    expect(labels()).toContain('Nothing left.');
  });

  it('invites the user in before the app has ever run', async () => {
    await wake('WIDGET_ADDED');

    expect(labels()).toEqual(["Open Soak to see what's next."]);
  });

  it.each([
    [`${TUESDAY}T03:59`, 'Mark done: Gym'],
    [`${TUESDAY}T04:00`, 'Mark done: Dentist'],
    [`${WEDNESDAY}T04:00`, "Open Soak to see what's next."],
  ])('with the app closed, at %s reads "%s"', async (time, label) => {
    await phoneGlance.publish(aSnapshot({ [MONDAY]: ['Gym'], [TUESDAY]: ['Dentist'] }));
    setClock(time);

    await wake('WIDGET_UPDATE');

    expect(labels().at(-1)).toBe(label);
  });
});

describe('a tap on a task', () => {
  beforeEach(() => phoneGlance.publish(aSnapshot({ [MONDAY]: SEVEN, [TUESDAY]: [] })));

  it('leaves a pending tick', async () => {
    await tick('B');

    expect(await phoneGlance.pendingTicks()).toMatchObject([
      { taskId: 'B', day: MONDAY, madeAt: Date.parse(`${MONDAY}T09:00Z`) },
    ]);
  });

  it('moves the next task up', async () => {
    await tick('B');

    expect(rows()).toEqual(['A', 'C', 'D', 'E', 'F']);
  });

  it('adds one fruit, even if it is a double tap', async () => {
    await Promise.all([tick('B'), tick('B')]);

    expect(labels()[0]).toContain('1 fruit');
  });

  it('tells the app if it is running', async () => {
    const listener = jest.fn();
    phoneGlance.onTick(listener);

    await tick('B');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it("counts for today when yesterday's picture is still up", async () => {
    setClock(`${TUESDAY}T04:10`);

    await tick('B');

    expect(await phoneGlance.pendingTicks()).toMatchObject([{ taskId: 'B', day: TUESDAY }]);
  });

  it('stops hiding the task once it is settled', async () => {
    await tick('B');

    await phoneGlance.settle(await phoneGlance.pendingTicks());

    expect(rows()).toContain('B');
  });
});

it('cancels the alert of a task that is ticked on it', async () => {
  phoneNotifications.cancel.mockClear();

  await wake('WIDGET_CLICK', {
    clickAction: 'TICK',
    clickActionData: JSON.stringify({ taskId: 'A', day: MONDAY }),
  });

  expect(phoneNotifications.cancel.mock.calls).toEqual([['task/A/1']]);
});
