import type { Message } from '@kapsel/domain/messages';
import type { Firestore } from 'firebase-admin/firestore';
import { type Expiring, getCollection } from '../runtime/collections';

export function getMessagesRef(firestore: Firestore) {
  return getCollection<Message & Expiring>(firestore, 'messages');
}
