import type { ReturnLog } from '@kapsel/domain/returns';
import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';

export function getReturnLogsRef(firestore: Firestore) {
  return getCollection<ReturnLog>(firestore, 'returnLogs');
}
