import { DAY_MS } from '@kapsel/domain/common';
import { getMailDueAt, type PushSender } from '@kapsel/domain/notifications';
import type { Firestore } from 'firebase-admin/firestore';
import { createExpiry, getProfileRef } from '../runtime/collections';
import { getInboxRef } from './inboxRefs';

const INBOX_RETENTION_MS = 30 * DAY_MS;

export function createInboxPushGateway(
  firestore: Firestore,
  now: number,
): PushSender {
  return {
    async send(userId, payload) {
      const profileRef = getProfileRef(firestore, userId);
      const notificationRef = getInboxRef(firestore, userId).doc(payload.id);
      await firestore.runTransaction(async transaction => {
        const profile = (await transaction.get(profileRef)).data();
        const notification = await transaction.get(notificationRef);
        if (!profile || profile.status === 'deleting' || notification.exists) {
          return;
        }
        transaction.create(notificationRef, {
          ...payload,
          createdAt: now,
          readAt: null,
          mailDueAt: getMailDueAt(payload.kind, now),
          isMailed: false,
          ...createExpiry(now + INBOX_RETENTION_MS),
        });
      });
    },
  };
}
