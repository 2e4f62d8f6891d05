import {
  type AlertSubscription,
  alertSubscriptionSchema,
} from '@kapsel/domain/alerts';
import { doc } from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToDocument,
  type Unsubscribe,
} from './subscription.service';

export function subscribeToAlertSubscription(
  { firestore }: Backend,
  userId: string,
  observer: Observer<AlertSubscription | null>,
): Unsubscribe {
  return subscribeToDocument(
    doc(firestore, 'alertSubscriptions', userId),
    alertSubscriptionSchema,
    observer,
  );
}
