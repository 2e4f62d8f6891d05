import { getPackageStatus, type PackageListing } from '@kapsel/domain/packages';
import { createSelector } from '@reduxjs/toolkit';
import { myPackagesSlice } from './myPackages.slice';
import type {
  DetailsRequest,
  MyPackage,
  PackageList,
  PackageRole,
} from './myPackages.types';
import type { RootState } from './store.types';

export function selectMyPackagesState(state: RootState) {
  return myPackagesSlice.selectSlice(state);
}

export function selectPackageList(state: RootState, role: PackageRole) {
  return selectMyPackagesState(state).lists[role];
}

export function selectListQuery(state: RootState, role: PackageRole) {
  return selectMyPackagesState(state).queries[role];
}

/** Newest first; undefined until the server or the cache has answered. */
export const selectMyPackages = createSelector(
  [selectPackageList],
  ({ isLoaded, entries, detailsById }): MyPackage[] | undefined =>
    isLoaded
      ? entries.map(entry => ({
          ...entry,
          details: detailsById[entry.listing.id]?.details ?? null,
        }))
      : undefined,
);

/** Null when `list` already has the details of this version of `listing`. */
export function getDetailsRequest(
  list: PackageList,
  role: PackageRole,
  listing: PackageListing,
  now: number,
): DetailsRequest | null {
  const status = getPackageStatus(listing, now);
  const isHeld = status === 'reserved' || status === 'picked_up';
  const hasAccess = role === 'giver' || (isHeld && listing.giverId !== null);
  const loadedVersion = list.detailsById[listing.id]?.listingUpdatedAt ?? -1;
  return hasAccess && loadedVersion < listing.updatedAt
    ? { role, packageId: listing.id, listingUpdatedAt: listing.updatedAt }
    : null;
}

/** The reservations that await pickup at `now`, earliest deadline first. */
export function getActiveReservations(
  reservations: readonly MyPackage[],
  now: number,
): MyPackage[] {
  return reservations
    .filter(({ listing }) => getPackageStatus(listing, now) === 'reserved')
    .sort((a, b) => a.listing.reservedUntil - b.listing.reservedUntil);
}

/** The collected packages that no return log covers yet. */
export function getUnreturnedPackages(
  reservations: readonly MyPackage[],
): MyPackage[] {
  return reservations.filter(
    ({ listing, returnLogId }) =>
      listing.pickedUpAt !== null && returnLogId === null,
  );
}
