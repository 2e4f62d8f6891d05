import { type Message, messageSchema } from '@kapsel/domain/messages';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

// More than the daily quota lets two people send during one reservation.
const MAX_MESSAGE_COUNT = 500;

/** The messages about `packageId` that the user sent or received, newest first. */
export function subscribeToMessages(
  { firestore }: Backend,
  userId: string,
  packageId: string,
  observer: Observer<Message[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'messages'),
      where('participantIds', 'array-contains', userId),
      where('packageId', '==', packageId),
      orderBy('createdAt', 'desc'),
      limit(MAX_MESSAGE_COUNT),
    ),
    messageSchema,
    observer,
  );
}
