import {
  getReservationDeadline,
  holdsReservation,
  type PackageState,
  type ReservationOutcome,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import type { CallContext } from '../runtime/defineCallable';
import { readHistory } from './parties';

/**
 * Recognises the retry of a call that ended the caller's reservation. It reads
 * the caller's history, because the package may have a new collector by now.
 */
export async function hasJustEndedReservation(
  { firestore, caller, now }: CallContext,
  transaction: Transaction,
  state: PackageState,
  outcome: ReservationOutcome,
): Promise<boolean> {
  if (holdsReservation(state, caller.id)) {
    return false;
  }
  const history = await readHistory(firestore, transaction, caller.id);
  const latestEntry = history
    .filter(entry => entry.packageId === state.listing.id)
    .toSorted((first, second) => first.reservedAt - second.reservedAt)
    .at(-1);
  return (
    latestEntry?.outcome === outcome &&
    now < getReservationDeadline(latestEntry)
  );
}
