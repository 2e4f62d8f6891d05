import { DomainError } from '../../common';
import type { PackageReply } from '../contracts';
import { canReadPrivateData, type PackageDetails } from '../packageDetails';
import type { PackageListing, PackageStatus } from '../packageListing';
import type { ReservationEntry } from '../reservationHistory';

export interface PostAttempt {
  submittedAt: number;
  inputDigest: string;
}

/** The part of a package that no client can read. */
export interface PackageRecord {
  /** The current reservation, or the latest one that ended. */
  lastReservation: ReservationEntry | null;
  returnLogId: string | null;
  /** When the package was completed, cancelled or expired. */
  closedAt: number | null;
  lastPostAttempt: PostAttempt | null;
}

/**
 * Everything known about one package. A transition takes the state returned by
 * `applyElapsedTime`, and returns the next state or throws a `DomainError`.
 * Repeating a transition returns the state unchanged.
 */
export interface PackageState {
  listing: PackageListing;
  /** Null once the giver's account is deleted. */
  details: PackageDetails | null;
  record: PackageRecord;
}

interface PackageChanges {
  listing?: Partial<PackageListing>;
  details?: Partial<PackageDetails>;
  record?: Partial<PackageRecord>;
}

export function hasStatus(state: PackageState, ...statuses: PackageStatus[]) {
  return statuses.includes(state.listing.status);
}

export function applyChanges(
  state: PackageState,
  changes: PackageChanges,
  changedAt: number,
): PackageState {
  // The app refetches the details when `updatedAt` grows, so it always does.
  const updatedAt = Math.max(changedAt, state.listing.updatedAt + 1);
  const listing = { ...state.listing, ...changes.listing, updatedAt };
  const isLive = listing.status === 'open' || listing.status === 'reserved';
  return {
    listing: { ...listing, listed: isLive && !listing.hidden },
    details: state.details && { ...state.details, ...changes.details },
    record: { ...state.record, ...changes.record },
  };
}

/** The user who holds the reservation or has picked the package up. */
export function getCollectorId(state: PackageState): string | null {
  return hasStatus(state, 'reserved', 'picked_up', 'completed')
    ? (state.record.lastReservation?.collectorId ?? null)
    : null;
}

export function assertGiver({ listing }: PackageState, userId: string): void {
  if (listing.giverId !== userId) {
    throw new DomainError(
      'permission_denied',
      `The caller is not the giver of package ${listing.id}.`,
    );
  }
}

export function assertEditable(
  state: PackageState,
  statuses: PackageStatus[],
): void {
  if (!hasStatus(state, ...statuses)) {
    throw new DomainError(
      'package_not_editable',
      `Status is ${state.listing.status}; expected ${statuses.join(' or ')}.`,
    );
  }
}

export function createPackageReply(
  { listing, details }: PackageState,
  userId: string,
  now: number,
): PackageReply {
  const isReadable = details && canReadPrivateData(details, userId, now);
  return { listing, details: isReadable ? details : null };
}
