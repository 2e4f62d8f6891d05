import type { Firestore } from 'firebase-admin/firestore';
import { getCollection } from '../runtime/collections';

export const DELETION_JOBS_COLLECTION = 'accountDeletions';

/** `accountDeletions/{userId}`, server-only. It exists until the final pass has succeeded. */
export interface DeletionJob {
  finalPassAt: number;
}

export function getDeletionJobsRef(firestore: Firestore) {
  return getCollection<DeletionJob>(firestore, DELETION_JOBS_COLLECTION);
}
