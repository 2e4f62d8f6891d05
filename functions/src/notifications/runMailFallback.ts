import { MINUTE_MS } from '@kapsel/domain/common';
import type { Profile } from '@kapsel/domain/users';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getProfileRef } from '../runtime/collections';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';
import { claimMailedNotifications } from './claimMailedNotifications';
import { createFallbackMail } from './fallbackMail';
import {
  getInboxRef,
  INBOX_COLLECTION,
  type NotificationDocument,
} from './inboxRefs';
import { isRetryableMailError } from './isRetryableMailError';

export const MAIL_PAGE_SIZE = 20;
export const MAIL_RETRY_DELAY_MS = 5 * MINUTE_MS;

function groupIdsByUser(notifications: QueryDocumentSnapshot[]) {
  const idsByUserId = new Map<string, string[]>();
  for (const { id, ref } of notifications) {
    const userId = ref.parent.parent?.id;
    if (userId) {
      idsByUserId.set(userId, [...(idsByUserId.get(userId) ?? []), id]);
    }
  }
  return idsByUserId;
}

/** After a retryable failure, it makes `notifications` due again and still rejects. */
async function sendClaimedMail(
  { firestore, mailer, now }: ServerContext,
  profile: Profile,
  notifications: readonly NotificationDocument[],
): Promise<void> {
  try {
    await mailer.send(createFallbackMail(profile, notifications));
  } catch (error) {
    if (isRetryableMailError(error)) {
      const batch = firestore.batch();
      for (const { id } of notifications) {
        batch.update(getInboxRef(firestore, profile.id).doc(id), {
          mailDueAt: now + MAIL_RETRY_DELAY_MS,
          isMailed: false,
        });
      }
      await batch.commit();
    }
    throw error;
  }
}

/** Claims before it sends, so that neither a crash nor an overlapping run repeats a mail. */
async function mailUser(
  context: ServerContext,
  userId: string,
  notificationIds: string[],
): Promise<void> {
  const { firestore } = context;
  try {
    const profile = (await getProfileRef(firestore, userId).get()).data();
    if (!profile) {
      return;
    }
    const notifications = await firestore.runTransaction(transaction =>
      claimMailedNotifications(context, transaction, profile, notificationIds),
    );
    if (notifications.length > 0) {
      await sendClaimedMail(context, profile, notifications);
    }
  } catch (error) {
    logger.error(`The fallback mail to user ${userId} failed.`, error);
  }
}

/** Mails the notifications that are still unread at their `mailDueAt`. */
export function runMailFallback(context: ServerContext): Promise<void> {
  const dueQuery = context.firestore
    .collectionGroup(INBOX_COLLECTION)
    .where('mailDueAt', '<=', context.now)
    .orderBy('mailDueAt');
  return forEachPage(dueQuery, MAIL_PAGE_SIZE, page =>
    Promise.all(
      [...groupIdsByUser(page)].map(([userId, notificationIds]) =>
        mailUser(context, userId, notificationIds),
      ),
    ),
  );
}
