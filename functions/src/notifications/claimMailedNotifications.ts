import { RESERVATION_DURATION_MS } from '@kapsel/domain/packages';
import type { Profile } from '@kapsel/domain/users';
import type { Transaction } from 'firebase-admin/firestore';
import { getAlertSubscriptionOfUser } from '../alerts/userAlertSubscription';
import type { ServerContext } from '../runtime/serverContext';
import { getInboxRef, type NotificationDocument } from './inboxRefs';

/** Older notifications describe reservations that are over. It also ends the retries. */
const MAX_MAILED_AGE_MS = RESERVATION_DURATION_MS;

async function isMailEnabled(
  { firestore }: ServerContext,
  profile: Profile,
  { kind }: NotificationDocument,
): Promise<boolean> {
  if (
    profile.status !== 'active' ||
    profile.mutedNotificationKinds.includes(kind)
  ) {
    return false;
  }
  if (kind === 'nearby_package') {
    const subscription = await getAlertSubscriptionOfUser(
      firestore,
      profile.id,
    );
    return subscription?.isEmailEnabled ?? false;
  }
  return profile.isEmailFallbackEnabled;
}

/** A run of messages about one package causes one mail until the user reads it. */
async function isConversationMailed(
  { firestore, now }: ServerContext,
  userId: string,
  { packageId }: NotificationDocument,
  claimed: readonly NotificationDocument[],
): Promise<boolean> {
  const { docs } = await getInboxRef(firestore, userId)
    .where('packageId', '==', packageId)
    .where('isMailed', '==', true)
    .where('readAt', '==', null)
    .get();
  return [...claimed, ...docs.map(snapshot => snapshot.data())].some(
    mailed =>
      mailed.kind === 'message_received' &&
      mailed.packageId === packageId &&
      now - mailed.createdAt < MAX_MAILED_AGE_MS,
  );
}

async function shouldMail(
  context: ServerContext,
  profile: Profile,
  notification: NotificationDocument,
  claimed: readonly NotificationDocument[],
): Promise<boolean> {
  const { readAt, createdAt, kind } = notification;
  if (readAt !== null || context.now - createdAt >= MAX_MAILED_AGE_MS) {
    return false;
  }
  if (!(await isMailEnabled(context, profile, notification))) {
    return false;
  }
  return (
    kind !== 'message_received' ||
    !(await isConversationMailed(context, profile.id, notification, claimed))
  );
}

/**
 * Takes `notificationIds` off the due list and returns those to be mailed.
 * Of two overlapping runs, only one gets each notification.
 */
export async function claimMailedNotifications(
  context: ServerContext,
  transaction: Transaction,
  profile: Profile,
  notificationIds: readonly string[],
): Promise<NotificationDocument[]> {
  const inboxRef = getInboxRef(context.firestore, profile.id);
  const snapshots = await transaction.getAll(
    ...notificationIds.map(id => inboxRef.doc(id)),
  );
  const claimed: NotificationDocument[] = [];
  for (const snapshot of snapshots) {
    const notification = snapshot.data();
    if (notification && notification.mailDueAt !== null) {
      const isMailed = await shouldMail(
        context,
        profile,
        notification,
        claimed,
      );
      transaction.update(snapshot.ref, { mailDueAt: null, isMailed });
      if (isMailed) {
        claimed.push(notification);
      }
    }
  }
  return claimed;
}
