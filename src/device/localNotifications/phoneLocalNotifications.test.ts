import {
  AppRegistry,
  DeviceEventEmitter,
  NativeModules,
  Platform,
} from 'react-native';

// Only the native module is replaced: Notifee's validators run, as on Android.
const nativeNotifee = {
  createChannel: jest.fn().mockResolvedValue(),
  displayNotification: jest.fn().mockResolvedValue(),
  createTriggerNotification: jest.fn().mockResolvedValue(),
  getInitialNotification: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.NotifeeApiModule = nativeNotifee;
jest.replaceProperty(Platform, 'OS', 'android');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { EventType, RepeatFrequency } = require('@notifee/react-native');
const { createPhoneLocalNotifications } = require('./phoneLocalNotifications');

const EVENT_NAME = 'app.notifee.notification-event';
const url = 'kapsel://package/1';
const NOTIFICATION = { id: '1', title: 'Reserved', body: 'By Ola', url };
const TAP = {
  type: EventType.PRESS,
  detail: { notification: { data: { url } } },
};

let notifications;

beforeEach(() => {
  notifications = createPhoneLocalNotifications();
});

function subscribeToTaps() {
  const onUrl = jest.fn();
  notifications.subscribeToTaps(onUrl);
  return onUrl;
}

test('displays a notification on the created channel', async () => {
  await notifications.setChannelName('Powiadomienia');
  await notifications.display(NOTIFICATION);

  const [channel] = nativeNotifee.createChannel.mock.lastCall;
  expect(nativeNotifee.displayNotification.mock.lastCall[0]).toMatchObject({
    data: { url },
    android: { channelId: channel.id, smallIcon: 'ic_notification' },
  });
});

test('escapes markup in the text on Android', async () => {
  await notifications.display({ ...NOTIFICATION, body: '<b>Ola</b> & Jan' });

  expect(nativeNotifee.displayNotification.mock.lastCall[0].body).toBe(
    '&lt;b&gt;Ola&lt;/b&gt; &amp; Jan',
  );
});

test.each([
  [true, RepeatFrequency.WEEKLY],
  [false, RepeatFrequency.NONE],
])('schedules with isWeekly %s', async (isWeekly, repeatFrequency) => {
  const fireAt = Date.now() + 60_000;

  await notifications.schedule(NOTIFICATION, { fireAt, isWeekly });

  expect(
    nativeNotifee.createTriggerNotification.mock.lastCall[1],
  ).toMatchObject({ timestamp: fireAt, repeatFrequency });
});

test('reports a tap in the foreground', () => {
  const onUrl = subscribeToTaps();

  DeviceEventEmitter.emit(EVENT_NAME, TAP);

  expect(onUrl.mock.calls).toEqual([[url]]);
});

test('reports a tap in the background', async () => {
  const onUrl = subscribeToTaps();
  const [, getTask] = registerHeadlessTask.mock.calls.find(
    ([name]) => name === EVENT_NAME,
  );

  await getTask()(TAP);

  expect(onUrl.mock.calls).toEqual([[url]]);
});

test('reports an earlier tap to the first listener only', () => {
  DeviceEventEmitter.emit(EVENT_NAME, TAP);

  expect(subscribeToTaps().mock.calls).toEqual([[url]]);
  expect(subscribeToTaps()).not.toHaveBeenCalled();
});

test('ignores a dismissal', () => {
  const onUrl = subscribeToTaps();

  DeviceEventEmitter.emit(EVENT_NAME, { ...TAP, type: EventType.DISMISSED });

  expect(onUrl).not.toHaveBeenCalled();
});

test('returns the url of the notification that launched the app', async () => {
  nativeNotifee.getInitialNotification.mockResolvedValue(TAP.detail);

  expect(await notifications.getInitialUrl()).toBe(url);
});
