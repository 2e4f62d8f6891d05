import type { Message } from '@kapsel/domain/messages';
import type { Firestore } from 'firebase-admin/firestore';
import { forEachPage } from '../runtime/forEachPage';
import { getMessagesRef } from './messagesRef';

const DELETION_PAGE_SIZE = 200;

/** A message without the other party's user id. */
export interface ExportedMessage extends Omit<
  Message,
  'participantIds' | 'senderId'
> {
  direction: 'sent' | 'received';
}

function queryMessagesOfUser(firestore: Firestore, userId: string) {
  return getMessagesRef(firestore).where(
    'participantIds',
    'array-contains',
    userId,
  );
}

/** Oldest first. */
export async function listMessagesOfUser(
  firestore: Firestore,
  userId: string,
): Promise<ExportedMessage[]> {
  const { docs } = await queryMessagesOfUser(firestore, userId).get();
  return docs
    .map(snapshot => snapshot.data())
    .sort((a, b) => a.createdAt - b.createdAt)
    .map(({ id, packageId, reservationId, senderId, content, createdAt }) => ({
      id,
      packageId,
      reservationId,
      direction: senderId === userId ? 'sent' : 'received',
      content,
      createdAt,
    }));
}

/** Deletes both sides of the user's threads, because each message names both parties. */
export function deleteMessagesOfUser(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  return forEachPage(
    queryMessagesOfUser(firestore, userId),
    DELETION_PAGE_SIZE,
    page => Promise.all(page.map(snapshot => snapshot.ref.delete())),
  );
}
