import type { Firestore } from 'firebase-admin/firestore';
import { forEachPage } from '../runtime/forEachPage';
import { getMessagesRef } from './messagesRef';

const PAGE_SIZE = 200;

/** Deletes both sides of the user's threads, because each message names both parties. */
export function deleteMessagesOfUser(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  return forEachPage(
    getMessagesRef(firestore).where('participantIds', 'array-contains', userId),
    PAGE_SIZE,
    page => Promise.all(page.map(snapshot => snapshot.ref.delete())),
  );
}
