import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getBlocksRef } from './blockRefs';

/** Whether either user has blocked the other. */
export async function isBlockedBetween(
  firestore: Firestore,
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const refs = [
    getBlocksRef(firestore, firstUserId).doc(secondUserId),
    getBlocksRef(firestore, secondUserId).doc(firstUserId),
  ];
  const snapshots = await (transaction
    ? transaction.getAll(...refs)
    : firestore.getAll(...refs));
  return snapshots.some(snapshot => snapshot.exists);
}
