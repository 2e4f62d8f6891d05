import {
  type AlertSubscription,
  alertSubscriptionSchema,
} from '@kapsel/domain/alerts';
import type { Firestore } from 'firebase-admin/firestore';
import { getSubscriptionsRef } from './alertRefs';

export async function getAlertSubscriptionOfUser(
  firestore: Firestore,
  userId: string,
): Promise<AlertSubscription | null> {
  const snapshot = await getSubscriptionsRef(firestore).doc(userId).get();
  return alertSubscriptionSchema.nullable().parse(snapshot.data() ?? null);
}

export async function deleteAlertSubscriptionOfUser(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  await getSubscriptionsRef(firestore).doc(userId).delete();
}
