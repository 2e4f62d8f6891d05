import { randomUUID } from 'node:crypto';
import {
  assertReservable,
  createPackageReply,
  createUnavailableError,
  holdsReservation,
  type PackageListing,
  type Party,
  pruneHistory,
  type ReservationHistory,
  reservePackage,
  reservePackageContract,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import { isBlockedBetween } from '../blocks/isBlockedBetween';
import { readActiveCaller } from '../profile/readActiveCaller';
import { getProfileRef } from '../runtime/collections';
import { type CallContext, defineCallable } from '../runtime/defineCallable';
import { PACKAGE_DAILY_QUOTA } from './dailyQuotas';
import { createParty, readHistory } from './parties';
import { getHistoryRef } from './store/packageRefs';
import { runOptimisticPackageTransaction } from './store/packageTransaction';

/** Refuses a giver who is suspended, deleted or blocked in either direction. */
async function readAvailableGiver(
  { firestore, caller, now }: CallContext,
  transaction: Transaction,
  { id: packageId, giverId }: PackageListing,
): Promise<Party> {
  if (giverId === null) {
    throw createUnavailableError(packageId);
  }
  const [profileSnapshot, history, isBlocked] = await Promise.all([
    transaction.get(getProfileRef(firestore, giverId)),
    readHistory(firestore, transaction, giverId),
    isBlockedBetween(firestore, giverId, caller.id, transaction),
  ]);
  const profile = profileSnapshot.data();
  if (profile?.status !== 'active' || isBlocked) {
    throw createUnavailableError(packageId);
  }
  return createParty(profile, history, now);
}

function writePrunedHistory(
  { firestore, caller, now }: CallContext,
  transaction: Transaction,
  history: ReservationHistory,
): void {
  const entries = pruneHistory(history, now);
  if (entries.length < history.length) {
    transaction.set(getHistoryRef(firestore, caller.id), {
      entriesById: Object.fromEntries(entries.map(entry => [entry.id, entry])),
    });
  }
}

export const reservePackageCallable = defineCallable(
  reservePackageContract,
  { access: 'member', dailyQuota: PACKAGE_DAILY_QUOTA },
  ({ packageId }, context) =>
    runOptimisticPackageTransaction(context, async packages => {
      const { firestore, caller, now } = context;
      const { transaction } = packages;
      // Locking the history first orders one collector's concurrent calls.
      const [profile, collectorHistory] = await Promise.all([
        readActiveCaller(context, transaction),
        readHistory(firestore, transaction, caller.id),
      ]);
      const state = await packages.loadPackage(packageId);
      if (holdsReservation(state, caller.id)) {
        return createPackageReply(state, caller.id, now);
      }
      // Losers of a race leave here, without reading the giver's documents.
      assertReservable(state.listing, caller.id, now);

      const giver = await readAvailableGiver(
        context,
        transaction,
        state.listing,
      );
      const request = {
        reservationId: randomUUID(),
        collectorId: caller.id,
        collectorHistory,
        collector: createParty(profile, collectorHistory, now),
        giver,
      };
      const next = reservePackage(state, request, now);
      writePrunedHistory(context, transaction, collectorHistory);
      packages.savePackage(next);
      return createPackageReply(next, caller.id, now);
    }),
);
