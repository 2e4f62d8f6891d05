import {
  countRecentNoShows,
  type Party,
  type ReservationHistory,
} from '@kapsel/domain/packages';
import type { Profile } from '@kapsel/domain/users';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { assertActiveProfile } from '../runtime/authorizeCaller';
import { getProfileRef } from '../runtime/collections';
import type { CallContext } from '../runtime/defineCallable';
import { getHistoryRef } from './store/packageRefs';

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

export async function readHistory(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<ReservationHistory> {
  const snapshot = await transaction.get(getHistoryRef(firestore, userId));
  return Object.values(snapshot.data()?.entriesById ?? {});
}

export function createParty(
  { displayName, givenCount, collectedCount }: Profile,
  history: ReservationHistory,
  now: number,
): Party {
  const recentNoShowCount = countRecentNoShows(history, now);
  return {
    displayName,
    reliability: { givenCount, collectedCount, recentNoShowCount },
  };
}
