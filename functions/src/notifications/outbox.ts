import { DAY_MS, MINUTE_MS } from '@kapsel/domain/common';
import type { PushPayload } from '@kapsel/domain/notifications';
import type { Firestore, Query, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import {
  createExpiry,
  type Expiring,
  getCollection,
  getProfileRef,
} from '../runtime/collections';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';

const OUTBOX_COLLECTION = 'outbox';
const OUTBOX_RETENTION_MS = DAY_MS;
const PAGE_SIZE = 50;

/** Leaves the first attempt to the call that queued the notification. */
export const NOTIFICATION_RETRY_DELAY_MS = MINUTE_MS;

export interface OutgoingNotification {
  userId: string;
  payload: PushPayload;
}

interface OutboxDocument extends OutgoingNotification, Expiring {
  retryAt: number;
}

/** Below the recipient's profile, so that account deletion removes it. */
function getOutboxRef(
  firestore: Firestore,
  { userId, payload }: OutgoingNotification,
) {
  const profileRef = getProfileRef(firestore, userId);
  return getCollection<OutboxDocument>(profileRef, OUTBOX_COLLECTION).doc(
    payload.id,
  );
}

/** Commits `notification` with the change that causes it, so that no crash can lose it. */
export function queueNotification(
  { firestore, now }: ServerContext,
  transaction: Transaction,
  notification: OutgoingNotification,
): void {
  transaction.set(getOutboxRef(firestore, notification), {
    ...notification,
    retryAt: now + NOTIFICATION_RETRY_DELAY_MS,
    ...createExpiry(now + OUTBOX_RETENTION_MS),
  });
}

/** Sends a queued notification. It never rejects: after a failure, it stays queued. */
export async function deliverNotification(
  { firestore, pushGateway }: ServerContext,
  notification: OutgoingNotification,
): Promise<void> {
  const { userId, payload } = notification;
  try {
    await pushGateway.send(userId, payload);
    await getOutboxRef(firestore, notification).delete();
  } catch (error) {
    logger.error(`The delivery of notification ${payload.id} failed.`, error);
  }
}

/** Sends what is still queued. The gateway ignores an id that it has delivered. */
export function runNotificationRetry(context: ServerContext): Promise<void> {
  const dueQuery = context.firestore
    .collectionGroup(OUTBOX_COLLECTION)
    .where('retryAt', '<=', context.now)
    .orderBy('retryAt') as Query<OutboxDocument>;
  return forEachPage(dueQuery, PAGE_SIZE, page =>
    Promise.all(page.map(entry => deliverNotification(context, entry.data()))),
  );
}
