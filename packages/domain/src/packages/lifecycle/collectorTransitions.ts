import { DomainError } from '../../common';
import type { Party } from '../packageDetails';
import type { PackageListing } from '../packageListing';
import { getPackageStatus } from '../packageStatus';
import {
  assertWithinReservationLimits,
  getReservationDeadline,
  type ReservationEntry,
  type ReservationHistory,
} from '../reservationHistory';
import {
  applyChanges,
  getCollectorId,
  hasStatus,
  type PackageState,
} from './packageState';
import {
  closePackage,
  recordPickup,
  releaseReservation,
  setOutcome,
} from './statusChanges';

export function holdsReservation(state: PackageState, userId: string): boolean {
  return hasStatus(state, 'reserved') && getCollectorId(state) === userId;
}

function assertHoldsReservation(state: PackageState, userId: string): void {
  if (!holdsReservation(state, userId)) {
    throw new DomainError(
      'reservation_ended',
      `The caller holds no reservation of package ${state.listing.id}.`,
    );
  }
}

export function assertReservable(
  listing: PackageListing,
  collectorId: string,
  now: number,
): void {
  if (listing.giverId === collectorId) {
    throw new DomainError('own_package', 'The caller is the giver.');
  }
  const status = getPackageStatus(listing, now);
  if (listing.hidden || (status !== 'open' && status !== 'reserved')) {
    throw createUnavailableError(listing.id);
  }
  if (status === 'reserved') {
    throw new DomainError(
      'already_reserved',
      `Package ${listing.id} is reserved.`,
    );
  }
}

/** One error for every cause, so that it reveals neither a flag nor a block. */
export function createUnavailableError(packageId: string): DomainError {
  return new DomainError(
    'package_unavailable',
    `Package ${packageId} cannot be reserved.`,
  );
}

export interface ReservationRequest {
  reservationId: string;
  collectorId: string;
  collectorHistory: ReservationHistory;
  collector: Party;
  giver: Party;
}

export function reservePackage(
  state: PackageState,
  request: ReservationRequest,
  now: number,
): PackageState {
  const { reservationId, collectorId, collector, giver } = request;
  if (holdsReservation(state, collectorId)) {
    return state;
  }
  assertReservable(state.listing, collectorId, now);
  assertWithinReservationLimits(request.collectorHistory, now);
  const lastReservation: ReservationEntry = {
    id: reservationId,
    packageId: state.listing.id,
    collectorId,
    reservedAt: now,
    outcome: 'pending',
  };
  const reservedUntil = getReservationDeadline(lastReservation);
  return applyChanges(
    state,
    {
      listing: { status: 'reserved', reservedAt: now, reservedUntil },
      details: {
        reservationId,
        lastReservationId: reservationId,
        reservedUntil,
        collectorId,
        collector,
        giver,
        formerCollectorName: null,
      },
      record: { lastReservation },
    },
    now,
  );
}

export function cancelReservation(
  state: PackageState,
  collectorId: string,
  now: number,
): PackageState {
  assertHoldsReservation(state, collectorId);
  return releaseReservation(setOutcome(state, 'cancelled_by_collector'), now);
}

export function reportMissing(
  state: PackageState,
  collectorId: string,
  now: number,
): PackageState {
  assertHoldsReservation(state, collectorId);
  return applyChanges(
    releaseReservation(setOutcome(state, 'reported_missing'), now),
    { listing: { missingReportedAt: now } },
    now,
  );
}

function hasPickedUp(state: PackageState, userId: string): boolean {
  return !hasStatus(state, 'reserved') && getCollectorId(state) === userId;
}

export function markPickedUp(
  state: PackageState,
  collectorId: string,
  now: number,
): PackageState {
  if (hasPickedUp(state, collectorId)) {
    return state;
  }
  assertHoldsReservation(state, collectorId);
  return recordPickup(setOutcome(state, 'picked_up'), now);
}

/** A return can also be logged after the automatic completion, but only once. */
export function completeByReturn(
  state: PackageState,
  collectorId: string,
  returnLogId: string,
  now: number,
): PackageState {
  const { listing, record } = state;
  if (!hasPickedUp(state, collectorId)) {
    throw new DomainError(
      'permission_denied',
      `The caller has not picked up package ${listing.id}.`,
    );
  }
  if (record.returnLogId !== null && record.returnLogId !== returnLogId) {
    throw new DomainError(
      'package_already_returned',
      `Package ${listing.id} belongs to another return log.`,
    );
  }
  const returnedState = { ...state, record: { ...record, returnLogId } };
  return hasStatus(state, 'picked_up')
    ? closePackage(returnedState, 'completed', now)
    : returnedState;
}
