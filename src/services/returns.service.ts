import { type ReturnLog, returnLogSchema } from '@kapsel/domain/returns';
import { collection, limit, orderBy, query, where } from 'firebase/firestore';
import type { Backend } from './backend.service';
import {
  type Observer,
  subscribeToQuery,
  type Unsubscribe,
} from './subscription.service';

export function subscribeToReturnLogs(
  { firestore }: Backend,
  userId: string,
  maxCount: number,
  observer: Observer<ReturnLog[]>,
): Unsubscribe {
  return subscribeToQuery(
    query(
      collection(firestore, 'returnLogs'),
      where('userId', '==', userId),
      orderBy('createdAt', 'desc'),
      limit(maxCount),
    ),
    returnLogSchema,
    observer,
  );
}
