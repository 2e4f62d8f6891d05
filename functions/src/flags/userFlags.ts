import type { Firestore } from 'firebase-admin/firestore';
import { getFlagsRef } from './flagCollections';

/** The user's own flags for their data export, without the other user's note. */
export async function listFlagsOfUser(firestore: Firestore, userId: string) {
  const snapshot = await getFlagsRef(firestore)
    .where('userId', '==', userId)
    .get();
  return snapshot.docs.map(flag => {
    const { targetType, targetId, reason, comment, resolved, createdAt } =
      flag.data();
    return { targetType, targetId, reason, comment, resolved, createdAt };
  });
}
