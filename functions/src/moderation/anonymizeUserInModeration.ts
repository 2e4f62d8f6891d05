import type { Firestore, Query } from 'firebase-admin/firestore';
import { getFlagCasesRef, getFlagsRef } from '../flags/flagCollections';
import { forEachPage } from '../runtime/forEachPage';
import { getModerationLogRef } from './moderationCollections';

const PAGE_SIZE = 200;

/** Clears `idField`, and applies `changes`, wherever it holds `userId`. */
function clearUser<Document>(
  collection: Query<Document>,
  idField: keyof Document & string,
  userId: string,
  changes: Partial<Document> = {},
): Promise<void> {
  return forEachPage(
    collection.where(idField, '==', userId),
    PAGE_SIZE,
    page => {
      const batch = collection.firestore.batch();
      page.forEach(({ ref }) =>
        batch.update(ref, { ...changes, [idField]: null }),
      );
      return batch.commit();
    },
  );
}

/**
 * Removes the user's id and words from flags, cases and the log, and keeps
 * their outcomes. After an interruption, a second call finishes the work.
 */
export async function anonymizeUserInModeration(
  firestore: Firestore,
  userId: string,
): Promise<void> {
  const flagsRef = getFlagsRef(firestore);
  const logRef = getModerationLogRef(firestore);
  await clearUser(flagsRef, 'userId', userId, { comment: '' });
  await clearUser(flagsRef, 'noteAuthorId', userId, { note: null });
  await clearUser(getFlagCasesRef(firestore), 'authorId', userId);
  await clearUser(logRef, 'subjectId', userId, { reason: null });
  await clearUser(logRef, 'moderatorId', userId);
}
