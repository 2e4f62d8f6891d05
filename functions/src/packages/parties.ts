import {
  countRecentNoShows,
  type Party,
  type ReservationHistory,
} from '@kapsel/domain/packages';
import type { Profile } from '@kapsel/domain/users';
import type { Firestore, Transaction } from 'firebase-admin/firestore';
import { getHistoryRef } from './store/packageRefs';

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
