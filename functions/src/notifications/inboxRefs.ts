import type { InboxNotification } from '@kapsel/domain/notifications';
import type { Firestore } from 'firebase-admin/firestore';
import {
  type Expiring,
  getCollection,
  getProfileRef,
} from '../runtime/collections';

export const INBOX_COLLECTION = 'notifications';

export interface NotificationDocument extends InboxNotification, Expiring {
  /** When the e-mail fallback considers it; null afterwards and for other kinds. */
  mailDueAt: number | null;
  isMailed: boolean;
}

export function getInboxRef(firestore: Firestore, userId: string) {
  const profileRef = getProfileRef(firestore, userId);
  return getCollection<NotificationDocument>(profileRef, INBOX_COLLECTION);
}
