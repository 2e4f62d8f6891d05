import type { InboxNotification } from '@kapsel/domain/notifications';

/** One row of the inbox. */
export interface InboxEntry {
  latest: InboxNotification;
  notifications: InboxNotification[];
}

function isSameMessageRun(a: InboxNotification, b: InboxNotification): boolean {
  return (
    a.kind === 'message_received' &&
    b.kind === 'message_received' &&
    a.packageId === b.packageId &&
    (a.readAt === null) === (b.readAt === null)
  );
}

/** Merges consecutive messages about one package that are all read or all unread. */
export function createInboxEntries(
  notificationsNewestFirst: readonly InboxNotification[],
): InboxEntry[] {
  const entries: InboxEntry[] = [];
  for (const notification of notificationsNewestFirst) {
    const previous = entries[entries.length - 1];
    if (previous && isSameMessageRun(previous.latest, notification)) {
      previous.notifications.push(notification);
    } else {
      entries.push({ latest: notification, notifications: [notification] });
    }
  }
  return entries;
}
