import type { AlertSubscription } from '@kapsel/domain/alerts';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection, getProfileRef } from '../runtime/collections';

export interface SubscriptionDocument extends AlertSubscription {
  /** The geohash cells of the area, by which a new package finds its subscribers. */
  cells: string[];
}

/** The packages that a user was alerted to on one Polish calendar day. */
export interface AlertUsageDocument {
  day: string;
  packageIds: string[];
}

export function getSubscriptionsRef(firestore: Firestore) {
  return getCollection<SubscriptionDocument>(firestore, 'alertSubscriptions');
}

export function getAlertUsageRef(firestore: Firestore, userId: string) {
  const profileRef = getProfileRef(firestore, userId);
  return getCollection<AlertUsageDocument>(profileRef, 'serverState').doc(
    'alertUsage',
  );
}
