import { DomainError } from '../../common';
import { type ContainerCounts, getDepositValue } from '../../containers';
import {
  applyChanges,
  assertEditable,
  assertGiver,
  hasStatus,
  type PackageState,
} from './packageState';
import {
  closePackage,
  recordPickup,
  releaseReservation,
  setOutcome,
} from './statusChanges';

/** Ends the current reservation, if any, with no penalty for the collector. */
export function revokeReservation(
  state: PackageState,
  giverId: string,
  now: number,
): PackageState {
  assertGiver(state, giverId);
  return hasStatus(state, 'reserved')
    ? releaseReservation(setOutcome(state, 'cancelled_by_giver'), now)
    : state;
}

export function cancelPackage(
  state: PackageState,
  giverId: string,
  expectedStatus: 'open' | 'reserved',
  now: number,
): PackageState {
  assertGiver(state, giverId);
  if (hasStatus(state, 'cancelled')) {
    return state;
  }
  assertEditable(state, ['open', expectedStatus]);
  return closePackage(revokeReservation(state, giverId, now), 'cancelled', now);
}

/** After the collector's own "picked up", it only records the confirmation. */
export function confirmHandover(
  state: PackageState,
  giverId: string,
  now: number,
): PackageState {
  assertGiver(state, giverId);
  if (!hasStatus(state, 'reserved', 'picked_up', 'completed')) {
    throw new DomainError(
      'reservation_ended',
      `Cannot hand over a package with status ${state.listing.status}.`,
    );
  }
  if (state.details?.isHandoverConfirmed) {
    return state;
  }
  const confirmedState = applyChanges(
    setOutcome(state, 'confirmed_by_giver'),
    {
      listing: { isPickupDisputed: false },
      details: { isHandoverConfirmed: true },
    },
    now,
  );
  return hasStatus(state, 'reserved')
    ? recordPickup(confirmedState, now)
    : confirmedState;
}

/** Applies to a pickup that only the collector has stated. */
export function disputePickup(
  state: PackageState,
  giverId: string,
  now: number,
): PackageState {
  assertGiver(state, giverId);
  const { listing, details } = state;
  if (listing.pickedUpAt === null || details?.isHandoverConfirmed) {
    throw new DomainError(
      'invalid_input',
      `Package ${listing.id} has no unconfirmed pickup.`,
    );
  }
  return listing.isPickupDisputed
    ? state
    : applyChanges(state, { listing: { isPickupDisputed: true } }, now);
}

export function correctCounts(
  state: PackageState,
  giverId: string,
  counts: ContainerCounts,
  now: number,
): PackageState {
  assertGiver(state, giverId);
  assertEditable(state, ['open', 'reserved', 'picked_up']);
  const estValue = getDepositValue(counts);
  return applyChanges(state, { listing: { counts, estValue } }, now);
}

export function confirmPresent(
  state: PackageState,
  giverId: string,
  now: number,
): PackageState {
  assertGiver(state, giverId);
  if (state.listing.missingReportedAt === null) {
    return state;
  }
  assertEditable(state, ['open', 'reserved']);
  return applyChanges(state, { listing: { missingReportedAt: null } }, now);
}
