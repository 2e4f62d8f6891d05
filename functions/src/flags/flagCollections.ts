import type { Flag, StoredFlagCase } from '@kapsel/domain/flags';
import type { Firestore } from 'firebase-admin/firestore';
import { type Expiring, getCollection } from '../runtime/collections';

// Flags and cases get `deleteAt` when they are resolved, so none expires in the queue.

export function getFlagsRef(firestore: Firestore) {
  return getCollection<Flag & Partial<Expiring>>(firestore, 'flags');
}

export function getFlagCasesRef(firestore: Firestore) {
  return getCollection<StoredFlagCase & Partial<Expiring>>(
    firestore,
    'flagCases',
  );
}
