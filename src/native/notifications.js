import notifee, {
  AlarmType,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidStyle,
  AuthorizationStatus,
  EventType,
  TriggerType,
} from '@notifee/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

/**
 * @typedef {object} LocalNotification
 * @property {string} id A notification replaces the shown or scheduled one with the same id.
 * @property {{ id: 'alerts' | 'trip', name: string }} channel `name` is shown in Android's settings.
 * @property {string} title
 * @property {string} [body]
 * @property {string} [url] The deep link that a tap opens.
 */

const CHANNEL_IMPORTANCE = { alerts: AndroidImportance.DEFAULT, trip: AndroidImportance.HIGH };

/** Notifee rejects a trigger that is not in the future when it validates it. */
const MIN_TRIGGER_DELAY_MS = 1000;

const tapListeners = new Set();
let undeliveredUrl = null;

function handleEvent({ type, detail }) {
  const url = detail.notification?.data?.url;
  if (type !== EventType.PRESS || !url) return;
  if (tapListeners.size === 0) undeliveredUrl = url;
  tapListeners.forEach((listener) => listener(url));
}

// Registered while the bundle loads, because a tap can start the process before the app renders.
notifee.onForegroundEvent(handleEvent);
notifee.onBackgroundEvent(async (event) => handleEvent(event));

/** Notifee parses the title and body as HTML on Android only. */
function escapeText(text) {
  if (Platform.OS !== 'android') return text;
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/>/g, '&gt;').replace(/\n/g, '<br>');
}

/** @param {LocalNotification} notification */
async function prepareNotification({ id, channel, title, body = '', url }) {
  await notifee.createChannel({ ...channel, importance: CHANNEL_IMPORTANCE[channel.id], sound: 'default' });
  return {
    id,
    title: escapeText(title),
    body: escapeText(body),
    data: url ? { url } : {},
    android: {
      channelId: channel.id,
      smallIcon: 'ic_notification',
      pressAction: { id: 'default' },
      ...(body && { style: { type: AndroidStyle.BIGTEXT, text: escapeText(body) } }),
    },
    ios: { sound: 'default', threadId: channel.id },
  };
}

/** Android reports 'denied' before the first request too. */
function toPermission({ authorizationStatus }) {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED) return 'undetermined';
  return authorizationStatus === AuthorizationStatus.DENIED ? 'denied' : 'granted';
}

/** Android 14 withholds the exact-alarm permission by default. Notifee reports it as enabled on iOS. */
async function getAllowsExactAlarms() {
  const settings = await notifee.getNotificationSettings();
  return settings.android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** An exact alarm does not fire without its permission; an inexact one can be late. */
async function getAlarmType() {
  return (await getAllowsExactAlarms()) ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
}

export const notifications = {
  getPermission: async () => toPermission(await notifee.getNotificationSettings()),

  requestPermission: async () => toPermission(await notifee.requestPermission()),

  openSettings: () => (Platform.OS === 'android' ? notifee.openNotificationSettings() : openSettings()),

  getAllowsExactAlarms,

  /** Opens Android's "Alarms & reminders" page, the only place where exact alarms can be allowed. */
  openAlarmSettings: () => notifee.openAlarmPermissionSettings(),

  async show(notification) {
    await notifee.cancelTriggerNotification(notification.id);
    await notifee.displayNotification(await prepareNotification(notification));
  },

  /** `timestampMs` is on the phone's clock. A past time shows the notification at once. */
  async schedule(notification, timestampMs) {
    const [prepared, alarmType] = await Promise.all([prepareNotification(notification), getAlarmType()]);
    if (timestampMs < Date.now() + MIN_TRIGGER_DELAY_MS) return notifications.show(notification);
    await notifee.createTriggerNotification(prepared, {
      type: TriggerType.TIMESTAMP,
      timestamp: timestampMs,
      alarmManager: { type: alarmType },
    });
  },

  cancel: (id) => notifee.cancelNotification(id),

  cancelAll: () => notifee.cancelAllNotifications(),

  /** Returns, once, the URL of the notification whose tap started the app, or null. */
  async getInitialUrl() {
    // iOS reports that tap as an event, so asking for it too would open the URL twice.
    const initial = Platform.OS === 'android' ? await notifee.getInitialNotification() : null;
    const url = undeliveredUrl ?? initial?.notification.data?.url ?? null;
    undeliveredUrl = null;
    return url;
  },

  subscribeToTaps(listener) {
    tapListeners.add(listener);
    return () => tapListeners.delete(listener);
  },
};
