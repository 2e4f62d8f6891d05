import type { Firestore } from 'firebase-admin/firestore';
import { BLOCKS_COLLECTION } from './blockRefs';

/** Removes the user's id and name from other users' lists of blocks. */
export async function deleteBlocksOfUser(
  firestore: Firestore,
  blockedUserId: string,
): Promise<void> {
  const blocks = await firestore
    .collectionGroup(BLOCKS_COLLECTION)
    .where('id', '==', blockedUserId)
    .get();
  await Promise.all(blocks.docs.map(block => block.ref.delete()));
}
