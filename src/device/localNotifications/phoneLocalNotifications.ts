import notifee, {
  AndroidImportance,
  EventType,
  RepeatFrequency,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { palettes } from '../../libs/theme/palettes';
import type {
  LocalNotification,
  LocalNotifications,
} from './localNotifications.types';

const CHANNEL_ID = 'default';

/** Notifee parses the title and the body as HTML on Android. */
function toLiteralText(text: string): string {
  return Platform.OS === 'android' ? escapeHtml(text) : text;
}

function toNotifeeNotification({
  id,
  title,
  body,
  url,
}: LocalNotification): Notification {
  return {
    id,
    title: toLiteralText(title),
    body: toLiteralText(body),
    data: { url },
    android: {
      channelId: CHANNEL_ID,
      smallIcon: 'ic_notification',
      color: palettes.light.accent,
      // Without a press action, a tap does not open the app.
      pressAction: { id: 'default' },
    },
    ios: { sound: 'default' },
  };
}

function getUrl(notification: Notification | undefined): string | null {
  const url = notification?.data?.url;
  return typeof url === 'string' ? url : null;
}

export function createPhoneLocalNotifications(): LocalNotifications {
  const tapListeners = new Set<(url: string) => void>();
  // With a scene delegate, iOS reports the tap that launched the app only as an
  // event, which can arrive before the first listener.
  let undeliveredUrl: string | null = null;

  async function handleEvent({ type, detail }: Event): Promise<void> {
    const url = getUrl(detail.notification);
    if (type === EventType.PRESS && url !== null) {
      undeliveredUrl = tapListeners.size === 0 ? url : null;
      tapListeners.forEach(onUrl => onUrl(url));
    }
  }

  // A tap arrives on either handler, depending on the app's state.
  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);

  return {
    async setChannelName(name) {
      await notifee.createChannel({
        id: CHANNEL_ID,
        name,
        importance: AndroidImportance.HIGH,
        sound: 'default',
      });
    },

    async display(notification) {
      await notifee.displayNotification(toNotifeeNotification(notification));
    },

    async schedule(notification, { fireAt, isWeekly }) {
      await notifee.createTriggerNotification(
        toNotifeeNotification(notification),
        {
          type: TriggerType.TIMESTAMP,
          timestamp: fireAt,
          repeatFrequency: isWeekly
            ? RepeatFrequency.WEEKLY
            : RepeatFrequency.NONE,
        },
      );
    },

    getScheduledIds: () => notifee.getTriggerNotificationIds(),
    cancel: id => notifee.cancelNotification(id),
    cancelAll: () => notifee.cancelAllNotifications(),

    getInitialUrl: async () =>
      getUrl((await notifee.getInitialNotification())?.notification),

    subscribeToTaps(onUrl) {
      tapListeners.add(onUrl);
      if (undeliveredUrl !== null) {
        onUrl(undeliveredUrl);
        undeliveredUrl = null;
      }
      return () => tapListeners.delete(onUrl);
    },
  };
}
