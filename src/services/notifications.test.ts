// Notifee's own JavaScript runs here, validators included, over a double of its native module.
const [DISMISSED, PRESS] = [0, 1];
const [ALLOW_WHILE_IDLE, EXACT_AND_ALLOW_WHILE_IDLE] = [1, 3];

const subject = { kind: 'task', id: 'dentist' };
const alert = { id: 'a', at: Date.parse('2100-01-01'), title: 'Dentist', body: 'Noon', subject };
const press = { type: PRESS, detail: { notification: { id: 'tapped', data: subject } } };

function onPhone(os, { authorizationStatus = 1, alarm = 1 } = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  const settings =
    os === 'android' ? { authorizationStatus, android: { alarm } } : { authorizationStatus };
  const native = {
    ANDROID_API_LEVEL: 35,
    addListener() {},
    removeListeners() {},
    requestPermission: jest.fn(async () => settings),
    getNotificationSettings: async () => settings,
    getTriggerNotificationIds: async () => ['waiting'],
    getDisplayedNotifications: async () => [{ id: 'on show' }],
    getInitialNotification: jest.fn(async () => null),
    createChannel: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
  };
  const headlessTasks = {};
  AppRegistry.registerHeadlessTask = (name, provide) => (headlessTasks[name] = provide);
  NativeModules.NotifeeApiModule = native;
  Platform.OS = os;

  const { phoneNotifications, registerNotificationEvents } = jest.requireActual('./notifications');
  registerNotificationEvents();
  return {
    notifications: phoneNotifications,
    native,
    emit: (event) => DeviceEventEmitter.emit('app.notifee.notification-event', event),
    runHeadless: (event) => headlessTasks['app.notifee.notification-event']()(event),
  };
}

describe('permission', () => {
  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])('with status %i is granted: %s', async (authorizationStatus, granted) => {
    const { notifications } = onPhone('ios', { authorizationStatus });

    expect(await notifications.requestPermission()).toBe(granted);
  });

  it('is not asked for badges', async () => {
    const { notifications, native } = onPhone('ios');

    await notifications.requestPermission();

    expect(native.requestPermission.mock.lastCall).toMatchObject([{ badge: false, sound: true }]);
  });
});

describe('an alert', () => {
  it('rings once, with a sound, on iOS', async () => {
    const { notifications, native } = onPhone('ios');

    await notifications.schedule(alert);

    expect(native.createTriggerNotification.mock.lastCall).toMatchObject([
      { id: 'a', title: 'Dentist', body: 'Noon', data: subject, ios: { sound: 'default' } },
      { timestamp: alert.at, repeatFrequency: -1 },
    ]);
  });

  it('goes to an Android channel with a sound and no badge', async () => {
    const { notifications, native } = onPhone('android');

    await notifications.schedule(alert);

    expect(native.createChannel.mock.lastCall).toMatchObject([
      { id: 'task', name: 'Task reminders', sound: 'default', badge: false },
    ]);
    expect(native.createTriggerNotification.mock.lastCall[0].android).toMatchObject({
      channelId: 'task',
      pressAction: { id: 'default' },
    });
  });

  it.each([
    ['an exact alarm with the grant', 1, EXACT_AND_ALLOW_WHILE_IDLE],
    ['an inexact alarm without the grant', 0, ALLOW_WHILE_IDLE],
  ])('on Android is %s', async (_, alarm, type) => {
    const { notifications, native } = onPhone('android', { alarm });

    await notifications.schedule(alert);

    expect(native.createTriggerNotification.mock.lastCall[1].alarmManager).toEqual({ type });
  });

  it.each([
    ['android', 'Fix &lt;b> &amp; &lt;i>'],
    ['ios', 'Fix <b> & <i>'],
  ])('keeps markup in a title as text on %s', async (os, title) => {
    const { notifications, native } = onPhone(os);

    await notifications.schedule({ ...alert, title: 'Fix <b> & <i>' });

    expect(native.createTriggerNotification.mock.lastCall[0].title).toBe(title);
  });

  it('whose time has passed is rejected', async () => {
    const { notifications } = onPhone('ios');

    await expect(notifications.schedule({ ...alert, at: 0 })).rejects.toThrow('in the future');
  });

  it('is listed while it waits and while it is on show', async () => {
    expect(await onPhone('ios').notifications.ids()).toEqual(['waiting', 'on show']);
  });

  it('is cancelled by its id', async () => {
    const { notifications, native } = onPhone('ios');

    await notifications.cancel('a');

    expect(native.cancelNotification).toHaveBeenCalledWith('a');
  });
});

describe('a tap', () => {
  it('is reported while the app is open', () => {
    const { notifications, emit } = onPhone('ios');
    const listener = jest.fn();
    notifications.onTap(listener);

    emit(press);

    expect(listener.mock.calls).toEqual([[subject]]);
  });

  it('that arrives before the first screen is reported once', () => {
    const { notifications, emit } = onPhone('ios');
    const listener = jest.fn();
    emit(press);

    const stop = notifications.onTap(listener);
    stop();
    notifications.onTap(listener);

    expect(listener.mock.calls).toEqual([[subject]]);
  });

  it('is reported from the background on Android', async () => {
    const { notifications, runHeadless } = onPhone('android');
    const listener = jest.fn();
    notifications.onTap(listener);

    await runHeadless(press);

    expect(listener.mock.calls).toEqual([[subject]]);
  });

  it('that launched the app is reported on Android', async () => {
    const { notifications, native } = onPhone('android');
    native.getInitialNotification.mockResolvedValueOnce(press.detail);

    expect(await new Promise(notifications.onTap)).toEqual(subject);
  });

  it.each([
    ['an alert that was swiped away', { ...press, type: DISMISSED }],
    [
      'an alert about nothing that Soak knows',
      { ...press, detail: { notification: { data: {} } } },
    ],
  ])('is not reported for %s', (_, event) => {
    const { notifications, emit } = onPhone('ios');
    const listener = jest.fn();
    notifications.onTap(listener);

    emit(event);

    expect(listener).not.toHaveBeenCalled();
  });
});
