/** Runs the adapter on Notifee's real JavaScript layer, validators included. Only the native module is replaced. */
const CHANNEL = { id: 'trip', name: 'Trip' };
const NOTIFICATION = { id: 'leave', channel: CHANNEL, title: 'Leave now', body: 'Bus A', url: 'mimosa://trip' };
const PRESS_EVENT = { type: 1, detail: { notification: { data: { url: 'mimosa://trip' } } } };
const isAndroid = require('react-native').Platform.OS === 'android';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

function loadAdapter({ authorizationStatus = 1, alarm = 1, initialNotification = null } = {}) {
  jest.resetModules();
  const { AppRegistry, DeviceEventEmitter, NativeModules } = require('react-native');
  const settings = { authorizationStatus, android: { alarm }, ios: {} };
  const nativeModule = {
    ANDROID_API_LEVEL: 34,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    getNotificationSettings: async () => settings,
    requestPermission: async () => settings,
    getInitialNotification: async () => initialNotification,
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelTriggerNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
  };
  NativeModules.NotifeeApiModule = nativeModule;
  const headlessTasks = {};
  jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation((name, getTask) => {
    headlessTasks[name] = getTask();
  });
  // Notifee warns that no foreground service is registered when the line above creates that task.
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  return {
    notifications: require('../notifications').notifications,
    nativeModule,
    emitForegroundEvent: (event) => DeviceEventEmitter.emit('app.notifee.notification-event', event),
    emitBackgroundEvent: (event) =>
      isAndroid
        ? headlessTasks['app.notifee.notification-event'](event)
        : DeviceEventEmitter.emit('app.notifee.notification-event-background', event),
  };
}

test.each([
  [-1, 'undetermined'],
  [0, 'denied'],
  [1, 'granted'],
  [2, 'granted'],
])('authorization status %i is %s', async (authorizationStatus, expectedPermission) => {
  const { notifications } = loadAdapter({ authorizationStatus });
  expect(await notifications.getPermission()).toBe(expectedPermission);
  expect(await notifications.requestPermission()).toBe(expectedPermission);
});

test('a shown notification carries its URL, and its channel and launch action on Android', async () => {
  const { notifications, nativeModule } = loadAdapter();
  await notifications.show(NOTIFICATION);
  const android = { channelId: 'trip', pressAction: { launchActivity: 'default' } };
  expect(nativeModule.displayNotification.mock.calls[0][0]).toMatchObject({
    id: 'leave',
    data: { url: 'mimosa://trip' },
    ...(isAndroid && { android }),
  });
  expect(nativeModule.createChannel).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test('a notification needs no body and no URL', async () => {
  const { notifications, nativeModule } = loadAdapter();
  await notifications.show({ id: 'leave', channel: CHANNEL, title: 'Leave now' });
  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
});

test('markup in the text is displayed literally', async () => {
  const { notifications, nativeModule } = loadAdapter();
  await notifications.show({ ...NOTIFICATION, body: '<b>A & B</b>' });
  const expectedBody = isAndroid ? '&lt;b&gt;A &amp; B&lt;/b&gt;' : '<b>A & B</b>';
  expect(nativeModule.displayNotification.mock.calls[0][0].body).toBe(expectedBody);
});

test.each([
  ['exact', 1, 3],
  ['inexact', 0, 1],
])('a future time uses an %s alarm when the Android alarm setting is %i', async (_kind, alarm, expectedType) => {
  const { notifications, nativeModule } = loadAdapter({ alarm });
  const timestamp = Date.now() + 60_000;
  await notifications.schedule(NOTIFICATION, timestamp);
  expect(nativeModule.createTriggerNotification.mock.calls[0][1]).toMatchObject({
    timestamp,
    ...(isAndroid && { alarmManager: { type: expectedType } }),
  });
});

test('a disabled alarm setting withholds exact alarms on Android only', async () => {
  const { notifications } = loadAdapter({ alarm: 0 });
  expect(await notifications.getAllowsExactAlarms()).toBe(!isAndroid);
});

test('a past time shows the notification at once', async () => {
  const { notifications, nativeModule } = loadAdapter();
  await notifications.schedule(NOTIFICATION, Date.now() - 1);
  expect(nativeModule.displayNotification).toHaveBeenCalledTimes(1);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])('a tap from %s reaches the listener', async (emitName) => {
  const adapter = loadAdapter();
  const listener = jest.fn();
  adapter.notifications.subscribeToTaps(listener);
  await adapter[emitName](PRESS_EVENT);
  expect(listener.mock.calls).toEqual([['mimosa://trip']]);
});

test('a dismissal is not a tap', () => {
  const { notifications, emitForegroundEvent } = loadAdapter();
  const listener = jest.fn();
  notifications.subscribeToTaps(listener);
  emitForegroundEvent({ ...PRESS_EVENT, type: 0 });
  expect(listener).not.toHaveBeenCalled();
});

test('a tap before any listener exists is the initial URL, once', async () => {
  const { notifications, emitBackgroundEvent } = loadAdapter();
  await emitBackgroundEvent(PRESS_EVENT);
  expect([await notifications.getInitialUrl(), await notifications.getInitialUrl()]).toEqual(['mimosa://trip', null]);
});

test('the initial notification gives the initial URL on Android only', async () => {
  const { notifications } = loadAdapter({ initialNotification: PRESS_EVENT.detail });
  expect(await notifications.getInitialUrl()).toBe(isAndroid ? 'mimosa://trip' : null);
});
