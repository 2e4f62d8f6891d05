import type { Profile } from '@kapsel/domain/users';
import {
  type CollectionReference,
  type DocumentReference,
  type Firestore,
  Timestamp,
} from 'firebase-admin/firestore';

/** Only the server writes these collections, so their documents are trusted. */
export function getCollection<Document>(
  parent: Firestore | DocumentReference,
  name: string,
): CollectionReference<Document> {
  return parent.collection(name) as CollectionReference<Document>;
}

export function getProfileRef(firestore: Firestore, userId: string) {
  return getCollection<Profile>(firestore, 'users').doc(userId);
}

/** A document that Firestore's TTL policy removes after `deleteAt`. */
export interface Expiring {
  deleteAt: Timestamp;
}

export function createExpiry(deleteAt: number): Expiring {
  return { deleteAt: Timestamp.fromMillis(deleteAt) };
}
