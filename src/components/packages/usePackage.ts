import type { Failure } from '@kapsel/domain/common';
import {
  canReadPrivateData,
  getPackageStatus,
  type PackageListing,
} from '@kapsel/domain/packages';
import { skipToken } from '@reduxjs/toolkit/query';
import { useProfile } from '../../libs/hooks/useProfile';
import { useSubscription } from '../../libs/hooks/useSubscription';
import { subscribeToListing } from '../../services/packages.service';
import { useAppSelector } from '../../store/hooks';
import {
  getDetailsRequest,
  selectMyPackagesState,
} from '../../store/myPackages.selectors';
import { findEntry } from '../../store/myPackages.slice';
import type {
  MyPackage,
  PackageEntry,
  PackageRole,
} from '../../store/myPackages.types';
import { useGetPackageDetailsQuery } from '../../store/packages.api';

export interface PackageView extends MyPackage {
  /** Null for a user who is not a party to the package. */
  role: PackageRole | null;
}

interface PackageResult {
  /** Undefined while loading; null when the package is absent or hidden. */
  view: PackageView | null | undefined;
  error: Failure | undefined;
  retry(): void;
  detailsError: unknown;
  retryDetails(): void;
}

function getNewestListing(
  live: PackageListing | null | undefined,
  stored: PackageListing | undefined,
) {
  return stored && (!live || stored.updatedAt > live.updatedAt) ? stored : live;
}

function getRole(
  listing: PackageListing,
  reservation: PackageEntry | undefined,
  userId: string,
  now: number,
): PackageRole | null {
  if (listing.giverId === userId) {
    return 'giver';
  }
  const isSameReservation =
    reservation?.listing.reservedAt === listing.reservedAt;
  const isInForce =
    listing.pickedUpAt !== null ||
    getPackageStatus(listing, now) === 'reserved';
  return isSameReservation && isInForce ? 'collector' : null;
}

/** One package, live, with the private part that the user may read at `now`. */
export function usePackage(packageId: string, now: number): PackageResult {
  const { id: userId } = useProfile();
  const live = useSubscription(subscribeToListing, [packageId]);
  const { lists, queries } = useAppSelector(selectMyPackagesState);

  const reservation = findEntry(lists.collector, packageId);
  const storedEntry = reservation ?? findEntry(lists.giver, packageId);
  const isHidden = live.error?.code === 'permission_denied';
  const listing = getNewestListing(
    isHidden ? null : live.data,
    storedEntry?.listing,
  );
  const role = listing ? getRole(listing, reservation, userId, now) : null;

  const detailsRequest =
    listing && role && getDetailsRequest(lists[role], role, listing, now);
  const detailsQuery = useGetPackageDetailsQuery(detailsRequest ?? skipToken);
  const details = role && lists[role].detailsById[packageId]?.details;

  // Without the reservations, the user's own would read as someone else's.
  const isRoleUnknown =
    listing?.status === 'reserved' &&
    role === null &&
    !lists.collector.isLoaded &&
    !queries.collector.failure;
  const shownListing = isRoleUnknown ? undefined : listing;

  return {
    view: shownListing && {
      listing: shownListing,
      role,
      details:
        details && canReadPrivateData(details, userId, now) ? details : null,
      returnLogId: reservation?.returnLogId ?? null,
    },
    error: live.error,
    retry: live.retry,
    detailsError: detailsQuery.isFetching ? undefined : detailsQuery.error,
    retryDetails: detailsQuery.refetch,
  };
}
