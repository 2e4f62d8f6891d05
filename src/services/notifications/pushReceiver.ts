import type {
  InboxNotification,
  PushReceiver,
} from '@kapsel/domain/notifications';
import type { Device } from '../../device/device.types';
import type { Backend } from '../backend.service';
import { subscribeToUnreadNotifications } from '../notifications.service';

interface PushReceiverOptions {
  backend: Backend;
  device: Device;
  userId: string;
  channelName: string;
}

/** The app's side of the `PushGateway`, on the user's Firestore inbox. */
export function createPushReceiver({
  backend,
  device: { localNotifications, crashReporter },
  userId,
  channelName,
}: PushReceiverOptions): PushReceiver {
  return {
    register: () => localNotifications.setChannelName(channelName),

    onMessage(listener) {
      const emittedIds = new Set<string>();
      function emitNewNotifications(unread: InboxNotification[]) {
        const newNotifications = unread.filter(({ id }) => !emittedIds.has(id));
        for (const notification of newNotifications.reverse()) {
          emittedIds.add(notification.id);
          listener(notification);
        }
      }
      return subscribeToUnreadNotifications(backend, userId, {
        onData: emitNewNotifications,
        onFailure({ code }) {
          // A sign-out ends every open listener with `permission_denied`.
          if (code !== 'permission_denied') {
            crashReporter.reportError(
              new Error(`The inbox listener failed with code ${code}.`),
            );
          }
        },
      });
    },
  };
}
