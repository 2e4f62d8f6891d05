import { createEmitter } from '../../dev/shared/createEmitter';
import type {
  LocalNotification,
  NotificationSchedule,
} from '../../src/device/localNotifications/localNotifications.types';

export function createFakeLocalNotifications() {
  const taps = createEmitter<string>();
  const displayed = new Map<string, LocalNotification>();
  const scheduled = new Map<string, LocalNotification & NotificationSchedule>();
  return {
    setChannelName: jest.fn(async (_name: string) => {}),
    display: jest.fn(async (notification: LocalNotification) => {
      displayed.set(notification.id, notification);
    }),
    async schedule(
      notification: LocalNotification,
      schedule: NotificationSchedule,
    ) {
      scheduled.set(notification.id, { ...notification, ...schedule });
    },
    getScheduledIds: async () => [...scheduled.keys()],
    async cancel(id: string) {
      displayed.delete(id);
      scheduled.delete(id);
    },
    async cancelAll() {
      displayed.clear();
      scheduled.clear();
    },
    getInitialUrl: jest.fn(async (): Promise<string | null> => null),
    subscribeToTaps: taps.subscribe,
    getDisplayed: () => [...displayed.values()],
    getScheduled: () => [...scheduled.values()],
    tap: (notification: LocalNotification) => taps.emit(notification.url),
  };
}
