import type { Account } from '@kapsel/domain/moderation';
import type { Firestore } from 'firebase-admin/firestore';
import { getProfileRef } from '../runtime/collections';

/** Reads each of `userIds` once. The lookup gives null for a deleted account. */
export async function loadAccounts(
  firestore: Firestore,
  userIds: readonly (string | null)[],
): Promise<(userId: string | null) => Account | null> {
  const snapshots = await Promise.all(
    [...new Set(userIds)]
      .filter(userId => userId !== null)
      .map(userId => getProfileRef(firestore, userId).get()),
  );
  return userId => {
    const profile = snapshots.find(({ id }) => id === userId)?.data();
    return profile && profile.status !== 'deleting' ? profile : null;
  };
}
