import {
  type InboxNotification,
  inboxNotificationSchema,
} from '@kapsel/domain/notifications';
import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
  writeBatch,
} from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

const MAX_UNREAD_COUNT = 99;

function getInboxRef({ firestore }: Backend, userId: string) {
  return collection(firestore, 'users', userId, 'notifications');
}

/** Newest first. */
export function subscribeToInbox(
  backend: Backend,
  userId: string,
  maxCount: number,
  observer: Observer<InboxNotification[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      getInboxRef(backend, userId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
    inboxNotificationSchema,
    observer,
  );
}

/** Newest first. */
export function subscribeToUnreadNotifications(
  backend: Backend,
  userId: string,
  observer: Observer<InboxNotification[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      getInboxRef(backend, userId),
      where('readAt', '==', null),
      orderBy('createdAt', 'desc'),
      limit(MAX_UNREAD_COUNT),
    ),
    inboxNotificationSchema,
    observer,
  );
}

/** Listeners see the change at once; offline, the write waits for the network. */
export function markNotificationsRead(
  backend: Backend,
  userId: string,
  notificationIds: readonly string[],
): Promise<void> {
  const batch = writeBatch(backend.firestore);
  for (const id of notificationIds) {
    batch.update(doc(getInboxRef(backend, userId), id), { readAt: Date.now() });
  }
  return batch.commit();
}
