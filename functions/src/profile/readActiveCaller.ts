import type { Profile } from '@kapsel/domain/users';
import type { Transaction } from 'firebase-admin/firestore';
import { assertActiveProfile } from '../runtime/authorizeCaller';
import { getProfileRef } from '../runtime/collections';
import type { CallContext } from '../runtime/defineCallable';

/** Reading the profile in the transaction orders it against account deletion. */
export async function readActiveCaller(
  { firestore, caller }: CallContext,
  transaction: Transaction,
): Promise<Profile> {
  const snapshot = await transaction.get(getProfileRef(firestore, caller.id));
  const profile = snapshot.data();
  assertActiveProfile(profile);
  return profile;
}
