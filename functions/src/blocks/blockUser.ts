import { type Block, blockUserContract } from '@kapsel/domain/blocks';
import { DomainError } from '@kapsel/domain/common';
import {
  cancelReservation,
  holdsReservation,
  isActiveReservation,
  type PackageState,
  type ReservationHistory,
  revokeReservation,
} from '@kapsel/domain/packages';
import type { Transaction } from 'firebase-admin/firestore';
import { readHistory } from '../packages/parties';
import { runPackageTransaction } from '../packages/store/packageTransaction';
import { readActiveCaller } from '../profile/readActiveCaller';
import { getProfileRef } from '../runtime/collections';
import { type CallContext, defineCallable } from '../runtime/defineCallable';
import { getBlocksRef } from './blockRefs';

const DAILY_QUOTA = 50;

function getOtherPartyId(
  { listing, record }: PackageState,
  reservationId: string | null,
  callerId: string,
  callerHistory: ReservationHistory,
): string | null {
  const lastCollectorId = record.lastReservation?.collectorId ?? null;
  if (listing.giverId === callerId) {
    return record.lastReservation?.id === reservationId
      ? lastCollectorId
      : null;
  }
  if (
    lastCollectorId === callerId ||
    callerHistory.some(entry => entry.packageId === listing.id)
  ) {
    return listing.giverId;
  }
  throw new DomainError(
    'permission_denied',
    `The caller is not a party of package ${listing.id}.`,
  );
}

async function createBlock(
  { firestore, now }: CallContext,
  transaction: Transaction,
  userId: string | null,
): Promise<Block> {
  const profile = userId
    ? (await transaction.get(getProfileRef(firestore, userId))).data()
    : undefined;
  if (!profile || profile.status === 'deleting') {
    throw new DomainError(
      'not_found',
      'packageId and reservationId identify no other party.',
    );
  }
  return { id: profile.id, displayName: profile.displayName, createdAt: now };
}

function endReservationBetween(
  { caller, now }: CallContext,
  state: PackageState,
  blockedUserId: string,
): PackageState {
  const { giverId } = state.listing;
  if (giverId === caller.id && holdsReservation(state, blockedUserId)) {
    return revokeReservation(state, caller.id, now);
  }
  if (giverId === blockedUserId && holdsReservation(state, caller.id)) {
    return cancelReservation(state, caller.id, now);
  }
  return state;
}

/** It also ends every reservation between the two users, in either direction. */
export const blockUserCallable = defineCallable(
  blockUserContract,
  { access: 'member', dailyQuota: DAILY_QUOTA },
  ({ packageId, reservationId }, context) =>
    runPackageTransaction(context, async packages => {
      const { firestore, caller, now } = context;
      const { transaction } = packages;
      const [namedPackage, callerHistory] = await Promise.all([
        packages.loadPackage(packageId),
        readHistory(firestore, transaction, caller.id),
        readActiveCaller(context, transaction),
      ]);
      const otherId = getOtherPartyId(
        namedPackage,
        reservationId,
        caller.id,
        callerHistory,
      );
      const block = await createBlock(context, transaction, otherId);
      const otherHistory = await readHistory(firestore, transaction, block.id);

      for (const entry of [...callerHistory, ...otherHistory]) {
        if (isActiveReservation(entry, now)) {
          const state = await packages.loadPackage(entry.packageId);
          packages.savePackage(endReservationBetween(context, state, block.id));
        }
      }
      transaction.set(getBlocksRef(firestore, caller.id).doc(block.id), block);
      return block;
    }),
);
