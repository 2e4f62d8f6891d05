import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { getProfileRef } from '../runtime/collections';
import { forEachPage } from '../runtime/forEachPage';
import type { ServerContext } from '../runtime/serverContext';
import { claimMailedNotifications } from './claimMailedNotifications';
import { createFallbackMail } from './fallbackMail';
import { INBOX_COLLECTION } from './inboxRefs';

export const MAIL_PAGE_SIZE = 20;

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

/** Claims before it sends, so a mail is never repeated, not even after a failure. */
async function mailUser(
  context: ServerContext,
  userId: string,
  notificationIds: string[],
): Promise<void> {
  const { firestore, mailer } = context;
  try {
    const profile = (await getProfileRef(firestore, userId).get()).data();
    if (!profile) {
      return;
    }
    const notifications = await firestore.runTransaction(transaction =>
      claimMailedNotifications(context, transaction, profile, notificationIds),
    );
    if (notifications.length > 0) {
      await mailer.send(createFallbackMail(profile, notifications));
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
